import { localDate, SECOND } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { SAMPLE_TASK, succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

async function givenTeam() {
  const server = await givenServer();
  const member = await server.givenAgent({ position: { lat: 52.54, lng: 13.45 } });
  const outsider = await server.givenAgent({ available: true, position: { lat: 52.52, lng: 13.4 } });
  const { id: teamId } = await succeeded(server.office.post('/office/teams', { name: 'North', agentIds: [member.id] }));
  return { ...server, member, outsider, teamId };
}

test("a team's task waits for a member, however near an outsider is, and cannot be given to one", async () => {
  const { office, member, outsider, teamId, givenTask, officeTask, passTime } = await givenTeam();
  const task = await givenTask({ kind: 'on_demand', teamId });
  const anybodys = await givenTask({ kind: 'on_demand' });
  await passTime(SECOND);
  expect(await officeTask(task)).toMatchObject({
    status: 'unassigned',
    dispatchReason: expect.stringContaining('team'),
  });
  expect((await officeTask(anybodys)).agentId).toBe(outsider.id);

  const agentId = outsider.id;
  const refusals = [
    await office.post(`/office/tasks/${task.id}/assign`, { agentId }),
    await office.post('/office/tasks', { ...SAMPLE_TASK, teamId, agentId }),
    await office.post('/office/plan/assign', { rounds: [{ agentId, taskIds: [task.id] }] }),
    await office.post('/office/tasks/bulk', { tasks: [{ id: task.id }], assign: { agentId } }),
  ];
  for (const { body } of refusals) expect(JSON.stringify(body)).toContain('agent_not_in_team');
  expect((await office.delete(`/office/teams/${teamId}`)).body.code).toBe('team_in_use');
  expect((await office.post('/office/teams', { name: ' NORTH' })).status).toBe(422);

  await member.patch('/me', { available: true });
  await passTime(SECOND);
  expect((await officeTask(task)).agentId).toBe(member.id);
});

test("a plan keeps a team's tasks with its members, and leaves out those of a team that is not working", async () => {
  const { office, member, outsider, teamId, givenTask, now } = await givenTeam();
  const absent = await succeeded(office.post('/office/teams', { name: 'South' }));
  const theirs = [];
  for (const dropLat of [52.5, 52.51, 52.53, 52.55]) theirs.push((await givenTask({ teamId, dropLat })).id);
  theirs.push((await givenTask({ teamId, dropLat: null, dropLng: null, pickupLat: null, pickupLng: null })).id);
  const anybodys = await givenTask();
  await givenTask({ teamId: absent.id });

  const { rounds } = await succeeded(
    office.post('/office/plan/preview', { day: localDate(now(), 'UTC'), agentIds: [outsider.id, member.id] }),
  );

  expect(rounds.map(({ taskIds }) => new Set(taskIds))).toEqual([new Set([anybodys.id]), new Set(theirs)]);
});
