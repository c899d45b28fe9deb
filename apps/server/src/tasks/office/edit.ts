import { type BodyOf, type Task, TaskDetails } from '@field-agent/contract';
import { toIso } from '@field-agent/domain';
import { asksSameCash } from '../../cash/unpaid.ts';
import { invalidField, orRefusal, Refusal } from '../../refusal.ts';
import { drawPinIfNeeded } from '../../tracking/pin.ts';
import { detailsForAgent, detailsOf, readDetails, requirementsOf } from '../details.ts';
import type { Change } from '../door.ts';
import type { Ledger } from '../ledger.ts';
import { requestDeadline } from '../moves.ts';
import type { DetailColumns, TaskRow } from '../tables.ts';
import { onOpenTask } from './change.ts';

/** An agent needs the latest changes, and an assignment must not grow without end. */
const MOST_EDITS_KEPT = 50;

export function editTask(taskId: string, { revision, ...edit }: BodyOf<'PATCH /office/tasks/{id}'>): Change<undefined> {
  return onOpenTask({ taskId }, (ledger, task) => {
    if (revision !== undefined && revision !== task.revision) return new Refusal('stale_edit');
    // A request's own deadline, sent back as it was read, is no wish for one.
    const isEcho =
      task.kind === 'on_demand' &&
      ledger.assignments(taskId).some(({ requestExpiresAt }) => requestExpiresAt === edit.requestExpiresAt);
    const sent = isEcho ? { ...edit, requestExpiresAt: null } : edit;
    const details = orRefusal(() => readDetails(sent, ledger.settings, ledger.now, task));
    if (details instanceof Refusal) return details;
    const held = ledger.openAssignment(taskId);
    const changesFee = details.fee !== task.fee || details.currency !== task.currency;
    if (changesFee && held && held.status !== 'assigned') {
      return new Refusal('fee_fixed', 'The fee is fixed once the task is accepted. Add an adjustment instead');
    }
    if (details.barcodes !== task.barcodes && held?.requires?.scan && held.status !== 'assigned') {
      return invalidField('barcodes', 'cannot change once a task that needs them scanned is accepted');
    }

    if (!asksSameCash(details, task)) ledger.changeTask(task, { cashFollows: 0 });
    applyEdit(ledger, task, details);
    return undefined;
  });
}

/** Stores checked details, and shows the task's agent what that changes for them. */
export function applyEdit(ledger: Ledger, task: TaskRow, details: DetailColumns): void {
  const held = ledger.openAssignment(task.id);
  const edits = differences(detailsOf(task), detailsOf(details), ledger.now);
  const movesDeadline = details.requestExpiresAt !== task.requestExpiresAt && held?.status === 'assigned';
  ledger.changeTask(task, { ...details, revision: task.revision + 1 });
  if (edits.length === 0 && !movesDeadline) return;
  ledger.happenings.push({ kind: 'edited', task, edits, assignment: held && showEdits(ledger, task, held) });
}

function differences(from: TaskDetails, to: TaskDetails, now: number): Task['edits'] {
  const at = toIso(now);
  const shown = (value: TaskDetails[keyof TaskDetails]): string | number | null =>
    Array.isArray(value) ? value.join(', ') : (value ?? null);
  return (Object.keys(TaskDetails.properties) as (keyof TaskDetails)[])
    .map((field) => ({ at, field, from: shown(from[field]), to: shown(to[field]) }))
    .filter((edit) => edit.from !== edit.to);
}

/** Brings the agent's copy up to date, and notes in it what differs. */
export function showEdits(ledger: Ledger, task: TaskRow, held: Task): Task {
  const details = detailsForAgent(ledger.leftFor(held.agentId, task), ledger.settings);
  const followsWindow = held.kind === 'scheduled' && held.status === 'assigned';
  const { cashToCollect: _amount, cashCurrency: _currency, barcodes: _barcodes, ...kept } = held;
  const assignment = ledger.putAssignment({
    ...kept,
    requires:
      held.status === 'assigned' && held.templateId !== task.templateId
        ? requirementsOf(task, ledger.settings)
        : held.requires,
    ...details,
    requestExpiresAt: followsWindow ? toIso(requestDeadline(ledger, task)) : held.requestExpiresAt,
    edits: [...held.edits, ...differences(held, details, ledger.now)].slice(-MOST_EDITS_KEPT),
  });
  drawPinIfNeeded(ledger, task, assignment);
  return assignment;
}
