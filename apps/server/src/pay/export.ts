import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { Payday } from '@field-agent/contract';
import type { Reader } from '../db/database.ts';
import { toCsv } from '../imports/csv-export.ts';
import { toStoredPayLine } from './lines.ts';

export function totalsCsv({ lastDay, statements, cashHeld }: Payday): string {
  const cashOf = new Map(
    cashHeld.map(({ agentId, totals }) => [
      agentId,
      totals.map(({ amount, currency }) => `${currency} ${amount}`).join(', '),
    ]),
  );
  const ifCash = (cell: string): string[] => (cashOf.size > 0 ? [cell] : []);
  return toCsv([
    ['Agent', 'Agent ID', 'Up to', 'Amount', 'Currency', 'Paid', ...ifCash('Cash still held')],
    ...statements.flatMap(({ agentName, agentId, totals, paidAt }) =>
      totals.map(({ amount, currency }, index) => {
        const cash = ifCash(index === 0 ? (cashOf.get(agentId) ?? '') : '');
        return [agentName, agentId, lastDay, amount, currency, paidAt ? 'yes' : 'no', ...cash];
      }),
    ),
  ]);
}

export function linesCsv(db: Reader, payday: Payday): Readable {
  async function* chunks(): AsyncGenerator<string> {
    yield toCsv([['Agent', 'Agent ID', 'Date', 'Kind', 'Service ID', 'Reason', 'Amount', 'Currency']]);
    for (const { agentId, agentName } of payday.statements) {
      const own = db.query
        .selectFrom('payLines')
        .selectAll()
        .where('paydayId', '=', payday.id)
        .where('agentId', '=', agentId);
      const lines = (await own.orderBy('at').execute()).map(toStoredPayLine);
      yield toCsv(
        lines.map((line) => [
          agentName,
          agentId,
          line.date,
          line.kind,
          line.serviceCode,
          line.reason,
          line.amount,
          line.currency,
        ]),
        { continues: true },
      );
      // Lets agents' requests in between two statements.
      await setImmediate();
    }
  }
  return Readable.from(chunks(), { objectMode: false });
}
