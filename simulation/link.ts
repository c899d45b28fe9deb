import type { SocketMessage } from '@field-agent/contract';
import type { OpenSocket, RawReply } from '@field-agent/contract/client';
import type { Request, SimulatedServer } from './server.ts';
import type { Timeline } from './timeline.ts';

/** What the network does to one request. */
export type Fate = {
  /** When each copy reaches the server. With none the request is lost. */
  arrivals: number[];
  /** How long the reply takes. Null loses it. */
  back: number | null;
  /** What a proxy or a Wi-Fi portal answers in the server's place. */
  instead?: RawReply;
};

export const LATENCY = 30;
export const DELIVERED: Fate = { arrivals: [LATENCY], back: LATENCY };
export const PORTAL_PAGE: RawReply = {
  status: 200,
  header: (name) => (name === 'content-type' ? 'text/html' : null),
  text: '<h1>Welcome to our Wi-Fi</h1>',
};

/** One phone's way to the server. It is perfect until its fates are replaced. */
export class Link {
  isOnline = true;
  fateOf: (request: Request) => Fate = () => DELIVERED;
  /** When each copy of a socket message reaches the phone. */
  arrivalsOfMessage: () => number[] = () => [LATENCY];
  readonly #time: Timeline;
  readonly #server: SimulatedServer;

  constructor(time: Timeline, server: SimulatedServer) {
    this.#time = time;
    this.#server = server;
  }

  /** Giving up does not call a request back: it still arrives. */
  send(request: Request, signal?: AbortSignal | null): Promise<RawReply> {
    return new Promise((resolve, reject) => {
      if (!this.isOnline) return void this.#time.after(1, () => reject(new Error('There is no network')));
      signal?.addEventListener('abort', () => reject(signal.reason));
      const { arrivals, back, instead } = this.fateOf(request);
      for (const delay of arrivals) {
        this.#time.after(delay, async () => {
          const reply = instead ?? (await this.#server.answer(request));
          if (back !== null) this.#time.after(back, () => this.isOnline && resolve(reply));
        });
      }
    });
  }

  /** Stands in for both ends of `/events`, and carries the server's real announcements. */
  readonly openSocket: OpenSocket = (_, listeners) => {
    const { sockets, services } = this.#server;
    let agentId = '';
    let isClosed = false;

    const tell = (message?: SocketMessage): void => {
      for (const delay of this.isOnline ? this.arrivalsOfMessage() : []) {
        this.#time.after(delay, () => isClosed || listeners.received(JSON.stringify(message)));
      }
    };
    const close = (): void => {
      if (!isClosed) this.#time.after(LATENCY, () => listeners.closed());
      isClosed = true;
      sockets.off(agentId, tell).off('stopped', close);
    };
    const hear = async (text: string): Promise<void> => {
      if (isClosed) return;
      if (agentId) return tell({ title: 'Pong', data: {} });
      const caller = await services?.callers.identify((JSON.parse(text) as { token?: string }).token ?? '');
      if (!caller) return close();
      agentId = caller.id;
      sockets.on(agentId, tell);
      tell({ title: 'Ready', data: {} });
    };

    sockets.on('stopped', close);
    this.#time.after(LATENCY, () => (this.isOnline && services && !isClosed ? listeners.opened() : close()));
    return { send: (text) => void this.#time.after(LATENCY, () => hear(text)), close };
  };
}
