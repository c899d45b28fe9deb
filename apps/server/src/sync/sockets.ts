import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import { api, type SocketMessage } from '@field-agent/contract';
import { MINUTE, type Point, SECOND } from '@field-agent/domain';
import type { FastifyInstance } from 'fastify';
import type { Caller } from '../accounts/callers.ts';
import { liveLoginIds } from '../accounts/logins.ts';
import type { SignalEvents } from '../db/signals.ts';
import { createLanes } from '../http/overload.ts';
import { createAjv } from '../http/validation.ts';
import { Refusal } from '../refusal.ts';
import type { Needs } from '../services.ts';

const CLOSE_UNAUTHENTICATED = 4401;
const CLOSE_TRY_AGAIN = 1013;
const TIME_TO_AUTHENTICATE = 10 * SECOND;
const OFFICE_GATHERS_FOR = 100;
/** A listener this far behind is cut off. It catches up by syncing when it reconnects. */
const MOST_UNSENT_BYTES = 1_000_000;

const isPosition = createAjv(false).compile<Point>(api['PUT /me/position'].body);

type Listener = { socket: WebSocket; caller: Caller };

export async function serveSockets(
  app: FastifyInstance,
  { db, callers, positions, log }: Needs<'db' | 'callers' | 'positions' | 'log'>,
): Promise<void> {
  const listenersByUser = new Map<string, Set<Listener>>();
  const office = new Set<Listener>();
  const inLane = createLanes(app.server);
  let revocations = 0;

  function admit(listener: Listener): void {
    const { socket, caller } = listener;
    const own = listenersByUser.get(caller.id) ?? new Set();
    listenersByUser.set(caller.id, own.add(listener));
    if (caller.role !== 'agent') office.add(listener);
    socket.on('message', (message: Buffer) => {
      if (socket.readyState !== socket.OPEN) return;
      // A position costs far fewer bytes on the heartbeat than as a request of its own.
      const { data } = readMessage(message);
      if (caller.role === 'agent' && isPosition(data)) positions.report(caller.id, data);
      send([listener], { title: 'Pong', data: {} });
    });
    socket.once('close', () => {
      office.delete(listener);
      if (own.delete(listener) && own.size === 0) listenersByUser.delete(caller.id);
    });
    send([listener], { title: 'Ready', data: {} });
  }

  async function authenticate(socket: WebSocket, firstMessage: Buffer): Promise<void> {
    const { token } = readMessage(firstMessage);
    const revocationsBefore = revocations;
    const caller = typeof token === 'string' ? await callers.identify(token) : undefined;
    if (!caller || caller.role === 'hand_in' || caller.mustChangePassword)
      socket.close(CLOSE_UNAUTHENTICATED, 'Send {"token": "…"} with a valid token');
    else if (socket.readyState === socket.OPEN) admit({ socket, caller });
    // The login may have ended while its token was being looked up.
    if (caller?.loginId && revocations > revocationsBefore) await closeEndedLogins([caller.id]);
  }

  async function closeEndedLogins(userIds: string[]): Promise<void> {
    const listeners = userIds.flatMap((userId) => [...(listenersByUser.get(userId) ?? [])]);
    if (listeners.length === 0) return;
    // When in doubt they close, and whoever may listen comes back.
    const live = await liveLoginIds(db, userIds).catch(() => new Set());
    for (const { socket, caller } of listeners)
      if (!live.has(caller.loginId)) socket.close(CLOSE_UNAUTHENTICATED, 'The login has ended');
  }

  const tellOffice = gatherChanges((data) => send(office, { title: 'Office changed', data }));
  db.signals
    .on('agent', (signal) => send(listenersByUser.get(signal.agentId) ?? [], messageFor(signal)))
    .on('office', ({ topic, id }) => office.size > 0 && tellOffice(topic, id))
    .on('access', ({ userId }) => {
      revocations++;
      void closeEndedLogins([userId]);
    })
    .on('settings', () => {
      // After this node has reloaded them.
      setTimeout(() => listenersByUser.forEach((own) => send(own, { title: 'Changed', data: {} })), 250).unref();
    })
    .on('missed', () => app.websocketServer.clients.forEach((socket) => socket.close(CLOSE_TRY_AGAIN)));

  await app.register(fastifyWebsocket, {
    options: { maxPayload: 4096 },
    // A phone that has lost its signal would hold up a polite close for half a minute.
    preClose: async () => app.websocketServer.clients.forEach((socket) => socket.terminate()),
  });
  app.get('/events', { websocket: true }, (socket, request) => {
    request.socket.setKeepAlive(true, 2 * MINUTE);
    const deadline = setTimeout(
      () => socket.close(CLOSE_UNAUTHENTICATED, 'No token came'),
      TIME_TO_AUTHENTICATE,
    ).unref();
    socket.once('message', (message: Buffer) => {
      clearTimeout(deadline);
      inLane('sockets', () => authenticate(socket, message)).catch((err: unknown) => {
        if (!(err instanceof Refusal)) log.error({ err }, 'Could not check a socket');
        socket.close(CLOSE_TRY_AGAIN);
      });
    });
  });
}

export function messageFor({ taskId, isRequest, version }: SignalEvents['agent'][0]): SocketMessage {
  return { title: isRequest ? 'New task' : 'Changed', data: { taskId, version } };
}

function readMessage(message: Buffer): { token?: unknown; data?: unknown } {
  try {
    return (JSON.parse(message.toString()) as object | null) ?? {};
  } catch {
    return {};
  }
}

function send(listeners: Iterable<Listener>, message: SocketMessage): void {
  for (const { socket } of listeners) {
    if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
    else socket.send(JSON.stringify(message));
  }
}

/** A busy fleet changes thousands of rows a second, and a console needs only a few messages about them. */
function gatherChanges(flush: (idsByTopic: Record<string, string[]>) => void): (topic: string, id: string) => void {
  const changed = new Map<string, Set<string>>();
  return (topic, id) => {
    if (changed.size === 0) {
      setTimeout(() => {
        flush(Object.fromEntries([...changed].map(([name, ids]) => [name, [...ids]])));
        changed.clear();
      }, OFFICE_GATHERS_FOR).unref();
    }
    changed.set(topic, (changed.get(topic) ?? new Set<string>()).add(id));
  };
}
