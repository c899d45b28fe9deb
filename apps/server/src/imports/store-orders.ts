import { api, type ImportedTask, type NewTask } from '@field-agent/contract';
import { createAjv, refusalFor } from '../http/validation.ts';
import { Refusal } from '../refusal.ts';
import type { Services } from '../services.ts';
import { detailsOf } from '../tasks/details.ts';
import type { Actor } from '../tasks/moves.ts';
import { createTasks, draftTask, type TaskDraft } from '../tasks/office/create.ts';
import type { Findings } from './findings.ts';
import { claimOrders } from './known-orders.ts';
import type { Order } from './sheet/read-order.ts';

type Drafted = { order: Order; draft: TaskDraft; taskId: string };

/** Holds values that came by no request to the rules of an endpoint. */
export function checkerFor(schema: object, httpPart: 'body' | 'querystring'): (value: unknown) => void {
  const validate = createAjv(httpPart === 'querystring').compile(schema);
  return (value) => {
    if (!validate(value)) throw refusalFor(validate.errors ?? []);
  };
}

const checkTask: (task: NewTask) => void = checkerFor(api['POST /office/tasks'].body, 'body');

export function draftOrders(services: Services, orders: Order[], findings: Findings): Drafted[] {
  return orders.flatMap((order) => {
    try {
      checkTask(order.task);
      const draft = draftTask(services, order.task);
      return { order, draft, taskId: draft.row.id };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      findings.refuse(order.row, error);
      return [];
    }
  });
}

/** In one transaction. */
export async function storeOrders(
  services: Services,
  drafted: Drafted[],
  actor: Actor,
  findings: Findings,
): Promise<ImportedTask[]> {
  if (drafted.length === 0) return [];
  const stored = await services.db.write(async (tx) => {
    const claimed = await claimOrders(tx, drafted);
    const drafts = drafted.flatMap(({ draft, taskId }) => (claimed.has(taskId) ? draft : []));
    await createTasks(tx, services, drafts, actor);
    return tx.query
      .selectFrom('tasks')
      .select(['id', 'serviceCode'])
      .where(tx.isAnyOf('id', [...claimed]))
      .execute();
  });
  const codes = new Map(stored.map(({ id, serviceCode }) => [id, serviceCode]));
  return drafted.flatMap((each) => {
    const serviceCode = codes.get(each.taskId);
    if (serviceCode) return toImportedTask(each, serviceCode);
    findings.skipped.push({ row: each.order.row, message: 'Already imported' });
    return [];
  });
}

/** With no `serviceCode` it is a task that would be made. */
export function toImportedTask({ order, draft: { row }, taskId }: Drafted, serviceCode: string | null): ImportedTask {
  return {
    row: order.row,
    id: serviceCode && taskId,
    serviceCode,
    externalId: row.externalId,
    kind: row.kind,
    status: 'unassigned',
    agentId: null,
    ...detailsOf(row),
    customerEmail: row.customerEmail,
    teamId: row.teamId,
  };
}
