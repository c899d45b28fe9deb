import assert from 'node:assert/strict';
import type { AgentLogin, OfficeTask, SyncPage } from '@field-agent/contract';
import { totalsByCurrency, uploadKeysOf, withholdCustomerData } from '@field-agent/domain';
import { isStep, type PendingAction } from '@field-agent/sync';
import { keyOfPicture } from './pictures.ts';
import type { Rider } from './rider.ts';
import type { World } from './world.ts';

// Written out, so that a fault in the product's own rule cannot excuse itself.
const ORDER = ['assigned', 'accepted', 'started', 'arrived_merchant', 'picked_up', 'delivered', 'successful'];
const ENDINGS = ['successful', 'declined', 'failed', 'cancelled'];

/** One of an agent's steps, as the office sees it. */
type Trace = { tap?: string; agentId: string; assignmentId: string; status: string; keys: string[] };

export async function checkTaps({ taps, pictures, server, dice }: World, tasks: OfficeTask[]): Promise<void> {
  const traces = tasks.flatMap(tracesOf);
  // Accepting a request is not queued, and carries no note.
  const byTap = Map.groupBy(traces, ({ tap, assignmentId, status }) => tap ?? `${assignmentId} ${status}`);
  const assignments = new Map(tasks.flatMap((task) => task.assignments).map((each) => [each.id, each]));

  for (const [name, { agentId, assignmentId, status, confirmed, pictures: shown }] of taps) {
    const found = byTap.get(name) ?? byTap.get(`${assignmentId} ${status}`) ?? [];
    assert.ok(found.length <= 1, `${name} (${status}) is on the server ${found.length} times`);
    if (!confirmed) continue;
    dice.count('Taps that the screen confirmed');
    const [trace] = found;
    // Declining an offer that has ended anyway is not work, and leaves nothing to keep.
    if (!trace && status === 'declined' && assignments.get(assignmentId)?.status !== 'assigned') continue;
    assert.ok(trace, `${name} (${status}) was confirmed on the screen, and is not on the server`);
    assert.deepEqual([trace.agentId, trace.assignmentId, trace.status], [agentId, assignmentId, status]);
    for (const picture of shown) {
      assert.ok(trace.keys.includes(keyOfPicture(agentId, picture)), `${picture} is missing from the proof of ${name}`);
    }
  }
  for (const { tap, assignmentId, keys } of traces) {
    assert.ok(!tap || taps.has(tap), `Nobody made ${tap}`);
    for (const key of keys) {
      assert.ok(pictures.get(key)?.includes(assignmentId), `A picture in ${tap} was taken for another task`);
      assert.ok(await server.services?.files.get(key));
      dice.count('Photos and signatures');
    }
  }
  dice.count('Steps kept as late evidence', tasks.flatMap((task) => task.lateEvidence).length);
}

function tracesOf({ assignments, lateEvidence, proof }: OfficeTask): Trace[] {
  const events = assignments.flatMap(({ id: assignmentId, agentId, events: all }) =>
    all
      .filter(({ by }) => by === 'agent')
      .map((event) => ({ ...event, assignmentId, agentId, proof: event.id === proof?.id ? proof : null })),
  );
  return [...events, ...lateEvidence].map((step) => ({
    ...step,
    tap: /tap \S+/.exec(step.note ?? '')?.[0].concat(' ', step.assignmentId),
    keys: uploadKeysOf(step.proof),
  }));
}

export function checkOrder({ serviceCode, assignments }: OfficeTask): void {
  for (const [index, { events, endedAt }] of assignments.entries()) {
    const statuses = events.map(({ status }) => status as string);
    const steps = ENDINGS.slice(1).includes(statuses.at(-1) ?? '') ? statuses.slice(0, -1) : statuses;
    assert.deepEqual(steps, ORDER.slice(0, steps.length), `${serviceCode} went ${statuses.join(', ')}`);
    const times = events.map(({ at }) => at);
    assert.deepEqual(times, times.toSorted(), `Time runs backwards in ${serviceCode}`);

    const next = assignments[index + 1];
    const wasFree = endedAt !== null && !statuses.includes('successful') && !statuses.includes('failed');
    assert.ok(!next || (wasFree && endedAt <= next.offeredAt), `${serviceCode} had two agents`);
  }
}

export async function checkPhone(world: World, { app, device, agentId }: Rider): Promise<void> {
  assert.ok(app, 'The app did not start');
  const queued = Array.from(
    device.queue.tables.get('actions')?.values() ?? [],
    (json) => JSON.parse(json) as PendingAction,
  );
  assert.deepEqual(
    queued.filter((action) => isStep(action) || action.account.endsWith(agentId)),
    [],
    'Work is stuck in the queue',
  );
  for (const { agent } of world.agents.filter((each) => each.agent.id !== agentId)) {
    const rows = device.cache.tables.values().flatMap((table) => table.values());
    assert.ok(!rows.some((json) => json.includes(agent.id)), "The cache holds another account's data");
  }

  const login = world.agents.find(({ agent }) => agent.id === agentId);
  assert.ok(login);
  const pages = await syncAfresh(world, login);
  const served = pages.flatMap((page) => page.tasks);
  const cached = new Map(app.view.allTasks().map((task) => [task.assignmentId, task]));
  assert.equal(cached.size, served.length, 'The phone and the server count different tasks');
  for (const task of served) {
    const shown = cached.get(task.assignmentId);
    assert.ok(shown, `${task.serviceCode} is not on the phone`);
    // Phone and server each forget an ended task's customer by their own clock.
    const [own, theirs] = [shown, task].map((each) =>
      task.endedAt && shown.withheld !== task.withheld ? withholdCustomerData(each) : each,
    );
    assert.deepEqual(own, theirs, `The phone and the server differ on ${task.serviceCode}`);
  }

  const { totals } = await world.server.call('GET /office/agents/{id}/earnings', {
    params: { id: agentId },
    query: { from: '2000-01-01', to: '2100-01-01' },
  });
  const fees = served.filter(({ status }) => status === 'successful').map((task) => ({ ...task, amount: task.fee }));
  assert.deepEqual(totals, totalsByCurrency(fees), 'The pay is not the sum of the successful tasks');
  assert.deepEqual(totalsByCurrency(app.view.payLines()), totals, 'The phone and the office differ on earnings');
}

async function syncAfresh({ server }: World, { refreshToken }: AgentLogin): Promise<SyncPage[]> {
  const { accessToken: token } = await server.call('POST /auth/refresh', { body: { refreshToken } });
  const pages: SyncPage[] = [];
  while (pages.at(-1)?.more !== false) {
    pages.push(await server.call('GET /sync', { token, query: { after: pages.at(-1)?.cursor } }));
  }
  return pages;
}
