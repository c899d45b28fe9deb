import type { AgentLogin, BodyOf, Task } from '@field-agent/contract';
import { type Client, createClient, NO_REPLY, type Result } from '@field-agent/contract/client';
import { HOUR, type Point } from '@field-agent/domain';
import { forgetCustomers, loadCache, loadHistory } from './cache.ts';
import { changeDraft } from './drafts.ts';
import { beginLogin, currentLogin, eraseIfSignedOut, markCurrentLogin, type Stores } from './logins.ts';
import type { Platform } from './platform.ts';
import { type Draft, filesOf, loadQueue, type QueuedProfileEdit } from './queue.ts';
import { type Recorded, recordProfileEdit, recordStep, type Tap } from './record.ts';
import { createSender } from './sender.ts';
import { openSession, type Session } from './session.ts';
import { createView, type View } from './view.ts';

const KEEP_SENT_FOR = 48 * HOUR;

/** Everything that the app does with data. What writes rejects with a `StorageError` if the phone cannot. */
export type Phone = {
  view: View & { isReachable(): boolean; hasHistory(): boolean };
  subscribe: (listener: () => void) => () => void;

  /** For calls that need no login. */
  clientFor(server: string): Client;
  signIn(server: string, login: AgentLogin): Promise<void>;
  signOut(): Promise<void>;

  // Queued: on disk first, and the same online and offline.
  step(tap: Tap): Promise<Recorded>;
  editProfile(edit: QueuedProfileEdit): Promise<Recorded>;
  changeDraft(assignmentId: string, change: (draft: Draft) => Partial<Draft>): Promise<void>;

  // Not queued: these show only once the server has answered.
  acceptRequest(task: Task, position?: Point | null): Promise<Result<unknown>>;
  setDuty(duty: Pick<BodyOf<'PATCH /me'>, 'available' | 'shiftEndsAt'>): Promise<Result<unknown>>;
  call: Client;

  sync(): Promise<void>;
  /** The network or the app is back, or the agent pressed Retry. */
  resume(): void;
  close(): void;
};

/** Rejects if the stored queue cannot be read, having written nothing. `onError` hears of faults in the background. */
export async function openPhone(platform: Platform, onError: (error: unknown) => void): Promise<Phone> {
  const [queue, cache] = await Promise.all([loadQueue(platform.queueDisk), loadCache(platform.cacheDisk)]);
  const stores: Stores = { platform, queue, cache };
  const listeners = new Set<() => void>();
  const status = { reachable: true, historyLoaded: false };
  const view = { ...createView(stores), isReachable: () => status.reachable, hasHistory: () => status.historyLoaded };
  let session: Session | undefined;
  const sender = createSender(stores, () => session, onError);
  let cancelTidying = (): void => {};

  function notify(): void {
    listeners.forEach((listener) => listener());
  }

  function onReachable(reachable: boolean): void {
    if (reachable === status.reachable) return;
    status.reachable = reachable;
    if (reachable) sender.retryNow();
    notify();
  }

  /** The stored login decides which session runs, whether this tab changed it or another. */
  function followQueue(): void {
    const login = currentLogin(queue);
    const active = login?.state === 'active' ? login : undefined;
    if (active?.id !== session?.login.id) {
      session?.close();
      session = active && openSession(stores, active, { onReachable, onError });
      sender.retryNow();
    }
    sender.pump();
    notify();
  }

  async function tidy(): Promise<void> {
    cancelTidying = platform.setTimer(() => void tidy().catch(onError), HOUR);
    if (!status.historyLoaded) {
      await loadHistory(cache);
      status.historyLoaded = true;
      notify();
    }
    await forgetCustomers(cache, view.serverNow());
    const old = queue.rows('sent').filter((sent) => sent.confirmedAt + KEEP_SENT_FOR <= platform.now());
    await queue.commit(() => old.map(({ id }) => ['sent', id, null]));
    await Promise.all(old.flatMap(filesOf).map((name) => platform.files.remove(name)));
  }

  async function acceptRequest({ id, assignmentId }: Task, position?: Point | null): Promise<Result<unknown>> {
    const own = session;
    if (!own) return NO_REPLY;
    const body = {
      status: 'accepted',
      actionId: platform.newId(),
      assignmentId,
      lat: position?.lat,
      lng: position?.lng,
    } as const;
    const result = await own.call('POST /tasks/{id}/status', { params: { id }, body });
    if (result.kind === 'ok') {
      const { receipt: _receipt, ...task } = result.value;
      await own.absorb({ tasks: [task] });
      return result;
    }
    // The answer may have been lost on its way back, and only the server knows who has the task.
    await own.sync();
    return view.task(assignmentId)?.status === 'accepted' ? { kind: 'ok', value: undefined } : result;
  }

  await eraseIfSignedOut(stores).catch(onError);
  const subscriptions = [queue.subscribe(followQueue), cache.subscribe(notify)];
  followQueue();
  cancelTidying = platform.setTimer(() => void tidy().catch(onError), 0);

  return {
    view,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    clientFor: (server) => createClient(server, platform),
    signIn: (server, login) => beginLogin(stores, server, login),
    async signOut() {
      await queue.commit(() => markCurrentLogin(queue, 'ended'));
      await eraseIfSignedOut(stores);
    },
    step: (tap) => recordStep(stores, view, tap),
    editProfile: (edit) => recordProfileEdit(stores, edit),
    changeDraft: (assignmentId, change) => changeDraft(stores, assignmentId, change),
    acceptRequest,
    async setDuty(body) {
      const own = session;
      const result = (await own?.call('PATCH /me', { body })) ?? NO_REPLY;
      if (result.kind === 'ok') await own?.absorb({ agent: result.value });
      return result;
    },
    call: async (route, request) => (session ? session.call(route, request) : NO_REPLY),
    sync: async () => session?.sync(),
    resume() {
      session?.reconnect();
      sender.retryNow();
    },
    close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cancelTidying();
      sender.stop();
      session?.close();
    },
  };
}
