import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { mkdtempDisposable, readdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { AgentLogin } from '@field-agent/contract';
import type { StrictClient } from '@field-agent/contract/strict-client';
import { formatAmount, STATUS_ORDER, uploadKeysOf } from '@field-agent/domain';
import { startBenchServer } from '../bench/support/server.ts';
import { checkOrder } from './checks.ts';
import { SAMPLE_ORDER } from './dispatcher.ts';
import { pictureOf } from './pictures.ts';
import { addAgent } from './server.ts';

const WORKERS = 12;
const END_OF_A_PNG = 'IEND';

/** What the server has answered with success: each task with its steps' ids, and each upload. */
type Acknowledged = { tasks: Map<string, string[]>; uploads: string[] };
export type CrashCounts = { tasks: number; steps: number; uploads: number; partialFiles: number };

/** Kills the real server under load, again and again. Rejects if anything that it acknowledged is then missing. */
export async function checkCrashes(rounds: number, onRound: (round: number) => void = () => {}): Promise<CrashCounts> {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'field-agent-crashes-'));
  const partialFiles = (): Promise<string[]> => readdir(join(folder.path, 'partial-uploads'));
  const acknowledged: Acknowledged = { tasks: new Map(), uploads: [] };
  const leftovers = new Set<string>();
  // The cache makes each start quicker. Node writes it at a clean exit, which only the setting up has.
  const settings = { DATA_DIR: folder.path, NODE_COMPILE_CACHE: join(folder.path, 'compiled') };
  const login = await setUp(settings);

  for (let round = 1; ; round++) {
    await using server = await startBenchServer(settings);
    const { office: call } = server;
    const renewed = { ...login, ...(await call('POST /auth/refresh', { body: { refreshToken: login.refreshToken } })) };
    if (round > rounds) {
      await verify(call, login.agent.id, acknowledged);
      const { tasks, uploads } = acknowledged;
      const steps = [...tasks.values()].flat().length;
      return { tasks: tasks.size, steps, uploads: uploads.length, partialFiles: leftovers.size };
    }

    const { promise: warmedUp, resolve: onDelivered } = Promise.withResolvers<void>();
    const workers = Array.from({ length: WORKERS }, async (_, index) => {
      await setTimeout(index * 15);
      for (;;) await deliverOne(call, renewed, acknowledged).then(onDelivered);
    });
    const ended = Promise.allSettled(workers);
    await Promise.race([warmedUp.then(() => setTimeout(randomInt(400))), ...workers]);
    process.kill(server.pid, 'SIGKILL');
    await ended;

    for (const name of await partialFiles()) {
      assert.ok(!leftovers.has(name), 'A partial file outlasted a restart');
      leftovers.add(name);
    }
    onRound(round);
  }
}

async function setUp(settings: Record<string, string>): Promise<AgentLogin> {
  await using server = await startBenchServer(settings);
  return await addAgent(server.office, 1);
}

async function deliverOne(
  call: StrictClient,
  { agent, accessToken: token }: AgentLogin,
  { tasks, uploads }: Acknowledged,
): Promise<void> {
  const { id } = await call('POST /office/tasks', { body: { ...SAMPLE_ORDER, fee: '1.00', agentId: agent.id } });
  const steps: string[] = [];
  tasks.set(id, steps);

  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(pictureOf(id))]), 'photo.png');
  const { key } = await call('POST /uploads', { token, body: form });
  uploads.push(key);

  for (const status of STATUS_ORDER.slice(1)) {
    const body = { status, actionId: randomUUID(), proof: status === 'successful' ? { photoKeys: [key] } : undefined };
    await call('POST /tasks/{id}/status', { token, params: { id }, body });
    steps.push(body.actionId);
  }
}

/** Nothing is ever sent twice, so what any kill lost is still missing after the last. */
async function verify(call: StrictClient, agentId: string, { tasks, uploads }: Acknowledged): Promise<void> {
  let successful = 0;
  for (const [id, steps] of tasks) {
    const task = await call('GET /office/tasks/{id}', { params: { id } });
    const stored = task.events.slice(1, steps.length + 1).map((event) => event.id);
    assert.deepEqual(stored, steps, `${task.serviceCode} has lost an acknowledged step`);
    assert.equal(task.status, task.events.at(-1)?.status, `${task.serviceCode} is half-written`);
    checkOrder(task);
    if (uploadKeysOf(task.proof).length > 0) successful++;
  }
  for (const key of uploads) {
    const picture = await call('GET /uploads/{key}', { params: { key } });
    assert.equal(await picture.slice(-8, -4).text(), END_OF_A_PNG, `The file ${key} is cut short`);
  }
  const query = { from: '2000-01-01', to: '2100-01-01' };
  const { totals } = await call('GET /office/agents/{id}/earnings', { params: { id: agentId }, query });
  assert.equal(totals[0]?.amount, formatAmount(successful * 100, 'EUR'), 'The pay does not match the finished tasks');
}
