import { addDays, DAY, localDate, toIso } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

const euros = (amount) => [{ currency: 'EUR', amount }];

async function givenPayroll(name) {
  const server = await givenServer();
  // To the next noon, so that no test straddles midnight.
  await server.passTime(DAY * 1.5 - (server.now() % DAY));
  const agent = await server.givenAgent({ name });
  const today = localDate(server.now(), 'UTC');
  const earnedOn = async (day) =>
    (await server.office.get(`/office/agents/${agent.id}/earnings?from=${day}&to=${day}`)).body.totals;
  const payAnyway = (task) => server.office.post(`/office/tasks/${task.id}/pay-anyway`, { agentId: agent.id });
  return { ...server, agent, today, earnedOn, payAnyway };
}

test('paying late evidence adds the fee once, on the day of the work', async () => {
  const { office, agent, givenTask, passTime, today, earnedOn, payAnyway } = await givenPayroll();
  const task = await givenTask({ agent, status: 'delivered' });
  await office.post(`/office/tasks/${task.id}/cancel`);
  await agent.step(task, 'successful', { proof: { photoKeys: [await agent.upload()] } });
  expect((await office.get('/office/late-evidence')).body.lateEvidence).toMatchObject([
    { serviceCode: task.serviceCode },
  ]);
  await passTime(DAY);

  await Promise.all([payAnyway(task), payAnyway(task)]);

  expect(await earnedOn(today)).toEqual(euros('7.50'));
  expect(await earnedOn(addDays(today, 1))).toEqual([]);
  expect((await agent.get('/sync')).body.payLines).toMatchObject([{ amount: '7.50', date: today }]);
  expect((await office.get('/office/late-evidence')).body.lateEvidence).toEqual([]);
});

test('a task that is still open, or was only declined, is not paid anyway', async () => {
  const { agent, givenTask, payAnyway } = await givenPayroll();
  const [open, declined] = [await givenTask({ agent, status: 'started' }), await givenTask({ agent })];
  await agent.step(declined, 'declined');

  for (const task of [open, declined]) expect((await payAnyway(task)).body.code).toBe('nothing_to_pay');
});

test('an adjustment is a line of its own, and is never rounded', async () => {
  const { office, agent, givenTask, today } = await givenPayroll();
  await givenTask({ agent, status: 'successful' });
  const adjust = (amount) =>
    office.post(`/office/agents/${agent.id}/adjustments`, { amount, currency: 'EUR', reason: 'Advance' });

  await adjust('-2.25');

  expect((await adjust('0.005')).status).toBe(422);
  expect((await office.get(`/office/earnings?from=${today}&to=${today}`)).body.agents).toMatchObject([
    { paidTasks: 1, totals: euros('5.25') },
  ]);
  expect((await agent.get('/sync')).body.payLines).toContainEqual(
    expect.objectContaining({ amount: '-2.25', reason: 'Advance' }),
  );
});

test('payday first lists the unpaid trips, each only once', async () => {
  const { office, agent, givenTask, today, payAnyway } = await givenPayroll();
  const [failed, cancelled, neverStarted] = [
    await givenTask({ agent, status: 'started' }),
    await givenTask({ agent, status: 'started' }),
    await givenTask({ agent, status: 'accepted' }),
  ];
  await agent.step(failed, 'failed', { proof: { failureReason: 'Wrong address' } });
  for (const { id } of [cancelled, neverStarted]) await office.post(`/office/tasks/${id}/cancel`);
  const unpaid = async () => (await office.get(`/office/paydays/next?lastDay=${today}`)).body.unpaidTrips;

  expect(await unpaid()).toMatchObject([{ taskId: failed.id, reason: 'Wrong address' }, { taskId: cancelled.id }]);
  await payAnyway(failed);
  expect(await unpaid()).toMatchObject([{ taskId: cancelled.id }]);
  await office.post('/office/paydays', { lastDay: today });
  expect(await unpaid()).toEqual([]);
});

test('a trip that syncs months after its payday is listed on the next', async () => {
  const { office, agent, givenTask, passTime, now, today } = await givenPayroll();
  const [failed, cancelled] = [
    await givenTask({ agent, status: 'started' }),
    await givenTask({ agent, status: 'accepted' }),
  ];
  await office.post(`/office/tasks/${cancelled.id}/cancel`);
  const at = toIso(now());
  await passTime(70 * DAY);
  const lastDay = addDays(today, 70);
  await givenTask({ agent, status: 'successful' });
  await succeeded(office.post('/office/paydays', { lastDay }));
  await passTime(DAY);

  await agent.step(failed, 'failed', { at, proof: { failureReason: 'Wrong address' } });
  await agent.step(cancelled, 'started', { at, actionId: 'late-start' });

  const { unpaidTrips } = await succeeded(office.get(`/office/paydays/next?lastDay=${addDays(lastDay, 1)}`));
  expect(unpaidTrips).toHaveLength(2);
  expect(new Set(unpaidTrips.map(({ taskId }) => taskId))).toEqual(new Set([failed.id, cancelled.id]));
});

test('a failure that syncs after its payday is listed, though the trip had evidence before it', async () => {
  const { office, agent, givenTask, passTime, now, today } = await givenPayroll();
  const task = await givenTask({ agent, status: 'started' });
  await agent.step(task, 'successful', { proof: { photoKeys: [await agent.upload()] } });
  expect((await office.get('/office/late-evidence')).body.lateEvidence).toHaveLength(1);
  const at = toIso(now());
  await givenTask({ agent, status: 'successful' });
  await succeeded(office.post('/office/paydays', { lastDay: today }));
  await passTime(DAY);

  await succeeded(agent.step(task, 'failed', { at, proof: { failureReason: 'Wrong address' } }));

  const { unpaidTrips } = await succeeded(office.get(`/office/paydays/next?lastDay=${addDays(today, 1)}`));
  expect(unpaidTrips).toMatchObject([{ taskId: task.id, date: today }]);
});

test('work that syncs after its period closed goes on the next statement', async () => {
  const { office, agent, givenTask, passTime, now, today } = await givenPayroll();
  await givenTask({ agent, status: 'successful' });
  const late = await givenTask({ agent, status: 'delivered', fee: '4.10' });
  const tapped = toIso(now());
  const closings = await Promise.all([1, 2].map(() => office.post('/office/paydays', { lastDay: today })));
  const first = closings.find(({ status }) => status === 201).body;
  await passTime(DAY);

  await agent.step(late, 'successful', { at: tapped, proof: { photoKeys: [await agent.upload()] } });
  const second = await succeeded(office.post('/office/paydays', { lastDay: addDays(today, 1) }));

  expect(closings.map(({ status }) => status)).toContain(409);
  expect((await office.get(`/office/paydays/${first.id}`)).body.statements).toMatchObject([{ totals: euros('7.50') }]);
  expect(second.statements).toMatchObject([{ totals: euros('4.10') }]);
});

test('a payday cannot close days to come, and a repeated adjustment pays once', async () => {
  const { office, agent, today, earnedOn } = await givenPayroll();
  const bonus = { amount: '3.00', currency: 'EUR', reason: 'Rain', actionId: 'bonus-1' };
  const adjust = (body) => office.post(`/office/agents/${agent.id}/adjustments`, body);

  await Promise.all([adjust(bonus), adjust(bonus)]);

  expect((await adjust({ ...bonus, amount: '4.00' })).body.code).toBe('action_id_reused');
  expect(await earnedOn(today)).toEqual(euros('3.00'));
  expect((await office.post('/office/paydays', { lastDay: addDays(today, 1) })).status).toBe(422);
});
