import type { SyncPage, Tokens } from '@field-agent/contract';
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
import { type Login, sendAgain } from './queue.ts';

const SYNC_EVERY = { withSocket: 5 * MINUTE, withoutSocket: 15 * SECOND };
/** A slower round trip says too little about when the server read its clock. */
const LONGEST_CLOCK_READING = 4 * SECOND;

/** An active login's link to its server. It keeps the cache caught up until it is closed. */
export type Session = {
  login: Login;
  call: Client;
  withToken: WithToken;
  /** Resolves once a sync that began after this call has ended, however it went. */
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
      if (result.kind !== 'ok') return false;

      const page = result.value;
      await measureClock(Date.parse(page.serverTime), sentAt, platform.now());
      await noticeRestore(page);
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

  function measureClock(serverTime: number, sentAt: number, receivedAt: number): Promise<void> {
    const offset = Math.round(serverTime - (sentAt + receivedAt) / 2);
    const roundTrip = receivedAt - sentAt;
    const error = Math.abs(offset - (queue.get('clocks', login.server)?.offset ?? 0));
    const isBetter = error > (roundTrip <= LONGEST_CLOCK_READING ? Math.max(roundTrip / 2, 250) : roundTrip);
    return queue.commit(() => (isBetter ? [['clocks', login.server, { offset }]] : []));
  }

  /** The epoch is kept with the queue, since the cursor that would also tell is gone after a sign-out. */
  function noticeRestore({ epoch, restored }: SyncPage): Promise<void> {
    const { account, server } = login;
    return queue.commit(() =>
      restored || queue.get('accounts', account)?.epoch !== epoch
        ? [['accounts', account, { server, epoch }], ...sendAgain(queue, (sent) => sent.account === account)]
        : [],
    );
  }

  async function reportTimeZone(): Promise<void> {
    const timeZone = platform.timeZone();
    if (cache.get('agent', ONLY)?.timeZone === timeZone) return;
    const result = await call('PATCH /me', { body: { timeZone } });
    if (result.kind === 'ok') await absorbNews({ agent: result.value });
  }

  async function syncOnce(): Promise<void> {
    syncIsWaiting = false;
    cancelNextSync();
    let caughtUp = false;
    try {
      caughtUp = await pullPages();
      if (caughtUp) await reportTimeZone();
    } catch (error) {
      events.onError(error);
    }
    const delay = caughtUp && socketIsOpen ? SYNC_EVERY.withSocket : SYNC_EVERY.withoutSocket;
    if (!closed) cancelNextSync = platform.setTimer(() => void sync(), delay);
  }

  function sync(): Promise<void> {
    if (!syncIsWaiting) lastSync = lastSync.then(syncOnce);
    syncIsWaiting = true;
    return lastSync;
  }

  void sync();
  const socket = keepSocketOpen({
    server: login.server,
    network: platform,
    token: () => tokens?.accessToken,
    onMessage({ title }) {
      socketIsOpen = true;
      if (title !== 'Pong') void sync();
    },
    // The sync also renews the access token, in case that is why the socket was turned away.
    onDrop() {
      socketIsOpen = false;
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
      socket.ping({ lat, lng }) || (await call('PUT /me/position', { body: { lat, lng } })).kind !== 'unreachable',
    reconnect() {
      socket.reconnect();
      void sync();
    },
    close() {
      closed = true;
      cancelNextSync();
      socket.close();
    },
  };
}
