import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { OfficeTask } from '@field-agent/contract';
import { DAY, MINUTE, SECOND } from '@field-agent/domain';
import { checkOrder, checkPhone, checkTaps } from './checks.ts';
import { Dice } from './dice.ts';
import { createTask, meddle } from './dispatcher.ts';
import { checkCash, checkChat, checkDoors, Doorsteps, mindTheDesk, setUpDoorsteps } from './doorstep.ts';
import { isInjected, troubleAPhone, troubleTheServer } from './faults.ts';
import { Rider } from './rider.ts';
import { SimulatedServer } from './server.ts';
import { Timeline } from './timeline.ts';
import type { World } from './world.ts';

/** A shift is one phone's day. A seed is one business, whose phones work for up to five days. */
export const PHONES = 4;
export const SHIFTS_PER_SEED: number = 5 * PHONES;

const SCHEDULED_TASKS_PER_SHIFT = 10;
/** A day's taps are pressed into this time, since the quiet between them tests nothing. */
const MINUTES_PER_SHIFT = 15;
const TIME_TO_HEAL = 7 * MINUTE;

/** Resolves with the counts of what happened. Rejects if anything was lost, or another promise was broken. */
export async function simulate(seed: number, shifts: number): Promise<Record<string, number>> {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'field-agent-simulation-'));
  const time = new Timeline(Date.parse('2026-10-22T21:50:00Z'));
  const server = new SimulatedServer({ DATA_DIR: folder.path }, () => time.now);
  const dice = new Dice(seed);
  const world: World = {
    time,
    dice,
    server,
    agents: [],
    hasFaults: false,
    taps: new Map(),
    pictures: new Map(),
    doorsteps: new Doorsteps(),
    taskIds: [],
  };
  await server.start();
  try {
    // One more agent than phones, so that there is always somebody to hand a phone to.
    for (let number = 0; number <= PHONES; number++) world.agents.push(await server.addAgent(number));
    await setUpDoorsteps(world);
    const riders = world.agents.slice(1).map(({ agent }, index) => new Rider(world, `phone${index}`, agent.id));
    for (let done = 0; done < shifts; done += PHONES) {
      await workADay(world, riders);
      await checkTheDay(world, riders);
      dice.count('Shifts', PHONES);
      time.skip(DAY - MINUTES_PER_SHIFT * MINUTE - TIME_TO_HEAL);
    }
    return dice.counts;
  } finally {
    await server.stop();
  }
}

async function workADay(world: World, riders: Rider[]): Promise<void> {
  const { time, dice, server, agents } = world;
  world.hasFaults = true;
  for (const { agentId } of riders) {
    for (let count = 0; count < SCHEDULED_TASKS_PER_SHIFT; count++) await createTask(world, agentId);
  }
  for (let minute = 0; minute < MINUTES_PER_SHIFT; minute++) {
    for (const rider of riders) {
      troubleAPhone(world, rider);
      const spare = agents.find(({ agent }) => riders.every(({ agentId }) => agentId !== agent.id));
      if (spare && dice.oneOf({ 'Phone handed to another account': 0.015 })) rider.agentId = spare.agent.id;
    }
    if (server.services && dice.next() < 0.3) await createTask(world);
    await server.runTimers();
    await troubleTheServer(world);
    const before = dice.between(0, 60) * SECOND;
    await time.pass(before);
    if (server.services) await meddle(world);
    if (server.services) await mindTheDesk(world);
    await time.pass(MINUTE - before);
  }

  world.hasFaults = false;
  for (const { device } of riders) device.link.isOnline = true;
  await time.pass(TIME_TO_HEAL);
}

async function checkTheDay(world: World, riders: Rider[]): Promise<void> {
  const { server, taskIds, taps } = world;
  const [unexpected] = riders.flatMap(({ device }) => device.errors.splice(0)).filter((error) => !isInjected(error));
  if (unexpected) throw unexpected;

  const tasks: OfficeTask[] = (await server.call('GET /office/tasks', { query: { limit: taskIds.length } })).tasks;
  await checkTaps(world, tasks);
  tasks.forEach(checkOrder);
  for (const rider of riders) await checkPhone(world, rider);
  checkDoors(world, tasks);
  for (const { agent } of world.agents) {
    const app = riders.find(({ agentId }) => agentId === agent.id)?.app;
    await checkCash(world, agent.id, app);
    await checkChat(
      world,
      agent.id,
      app,
      riders.map(({ device }) => device),
    );
  }

  for (const { id } of tasks.filter(({ endedAt }) => endedAt === null)) {
    await server.call('POST /office/tasks/{id}/cancel', { params: { id }, body: {} });
  }
  await world.time.pass(MINUTE);
  taps.clear();
  taskIds.length = 0;
}
