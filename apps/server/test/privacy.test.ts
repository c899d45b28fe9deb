import { DAY, MINUTE } from '@field-agent/domain';
import { expect, test, vi } from 'vitest';
import { SAMPLE_TASK, sampleImage, succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

async function everythingStored({ db }) {
  const tables = await db.query.introspection.getTables();
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => db.query.selectFrom(name).selectAll().execute())),
  ).toLowerCase();
}

test("an erased customer is in no table, file or agent's sync, and the fee stays", async () => {
  const { office, givenAgent, givenTask, officeTask, services } = await givenServer();
  const [first, second] = [await givenAgent(), await givenAgent()];
  const task = await givenTask({
    agent: first,
    status: 'accepted',
    customerEmail: 'erase-me@example.com',
    dispatchNotes: 'Gate code',
  });
  await office.post(`/office/tasks/${task.id}/assign`, { agentId: second.id });
  await first.step(task, 'failed', {
    proof: { failureReason: 'Other', notes: 'Spoke to a neighbour', photoKeys: [await first.upload()] },
  });
  const [key] = (await second.workUntil(task, 'successful')).proof.photoKeys;
  const { cursor } = (await first.get('/sync')).body;

  for (const customer of [
    ' sample CUSTOMER',
    '+49 30 23125002',
    'Erase-Me@example.com',
    task.serviceCode.toLowerCase(),
  ]) {
    expect(
      (await office.get(`/office/erasures/matches?customer=${encodeURIComponent(customer)}`)).body.tasks,
    ).toMatchObject([{ id: task.id }]);
  }
  await office.post('/office/erasures', { taskIds: [task.id] });

  const stored = await everythingStored(services());
  for (const detail of [
    'sample customer',
    SAMPLE_TASK.customerPhone,
    'example street',
    'erase-me',
    'gate code',
    'neighbour',
    '13.43,',
  ]) {
    expect(stored).not.toContain(detail);
  }
  expect((await office.get(`/uploads/${key}`)).status).toBe(404);
  await expect
    .poll(() =>
      services()
        .files.get(key)
        .catch(() => 'gone'),
    )
    .toBe('gone');
  expect((await first.get(`/sync?after=${cursor}`)).body.tasks).toMatchObject([{ customerName: '', withheld: true }]);
  expect(await officeTask(task)).toMatchObject({ status: 'successful', fee: '7.50', erasedAt: expect.any(String) });
});

test('an open task stops the whole erasure', async () => {
  const { office, givenAgent, givenTask, officeTask } = await givenServer();
  const [done, open] = [await givenTask({ agent: await givenAgent(), status: 'successful' }), await givenTask()];

  const reply = await office.post('/office/erasures', { taskIds: [done.id, open.id] });

  expect(reply.body).toMatchObject({ code: 'task_open', detail: expect.stringContaining(open.serviceCode) });
  expect((await officeTask(done)).customerName).toBe('Sample Customer');
});

test('nothing is erased by age until a period is set, and a photo that a newer task shares stays', async () => {
  const { office, givenAgent, givenTask, officeTask, restart } = await givenServer();
  const agent = await givenAgent();
  const [shared, own] = [
    await agent.upload(),
    await agent.upload(await sampleImage({ background: 'red' }).jpeg().toBuffer()),
  ];
  const old = await givenTask({ agent, status: 'delivered' });
  await agent.step(old, 'successful', { proof: { photoKeys: [shared, own] } });
  await restart({ downFor: 31 * DAY });
  const recent = await givenTask({ agent, status: 'successful' });
  expect((await officeTask(old)).erasedAt).toBeNull();

  await office.patch('/office/settings', { retentionDays: 30 });

  await expect.poll(() => officeTask(old)).toMatchObject({ customerAddress: '', proof: null });
  expect(await officeTask(recent)).toMatchObject({ erasedAt: null, proof: { photoKeys: [shared] } });
  expect([(await office.get(`/uploads/${shared}`)).status, (await office.get(`/uploads/${own}`)).status]).toEqual([
    200, 404,
  ]);
});

test("an address keeps its pin until its last task is erased, and a merchant's keeps it for good", async () => {
  const { office, givenTask } = await givenServer();
  await office.put('/office/address-pins', { address: '22 Example Street, Berlin', lat: 52.51, lng: 13.43 });
  await office.post('/office/merchants', { name: 'Sample Shop', address: '3 Sample Square', lat: 52.5, lng: 13.4 });
  const [old, toShop] = [await givenTask(), await givenTask({ customerAddress: '3 Sample Square' })];
  const current = await givenTask({ customerName: 'Sample Neighbour', customerAddress: '22 example street berlin' });
  async function pinsAfterErasing(...tasks) {
    for (const { id } of tasks) await office.post(`/office/tasks/${id}/cancel`);
    await succeeded(office.post('/office/erasures', { taskIds: tasks.map(({ id }) => id) }));
    return (await office.get('/office/address-pins')).body.pins.map(({ address }) => address);
  }

  expect(await pinsAfterErasing(old, toShop)).toEqual(['22 Example Street, Berlin', '3 Sample Square']);
  expect(await pinsAfterErasing(current)).toEqual(['3 Sample Square']);
});

test('erasing a task also erases the pin of an address that it had before an edit', async () => {
  const { office, givenTask } = await givenServer();
  await office.put('/office/address-pins', { address: SAMPLE_TASK.customerAddress, lat: 52.51, lng: 13.43 });
  const { id } = await givenTask();
  await succeeded(office.patch(`/office/tasks/${id}`, { customerAddress: '9 Other Street' }));
  await office.post(`/office/tasks/${id}/cancel`);
  const pins = async () => (await office.get('/office/address-pins')).body.pins;
  expect(await pins()).toHaveLength(1);

  await succeeded(office.post('/office/erasures', { taskIds: [id] }));

  expect(await pins()).toEqual([]);
});

test('the retention period ends the pin of an address that no task or merchant has', async () => {
  const { office, givenTask, restart } = await givenServer();
  const remember = (address) => succeeded(office.put('/office/address-pins', { address, lat: 52.5, lng: 13.4 }));
  for (const address of ['1 Never Ordered', '2 Open Drop', '3 Open Pickup']) await remember(address);
  await office.post('/office/merchants', { name: 'Sample Shop', address: '4 Merchant', lat: 52.5, lng: 13.4 });
  await givenTask({ customerAddress: '2 open drop', pickupAddress: '3 OPEN PICKUP' });
  await restart({ downFor: 31 * DAY });
  await remember('5 Just Set');
  const pins = async () => (await office.get('/office/address-pins')).body.pins.map(({ address }) => address);
  expect(await pins()).toHaveLength(5);

  await office.patch('/office/settings', { retentionDays: 30 });

  await expect.poll(pins).toEqual(['2 Open Drop', '3 Open Pickup', '4 Merchant', '5 Just Set']);
});

test("a deleted agent's picture leaves the storage even if the first try fails", async () => {
  const { givenAgent, services, passTime } = await givenServer();
  const agent = await givenAgent();
  const photoKey = await agent.upload();
  await succeeded(agent.patch('/me', { photoKey }));
  vi.spyOn(services().files, 'remove').mockRejectedValueOnce(new Error('The storage is down'));

  await succeeded(agent.delete('/me'));
  await passTime(0);
  await passTime(MINUTE);

  await expect(services().files.get(photoKey)).rejects.toMatchObject({ code: 'ENOENT' });
});
