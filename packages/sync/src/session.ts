import type { Tokens } from '@field-agent/contract';
import {
  type Client,
  createClient,
  createRefresher,
  keepSocketOpen,
  type WithToken,
} from '@field-agent/contract/client';
import { MINUTE, SECOND } from '@field-agent/domain';
import { absorb, type News, ONLY } from './cache.ts';
import { currentLogin, markCurrentLogin, readTokens, type Stores, storeTokens } from './logins.ts';
import type { Login } from './queue.ts';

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
  reconnect(): void;
  close(): void;
};

export type SessionEvents = { onReachable(reachable: boolean): void; onError(error: unknown): void };

export function openSession({ platform, queue, cache }: Stores, login: Login, events: SessionEvents): Session {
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
      if (isCurrent()) await storeTokens(platform, login, renewed).catch(events.onError);
    },
    rejected: () => reject().catch(events.onError),
  });
  const call: Client = (route, request) => withToken((token) => client(route, { ...request, token }));
  const absorbNews = (news: News): Promise<void> =>
    cache.commit(() => (isCurrent() ? absorb(cache, login.account, news) : []));

  async function pullPages(): Promise<boolean> {
    for (let more = true; more && isCurrent();) {
      const progress = cache.get('progress', ONLY);
      const after = progress?.account === login.account ? progress.cursor : undefined;
      const sentAt = platform.now();
      const result = await call('GET /sync', { query: { after } });
      if (!isCurrent()) return false;
      events.onReachable(result.kind === 'ok');
      if (result.kind !== 'ok') return false;

      const page = result.value;
      await measureClock(Date.parse(page.serverTime), sentAt, platform.now());
      if (page.restored) await sendAgain();
      if (page.cursor !== after) await absorbNews(page);
      more = page.more;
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

  /** The server lost what it had confirmed since its backup. Whatever it still has, its receipts will tell. */
  function sendAgain(): Promise<void> {
    return queue.commit(() =>
      queue
        .rows('sent')
        .filter((sent) => sent.account === login.account)
        .flatMap(({ confirmedAt: _confirmedAt, outcome: _outcome, refusal: _refusal, ...action }) => [
          ['actions', action.id, { ...action, attempts: 0 }],
          ['sent', action.id, null],
        ]),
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
