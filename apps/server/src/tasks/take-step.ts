import type { Receipt, Step, Task } from '@field-agent/contract';
import {
  type Action,
  applyAction,
  findProofGaps,
  nextStatus,
  recordId,
  toIso,
  uploadKeysOf,
  withholdWhenDue,
} from '@field-agent/domain';
import type { Caller } from '../accounts/callers.ts';
import { endOfLogin } from '../accounts/logins.ts';
import { excuseEarlierAmount } from '../cash/collections.ts';
import { readAmount } from '../http/typed-values.ts';
import { invalidFields, notFound, Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';
import { awaitsPin, refuseWrongPin } from '../tracking/pin.ts';
import { missingUpload } from '../uploads/queries.ts';
import { newestOf } from './assignments.ts';
import { expireIfDue } from './expiry.ts';
import { isWorthKeeping, keepAsEvidence } from './late-evidence.ts';
import type { Ledger } from './ledger.ts';
import { step } from './moves.ts';
import { answerOf, checkReplay, newReceipt } from './receipts.ts';

type AgentStep = Step & { agentId: string; taskId: string };
type Stepped = Task & { receipt?: Receipt };

type StepNeeds = Needs<'db' | 'door' | 'settings'>;

/** An ended login hands in only what it can have seen, so a stolen phone cannot touch the agent's later work. */
export async function handInStep(needs: StepNeeds, caller: Caller, request: AgentStep): Promise<Stepped> {
  return takeStep(needs, request, toIso(await endOfLogin(needs.db, caller)));
}

export function takeStep({ door, settings }: StepNeeds, request: AgentStep, offeredBy?: string): Promise<Stepped> {
  const { taskId, agentId, actionId, follows, proof } = request;
  if (proof?.cash) readAmount('proof.cash.amount', proof.cash.amount, proof.cash.currency);
  return door.submit({
    taskId,
    agentId,
    receiptIds: [actionId, follows].flatMap((id) => (id ? recordId(agentId, id) : [])),
    uploadKeys: uploadKeysOf(proof),
    decide(ledger) {
      // This refusal gets no receipt, since the phone may hold a later login's token too.
      if (offeredBy && (ownAssignment(ledger, request)?.events[0]?.at ?? '') > offeredBy) return notFound('task');
      const answer = answerOnce(ledger, request, settings.restoredAt !== null);
      if (answer instanceof Refusal) return answer;
      const assignment = ownAssignment(ledger, request);
      return assignment ? { ...withholdWhenDue(assignment, ledger.now), receipt: answer } : notFound('task');
    },
  });
}

/** Looks for the action's receipt before anything else, so that a repeat adds nothing. */
function answerOnce(ledger: Ledger, request: AgentStep, wasRestored: boolean): Receipt | Refusal | undefined {
  const { agentId, actionId, follows, proof } = request;
  const known = actionId && ledger.receipt(recordId(agentId, actionId));
  if (known) return checkReplay(known, request);
  // This refusal gets no receipt: after a restore, the phone sends the lost steps again, and then this one.
  if (follows && !ledger.receipt(recordId(agentId, follows))) return new Refusal('earlier_step_missing');

  expireIfDue(ledger, request.taskId);
  const assignment = ownAssignment(ledger, request);
  const assignmentId = assignment?.assignmentId ?? lostAssignmentId(ledger, request);
  // With no receipt the work stays on the phone, in case a restore undid the agent's approval or went unrecorded.
  const isDoubtful = ledger.agent(agentId)?.state === 'pending' || (assignmentId !== undefined && !wasRestored);
  if (!assignment && isDoubtful) return notFound('task');
  const missing = assignmentId && missingUpload(ledger.uploads, agentId, uploadKeysOf(proof));
  if (missing) return missing;

  const action = toAction(ledger, {
    ...request,
    note: noteOf(request, assignment),
    proof: proofOf(request, assignment),
  });
  const refusal = tryStep(ledger, assignment, action);
  const kept = refusal !== undefined && assignmentId !== undefined && isWorthKeeping(request, assignment, refusal);
  if (kept)
    keepAsEvidence(ledger, { taskId: request.taskId, assignmentId, agentId }, assignment, {
      ...action,
      cause: refusal.problem.code,
    });
  if (!actionId) return refusal;

  const receipt = newReceipt({ agentId, actionId, body: request, refusal, kept, now: ledger.now });
  ledger.addReceipt(receipt);
  return answerOf(receipt);
}

function tryStep(ledger: Ledger, assignment: Task | undefined, action: Action): Refusal | undefined {
  const task = assignment && ledger.task(assignment.id);
  if (!assignment || !task) return notFound('task');
  if (ledger.agentOf(assignment).state !== 'approved') return new Refusal('agent_deactivated');
  if (assignment.endReason === 'expired') return new Refusal('request_expired');

  const bringsPin =
    action.status === 'successful' && awaitsPin(assignment) && applyAction(assignment, action).kind === 'applied';
  const wrongPin = bringsPin && refuseWrongPin(ledger, task, action.proof?.pin ?? '');
  if (wrongPin) return wrongPin;

  const outcome = step(ledger, task, bringsPin ? { ...assignment, pinConfirmed: true } : assignment, action);
  if (outcome.kind === 'applied') return undefined;
  if (outcome.code === 'proof_required')
    return new Refusal(outcome.code, 'A successful task needs a photo or a signature in its proof');
  if (outcome.code === 'reason_required') return new Refusal(outcome.code, 'A failed task needs proof.failureReason');
  if (outcome.code === 'proof_incomplete') return incompleteProof(assignment, action);
  if (outcome.code !== 'invalid_step') return new Refusal(outcome.code);
  const next = nextStatus(assignment.status);
  const hint = next ? `; its next step is ${next}` : '';
  return new Refusal(outcome.code, `The task is ${assignment.status}, so it cannot become ${action.status}${hint}`);
}

function incompleteProof(assignment: Task, { proof = {} }: Action): Refusal {
  const fields = Object.entries(findProofGaps(assignment, proof)).map(([path, fault = '']) => ({
    field: `proof.${path}`,
    message: `is ${fault.replaceAll('_', ' ')}`,
  }));
  return new Refusal('proof_incomplete', invalidFields(fields).message, { fields });
}

function proofOf({ status, proof, follows }: Step, assignment: Task | undefined): Step['proof'] {
  const isQueuedSuccess = status === 'successful' && follows !== undefined;
  return proof && assignment && isQueuedSuccess ? excuseEarlierAmount(proof, assignment) : proof;
}

function ownAssignment(ledger: Ledger, { taskId, agentId, assignmentId }: AgentStep): Task | undefined {
  const candidates = ledger.assignments(taskId).filter((each) => !assignmentId || each.assignmentId === assignmentId);
  return newestOf(agentId, candidates);
}

/** After a restore, a phone may hold work on an assignment that the server has never heard of. */
function lostAssignmentId(ledger: Ledger, { taskId, assignmentId }: AgentStep): string | undefined {
  const isSomebodyElses = ledger.assignments(taskId).some((each) => each.assignmentId === assignmentId);
  return isSomebodyElses ? undefined : assignmentId;
}

/** An edit that commits first wins, but the office should know what the agent agreed to, and can add an adjustment. */
function noteOf({ note, shownFee }: Step, assignment: Task | undefined): Step['note'] {
  if (!shownFee || !assignment) return note;
  const { amount, currency } = shownFee;
  if (amount === assignment.fee && currency === assignment.currency) return note;
  return `Accepted at ${amount} ${currency}, before the new fee reached the phone. ${note ?? ''}`.trim();
}

function toAction(ledger: Ledger, { actionId, status, at, lat, lng, note, barcodes, proof }: Step): Action {
  return {
    id: actionId ?? ledger.newId(),
    status,
    at: toIso(at ? Math.min(Date.parse(at), ledger.now) : ledger.now),
    receivedAt: toIso(ledger.now),
    by: 'agent',
    ...(typeof lat === 'number' && typeof lng === 'number' && { lat, lng }),
    ...(note && { note }),
    ...(barcodes?.length && { barcodes }),
    ...(proof && { proof }),
  };
}
