import { hash } from 'node:crypto';
import type { ImportOptions, ImportReport, Merchant, NewTask, Settings, SheetField } from '@field-agent/contract';
import { addressKey, isSameMoney, type Money, normaliseEmail, toPoint } from '@field-agent/domain';
import { currencyInHeader, type DecimalMark, readCurrency, readMoney } from './amounts.ts';
import { keyword } from './cells.ts';
import { readAll, RowFault, ValueFault } from './faults.ts';
import { describeGoods, reasonToSkip } from './goods.ts';
import { isPickupRow, type RowGroup } from './group-rows.ts';
import type { Row } from './row.ts';
import type { Schedule } from './schedule.ts';
import { type Geography, joined, readPickup, readStop, type SheetStop } from './stops.ts';

export type Order = {
  row: number;
  task: NewTask;
  /** The day on which its id is its own. Nothing for a shop's order, which is the same order on any day. */
  day: string | undefined;
  /** The same whenever this order is imported. */
  key: string;
  addressHash: string;
};

export type OrderBatch = Pick<ImportReport, 'skipped' | 'rejected'> & { orders: Order[] };

export type OrderContext = Geography & {
  settings: Settings;
  options: ImportOptions;
  merchants: Merchant[];
  isShopExport: boolean;
  decimalMark: DecimalMark;
  readSchedule: (drop: Row, pickup?: Row) => Schedule;
};

const digest = (parts: unknown[]): string => hash('sha256', JSON.stringify(parts), 'base64url').slice(0, 22);

