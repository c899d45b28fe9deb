import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { QueryOf } from '@field-agent/contract';
import { addDays, formatAmount, localDate, minorUnits } from '@field-agent/domain';
import { dayBounds } from '../days.ts';
import type { Reader } from '../db/database.ts';
import { invalidField } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { detailsOf } from '../tasks/details.ts';
import { agentNames } from '../tasks/office/view.ts';
import type { TaskRow } from '../tasks/tables.ts';
import { type CsvRow, toCsv } from './csv-export.ts';

const TASKS_PER_PAGE = 500;

export function sampleSheet({ settings, clock }: Needs<'settings' | 'clock'>): string {
  const { timeZone, currency } = settings.current;
  const day = addDays(localDate(clock(), timeZone), 1);
  const fee = formatAmount(minorUnits({ amount: '6', currency }), currency);
  const pickup = ['Sample Bakery', '1 Sample Square, Exampleton'];
  return toCsv([
    'Order ID,Customer name,Phone,Address,Latitude,Longitude,Date,Window start,Window end,Merchant name,Pickup address,Agent fee,Notes'.split(
      ',',
    ),
    [
      'SAMPLE-1',
      'Sample Customer 1',
      '+1 202 555 0101',
      '22 Example Street, Exampleton',
      52.51,
      13.43,
      day,
      '09:00',
      '12:00',
      ...pickup,
      fee,
      'Ring twice',
    ],
    [
      'SAMPLE-2',
      'Sample Customer 2',
      '',
      '5 Example Lane, Exampleton',
      '',
      '',
      day,
      '',
      '',
      ...pickup,
      fee,
      'Only the address is required',
    ],
  ]);
}

export function exportTasks(
  { db, settings }: Needs<'db' | 'settings'>,
  { from, to }: QueryOf<'GET /office/tasks/export'>,
): Readable {
  if (to < from) throw invalidField('to', 'must not be before the first day');
  const { timeZone, taskTemplates, teams } = settings.current;
  // Sweden writes 2027-03-02 09:00:00, which every spreadsheet reads as a time.
  const clock = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  const time = (at: number | null): string => (at === null ? '' : clock.format(at));

  const columns: Record<string, (task: TaskRow, nameOf: (agentId: string) => string) => CsvRow[number]> = {
    'Service ID': (task) => task.serviceCode,
    'Order ID': (task) => task.externalId ?? task.id,
    Status: (task) => task.status,
    Agent: (task, nameOf) => task.agentId && nameOf(task.agentId),
    Template: (task) => taskTemplates.find(({ id }) => id === task.templateId)?.name,
    'Customer name': (task) => task.customerName,
    Phone: (task) => task.customerPhone,
    Email: (task) => task.customerEmail,
    Address: (task) => task.customerAddress,
    Latitude: (task) => task.dropLat,
    Longitude: (task) => task.dropLng,
    'Merchant name': (task) => task.merchantName,
    'Merchant phone': (task) => task.merchantPhone,
    'Pickup address': (task) => task.pickupAddress,
    'Pickup latitude': (task) => task.pickupLat,
    'Pickup longitude': (task) => task.pickupLng,
    'Ready at': (task) => time(task.readyAt),
    'Window start': (task) => time(task.scheduledStart),
    'Window end': (task) => time(task.scheduledEnd),
    'Ended at': (task) => time(task.endedAt),
    'Agent fee': (task) => formatAmount(task.fee, task.currency),
    Currency: (task) => task.currency,
    Notes: (task) => task.dispatchNotes,
    'Cash to collect': (task) => task.cashCurrency && `${detailsOf(task).cashToCollect} ${task.cashCurrency}`,
    Barcodes: (task) => task.barcodes && detailsOf(task).barcodes?.join('; '),
    Team: (task) => teams.find(({ id }) => id === task.teamId)?.name,
  };

  async function* lines(): AsyncGenerator<string> {
    yield toCsv([Object.keys(columns)]);
    for await (const tasks of tasksStarting(db, dayBounds(from, timeZone).from, dayBounds(to, timeZone).until)) {
      const nameOf = await agentNames(
        db,
        tasks.flatMap(({ agentId }) => (agentId ? { agentId } : [])),
      );
      const rows = tasks.map((task) => Object.values(columns).map((cell) => cell(task, nameOf)));
      yield toCsv(rows, { continues: true });
      await setImmediate();
    }
  }
  return Readable.from(lines());
}

/** In pages: the open tasks, and then those that have ended, each by the start of its window. */
async function* tasksStarting(db: Reader, from: number, before: number): AsyncGenerator<TaskRow[]> {
  const inOrder = db.query
    .selectFrom('tasks')
    .where('scheduledStart', '<', before)
    .orderBy('scheduledStart')
    .orderBy('id');
  const open = await inOrder.select('id').where('endedAt', 'is', null).where('scheduledStart', '>=', from).execute();
  const openIds = open.map(({ id }) => id);
  for (let at = 0; at < openIds.length; at += TASKS_PER_PAGE) {
    yield inOrder
      .selectAll()
      .where(db.isAnyOf('id', openIds.slice(at, at + TASKS_PER_PAGE)))
      .execute();
  }

  // A task that ends during the export is not listed twice.
  const listed = new Set(openIds);
  let last: Pick<TaskRow, 'scheduledStart' | 'id'> | undefined = { scheduledStart: from, id: '' };
  while (last) {
    const { scheduledStart, id } = last;
    const page: TaskRow[] = await inOrder
      .selectAll()
      .where('endedAt', 'is not', null)
      .where((eb) => eb(eb.refTuple('scheduledStart', 'id'), '>', eb.tuple(scheduledStart, id)))
      .limit(TASKS_PER_PAGE)
      .execute();
    yield page.filter((task) => !listed.has(task.id));
    last = page[TASKS_PER_PAGE - 1];
  }
}
