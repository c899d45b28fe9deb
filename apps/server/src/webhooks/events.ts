import type { OfficeTask } from '@field-agent/contract';
import type { Transaction } from '../db/database.ts';
import type { Needs } from '../services.ts';
import { detailsOf } from '../tasks/details.ts';
import type { Happening, Ledger } from '../tasks/ledger.ts';
import { queueDeliveries, type WebhookEvent } from './deliveries.ts';

export async function queueTaskEvents(
  tx: Transaction,
  { happenings }: Ledger,
  needs: Needs<'webhooks' | 'newId'>,
): Promise<void> {
  const { ids } = needs.webhooks;
  if (ids.length > 0) await queueDeliveries(tx, needs, ids, happenings.flatMap(toEvent));
}

function toEvent(happening: Happening): WebhookEvent | [] {
  const named = nameOf(happening);
  if (!named) return [];
  const { task } = happening;
  const { id, serviceCode, externalId, kind, teamId, customerEmail } = task;
  const assignment = 'assignment' in happening ? happening.assignment : undefined;
  const { agentId = null, assignmentId = null } = (happening.kind === 'cancelled' ? task : assignment) ?? {};
  return {
    type: named.type,
    taskId: id,
    serviceCode,
    facts: { id, serviceCode, externalId, kind, status: named.status, teamId, agentId, assignmentId },
    personal: {
      ...detailsOf(task),
      customerEmail,
      ...(happening.kind === 'stepped' && { event: happening.event, proof: happening.assignment.proof }),
      ...(happening.kind === 'edited' && { edits: happening.edits }),
      ...(happening.kind === 'cancelled' && { cancellation: JSON.parse(task.cancellation ?? 'null') as unknown }),
    },
  };
}

/** The status comes from the happening, since the task's row already shows all that its transaction did. */
function nameOf(happening: Happening): { type: WebhookEvent['type']; status: OfficeTask['status'] } | undefined {
  switch (happening.kind) {
    case 'created':
      return { type: 'task.created', status: 'unassigned' };
    case 'offered':
      return { type: 'task.assigned', status: 'assigned' };
    case 'set_unavailable':
      return undefined;
    case 'edited':
      return { type: 'task.edited', status: happening.task.status };
    case 'cancelled':
      return { type: 'task.cancelled', status: 'cancelled' };
    case 'stepped': {
      const { status, endReason } = happening.assignment;
      if (endReason === 'taken_back') return { type: 'task.taken_back', status: 'unassigned' };
      // The task's own cancellation follows its assignment's.
      if (status === 'cancelled') return undefined;
      return { type: `task.${status}`, status: status === 'declined' ? 'unassigned' : status };
    }
  }
}
