import { type Failure, NO_REPLY } from '@field-agent/contract/client';
import { MINUTE, SECOND } from '@field-agent/domain';
import pLimit from 'p-limit';
import { type Channel, deliver, type Delivery } from './deliver.ts';
import { reopenDraft } from './drafts.ts';
import { forgetLogin, readHandInToken, reportSignOut, type Stores } from './logins.ts';
import { filesOf, inOrder, isStep, isStuck, laneOf, type Login, type PendingAction, sendAgain } from './queue.ts';
import type { Session } from './session.ts';
import { uploadFile } from './upload.ts';

const RETRY_WITHOUT_NETWORK = 10 * SECOND;
const RETRY_WHEN_STUCK = MINUTE;

export type Sender = {
  /** Starts whatever can go now. */
  pump(): void;
  /** Ends every wait between tries. */
  retryNow(): void;
  stop(): void;
};

/** A lane's next piece of work. It returns how long the lane should rest afterwards. */
type Errand = () => Promise<number>;

/** Empties the queue. Each assignment is a lane of its own: in order within it, and never waiting for another. */
export function createSender(
  stores: Stores,
  currentSession: () => Session | undefined,
  onError: (error: unknown) => void,
): Sender {
  const { platform, queue } = stores;
  const busy = new Set<string>();
  const resting = new Map<string, () => void>();
  const reportedSignOuts = new Set<string>();
  // One upload at a time leaves a thin link room for steps.
  const [uploadInTurn, sendInTurn] = [pLimit(1), pLimit(4)];
  let stopped = false;

  function errandsByLane(): Map<string, Errand> {
    const errands = new Map<string, Errand>();
    for (const action of inOrder(queue.rows('actions'))) {
      const lane = laneOf(action);
      const channel = errands.has(lane) ? undefined : channelFor(action);
      if (channel) errands.set(lane, () => send(action, channel));
    }
    for (const login of queue.rows('logins').filter(({ state }) => state === 'ended')) {
      if (!reportedSignOuts.has(login.id)) errands.set(login.id, () => finishSignOut(login));
      else if (!hasStepsToHandIn(login)) errands.set(login.id, () => forgetLogin(stores, login).then(() => 0));
    }
    return errands;
  }

  function channelFor(action: PendingAction): Channel | undefined {
    const { account, attempts } = action;
    const session = currentSession();
    if (session?.login.account === account)
      return { server: session.login.server, withToken: session.withToken, isHandIn: false };
    // A profile edit or a message is nobody's pay, and waits for its agent's next login.
    if (!isStep(action)) return undefined;
    // The server may no longer know every one of them, so each try takes the next.
    const logins = queue.rows('logins').filter((each) => each.account === account);
    const login = logins[attempts % logins.length];
    if (!login) return undefined;
    return {
      server: login.server,
      isHandIn: true,
      async withToken(request) {
        const token = await readHandInToken(platform, login);
        return token ? request(token) : NO_REPLY;
      },
    };
  }

  function hasStepsToHandIn({ account }: Login): boolean {
    return queue.rows('actions').some((action) => action.account === account && isStep(action));
  }

  async function finishSignOut(login: Login): Promise<number> {
    if (!(await reportSignOut(platform, login))) return RETRY_WITHOUT_NETWORK;
    reportedSignOuts.add(login.id);
    return 0;
  }

  async function send(queued: PendingAction, channel: Channel): Promise<number> {
    if (queued.kind === 'profile') {
      // After a restore, the sync puts earlier edits back in the queue. Sent after this one, they would undo it.
      await currentSession()?.sync();
      const first = inOrder(queue.rows('actions')).find((each) => laneOf(each) === laneOf(queued));
      if (first?.id !== queued.id) return 0;
    }
    const action = { ...queued, uploadKeys: { ...queued.uploadKeys } };
    for (const name of filesOf(action).filter((file) => !(file in action.uploadKeys))) {
      const failure = await uploadInTurn(() => upload(action, name, channel));
      if (failure) return noteFailure(action, failure);
    }
    const delivery = await sendInTurn(() => deliver(platform, channel, action));
    if (delivery.kind !== 'receipted') return noteFailure(action, delivery);
    await confirm(action, delivery);
    return 0;
  }

  /** A proof that closes several tasks goes up once. */
  async function upload(action: PendingAction, name: string, channel: Channel): Promise<Failure | undefined> {
    const others = action.lastFailure === 'upload_missing' ? [] : [...queue.rows('actions'), ...queue.rows('sent')];
    const key = others.find(
      (other) => other.kind === 'proof' && other.account === action.account && other.uploadKeys[name],
    )?.uploadKeys[name];
    const uploaded = key
      ? ({ kind: 'ok', value: { key } } as const)
      : await uploadFile(platform, channel, name, action.lastFailure);
    if (uploaded.kind !== 'ok') return uploaded;
    action.uploadKeys[name] = uploaded.value.key;
    await update(action);
    return undefined;
  }

  async function confirm(action: PendingAction, { receipt, refusal, news }: Exclude<Delivery, Failure>): Promise<void> {
    const session = currentSession();
    // The cache first, so that the screen goes straight from the queued step to what the server made of it.
    if (session?.login.account === action.account) await (refusal ? session.sync() : session.absorb(news));
    const sent = { ...action, confirmedAt: platform.now(), outcome: receipt.outcome, refusal };
    await queue.commit(() => [['actions', action.id, null], ['sent', action.id, sent], ...reopenDraft(queue, sent)]);
  }

  async function noteFailure(action: PendingAction, failure: Failure): Promise<number> {
    const cause = failure.kind === 'refused' ? failure.problem.code : failure.cause;
    if (cause === 'portal' || (cause === 'no_reply' && !platform.isOnline())) return RETRY_WITHOUT_NETWORK;

    const uploadKeys = cause === 'upload_missing' ? {} : action.uploadKeys;
    const failed = { ...action, uploadKeys, attempts: action.attempts + 1, lastFailure: cause };
    await update(failed);
    if (cause === 'earlier_step_missing') {
      await queue.commit(() => sendAgain(queue, (sent) => laneOf(sent) === laneOf(action)));
    }
    const delay = (isStuck(failed) ? RETRY_WHEN_STUCK : SECOND * 2 ** action.attempts) * (0.75 + platform.random() / 2);
    return Math.max(delay, failure.kind === 'refused' ? (failure.retryAfterSeconds ?? 0) * SECOND : 0);
  }

  /** Unless another tab has had it confirmed in the meantime, or it has moved to the agent's new account. */
  function update(action: PendingAction): Promise<void> {
    const { id, account } = action;
    return queue.commit(() => (queue.get('actions', id)?.account === account ? [['actions', id, action]] : []));
  }

  async function run(lane: string, errand: Errand): Promise<void> {
    busy.add(lane);
    const rest = await errand().catch((error: unknown) => {
      onError(error);
      return RETRY_WHEN_STUCK;
    });
    busy.delete(lane);
    if (rest === 0 || stopped) return pump();
    const wake = (): void => {
      resting.delete(lane);
      pump();
    };
    resting.set(lane, platform.setTimer(wake, rest));
  }

  function pump(): void {
    if (stopped) return;
    for (const [lane, errand] of errandsByLane()) if (!busy.has(lane) && !resting.has(lane)) void run(lane, errand);
  }

  function retryNow(): void {
    resting.forEach((cancel) => cancel());
    resting.clear();
    pump();
  }

  return {
    pump,
    retryNow,
    stop() {
      stopped = true;
      retryNow();
    },
  };
}
