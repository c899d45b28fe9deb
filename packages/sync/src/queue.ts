import type { ProblemCode, ProfileEdit, Receipt, Step } from '@field-agent/contract';
import { DurableStore } from './durable-store.ts';
import type { Disk } from './platform.ts';

const TRIES_BEFORE_ERROR = 5;

/** An agent on one server. Queued work goes nowhere else. */
export type Account = `${string} ${string}`;

/** `rejected`: the server ended it, and the cache is read-only. `ended`: it only hands in what is left. */
export type Login = { id: string; server: string; account: Account; state: 'active' | 'rejected' | 'ended' };

/** A proof in progress. Photos and the signature are file names. */
export type Draft = { photos: string[]; signature: string | null; notes: string; failureReason: string | null };

export type QueuedStep = {
  taskId: string;
  serviceCode: string;
  step: Step & Required<Pick<Step, 'assignmentId' | 'at'>>;
};
export type QueuedProfileEdit = { edit: ProfileEdit; photo?: string; answerPhotos?: Record<string, string> };

export type Work =
  | { kind: 'status'; payload: QueuedStep }
  | { kind: 'proof'; payload: QueuedStep & { proof: Draft } }
  | { kind: 'profile'; payload: QueuedProfileEdit };

export type PendingAction = Work & SendingState;

export type SendingState = {
  id: string;
  account: Account;
  /** Rises with each action, whatever the clock does. */
  position: number;
  /** Failed tries, not counting those without a network. */
  attempts: number;
  lastFailure: ProblemCode | 'no_reply' | 'gateway' | null;
  /** The server's key for each file that has gone up. */
  uploadKeys: Record<string, string>;
};

/** Kept for two days with its files, in case the server is restored from a backup. */
export type SentAction = PendingAction & {
  confirmedAt: number;
  outcome: Receipt['outcome'];
  refusal: ProblemCode | null;
};

export type QueueTables = {
  logins: Login;
  /** By server: what to add to the phone's clock. */
  clocks: { offset: number };
  actions: PendingAction;
  sent: SentAction;
  /** By assignment. */
  drafts: Draft;
};

export type Queue = DurableStore<QueueTables>;

export async function loadQueue(disk: Disk): Promise<Queue> {
  const queue = new DurableStore<QueueTables>(disk);
  await Promise.all((['logins', 'clocks', 'actions', 'sent', 'drafts'] as const).map((table) => queue.load(table)));
  return queue;
}

export function inOrder<Action extends PendingAction>(actions: readonly Action[]): Action[] {
  return [...actions].sort((a, b) => a.position - b.position);
}

export function isStuck(action: PendingAction): boolean {
  return action.attempts >= TRIES_BEFORE_ERROR;
}

export function filesOfDraft({ photos, signature }: Draft): string[] {
  return signature ? [signature, ...photos] : photos;
}

export function filesOf({ kind, payload }: Work): string[] {
  if (kind === 'status') return [];
  if (kind === 'proof') return filesOfDraft(payload.proof);
  return [...(payload.photo ? [payload.photo] : []), ...Object.values(payload.answerPhotos ?? {})];
}
