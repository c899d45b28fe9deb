import { type CustomerTask, MOST_TASKS_PER_ERASURE } from '@field-agent/contract';
import { parseIdentifier, toIso, withholdCustomerData } from '@field-agent/domain';
import { eraseFromChat } from '../chat/threads.ts';
import { nameKey } from '../plain-text.ts';
import { notFound, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import type { Change } from '../tasks/door.ts';
import { eraseTrackingLinks } from '../tracking/links.ts';
import { eraseFromDeliveries } from '../webhooks/deliveries.ts';
import { eraseEvidence } from './evidence.ts';
import { erasePins } from './unused-pins.ts';

const NO_CUSTOMER = {
  customerName: '',
  customerKey: '',
  customerPhone: '',
  customerEmail: '',
  customerAddress: '',
  addressKey: '',
  dropLat: null,
  dropLng: null,
  dispatchNotes: '',
  barcodes: null,
  pin: null,
  wrongPins: null,
};

export async function findCustomerTasks(
  { db, settings }: Needs<'db' | 'settings'>,
  typed: string,
): Promise<CustomerTask[]> {
  const customer = typed.trim();
  const contact = parseIdentifier(customer, settings.current.region);
  const rows = await db.query
    .selectFrom('tasks')
    .select(['id', 'serviceCode', 'customerName', 'customerAddress', 'endedAt'])
    .where((eb) =>
      eb.or([
        eb('customerKey', '=', nameKey(customer) || customer),
        eb('serviceKey', '=', nameKey(customer)),
        ...(contact ? [eb(contact.kind === 'email' ? 'customerEmail' : 'customerPhone', '=', contact.value)] : []),
      ]),
    )
    .orderBy('createdAt')
    .limit(MOST_TASKS_PER_ERASURE)
    .execute();
  return rows.map((row) => ({ ...row, endedAt: toIso(row.endedAt) }));
}

/** All of the tasks or none. Says how many there were. */
export function eraseCustomers({ db, door, newId }: Needs<'db' | 'door' | 'newId'>, ids: string[]): Promise<number> {
  const taskIds = [...new Set(ids)];
  return db.write(async (tx) => {
    const copies = await tx.query
      .selectFrom('assignments')
      .select(['taskId', 'agentId'])
      .distinct()
      .where(tx.isAnyOf('taskId', taskIds))
      .execute();
    const results = await door.within(tx, [...taskIds.map(eraseTask), ...copies.map(eraseAgentsCopy)]);
    const addresses = results.flatMap((result) => {
      if (result instanceof Refusal) throw result;
      return result;
    });
    await eraseEvidence(tx, taskIds, newId);
    await erasePins(tx, taskIds, addresses);
    await eraseFromDeliveries(tx, taskIds);
    await eraseTrackingLinks(tx, taskIds);
    await eraseFromChat(tx, taskIds);
    return taskIds.length;
  });
}

/** Gives the address that it erased. */
function eraseTask(taskId: string): Change<string[]> {
  return {
    taskId,
    decide(ledger) {
      const task = ledger.task(taskId);
      if (!task) return notFound('task');
      if (task.endedAt === null)
        return new Refusal('task_open', `${task.serviceCode} is still open. Finish or cancel it first`);
      const { customerAddress } = task;
      const cancellation =
        task.cancellation && JSON.stringify({ ...(JSON.parse(task.cancellation) as object), reason: '' });
      ledger.changeTask(task, { ...NO_CUSTOMER, cancellation, failureOpen: 0, erasedAt: ledger.now });
      return [customerAddress];
    },
  };
}

function eraseAgentsCopy({ taskId, agentId }: { taskId: string; agentId: string }): Change<string[]> {
  return {
    taskId,
    agentId,
    decide(ledger) {
      const copies = ledger.assignments(taskId).filter((assignment) => assignment.agentId === agentId);
      for (const copy of copies) ledger.putAssignment({ ...withholdCustomerData(copy), customerName: '' });
      return [];
    },
  };
}
