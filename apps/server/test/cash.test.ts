import { localDate } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { fileForm, succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

async function givenRound() {
  const server = await givenServer();
  const agent = await server.givenAgent();
  const photoKeys = [await agent.upload()];
  return {
    ...server,
    agent,
    atDoor: (cashToCollect) => server.givenTask({ agent, status: 'delivered', cashToCollect }),
    complete: (task, cash, rest) =>
      agent.step(task, 'successful', { proof: { photoKeys, cash: cash && { currency: 'EUR', ...cash } }, ...rest }),
    async tryAgain({ id }, changes = {}) {
      await succeeded(server.office.post(`/office/tasks/${id}/cancel`));
      return succeeded(server.office.post(`/office/tasks/${id}/retry`, changes));
    },
    held: async () => (await server.office.get('/office/cash')).body.agents[0]?.totals[0].amount,
  };
}

test('cash is recorded with a reason if it differs, kept apart from pay, and shown at payday until it is handed in', async () => {
  const { office, agent, atDoor, complete, held, now } = await givenRound();
  const [first, second] = [await atDoor('24.90'), await atDoor('10')];

  expect((await complete(first)).body.fields).toMatchObject([{ field: 'proof.cash' }]);
  expect((await complete(first, { amount: '20' })).body.fields).toMatchObject([{ field: 'proof.cash.reason' }]);
  expect((await complete(first, { amount: '-1', reason: 'Odd' })).status).toBe(422);
  await succeeded(complete(first, { amount: '20', reason: 'No change' }));
  await succeeded(complete(second, { amount: '10.0' }));
  const handIn = (amount, actionId) =>
    office.post(`/office/agents/${agent.id}/cash`, { amount, currency: 'EUR', actionId });
  await Promise.all([handIn('25', 'once'), handIn('25', 'once')]);

  expect(await held()).toBe('5.00');
  expect((await agent.get('/sync')).body.cash.map(({ balance }) => balance)).toEqual(['20.00', '30.00', '5.00']);
  const payday = await succeeded(office.post('/office/paydays', { lastDay: localDate(now(), 'UTC') }));
  expect(payday).toMatchObject({
    statements: [{ totals: [{ amount: '15.00' }] }],
    cashHeld: [{ totals: [{ amount: '5.00' }] }],
  });
  expect(String((await office.get(`/office/paydays/${payday.id}/export`)).body)).toContain('15.00,EUR,no,EUR 5.00');
  expect((await agent.delete('/me')).body.code).toBe('cash_held');
  await handIn('5');
  await succeeded(agent.delete('/me'));
});

test('cash counts once when the task was cancelled, closed or edited while the phone was offline', async () => {
  const { office, atDoor, complete, held } = await givenRound();
  const [cancelled, closed, edited, added] = [
    await atDoor('100'),
    await atDoor('20'),
    await atDoor('3'),
    await atDoor(),
  ];
  await office.post(`/office/tasks/${cancelled.id}/cancel`);
  await office.post(`/office/tasks/${closed.id}/close`, { status: 'successful', reason: 'Dead phone' });
  for (const { id } of [edited, added]) await succeeded(office.patch(`/office/tasks/${id}`, { cashToCollect: '9' }));
  expect(await held()).toBe('20.00');

  const queued = { follows: null };
  await complete(cancelled, { amount: '100' }, queued);
  await complete(cancelled, { amount: '100' }, queued);
  await complete(closed, { amount: '10', reason: 'Half refused' }, queued);
  expect((await complete(edited, { amount: '3' }, queued)).body.proof.cash.reason).toMatch(/had not reached/);
  expect((await complete(added, undefined, queued)).body.proof.cash.amount).toBe('0');

  expect(await held()).toBe('113.00');
});

test('a sheet brings cash, barcodes and team, and the export gives them back', async () => {
  const { office, now } = await givenServer();
  const team = await succeeded(office.post('/office/teams', { name: 'North' }));
  const send = async (sheet, query = '') =>
    succeeded(office.post(`/office/imports${query}`, fileForm(sheet, 'orders.csv')));
  const sheet =
    'Address,COD,Barcode,Team\n1 Example Street,"12,50 EUR",A1; A2,north\n2 Example Street,,,South\n3 Example Street,,4.00638E+12,';

  const { tasks, rejected } = await send(sheet);

  expect(tasks).toMatchObject([
    { cashToCollect: '12.50', cashCurrency: 'EUR', barcodes: ['A1', 'A2'], teamId: team.id },
  ]);
  expect(rejected).toMatchObject([
    { row: 3, column: 'Team' },
    { row: 4, column: 'Barcode' },
  ]);
  const day = localDate(now(), 'UTC');
  expect(String((await office.get(`/office/tasks/export?from=${day}&to=${day}`)).body)).toContain(
    '12.50 EUR,"A1; A2",North',
  );
});

test('a next attempt and a next agent collect only what is unpaid', async () => {
  const { office, agent, givenAgent, givenTask, complete } = await givenRound();
  const taskTemplates = [{ id: 'pin', name: 'PIN', serviceVisit: false, requires: { pin: true } }];
  await succeeded(office.patch('/office/settings', { taskTemplates }));
  const task = await givenTask({ agent, status: 'delivered', cashToCollect: '10', templateId: 'pin' });
  await complete(task, { amount: '4', reason: 'No change' }, { follows: null });
  const [next, path] = [await givenAgent(), `/office/tasks/${task.id}`];
  const asked = async () => (await next.get('/sync')).body.tasks[0].cashToCollect;

  await succeeded(office.post(`${path}/assign`, { agentId: next.id, handover: { address: '1 Example Street' } }));
  expect(await asked()).toBe('6.00');
  await succeeded(office.patch(path, { dispatchNotes: 'Ring twice' }));
  expect(await asked()).toBe('6.00');
  await succeeded(office.post(`${path}/cancel`));
  expect((await succeeded(office.post(`${path}/retry`, {}))).cashToCollect).toBe('6.00');
});

test("an order's cash comes from any of its rows, and is never a guess", async () => {
  const { office } = await givenServer();
  const sheet = `Order id,Address,COD,Payment method,Order total,Financial status
1,1 Example Street,,,,
1,1 Example Street,15,,,
2,2 Example Street,10,,,
2,2 Example Street,15,,,
3,3 Example Street,,cod,30,paid
4,4 Example Street,,cod,40,partially_paid
5,5 Example Street,,cod,50,pending`;

  const { tasks, rejected } = await succeeded(office.post('/office/imports', fileForm(sheet, 'orders.csv')));

  expect(tasks.map((task) => task.cashToCollect)).toEqual(['15.00', undefined, '50.00']);
  expect(rejected).toMatchObject([
    { row: 5, column: 'COD' },
    { row: 7, column: 'Financial status' },
  ]);
});

test('cash that arrives after the task was handed on or tried again is not asked for twice', async () => {
  const { office, atDoor, complete, givenAgent, officeTask, passTime, tryAgain } = await givenRound();
  const [handedOn, retried, repriced] = [await atDoor('10'), await atDoor('10'), await atDoor('10')];
  const next = await givenAgent();
  const handover = { address: '1 Example Street' };
  await succeeded(office.post(`/office/tasks/${handedOn.id}/assign`, { agentId: next.id, handover }));
  const third = await tryAgain(await tryAgain(retried, {}), { agentId: next.id });
  const lowered = await tryAgain(repriced, { cashToCollect: '5' });

  for (const task of [handedOn, retried, repriced])
    await complete(task, { amount: '4', reason: 'No change' }, { follows: null });
  await passTime(1);

  for (const { id } of [handedOn, third]) {
    expect((await next.get(`/tasks/${id}`)).body).toMatchObject({
      cashToCollect: '6.00',
      edits: [{ field: 'cashToCollect', from: '10.00', to: '6.00' }],
    });
  }
  expect((await officeTask(lowered)).cashToCollect).toBe('5.00');
});

test('a corrected late report moves the next attempts either way', async () => {
  const { atDoor, complete, officeTask, passTime, tryAgain } = await givenRound();
  const first = await atDoor('10');
  const third = await tryAgain(await tryAgain(first), { cashToCollect: '10.00' });
  async function askedAfter(amount) {
    await complete(first, { amount, reason: 'Counted again' }, { follows: null });
    await passTime(1);
    expect((await officeTask(first)).cashWarning).toBeUndefined();
    return (await officeTask(third)).cashToCollect;
  }

  expect(await askedAfter('4')).toBe('6.00');
  expect(await askedAfter('10')).toBeUndefined();
  expect(await askedAfter('1')).toBe('9.00');
});

test('the office is warned of late cash that its own amount, or a second payment, does not allow for', async () => {
  const { office, agent, atDoor, complete, officeTask, passTime, tryAgain } = await givenRound();
  const firsts = [await atDoor('10'), await atDoor('10'), await atDoor('10')];
  const raised = await tryAgain(firsts[0], { cashToCollect: '15' });
  const edited = await tryAgain(firsts[1]);
  await succeeded(office.patch(`/office/tasks/${edited.id}`, { cashToCollect: '8' }));
  const paid = await tryAgain(firsts[2], { agentId: agent.id });
  await agent.workUntil(paid, 'delivered');
  await succeeded(complete(paid, { amount: '10' }));

  for (const task of firsts) await complete(task, { amount: '4', reason: 'No change' }, { follows: null });
  await passTime(1);

  const warningOf = async (task) => (await officeTask(task)).cashWarning;
  expect(await Promise.all(firsts.map(warningOf))).toEqual([
    `The order was for 10.00 EUR. The customer has paid 4.00 EUR, and ${raised.serviceCode} asks for 15.00 EUR.`,
    `The order was for 10.00 EUR. The customer has paid 4.00 EUR, and ${edited.serviceCode} asks for 8.00 EUR.`,
    'The order was for 10.00 EUR. The customer has paid 14.00 EUR.',
  ]);
  await succeeded(office.patch(`/office/tasks/${edited.id}`, { cashToCollect: '6' }));
  expect(await warningOf(firsts[1])).toBeUndefined();
});
