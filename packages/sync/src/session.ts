import type { SocketMessage, Tokens } from '@field-agent/contract';
import {
  type Client,
  createClient,
  createRefresher,
  keepSocketOpen,
  type WithToken,
} from '@field-agent/contract/client';
import { MINUTE, type Point, SECOND } from '@field-agent/domain';
import { absorb, cursorOf, type News, ONLY } from './cache.ts';
import { currentLogin, markCurrentLogin, readTokens, renewTokens, type Stores } from './logins.ts';
import { isStep, type Login } from './queue.ts';
import { noticeRestore } from './restores.ts';

const SYNC_EVERY = { withSocket: 5 * MINUTE, withoutSocket: 15 * SECOND };
/** A slower round trip says too little about when the server read its clock. */
const LONGEST_CLOCK_READING = 4 * SECOND;
/** The socket tells of this phone's own step a moment before the step's reply brings the same news. */
const WAIT_FOR_OWN_REPLY = SECOND;

/** An active login's link to its server. It keeps the cache caught up until it is closed. */
export type Session = {
  login: Login;
  call: Client;
  withToken: WithToken;
  /** Resolves once a sync that began after this call has ended, however it went. A busy server is not asked. */
  sync(): Promise<void>;
  absorb(news: News): Promise<void>;
  reportPosition(point: Point): Promise<boolean>;
  reconnect(): void;
  close(): void;
};

export type SessionEvents = { onReachable(reachable: boolean): void; onError(error: unknown): void };

export function openSession(stores: Stores, login: Login, events: SessionEvents): Session {
  const { platform, queue, cache } = stores;
  const client = createClient(login.server, platform);
  let tokens: Tokens | undefined;
  let closed = false;
  let socketIsOpen = false;
  let cancelNextSync = (): void => {};
  let lastSync = Promise.resolve();
  let syncIsWaiting = false;
  let serverIsBusy = false;

  // A reply can arrive after another agent has signed in. Nothing of it may then be kept.
  const isCurrent = (): boolean => !closed && currentLogin(queue)?.id === login.id;
  const reject = (): Promise<void> => queue.commit(() => (isCurrent() ? markCurrentLogin(queue, 'rejected') : []));

  const withToken = createRefresher(client, {
    async read() {
      try {
        tokens ??= await readTokens(platform, login);
        if (!tokens) await reject();
      } catch (error) {
        events.onError(error);
      }
      return isCurrent() ? tokens : undefined;
    },
    async renewed(renewed) {
      tokens = renewed;
      await renewTokens(stores, login, renewed).catch(events.onError);
    },
    rejected: () => reject().catch(events.onError),
  });
  const call: Client = (route, request) => withToken((token) => client(route, { ...request, token }));
  const absorbNews = (news: News): Promise<void> =>
    cache.commit(() => (isCurrent() ? absorb(cache, login.account, news) : []));

  async function pullPages(): Promise<boolean> {
    for (let more = true; more && isCurrent();) {
      const after = cursorOf(cache, login.account);
      const sentAt = platform.now();
      const result = await call('GET /sync', { query: { after } });
      if (!isCurrent()) return false;
      events.onReachable(result.kind === 'ok');
      if (result.kind === 'refused' && result.retryAfterSeconds) stayAway(result.retryAfterSeconds * SECOND);
      if (result.kind !== 'ok') return false;

      const page = result.value;
      await measureClock(Date.parse(page.serverTime), sentAt, platform.now());
      await queue.commit(() => noticeRestore(queue, login, page));
      more = page.more;
      await cache.commit(() => {
        // A page only continues the cache that asked for it, which may since have been cleared or moved by another tab.
        const continues = cursorOf(cache, login.account) === after;
        more ||= !continues;
        return isCurrent() && continues && page.cursor !== after ? absorb(cache, login.account, page) : [];
      });
    }
    return true;
  }

  /** Neither sync nor socket tries again before then. Spread out, so that a fleet does not return in one instant. */
  function stayAway(duration: number): void {
    serverIsBusy = true;
    if (!socketIsOpen) socket.close();
    cancelNextSync = platform.setTimer(comeBack, duration * (1 + platform.random()));
  }

  function comeBack(): void {
    serverIsBusy = false;
    if (!socketIsOpen) socket.reconnect();
    void sync();
  }

  function measureClock(serverTime: number, sentAt: number, receivedAt: number): Promise<void> {
    const offset = Math.round(serverTime - (sentAt + receivedAt) / 2);
    const roundTrip = receivedAt - sentAt;
    const error = Math.abs(offset - (queue.get('clocks', login.server)?.offset ?? 0));
    const isBetter = error > (roundTrip <= LONGEST_CLOCK_READING ? Math.max(roundTrip / 2, 250) : roundTrip);
    return queue.commit(() => (isBetter ? [['clocks', login.server, { offset }]] : []));
  }

  async function reportTimeZone(): Promise<void> {
    const timeZone = platform.timeZone();
    if (cache.get('agent', ONLY)?.timeZone === timeZone) return;
    const result = await call('PATCH /me', { body: { timeZone } });
    if (result.kind === 'ok') await absorbNews({ agent: result.value });
  }

  async function syncOnce(): Promise<void> {
    syncIsWaiting = false;
    if (serverIsBusy) return;
    cancelNextSync();
    let caughtUp = false;
    try {
      caughtUp = await pullPages();
      if (caughtUp) await reportTimeZone();
    } catch (error) {
      events.onError(error);
    }
    const delay = caughtUp && socketIsOpen ? SYNC_EVERY.withSocket : SYNC_EVERY.withoutSocket;
    if (!closed && !serverIsBusy) cancelNextSync = platform.setTimer(() => void sync(), delay);
  }

  function sync(): Promise<void> {
    if (!syncIsWaiting) lastSync = lastSync.then(syncOnce);
    syncIsWaiting = true;
    return lastSync;
  }

  function hear({ title, data }: SocketMessage): void {
    if (title === 'Pong') return;
    if (title !== 'Changed' || data.version === undefined) return void sync();
    const { taskId, version } = data;
    const syncIfNews = (): void => {
      if (!cache.rows('openTasks').some((task) => task.id === taskId && task.version >= version)) void sync();
    };
    const isSending = queue.rows('actions').some((action) => isStep(action) && action.payload.taskId === taskId);
    if (isSending) platform.setTimer(syncIfNews, WAIT_FOR_OWN_REPLY);
    else syncIfNews();
  }

  void sync();
  const socket = keepSocketOpen({
    server: login.server,
    network: platform,
    token: () => tokens?.accessToken,
    onMessage(message) {
      socketIsOpen = true;
      hear(message);
    },
    // The sync also renews the access token, in case that is why the socket was turned away.
    onDrop() {
      socketIsOpen = false;
      if (serverIsBusy) socket.close();
      void sync();
    },
  });

  return {
    login,
    call,
    withToken,
    sync,
    absorb: absorbNews,
    // On the heartbeat a position costs a twentieth of the data that a request does.
    reportPosition: async ({ lat, lng }) =>
      socket.ping({ lat, lng }) ||
      (!serverIsBusy && (await call('PUT /me/position', { body: { lat, lng } })).kind === 'ok'),
    reconnect() {
      if (!serverIsBusy) socket.reconnect();
      void sync();
    },
    close() {
      closed = true;
      cancelNextSync();
      socket.close();
    },
  };
}
