import { EventEmitter } from 'node:events';
import type { AgentLogin, SocketMessage } from '@field-agent/contract';
import { createClient, type RawReply } from '@field-agent/contract/client';
import type { StrictClient } from '@field-agent/contract/strict-client';
import type { Clock } from '@field-agent/domain';
import { type Env, readConfig } from '../apps/server/src/config.ts';
import { runRound } from '../apps/server/src/dispatch/rounds.ts';
import { createApp } from '../apps/server/src/http/app.ts';
import { runDueJobs } from '../apps/server/src/jobs/runner.ts';
import { openServices, type Services } from '../apps/server/src/services.ts';
import { messageFor } from '../apps/server/src/sync/sockets.ts';

/** Never looked up: requests are handed to the server in memory. */
export const ADDRESS = 'http://fleet.invalid';
export const PASSWORD = 'sample-password-1';
export const OFFICE_API_KEY = 'a-key-that-is-only-for-the-simulation';

export type Request = { method: string; path: string; headers: Record<string, string>; body?: string | Buffer };

const BAD_GATEWAY: RawReply = { status: 502, header: () => null, text: 'Bad Gateway' };

export function toRequest(url: string, { method = 'GET', headers, body }: RequestInit): Request {
  return { method, path: url.slice(ADDRESS.length), headers: headers as Request['headers'], body: body as string };
}

/** As much of a `Response` as the client reads. A real one costs more than the request that it answers. */
export function toResponse({ status, header, text }: RawReply): Response {
  return { status, ok: status < 300, headers: { get: header }, text: async () => text } as Response;
}

/** The real routes, use cases, database and file store, with no port and no timers of their own. */
export class SimulatedServer {
  /** By agent id, what `/events` would say. `stopped` closes every socket. */
  readonly sockets: EventEmitter<Record<string, [SocketMessage?]>> = new EventEmitter();
  readonly #env: Env;
  readonly #clock: Clock;
  readonly #name: string;
  #running: { services: Services; app: Awaited<ReturnType<typeof createApp>> } | undefined;
  #ids = 0;

  constructor(env: Env, clock: Clock, name = 'a') {
    this.#env = { LOG_LEVEL: 'error', ...env, OFFICE_API_KEY };
    this.#clock = clock;
    this.#name = name;
  }

  get services(): Services | undefined {
    return this.#running?.services;
  }

  async start(): Promise<void> {
    const services = await openServices(readConfig(this.#env), {
      clock: this.#clock,
      newId: () => `${this.#clock()}-${this.#name}${String(++this.#ids).padStart(9, '0')}`,
      publicUrl: () => ADDRESS,
    });
    services.db.signals.on('agent', (signal) => this.sockets.emit(signal.agentId, messageFor(signal)));
    this.#running = { services, app: await createApp(services) };
  }

  /** For a real browser. Gives its address. */
  async listen(): Promise<string | undefined> {
    return this.#running?.app.listen({ host: '127.0.0.1', port: 0 });
  }

  async stop(): Promise<void> {
    const running = this.#running;
    this.#running = undefined;
    this.sockets.emit('stopped');
    await running?.app.close();
    await running?.services.close();
  }

  async runTimers(): Promise<void> {
    if (!this.services) return;
    await runDueJobs(this.services);
    await runRound(this.services);
  }

  async answer({ method, path, headers, body }: Request): Promise<RawReply> {
    const reply = await this.#running?.app.inject({ method: method as 'GET', url: path, headers, body });
    if (!reply) return BAD_GATEWAY;
    return { status: reply.statusCode, header: (name) => reply.headers[name]?.toString() ?? null, text: reply.body };
  }

  /** The office's calls, over a link that never fails. Anything but success is an error. */
  readonly call: StrictClient = async (route, request) => {
    const client = createClient(ADDRESS, {
      fetch: async (url, init) => toResponse(await this.answer(toRequest(url, init))),
      setTimer: () => () => {},
    });
    const result = await client(route, { token: OFFICE_API_KEY, ...request });
    if (result.kind !== 'ok') throw new Error(`${route}: ${JSON.stringify(result)}`);
    return result.value;
  };

  addAgent(number: number): Promise<AgentLogin> {
    return addAgent(this.call, number);
  }
}

export async function addAgent(call: StrictClient, number: number): Promise<AgentLogin> {
  const body = { name: `Sample Rider ${number}`, email: `rider-${number}@example.com`, password: PASSWORD };
  const login = await call('POST /auth/signup', { body });
  await call('POST /office/agents/{id}/approve', { params: { id: login.agent.id } });
  return login;
}
