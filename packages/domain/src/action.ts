import { isFullyScanned, needsScan } from './parcels.ts';
import { isEmptyProof, type Proof, type ProofInput, toProof } from './proof.ts';
import { type DemandingTask, findProofGaps } from './requirements.ts';
import { canFail, isOpen, nextStatus, takesProof, type TaskStatus } from './status.ts';

export const ACTORS = ['agent', 'office', 'system'] as const;

export type StatusEvent = {
  id: string;
  taskId: string;
  status: TaskStatus;
  at: string;
  receivedAt?: string;
  by: (typeof ACTORS)[number];
  byName?: string;
  lat?: number;
  lng?: number;
  note?: string;
  /** Those scanned with this step. */
  barcodes?: string[];
};

/** A wish to change a status. Once applied, it is the event with the same id. */
export type Action = Omit<StatusEvent, 'taskId'> & { proof?: ProofInput };

type Progress = DemandingTask & {
  barcodes?: string[];
  id: string;
  status: TaskStatus;
  events: StatusEvent[];
  proof: Proof | null;
  endedAt: string | null;
};

export type StepRefusal =
  | 'invalid_step'
  | 'proof_required'
  | 'proof_too_early'
  | 'proof_incomplete'
  | 'scan_required'
  | 'reason_required';

export type Outcome<Task> = { kind: 'applied'; task: Task } | { kind: 'refused'; code: StepRefusal };

/** Decides every status change, on the server and on the phone alike. */
export function applyAction<Task extends Progress>(task: Task, action: Action): Outcome<Task> {
  const code = isReachable(task.status, action) ? findMissingEvidence(task, action) : 'invalid_step';
  if (code) return { kind: 'refused', code };

  const { proof, ...event } = action;
  const at = eventTime(action, task.events.at(-1));
  return {
    kind: 'applied',
    task: {
      ...task,
      status: action.status,
      events: [...task.events, { ...event, taskId: task.id, at }],
      proof:
        proof && takesProof(action.status)
          ? toProof(proof, { id: action.id, taskId: task.id, createdAt: at })
          : task.proof,
      endedAt: isOpen(action.status) ? null : at,
    },
  };
}

function isReachable(from: TaskStatus, { status, by }: Action): boolean {
  if (status === 'cancelled') return by !== 'agent' && isOpen(from);
  if (status === 'declined') return from === 'assigned';
  if (status === 'failed') return canFail(from);
  return status === nextStatus(from);
}

function findMissingEvidence(
  task: Progress,
  { status, by, note, barcodes, proof = {} }: Action,
): StepRefusal | undefined {
  if (by === 'agent' && needsScan(task, status) && !isFullyScanned(task, barcodes)) return 'scan_required';
  if (status === 'failed') return proof.failureReason?.trim() ? undefined : 'reason_required';
  if (status !== 'successful') return isEmptyProof(proof) ? undefined : 'proof_too_early';
  // The office closes a task for a dead phone, and has only its word to give.
  if (by === 'office') return note?.trim() ? undefined : 'reason_required';
  if (!proof.photoKeys?.length && !proof.signatureKey) return 'proof_required';
  return Object.keys(findProofGaps(task, proof)).length > 0 ? 'proof_incomplete' : undefined;
}

/** A phone's clock can be anything, so a step is kept between its predecessor and its receipt. */
export function eventTime({ at, receivedAt = at }: Action, previous: StatusEvent | undefined): string {
  const claimed = Math.min(Date.parse(at), Date.parse(receivedAt));
  return new Date(previous ? Math.max(claimed, Date.parse(previous.at)) : claimed).toISOString();
}

/** The id of what an agent's action became on the server: its receipt, its cash entry or its message. */
export function recordId(agentId: string, actionId: string): string {
  return `${agentId}:${actionId}`;
}
