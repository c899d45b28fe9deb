import { expect, test } from 'vitest';
import { givenServer } from './support/server.ts';

test('closing for an agent records each remaining step in the name of the office, and pays once', async () => {
  const { office, givenAgent, givenTask } = await givenServer();
  const agent = await givenAgent();
  const task = await givenTask({ agent, status: 'arrived_merchant' });
  const close = () => office.post(`/office/tasks/${task.id}/close`, { status: 'successful', reason: 'Phone died' });

  const { body } = await close();

  expect(body.events.slice(-4)).toMatchObject([
    { status: 'arrived_merchant', by: 'agent' },
    { status: 'picked_up', by: 'office' },
    { status: 'delivered', by: 'office' },
    { status: 'successful', by: 'office', byName: expect.any(String), note: 'Phone died' },
  ]);
  expect((await close()).body.code).toBe('task_ended');
  expect((await agent.get('/sync')).body.payLines).toMatchObject([{ amount: '7.50' }]);
});

test('a task failed after pickup says where the goods go, and its one next attempt starts there', async () => {
  const { office, givenAgent, givenTask, officeTask } = await givenServer();
  const agent = await givenAgent();
  const task = await givenTask({
    agent,
    status: 'picked_up',
    externalId: 'order-1',
    scheduledEnd: '2020-01-01T10:00:00Z',
  });
  const retry = () => office.post(`/office/tasks/${task.id}/retry`, { dispatchNotes: 'Ring first' });
  expect((await retry()).body.code).toBe('not_retriable');

  await office.post(`/office/tasks/${task.id}/close`, {
    status: 'failed',
    reason: 'Flat tyre',
    goodsDestination: 'Sample Depot',
  });
  const replies = await Promise.all([retry(), retry()]);

  expect((await agent.get(`/tasks/${task.id}`)).body).toMatchObject({
    status: 'failed',
    proof: { failureReason: 'Flat tyre' },
    goodsDestination: 'Sample Depot',
  });
  expect(replies.map(({ status }) => status).sort((a, b) => a - b)).toEqual([200, 201]);
  const { retriedAsId } = await officeTask(task);
  for (const { body } of replies) {
    expect(body).toMatchObject({
      id: retriedAsId,
      retryOfId: task.id,
      serviceCode: 'SRV-10002',
      status: 'unassigned',
      pickupAddress: 'Sample Depot',
      pickupLat: null,
      dropLat: task.dropLat,
      fee: '7.50',
      dispatchNotes: 'Ring first',
    });
    expect(Date.parse(body.scheduledEnd)).toBeGreaterThan(Date.now());
  }
});

test('nobody is paid for a request that they never accepted', async () => {
  const { office, givenAgent, givenTask } = await givenServer();
  const ringing = await givenTask({ kind: 'on_demand', agent: await givenAgent({ available: true }) });

  for (const { id } of [ringing, await givenTask()]) {
    const reply = await office.post(`/office/tasks/${id}/close`, { status: 'successful', reason: 'Said so' });
    expect(reply.body.code).toBe('not_accepted');
  }
});

test('what was meant for one agent is refused once another has the task', async () => {
  const { office, givenAgent, givenTask, officeTask } = await givenServer();
  const [first, second] = [await givenAgent(), await givenAgent()];
  const { id, assignmentId } = await givenTask({ agent: first, status: 'accepted' });
  await office.post(`/office/tasks/${id}/assign`, { agentId: second.id, assignmentId });

  const actions = {
    close: { status: 'successful', reason: 'Phone died' },
    assign: { agentId: first.id },
    unassign: {},
    cancel: {},
  };
  for (const [action, body] of Object.entries(actions)) {
    expect((await office.post(`/office/tasks/${id}/${action}`, { ...body, assignmentId })).body.code).toBe(
      'stale_edit',
    );
  }
  expect(await officeTask({ id })).toMatchObject({ status: 'assigned', agentId: second.id });
});

test('in bulk, a task that refuses is named and holds up no other', async () => {
  const { office, givenAgent, givenTask, officeTask } = await givenServer();
  const agent = await givenAgent();
  const [waiting, carried] = [await givenTask({ agent }), await givenTask({ agent, status: 'picked_up' })];
  const bulk = async (tasks, action) => (await office.post('/office/tasks/bulk', { tasks, ...action })).body;

  const unassigning = await bulk([{ id: carried.id }, { id: 'none' }, { id: waiting.id }], { unassign: {} });
  const editing = await bulk(
    [
      { id: carried.id, revision: 0 },
      { id: waiting.id, revision: 1 },
    ],
    { edit: { dispatchNotes: 'Fragile' } },
  );

  expect(unassigning.refused).toMatchObject([
    { id: carried.id, code: 'goods_picked_up' },
    { id: 'none', code: 'not_found' },
  ]);
  expect(editing.refused).toMatchObject([{ id: carried.id, code: 'stale_edit' }]);
  expect(await officeTask(waiting)).toMatchObject({ status: 'unassigned', dispatchNotes: 'Fragile' });
  expect(await officeTask(carried)).toMatchObject({ status: 'picked_up', dispatchNotes: '' });
  for (const action of [{}, { cancel: {}, unassign: {} }]) {
    expect((await bulk([{ id: waiting.id }], action)).code).toBe('invalid_fields');
  }
});

test('a remembered pin goes to a new task, and to one whose address changes', async () => {
  const { office, givenTask } = await givenServer();
  await office.put('/office/address-pins', { address: '5 Other Street', lat: 52.4, lng: 13.3 });
  const [moved, customerAddress] = [await givenTask(), '5 other street'];

  expect(await givenTask({ customerAddress, dropLat: null, dropLng: null })).toMatchObject({ dropLat: 52.4 });
  expect((await office.patch(`/office/tasks/${moved.id}`, { customerAddress })).body.dropLat).toBe(52.4);
});
