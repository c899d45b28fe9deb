import type { AgentLogin, BodyOf, Task } from '@field-agent/contract';
import { type Client, createClient, NO_REPLY, type Result } from '@field-agent/contract/client';
import { HOUR, MINUTE, type Point } from '@field-agent/domain';
import pLimit from 'p-limit';
import { forgetCustomers, loadCache, loadHistory } from './cache.ts';
import { changeDraft } from './drafts.ts';
import { beginLogin, currentLogin, eraseIfSignedOut, markCurrentLogin, type Stores } from './logins.ts';
import type { Platform } from './platform.ts';
import { type Draft, loadQueue, type QueuedProfileEdit } from './queue.ts';
import { recordChatRead, type Recorded, recordMessage, recordStep, recordWork, type Tap } from './record.ts';
import { createSender } from './sender.ts';
import { openSession, type Session } from './session.ts';
import { deleteExpiredWork, removeUnnamedFiles } from './tidy.ts';
import { createView, type View } from './view.ts';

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
  writeToDispatch(text: string, about?: Task): Promise<Recorded>;
  markChatRead(): Promise<void>;
  changeDraft(assignmentId: string, change: (draft: Draft) => Partial<Draft>): Promise<void>;

  // Not queued: these show only once the server has answered.
  acceptRequest(task: Task, position?: Point | null): Promise<Result<unknown>>;
  /** Without a network the PIN goes with the proof instead. */
  checkPin(task: Task, pin: string): Promise<Result<unknown>>;
  setDuty(duty: Pick<BodyOf<'PATCH /me'>, 'available' | 'shiftEndsAt'>): Promise<Result<unknown>>;
  /** False if the server could not be reached. */
  reportPosition(point: Point): Promise<boolean>;
  call: Client;

  sync(): Promise<void>;
  /** The network or the app is back, or the agent pressed Retry. */
  resume(): void;
  close(): void;
};

/** Rejects if the stored queue cannot be read, having written nothing. `onError` hears of faults in the background. */
export async function openPhone(platform: Platform, onError: (error: unknown) => void): Promise<Phone> {
  const [queue, cache] = await Promise.all([loadQueue(platform.queueDisk), loadCache(platform.cacheDisk)]);
  const stores: Stores = { platform, queue, cache, tokensInTurn: pLimit(1) };
  const listeners = new Set<() => void>();
  const status = { reachable: true, historyLoaded: false };
  const view = { ...createView(stores), isReachable: () => status.reachable, hasHistory: () => status.historyLoaded };
  let session: Session | undefined;
  const sender = createSender(stores, () => session, onError);
  let cancelTidying = (): void => {};
  let cancelForgetting = (): void => {};
  let isClosed = false;
  let filesAtStart: string[] | undefined;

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

  function forgetCustomersWhenDue(): void {
    cancelForgetting();
    cancelForgetting = platform.setTimer(forgetCustomersWhenDue, 5 * MINUTE);
    forgetCustomers(cache, view.serverNow()).catch(onError);
  }

  function tidyAfter(delay: number): void {
    cancelTidying();
    cancelTidying = platform.setTimer(() => void tidy().catch(onError), delay);
  }

  async function tidy(): Promise<void> {
    tidyAfter(HOUR);
    if (!status.historyLoaded) {
      await loadHistory(cache).catch((error: unknown) => {
        // It could be neither read nor cleared, and Earnings is waiting for it.
        tidyAfter(MINUTE / 4);
        throw error;
      });
      forgetCustomersWhenDue();
      status.historyLoaded = true;
      notify();
      if (!view.hasSynced()) void session?.sync();
    }
    // A file is stored a moment before a draft names it, so only one that has had an hour for that is a stray.
    await removeUnnamedFiles(stores, filesAtStart?.splice(0) ?? []);
    filesAtStart ??= await platform.files.list();
    await deleteExpiredWork(stores, view, async () => session?.sync());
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
  void Promise.resolve(platform.firstScreenDrawn).then(() => isClosed || tidyAfter(0));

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
    editProfile: (edit) => recordWork(stores, { kind: 'profile', payload: edit }),
    writeToDispatch: (text, about) => recordMessage(stores, view, text, about),
    markChatRead: () => recordChatRead(stores, view),
    changeDraft: (assignmentId, change) => changeDraft(stores, assignmentId, change),
    acceptRequest,
    async checkPin({ id }, pin) {
      const own = session;
      const result = (await own?.call('POST /tasks/{id}/pin', { params: { id }, body: { pin } })) ?? NO_REPLY;
      if (result.kind === 'ok') await own?.absorb({ tasks: [result.value] });
      return result;
    },
    async setDuty(body) {
      const own = session;
      const result = (await own?.call('PATCH /me', { body })) ?? NO_REPLY;
      if (result.kind === 'ok') await own?.absorb({ agent: result.value });
      return result;
    },
    reportPosition: async (point) => (await session?.reportPosition(point)) ?? false,
    call: async (route, request) => (session ? session.call(route, request) : NO_REPLY),
    sync: async () => session?.sync(),
    resume() {
      forgetCustomersWhenDue();
      session?.reconnect();
      sender.retryNow();
    },
    close() {
      isClosed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cancelTidying();
      cancelForgetting();
      sender.stop();
      session?.close();
    },
  };
}
