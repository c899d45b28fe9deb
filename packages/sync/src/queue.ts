import type { ProblemCode, ProfileEdit, Receipt, Step } from '@field-agent/contract';
import type { ProofInput } from '@field-agent/domain';
import { DurableStore, type RowChange, StorageError } from './durable-store.ts';
import type { Disk } from './platform.ts';

const TRIES_BEFORE_ERROR = 5;

/** Raise it with any change to the rows that an older app would misread. */
const FORMAT = 1;

/** A newer version of the app has written the queue, and this one leaves it alone. */
export class NewerQueueError extends StorageError {}

/** An agent on one server. Queued work goes nowhere else. */
export type Account = `${string} ${string}`;

/** `rejected`: the server ended it, and the cache is read-only. `ended`: it only hands in what is left. */
export type Login = { id: string; server: string; account: Account; state: 'active' | 'rejected' | 'ended' };

/** A proof in progress. Photos and the signature are file names. */
export type Draft = { photos: string[]; signature: string | null; notes: string; failureReason: string | null } & Pick<
  ProofInput,
  'recipientName' | 'cash' | 'pin' | 'answers' | 'answerPhotos'
> & {
    /** The barcodes scanned for the next step. */
    scanned?: string[];
  };

type QueuedStep = {
  taskId: string;
  serviceCode: string;
  step: Step & Required<Pick<Step, 'assignmentId' | 'at'>>;
};
export type QueuedProfileEdit = { edit: ProfileEdit; photo?: string; answerPhotos?: Record<string, string> };

export type Work =
  | { kind: 'status'; payload: QueuedStep }
  | { kind: 'proof'; payload: QueuedStep & { proof: Draft } }
  | { kind: 'profile'; payload: QueuedProfileEdit }
  | { kind: 'chat'; payload: { text: string; at: string; taskId: string | null; serviceCode: string | null } }
  | { kind: 'read'; payload: { ids: string[] } };

export type StepWork = Extract<Work, { kind: 'status' | 'proof' }>;

export function isStep<Each extends Work>(work: Each): work is Each & StepWork {
  return work.kind === 'status' || work.kind === 'proof';
}

export type PendingAction = Work & SendingState;

export type SendingState = {
  id: string;
  account: Account;
  /** Rises with each action, whatever the clock does. */
  position: number;
  /** Failed tries, not counting those without a network. */
  attempts: number;
  lastFailure: ProblemCode | 'no_reply' | 'gateway' | null;
  /** The server's key for each file that has gone up. Null for one that never can, and is left out. */
  uploadKeys: Record<string, string | null>;
};

/** Kept for two days with its files, in case the server is restored from a backup. */
export type SentAction = PendingAction & {
  confirmedAt: number;
  outcome: Receipt['outcome'];
  refusal: ProblemCode | null;
};

export type QueueTables = {
  format: { version: number };
  logins: Login;
  /** By account. A restore from a backup changes the server's epoch. `mayBeLost` until it has synced after one. */
  accounts: { account: Account; server: string; epoch: string; addresses: string[]; mayBeLost?: true };
  /** By server: what to add to the phone's clock. */
  clocks: { offset: number };
  actions: PendingAction;
  sent: SentAction;
  /** By assignment. */
  drafts: Draft & { assignmentId: string };
  /** By the id of a sent action or a draft: when it may be deleted, by the server's clock. */
  deadlines: { at: number };
};

/** Each write carries the format, so that it also fails where a newer app in another tab has just raised it. */
export class Queue extends DurableStore<QueueTables> {
  override commit(decide: () => RowChange<QueueTables>[]): Promise<void> {
    return super.commit(() => {
      const changes = decide();
      if (changes.length === 0) return [];
      refuseNewerFormat(this);
      return [['format', 'queue', { version: FORMAT }], ...changes];
    });
  }
}

function refuseNewerFormat(queue: Queue): void {
  if (queue.rows('format').some(({ version }) => version > FORMAT))
    throw new NewerQueueError('The stored work was written by a newer version of the app');
}

export async function loadQueue(disk: Disk): Promise<Queue> {
  const queue = new Queue(disk);
  await queue.load('format');
  refuseNewerFormat(queue);
  const tables = ['logins', 'accounts', 'clocks', 'actions', 'sent', 'drafts', 'deadlines'] as const;
  await Promise.all(tables.map((table) => queue.load(table)));
  return queue;
}

export function inOrder<Action extends PendingAction>(actions: readonly Action[]): Action[] {
  return [...actions].sort((a, b) => a.position - b.position);
}

/** Order holds within a lane: one assignment's steps, or one agent's profile edits, messages or read marks. */
export function laneOf(action: PendingAction): string {
  return isStep(action) ? action.payload.step.assignmentId : `${action.kind} ${action.account}`;
}

/** For a server that has lost what it confirmed. Whatever it still has, its receipts will tell. */
export function sendAgain(
  queue: Queue,
  isLost: (sent: SentAction) => boolean,
  change?: Partial<SendingState>,
): RowChange<QueueTables>[] {
  return queue
    .rows('sent')
    .filter(isLost)
    .flatMap(({ confirmedAt: _confirmedAt, outcome: _outcome, refusal: _refusal, ...action }) => [
      ['actions', action.id, { ...action, attempts: 0, lastFailure: null, ...change }],
      ['sent', action.id, null],
      ['deadlines', action.id, null],
    ]);
}

export function isStuck(action: PendingAction): boolean {
  return action.attempts >= TRIES_BEFORE_ERROR;
}

export function filesOfDraft({ photos, signature, answerPhotos = {} }: Draft): string[] {
  return [...(signature ? [signature] : []), ...photos, ...Object.values(answerPhotos)];
}

export function filesOf({ kind, payload }: Work): string[] {
  if (kind === 'proof') return filesOfDraft(payload.proof);
  if (kind !== 'profile') return [];
  return [...(payload.photo ? [payload.photo] : []), ...Object.values(payload.answerPhotos ?? {})];
}

/** One file can be in the proofs of several tasks. */
export function namedFiles(queue: Queue): string[] {
  const actions = [...queue.rows('actions'), ...queue.rows('sent')];
  return [...actions.flatMap(filesOf), ...queue.rows('drafts').flatMap(filesOfDraft)];
}
