import { hash } from 'node:crypto';
import type { NewTask } from '@field-agent/contract';
import stringify from 'safe-stable-stringify';
import type { Database, Transaction } from '../../db/database.ts';
import { sharingCommits } from '../../db/shared-commits.ts';
import { fillRememberedPins } from '../../places/pins.ts';
import { Refusal } from '../../refusal.ts';
import type { Needs } from '../../services.ts';
import type { Actor } from '../moves.ts';
import { createTasks, type Creation, draftTask, type TaskDraft } from './create.ts';
import { lockServiceNumber } from './service-codes.ts';

type OrderNeeds = Needs<'db' | 'door' | 'settings' | 'clock' | 'newId'>;
type Request = { id: string; bodyHash: string };
type Order = { draft: TaskDraft; actor: Actor; request: Request | undefined };

const desks = new WeakMap<Database, (order: Order) => Promise<Creation>>();

export async function createTask(needs: OrderNeeds, given: NewTask, actor: Actor): Promise<Creation> {
  const { actionId: id } = given;
  const request = id ? { id, bodyHash: hash('sha256', stringify(given), 'base64url') } : undefined;
  await fillRememberedPins(needs.db, [given]);
  // One batch at a time: waiting for the service codes' lock, orders would take up all of the connections.
  const submit =
    desks.get(needs.db) ?? sharingCommits(needs.db, 1, (tx, orders: Order[]) => takeOrders(tx, needs, orders));
  desks.set(needs.db, submit);
  return submit({ draft: draftTask(needs, given), actor, request });
}

/** Orders that clash with each other fail on a unique key, and are then taken one by one. */
async function takeOrders(tx: Transaction, needs: OrderNeeds, orders: Order[]): Promise<Creation[]> {
  const creations = new Map<Order, Creation>();
  for (const order of orders) {
    const earlier = order.request && (await findCreation(tx, order.request));
    if (earlier) creations.set(order, earlier);
  }
  const fresh = orders.filter((order) => !creations.has(order));
  for (const group of Map.groupBy(fresh, ({ actor }) => stringify(actor)).values()) {
    const drafts = group.map(({ draft }) => draft);
    const made = await createTasks(tx, needs, drafts, (group[0] as Order).actor);
    group.forEach((order, index) => creations.set(order, made[index] as Creation));
  }
  const creationOf = (order: Order): Creation => creations.get(order) as Creation;
  await tx.insertRows(
    'taskCreations',
    fresh.flatMap((order) => (order.request ? { ...order.request, taskId: creationOf(order).id } : [])),
  );
  return orders.map(creationOf);
}

async function findCreation(tx: Transaction, request: Request): Promise<Creation | undefined> {
  await lockServiceNumber(tx);
  const known = await tx.query
    .selectFrom('taskCreations')
    .innerJoin('tasks', 'tasks.id', 'taskCreations.taskId')
    .select(['taskId', 'bodyHash', 'serviceCode'])
    .where('taskCreations.id', '=', request.id)
    .executeTakeFirst();
  if (known && known.bodyHash !== request.bodyHash) {
    throw new Refusal(
      'action_id_reused',
      `An earlier try created ${known.serviceCode} with other values. Edit that task`,
    );
  }
  return known && { id: known.taskId, isNew: false };
}
