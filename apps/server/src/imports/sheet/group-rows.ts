import { addressKey } from '@field-agent/domain';
import { keyword } from './cells.ts';
import type { Row } from './row.ts';

/** The rows of one order: its line items, or its pickup and its drop. */
export type RowGroup = { rows: [Row, ...Row[]] };

export function isPickupRow(row: Row): boolean {
  const type = row.text('stopType');
  return type
    ? /^(pickup|collection|collect|true|yes|y)$/.test(keyword(type)) || isTicked(row, type)
    : isCollection(row);
}

function isTicked(row: Row, type: string): boolean {
  return type === '1' && keyword(row.columnName('stopType')) === 'pickup';
}

/** Detrack's sheet of collections differs from its sheet of deliveries in the headers alone. */
function isCollection(row: Row): boolean {
  return /^collect.?from/i.test(row.columnName('customerName'));
}

function isAnotherStop(row: Row, stop: Row): boolean {
  return (['address', 'start'] as const).some(
    (field) => row.text(field) && addressKey(row.text(field)) !== addressKey(stop.text(field)),
  );
}

export function groupRows(rows: Row[]): RowGroup[] {
  const groups: RowGroup[] = [];
  const byOrder = new Map<string, RowGroup & { drop?: Row; pickup?: Row }>();
  const lastDates = new Map<string, string>();

  for (const row of rows) {
    const id = row.text('orderId');
    if (!id) {
      groups.push({ rows: [row] });
      continue;
    }
    // The later rows of an order often leave its date out.
    const date = row.text('date') || (lastDates.get(id) ?? '');
    if (date) lastDates.set(id, date);
    const key = `${date}\n${id}`;
    const kind = isPickupRow(row) ? 'pickup' : 'drop';
    const address = row.text('address');
    let group = byOrder.get(key);
    const stop = group?.[kind];
    if (group && !(address && stop && isAnotherStop(row, stop))) group.rows.push(row);
    else {
      group = { rows: [row] };
      groups.push(group);
      byOrder.set(key, group);
    }
    if (address) group[kind] ??= row;
  }
  return groups;
}
