import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Logger } from 'pino';
import { errorMessage } from '../operator-error.ts';
import type { Signal } from './signals.ts';

const CHANNEL = 'field_agent';
/** A notification holds under 8,000 bytes, and a signal under 190. */
const SIGNALS_PER_NOTIFICATION = 40;
const GATHER_FOR = 10;
const RECONNECT_AFTER = 250;
/** A link that is dropped without a word would leave this node deaf, to revocations too. */
const HEARTBEAT = { every: 5000, deadline: 10_000 };

type Nodes = { tell: (signals: Signal[]) => void; close: () => Promise<void> };

/** Passes signals between nodes. They go out after the commit, since a NOTIFY inside one serialises all commits. */
export async function connectNodes(
  connection: pg.ClientConfig,
  log: Logger,
  onSignal: (signal: Signal) => void,
): Promise<Nodes> {
  const thisNode = randomUUID();
  const outbox = new Set<string>();
  let listener: pg.Client | undefined;
  let sendTimer: NodeJS.Timeout | undefined;
  let lastSending = Promise.resolve();
  let closed = false;

  async function listen(): Promise<void> {
    const client = new pg.Client({ ...connection, query_timeout: HEARTBEAT.deadline });
    client.on('error', (error) => log.warn({ cause: error.message }, 'Lost the link to other nodes'));
    client.on('notification', ({ payload = '' }) => {
      const [node, ...signals] = JSON.parse(payload) as [string, ...Signal[]];
      if (node !== thisNode) signals.forEach(onSignal);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    if (closed) return client.end();
    listener = client.once('end', listenAgain);
  }

  function listenAgain(): void {
    listener = undefined;
    if (closed) return;
    setTimeout(() => void listen().then(caughtUp, listenAgain), RECONNECT_AFTER).unref();
  }

  function caughtUp(): void {
    onSignal({ kind: 'missed' });
    tell([{ kind: 'missed' }]);
  }

  async function send(): Promise<void> {
    sendTimer = undefined;
    const signals = [...outbox];
    outbox.clear();
    const payloads = [];
    for (let start = 0; start < signals.length; start += SIGNALS_PER_NOTIFICATION) {
      payloads.push(`["${thisNode}",${signals.slice(start, start + SIGNALS_PER_NOTIFICATION).join()}]`);
    }
    const link = listener;
    try {
      await link?.query(`select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) as payload`, [payloads]);
    } catch (error) {
      log.warn({ cause: errorMessage(error) }, 'Could not tell other nodes');
      // The new link has every node catch up.
      await link?.end();
    }
  }

  /** A connection takes one query at a time. What is told in the meantime goes out together. */
  function sendInTurn(): Promise<void> {
    return (lastSending = lastSending.then(send));
  }

  function tell(signals: Signal[]): void {
    for (const signal of signals) outbox.add(JSON.stringify(signal));
    if (outbox.size > 0) sendTimer ??= setTimeout(() => void sendInTurn(), GATHER_FOR);
  }

  await listen();
  const heartbeat = setInterval(() => void sendInTurn(), HEARTBEAT.every).unref();
  return {
    tell,
    async close() {
      closed = true;
      clearInterval(heartbeat);
      clearTimeout(sendTimer);
      await sendInTurn();
      await listener?.end();
    },
  };
}
