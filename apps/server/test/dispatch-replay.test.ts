import { toIso } from '@field-agent/domain';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { fieldsOf, timeOf } from '../../../bench/dispatch/day.ts';
import { madeUpDay } from '../../../bench/dispatch/made-up.ts';
import { product, simulateDay } from '../../../bench/dispatch/simulate.ts';
import { readConfig } from '../src/config.ts';
import { runRound } from '../src/dispatch/rounds.ts';
import { createApp } from '../src/http/app.ts';
import { openServices } from '../src/services.ts';
import { fleetAt, succeeded } from './support/fleet.ts';
import { emptyInstallation } from './support/server.ts';

/** The server without its own timers, so that a round falls once a minute, as in the benchmark. */
async function givenServerInStep(clock) {
  const config = readConfig(await emptyInstallation());
  const services = await openServices(config, {
    clock,
    log: pino({ enabled: false }),
    publicUrl: () => 'http://127.0.0.1',
  });
  const app = await createApp(services);
  onTestFinished(() => app.close().then(services.close));
  return { services, ...fleetAt(await app.listen({ host: '127.0.0.1', port: 0 })) };
}

/** Does on the phone what the benchmark's courier did since the last minute. */
async function catchUp(phone, courier, tasks) {
  const before = phone.courier;
  for (const { id, status } of before?.held ?? []) {
    const reached = courier.held.find((task) => task.id === id)?.status ?? 'successful';
    if (reached !== status) await phone.workUntil(tasks.get(id), reached);
  }
  const { lat, lng, at } = courier.position;
  if (at !== before?.position.at) await succeeded(phone.put('/me/position', { lat, lng }));
  phone.courier = courier;
}

test("a made-up day, played through the API, gets the benchmark's assignments", async () => {
  const day = madeUpDay(3, { orders: 12, restaurants: 3, couriers: 4, minutes: 24, side: 3000 });
  const minutes = [];
  simulateDay(day, (round) => {
    minutes.push({ ...round, offers: product(round) });
    return minutes.at(-1).offers;
  });
  const expected = minutes.flatMap(({ now, offers }) =>
    offers.map(({ taskId, agentId }) => [taskId, agentId, toIso(now)]),
  );
  const reasons = new Set(minutes.flatMap(({ offers }) => offers.map(({ why }) => why)));
  expect(reasons).toContain('same_pickup');

  let now = timeOf(0);
  const server = await givenServerInStep(() => now);
  await succeeded(server.office.patch('/office/settings', { vehicleSpeeds: minutes[0].speeds }));
  const [phones, tasks] = [new Map(), new Map()];
  for (const minute of minutes.slice(0, minutes.findLastIndex(({ offers }) => offers.length > 0) + 1)) {
    // A pickup comes after its minute's round, so it first shows in the next.
    for (const { id, held } of minute.agents) {
      const pickedUp = held.filter(({ status, statusAt }) => status === 'picked_up' && statusAt === now);
      for (const task of pickedUp) await phones.get(id).workUntil(tasks.get(task.id), 'picked_up');
    }
    now = minute.now;
    for (const courier of minute.agents) {
      if (!phones.has(courier.id)) {
        phones.set(courier.id, await server.givenAgent());
        const duty = { available: true, vehicleType: courier.vehicle, shiftEndsAt: toIso(courier.shiftEndsAt) };
        await succeeded(phones.get(courier.id).patch('/me', duty));
      }
      await catchUp(phones.get(courier.id), courier, tasks);
    }
    for (const task of minute.tasks.filter(({ id }) => !tasks.has(id))) {
      tasks.set(task.id, await server.givenTask({ kind: 'on_demand', ...fieldsOf(task), serviceVisit: undefined }));
    }
    await runRound(server.services);
    for (const { taskId, agentId } of minute.offers)
      await succeeded(phones.get(agentId).step(tasks.get(taskId), 'accepted'));
  }

  expect(expected).toHaveLength(day.orders.length);
  for (const [taskId, courierId, at] of expected) {
    const { assignments } = await server.officeTask(tasks.get(taskId));
    expect(assignments.map(({ agentId, events }) => [agentId, events[0].at])).toEqual([[phones.get(courierId).id, at]]);
  }
});
