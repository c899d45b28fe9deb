import { expect, test } from 'vitest';
import { createTask } from '../src/tasks/office/take-order.ts';
import { SAMPLE_TASK } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

test('a known externalId gives the existing task, also when sent side by side', async () => {
  const { office } = await givenServer();

  const replies = await Promise.all(
    [1, 2, 3].map(() => office.post('/office/tasks', { ...SAMPLE_TASK, externalId: 'order-1' })),
  );

  expect(replies.map((reply) => reply.status).sort((a, b) => a - b)).toEqual([200, 200, 201]);
  expect((await office.get('/office/tasks')).body.tasks).toMatchObject([{ serviceCode: 'SRV-10001' }]);
});

test.each([
  [{ fee: '7.505' }, 'fee'],
  [{ fee: 7.5 }, 'fee'],
  [{ fee: '5.5', currency: 'JPY' }, 'fee'],
  [{ currency: 'XYZ' }, 'currency'],
  [{ dropLng: null }, 'dropLng'],
  [{ customerPhone: '12' }, 'customerPhone'],
  [{ customerName: 'a\u0000b' }, 'customerName'],
  [{ scheduledStart: '2027-02-30T10:00:00Z' }, 'scheduledStart'],
  [{ custmerName: 'Misspelt' }, 'custmerName'],
  [{ agentId: 'nobody' }, 'agentId'],
])('a task with %j is refused, naming %s', async (fields, field) => {
  const { office } = await givenServer();

  const reply = await office.post('/office/tasks', { ...SAMPLE_TASK, ...fields });

  expect(reply).toMatchObject({ status: 422, body: { code: 'invalid_fields', fields: [{ field }] } });
  expect(reply.headers.get('content-type')).toContain('application/problem+json');
  expect((await office.get('/office/tasks')).body.tasks).toEqual([]);
});

test('the list pages from the newest task', async () => {
  const { office, givenTask } = await givenServer();
  for (const customerName of ['A', 'B', 'C']) await givenTask({ customerName });

  const first = (await office.get('/office/tasks?limit=2')).body;
  const second = (await office.get(`/office/tasks?limit=2&after=${first.next}`)).body;

  expect([...first.tasks, ...second.tasks].map((task) => task.customerName)).toEqual(['C', 'B', 'A']);
  expect(second.next).toBeNull();
});

test('an edit reaches the agent with what changed, unless it is stale or touches an accepted fee', async () => {
  const { office, givenAgent, givenTask } = await givenServer();
  const agent = await givenAgent();
  const task = await givenTask({ agent, status: 'accepted' });
  const edit = (fields) => office.patch(`/office/tasks/${task.id}`, fields);

  await edit({ customerAddress: '5 Other Street 🏠', revision: task.revision });

  expect((await edit({ dispatchNotes: 'Ring twice', revision: task.revision })).body.code).toBe('stale_edit');
  expect((await edit({ fee: '1.00' })).body.code).toBe('fee_fixed');
  const seen = (await agent.get(`/tasks/${task.id}`)).body;
  expect(seen).toMatchObject({ fee: '7.50', dispatchNotes: '' });
  expect(seen.edits[0]).toMatchObject({
    field: 'customerAddress',
    from: task.customerAddress,
    to: '5 Other Street 🏠',
  });
});

test('a new address without coordinates does not keep the old pin', async () => {
  const { office, givenTask } = await givenServer();
  const task = await givenTask();

  const { body } = await office.patch(`/office/tasks/${task.id}`, { customerAddress: '5 Other Street' });

  expect(body).toMatchObject({ dropLat: null, dropLng: null, pickupLat: task.pickupLat });
});

test('after pickup, a reassignment needs a handover point, which becomes the new pickup', async () => {
  const { office, givenAgent, givenTask } = await givenServer();
  const [first, second] = [await givenAgent(), await givenAgent()];
  const task = await givenTask({ agent: first, status: 'picked_up' });
  const assign = (rest) => office.post(`/office/tasks/${task.id}/assign`, { agentId: second.id, ...rest });

  expect((await assign()).status).toBe(422);
  await assign({ handover: { address: 'Sample Depot' } });

  expect((await first.get(`/tasks/${task.id}`)).body).toMatchObject({
    status: 'cancelled',
    endReason: 'taken_back',
    goodsDestination: 'Sample Depot',
  });
  expect((await second.get(`/tasks/${task.id}`)).body).toMatchObject({
    pickupAddress: 'Sample Depot',
    pickupLat: null,
  });
});

test('a task may bring its own service code, which no other task then gets', async () => {
  const { office, givenTask } = await givenServer();
  const own = await givenTask({ serviceCode: ' SRV-10002 ', externalId: 'order-1' });
  const others = [await givenTask(), await givenTask(), await givenTask({ serviceCode: 'rx/7' })];
  const again = (fields) => office.post('/office/tasks', { ...SAMPLE_TASK, serviceCode: 'SRV-10002', ...fields });

  expect([own, ...others].map((task) => task.serviceCode)).toEqual(['SRV-10002', 'SRV-10001', 'SRV-10003', 'rx/7']);
  expect(await again({ externalId: 'order-1' })).toMatchObject({ status: 200, body: { id: own.id } });
  expect(await again()).toMatchObject({ status: 409, body: { code: 'service_code_taken' } });
  expect((await office.get('/office/erasures/matches?customer=rx/7')).body.tasks).toHaveLength(1);
});

test('a service code is the same in any letter case', async () => {
  const { office, givenTask } = await givenServer();
  const own = await givenTask({ serviceCode: 'Süd-7' });
  await givenTask({ serviceCode: 'srv-10001' });

  expect((await office.post('/office/tasks', { ...SAMPLE_TASK, serviceCode: 'SÜD-7' })).body).toMatchObject({
    code: 'service_code_taken',
    detail: 'Another task is Süd-7 already',
  });
  expect((await givenTask()).serviceCode).toBe('SRV-10002');
  for (const path of ['/office/tasks?serviceCode=süd-7', '/office/erasures/matches?customer=süd-7'])
    expect((await office.get(path)).body.tasks).toMatchObject([{ id: own.id, serviceCode: 'Süd-7' }]);
});

test('orders that arrive together each get their own answer, whatever their company', async () => {
  const { services, office } = await givenServer();
  const order = (fields, byName = 'Sample Shop') =>
    createTask(services(), { ...SAMPLE_TASK, ...fields }, { by: 'office', byName }).catch(
      (error) => error.problem.code,
    );

  const calm = await Promise.all([order({ externalId: 'a' }), order({}, 'Other Shop'), order({ externalId: 'a' })]);
  const clashing = await Promise.all([
    order({ actionId: 'once' }),
    order({ agentId: 'nobody' }),
    order({ actionId: 'once' }),
    order({ serviceCode: 'RX-1' }),
    order({ serviceCode: 'RX-1' }),
  ]);

  expect(calm).toMatchObject([{ isNew: true }, { isNew: true }, { id: calm[0].id, isNew: false }]);
  expect(clashing).toMatchObject([
    { isNew: true },
    expect.any(String),
    { id: clashing[0].id, isNew: false },
    { isNew: true },
    'service_code_taken',
  ]);
  expect((await office.get('/office/tasks')).body.tasks).toHaveLength(4);
});
