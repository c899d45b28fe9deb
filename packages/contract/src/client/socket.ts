import type { SocketMessage } from '../sync.ts';
import { REQUEST_TIMEOUT, type SetTimer } from './http.ts';

export type SocketListeners = { opened(): void; received(text: string): void; closed(): void };
export type OpenSocket = (url: string, listeners: SocketListeners) => { send(text: string): void; close(): void };

export const openWebSocket: OpenSocket = (url, listeners) => {
  const socket = new WebSocket(url);
  socket.addEventListener('open', () => listeners.opened());
  socket.addEventListener('message', (event) => listeners.received(String(event.data)));
  socket.addEventListener('close', () => listeners.closed());
  return socket;
};

const QUIET_BEFORE_PING = 40_000;
const LONGEST_RECONNECT_DELAY = 15_000;

type Options = {
  server: string;
  network: { openSocket: OpenSocket; setTimer: SetTimer; random: () => number };
  token(): string | undefined;
  onMessage(message: SocketMessage): void;
  onDrop(): void;
};

export type LiveSocket = {
  /** Sends the next heartbeat now, with `data`. False if the link is not known to be alive. */
  ping(data: object): boolean;
  reconnect(): void;
  close(): void;
};

/** Keeps `/events` open. JavaScript sees no protocol pings, so a dead link is found by a heartbeat of our own. */
export function keepSocketOpen(options: Options): LiveSocket {
  const { network } = options;
  let close = (): void => {};
  let pingWhileAlive: ((data: object) => void) | undefined;
  let failures = 0;

  function connect(): void {
    close();
    let current = true;
    let cancelTimer = network.setTimer(drop, REQUEST_TIMEOUT);

    const socket = network.openSocket(`${options.server.replace(/^http/, 'ws')}/events`, {
      // Android ignores the closing of a socket that is still connecting.
      opened: () => (current ? socket.send(JSON.stringify({ token: options.token() })) : socket.close()),
      received: (text) => {
        if (!current) return;
        failures = 0;
        pingWhileAlive = ping;
        cancelTimer();
        cancelTimer = network.setTimer(() => ping(), QUIET_BEFORE_PING);
        options.onMessage(JSON.parse(text) as SocketMessage);
      },
      closed: drop,
    });

    close = () => {
      current = false;
      pingWhileAlive = undefined;
      cancelTimer();
      socket.close();
    };

    function ping(data?: object): void {
      pingWhileAlive = undefined;
      cancelTimer();
      cancelTimer = network.setTimer(drop, REQUEST_TIMEOUT);
      socket.send(JSON.stringify({ title: 'Ping', data }));
    }

    function drop(): void {
      if (!current) return;
      close();
      // Spread out, so that a fleet does not come back in one instant after a restart.
      const delay = Math.min(500 * 2 ** failures++, LONGEST_RECONNECT_DELAY) * (0.5 + network.random());
      close = network.setTimer(connect, delay);
      options.onDrop();
    }
  }

  connect();
  return {
    ping(data) {
      if (!pingWhileAlive) return false;
      pingWhileAlive(data);
      return true;
    },
    reconnect: connect,
    close: () => close(),
  };
}
