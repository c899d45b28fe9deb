import { expect, test } from 'vitest';
import { succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

const day = '2040-03-02';
const NO_PICKUP = { pickupAddress: '', pickupLat: null, pickupLng: null };
const [WEST, EAST] = [13.3, 13.5];

async function givenDay() {
  const server = await givenServer();
  await server.office.patch('/office/settings', { timeZone: 'Europe/Berlin' });
  const agents = [await server.givenAgent(), await server.givenAgent()];
  const window = { scheduledStart: `${day}T00:00:00+01:00`, scheduledEnd: `${day}T18:00:00+01:00` };
  return {
    server,
    agents,
    givenDrop: (dropLng, rest) => server.givenTask({ ...NO_PICKUP, ...window, dropLng, ...rest }),
    preview: (agentIds = agents.map(({ id }) => id)) => server.office.post('/office/plan/preview', { day, agentIds }),
    assign: (rounds) =>
      server.office.post('/office/plan/assign', {
        rounds: rounds.map(({ agentId, taskIds }) => ({ agentId, taskIds })),
      }),
  };
}

test("a plan fits the day's unassigned tasks around what agents hold, and assigns only when told to", async () => {
  const { server, agents, givenDrop, preview, assign } = await givenDay();
  await givenDrop(WEST, { agent: agents[1] });
  const west = await givenDrop(WEST + 0.01);
  const east = [await givenDrop(EAST), await givenDrop(EAST + 0.01)];
  await givenDrop(WEST, { scheduledStart: '2040-03-01T23:59:00+01:00' });
  await givenDrop(WEST, { kind: 'on_demand' });

  const { rounds } = await succeeded(preview());

  expect(rounds.map(({ taskIds }) => taskIds.toSorted())).toEqual([east.map(({ id }) => id), [west.id]]);
  expect(rounds[1].stops.filter(({ held }) => held)).toHaveLength(1);
  expect(await server.officeTask(west)).toMatchObject({ status: 'unassigned' });

  expect((await assign(rounds)).body).toEqual({ assigned: 3 });
  await succeeded(assign(rounds));
  expect(await server.officeTask(west)).toMatchObject({ status: 'assigned', assignments: [{ agentId: agents[1].id }] });
});

test('a plan that is out of date or ill-formed is refused whole', async () => {
  const { server, agents, givenDrop, preview, assign } = await givenDay();
  const [free, taken] = [await givenDrop(WEST), await givenDrop(EAST, { agent: agents[1] })];
  const toFirst = (...tasks) => assign([{ agentId: agents[0].id, taskIds: tasks.map(({ id }) => id) }]);

  expect((await toFirst(free, taken)).body.code).toBe('stale_edit');
  expect((await toFirst(free, free)).body.code).toBe('invalid_fields');
  expect(await server.officeTask(free)).toMatchObject({ status: 'unassigned', assignments: [] });

  await server.office.post(`/office/agents/${agents[0].id}/deactivate`);
  expect((await preview()).body.code).toBe('agent_not_approved');
  expect((await preview(['nobody'])).body.code).toBe('invalid_fields');
  expect((await preview([])).body.code).toBe('invalid_fields');
});

test('a plan allows a service visit the time that dispatch does', async () => {
  const { server, agents, givenDrop, preview } = await givenDay();
  await server.office.patch('/office/settings', {
    taskTemplates: [{ id: 'visit', name: 'Visit', serviceVisit: true }],
  });
  const window = { templateId: 'visit', scheduledEnd: `${day}T00:20:00+01:00` };
  for (const dropLng of [WEST, WEST + 0.0001]) await givenDrop(dropLng, window);

  const [first, second] = (await succeeded(preview([agents[0].id]))).rounds[0].stops;

  expect((Date.parse(second.expectedAt) - Date.parse(first.expectedAt)) / 60_000).toBeCloseTo(34, 0);
  expect(second.late).toBe(true);
});