/** Reads the batches of one sheet, which must come in order. */
export function orderReader(context: OrderContext): (groups: RowGroup[]) => OrderBatch {
  const { settings, options } = context;
  const merchantsByName = Map.groupBy(context.merchants, ({ name }) => keyword(name));
  const rowsByKey = new Map<string, number>();
  const twins = new Map<string, number>();

  function money(row: Row, field: SheetField, withCurrency: Row = row): Money | undefined {
    return row.read(field, (text) => {
      const currency = currencyInHeader(row.columnName(field)) ?? withCurrency.read('currency', readCurrency);
      return readMoney(text, row.isNumber(field) ? 'point' : context.decimalMark, currency ?? settings.currency);
    });
  }

  /** An order's amount may stand on any of its rows, or on all. Two amounts could be parts or a mistake. */
  function orderAmount(lines: Row[], field: SheetField): Money | undefined {
    const withCurrency = lines.find((line) => line.text('currency'));
    let found: Money | undefined;
    for (const line of lines) {
      const amount = money(line, field, line.text('currency') ? line : withCurrency);
      if (found && amount && !isSameMoney(found, amount))
        throw line.fault(
          field,
          `differs from the ${found.amount} on an earlier row of this order. Give its total once`,
        );
      found ??= amount;
    }
    return found;
  }

  function unpaidTotal(lines: Row[]): Money | undefined {
    if (!lines.some((line) => /^cod$|cash on delivery/i.test(line.text('paymentMethod')))) return undefined;
    const marked = (status: RegExp): Row | undefined =>
      lines.find((line) => line.texts('status').some((text) => status.test(keyword(text))));
    const partlyPaid = marked(/^partiallypaid$/);
    if (partlyPaid)
      throw partlyPaid.fault('status', 'does not say how much is left to pay. Add a "Cash to collect" column');
    return marked(/^(paid|partiallyrefunded)$/) ? undefined : orderAmount(lines, 'orderTotal');
  }

  function cashToCollect(lines: Row[]): Money | undefined {
    const due = orderAmount(lines, 'collect') ?? unpaidTotal(lines);
    return due && Number(due.amount) > 0 ? due : undefined;
  }

  /** Another product's export names its teams, which mean nothing to a business that has none here. */
  function teamId(name: string): string | undefined {
    if (settings.teams.length === 0) return undefined;
    const team = settings.teams.find((each) => keyword(each.name) === keyword(name));
    if (!team) throw new ValueFault('is not the name of a team');
    return team.id;
  }

  function templateId(name: string): string {
    const template = settings.taskTemplates.find((each) => keyword(each.name) === keyword(name));
    if (!template) throw new ValueFault('is not the name of a task template');
    return template.id;
  }

  /** The sheet's own, or that of the saved merchant it names, or the one given for all rows. */
  function completePickup(own: SheetStop): SheetStop {
    const { merchantName = '', merchantPhone = '', pickupAddress = '', pickupLat = null, pickupLng = null } = options;
    if (own.address || own.point) return own;
    const [saved, namesake] = merchantsByName.get(keyword(own.name || (pickupAddress ? '' : merchantName))) ?? [];
    if (saved && !namesake) return { ...saved, phone: own.phone || saved.phone, point: toPoint(saved.lat, saved.lng) };
    const point = toPoint(pickupLat, pickupLng);
    return { name: own.name || merchantName, phone: own.phone || merchantPhone, address: pickupAddress, point };
  }

  function readOrder(lines: Row[], row: Row, pickupRow: Row | undefined): Order {
    const [drop, ownPickup, { day, ...schedule }, fee, cash, barcodes, template, customerEmail, team] = readAll(
      () => readStop(row, context),
      () => (pickupRow ? readStop(pickupRow, context) : readPickup(row, context)),
      () => context.readSchedule(row, pickupRow),
      () => money(row, 'fee'),
      () => cashToCollect(lines),
      () => lines.flatMap((line) => line.read('barcodes', readBarcodes) ?? []),
      () => row.read('template', templateId),
      () => row.read('customerEmail', readEmail),
      () => row.read('team', teamId),
    );
    // A task's one stop is its drop, so that is where a collection with no delivery goes.
    const isCollection = isPickupRow(row);
    const pickup = isCollection ? undefined : completePickup(ownPickup);
    const notes = [...(pickupRow ? [pickupRow] : []), ...lines].flatMap((line) => line.texts('notes'));
    const task: NewTask = {
      kind: 'scheduled',
      externalId: row.text('orderId').replace(/^(\d+)\.0$/, '$1') || null,
      templateId: template ?? options.templateId,
      customerName: drop.name,
      customerPhone: drop.phone,
      customerEmail,
      customerAddress: drop.address,
      dropLat: drop.point?.lat,
      dropLng: drop.point?.lng,
      merchantName: pickup?.name,
      merchantPhone: pickup?.phone,
      pickupAddress: pickup?.address,
      pickupLat: pickup?.point?.lat,
      pickupLng: pickup?.point?.lng,
      ...schedule,
      fee: fee?.amount ?? options.fee,
      currency: fee?.currency,
      cashToCollect: cash?.amount,
      cashCurrency: cash?.currency,
      barcodes: barcodes.length > 0 ? barcodes : undefined,
      teamId: team,
      dispatchNotes: joined([isCollection ? 'Pick up at this address.' : '', ...notes, describeGoods(lines)], '\n'),
    };

    const place = addressKey(drop.address) || drop.point;
    const order = { row: row.number, task, day, addressHash: digest([place]) };
    if (task.externalId) {
      const key = `${context.isShopExport ? 'shop' : day} id ${task.externalId}`;
      const earlier = rowsByKey.get(key);
      if (earlier) throw row.fault('orderId', `is also the id of row ${earlier}, which has another address or time`);
      rowsByKey.set(key, row.number);
      return { ...order, key, day: context.isShopExport ? undefined : day };
    }
    // Leaves out what is given for all rows, and what people mend between two tries: phone, pin and fee.
    const content = digest([
      place,
      keyword(drop.name),
      addressKey(ownPickup.address),
      schedule,
      task.dispatchNotes,
      cash,
      barcodes,
    ]);
    // Two equal rows are two parcels.
    const nth = (twins.get(content) ?? 0) + 1;
    twins.set(content, nth);
    return { ...order, key: `${day} ${content} ${nth}` };
  }

  function readGroup({ rows }: RowGroup, batch: OrderBatch): void {
    const [first] = rows;
    if (first.isTotal()) return;
    for (const row of rows) row.checkWidth();

    const { drops, pickups } = Object.groupBy(rows, (row) => (isPickupRow(row) ? 'pickups' : 'drops'));
    const lines = drops ?? rows;
    const hasPlace = (row: Row): boolean => Boolean(row.text('address') || row.text('dropLat'));
    const row = lines.find(hasPlace) ?? lines[0] ?? first;
    const reason = reasonToSkip(lines);
    if (reason) batch.skipped.push({ row: row.number, message: joined([row.text('orderId'), reason], ': ') });
    else batch.orders.push(readOrder(lines, row, drops && pickups?.find(hasPlace)));
  }

  return (groups) => {
    const batch: OrderBatch = { orders: [], skipped: [], rejected: [] };
    for (const group of groups) {
      try {
        readGroup(group, batch);
      } catch (error) {
        if (!(error instanceof RowFault)) throw error;
        batch.rejected.push(...error.cells);
      }
    }
    return batch;
  };
}

/** Of several addresses in one cell, the first. */
function readEmail(text: string): string {
  const email = normaliseEmail(text.split(/[;,] ?(?=\S+@)/)[0] ?? '');
  if (!email) throw new ValueFault('is not an email address');
  return email;
}

function readBarcodes(text: string): string[] {
  if (/^\d([.,]\d+)?e\+\d+$/i.test(text)) throw new ValueFault('has lost its digits. Format the column as text');
  if (/^\d{1,3}([.,])\d{3}(\1\d{3})+$/.test(text)) {
    throw new ValueFault(
      'looks like a number with thousands marks. Format the column as text, with ; between barcodes',
    );
  }
  return text
    .split(/[,;|\n]/)
    .map((code) => code.trim().replace(/^(\d+)\.0$/, '$1'))
    .filter(Boolean);
}
