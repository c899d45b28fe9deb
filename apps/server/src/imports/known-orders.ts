import { localDate } from '@field-agent/domain';
import type { Reader, Transaction } from '../db/database.ts';
import type { Findings } from './findings.ts';
import type { Order } from './sheet/read-order.ts';

/** Leaves out the orders that are tasks already, batch after batch of one sheet. */
export function newOrderFilter(
  db: Reader,
  timeZone: string,
  findings: Findings,
): (orders: Order[]) => Promise<Order[]> {
  const idsInSheet = new Set<string>();

  return async (orders) => {
    const imported = await findImported(db, orders);
    const holders = await findHolders(db, orders);
    return orders.filter(({ row, task, key, day, addressHash }) => {
      const id = task.externalId;
      const earlier = imported.get(key);
      const holder = holders.get(id ?? '');
      const same = earlier ?? (holder && (!day || day === localDate(holder.scheduledStart, timeZone)) && holder);
      if (earlier && earlier.addressHash !== addressHash) {
        const cause = `"${id}" is already ${earlier.serviceCode}, with another address. Edit that task, or change this id`;
        findings.reject(row, 'orderId', cause);
      } else if (same) {
        findings.skipped.push({ row, message: `Already imported as ${same.serviceCode}` });
      } else if (id) {
        // Only one task can have an externalId, and this round has had its ids on another day.
        if (holder || idsInSheet.has(id)) task.externalId = `${id}@${day ?? task.scheduledStart}`;
        idsInSheet.add(id);
      }
      return !same;
    });
  };
}

async function findImported(
  db: Reader,
  orders: Order[],
): Promise<Map<string, { serviceCode: string; addressHash: string }>> {
  const keys = orders.map(({ key }) => key);
  const rows = await db.query
    .selectFrom('importedOrders')
    .innerJoin('tasks', 'tasks.id', 'taskId')
    .select(['key', 'addressHash', 'serviceCode'])
    .where(db.isAnyOf('key', keys))
    .execute();
  return new Map(rows.map((row) => [row.key, row]));
}

/** Tasks that another system created under these ids, or that an export listed under their own. */
async function findHolders(
  db: Reader,
  orders: Order[],
): Promise<Map<string | null, { serviceCode: string; scheduledStart: number }>> {
  const ids = orders.flatMap(({ task }) => task.externalId ?? []);
  if (ids.length === 0) return new Map();
  const tasks = db.query.selectFrom('tasks').select(['serviceCode', 'scheduledStart']);
  const rows = await tasks
    .select('externalId as orderId')
    .where(db.isAnyOf('externalId', ids))
    .unionAll(tasks.select('id as orderId').where(db.isAnyOf('id', ids)))
    .execute();
  return new Map(rows.map((row) => [row.orderId, row]));
}

/** Of two imports of one sheet at the same moment, only one gets each order. Gives the task ids that this one got. */
export async function claimOrders(tx: Transaction, claims: { order: Order; taskId: string }[]): Promise<Set<string>> {
  const rows = claims.map(({ order: { key, addressHash }, taskId }) => ({ key, addressHash, taskId }));
  const claimed = await tx.query
    .insertInto('importedOrders')
    // In one order, so that the two cannot wait for each other.
    .values(rows.sort((a, b) => (a.key < b.key ? -1 : 1)))
    .onConflict((conflict) => conflict.doNothing())
    .returning('taskId')
    .execute();
  return new Set(claimed.map(({ taskId }) => taskId));
}
