import { DAY, HOUR, SECOND } from '@field-agent/domain';
import { Webhook } from 'standardwebhooks';
import { expect, onTestFinished, test } from 'vitest';
import { eraseFromDeliveries } from '../src/webhooks/deliveries.ts';
import { succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';
import { startWebhookReceiver } from './support/webhook-receiver.ts';

async function givenWebhook() {
  const receiver = await startWebhookReceiver();
  onTestFinished(() => receiver.stop());
  const server = await givenServer(receiver.env);
  const { id, secret } = await succeeded(server.office.post('/office/webhooks', { url: receiver.url }));
  const path = `/office/webhooks/${id}`;
  return {
    receiver,
    server,
    path,
    log: async (query = '') => (await succeeded(server.office.get(`${path}/deliveries${query}`))).deliveries,
    /** All that has arrived, verified, in the order of the ids. */
    async events(key = secret) {
      await server.passTime(0);
      return receiver.received
        .toSorted((a, b) => a.headers['webhook-id'].localeCompare(b.headers['webhook-id']))
        .map(({ headers, body }) => new Webhook(key).verify(body, headers));
    },
  };
}

test('each event of a delivered task arrives once, signed', async () => {
  const { server, events, log } = await givenWebhook();
  const agent = await server.givenAgent();
  const task = await server.givenTask({
    agent,
    status: 'successful',
    externalId: 'order-1',
    customerName: 'Sämple 顧客',
  });

  const received = await events();
  expect(received.map(({ type }) => type.slice('task.'.length)).join(' ')).toBe(
    'created assigned accepted started arrived_merchant picked_up delivered successful',
  );
  expect(received[0].data).toMatchObject({ status: 'unassigned', agentId: null });
  expect(received.at(-1).data).toMatchObject({
    id: task.id,
    externalId: 'order-1',
    status: 'successful',
    agentId: agent.id,
    customerName: 'Sämple 顧客',
    fee: '7.50',
    event: task.events.at(-1),
    proof: task.proof,
  });
  expect(await log('?state=delivered')).toHaveLength(8);
});

test('a decline, a reassignment, an edit and a cancellation are told apart', async () => {
  const { server, events } = await givenWebhook();
  const [first, second] = [await server.givenAgent(), await server.givenAgent()];
  const task = await server.givenTask({ agent: first });
  await first.step(task, 'declined');
  await server.office.post(`/office/tasks/${task.id}/assign`, { agentId: second.id });
  await server.office.post(`/office/tasks/${task.id}/assign`, { agentId: first.id });
  await server.office.patch(`/office/tasks/${task.id}`, { dispatchNotes: 'Ring twice' });
  await server.office.post(`/office/tasks/${task.id}/cancel`, { reason: 'Out of stock' });

  expect((await events()).slice(2)).toMatchObject([
    { type: 'task.declined', data: { status: 'unassigned', agentId: first.id } },
    { type: 'task.assigned', data: { agentId: second.id } },
    { type: 'task.taken_back', data: { status: 'unassigned', agentId: second.id } },
    { type: 'task.assigned', data: { agentId: first.id } },
    { type: 'task.edited', data: { edits: [{ field: 'dispatchNotes', to: 'Ring twice' }] } },
    { type: 'task.cancelled', data: { status: 'cancelled', cancellation: { reason: 'Out of stock' } } },
  ]);
});

test('a failed delivery is tried again after a restart, with the same id and a fresh time', async () => {
  const { server, receiver, events, log } = await givenWebhook();
  receiver.answerNext({ status: 500 });
  await server.givenTask();
  await server.passTime(0);
  expect(await log()).toMatchObject([{ state: 'pending', attempts: 1, answer: '500 Internal Server Error' }]);

  await server.restart({ downFor: 6 * SECOND });

  const [event, repeat] = await events();
  const [first, second] = receiver.received.map(({ headers }) => headers);
  expect(repeat).toEqual(event);
  expect(second['webhook-timestamp'] - first['webhook-timestamp']).toBeGreaterThanOrEqual(5);
  expect(await log()).toMatchObject([{ id: first['webhook-id'], state: 'delivered', attempts: 2, retryAt: null }]);
  expect(second['webhook-id']).toBe(first['webhook-id']);
});

test('a delivery is given up after ten tries, can be resent, and leaves the log after two weeks', async () => {
  const { server, receiver, path, log } = await givenWebhook();
  for (let tries = 0; tries < 10; tries++) receiver.answerNext({ status: 404 });
  await server.office.post(`${path}/test`);
  await server.passTime(0);
  for (let tries = 0; tries < 11; tries++) await server.passTime(27 * HOUR);
  const [failed] = await log('?state=failed');
  expect(failed).toMatchObject({ type: 'webhook.test', attempts: 10, retryAt: null });

  await succeeded(server.office.post(`/office/webhook-deliveries/${failed.id}/resend`));
  await server.passTime(0);
  expect(await log()).toMatchObject([{ state: 'delivered', attempts: 11, body: receiver.received[10].body }]);

  await server.passTime(2 * DAY);
  await server.givenTask();
  await server.passTime(0);
  expect(await log()).toMatchObject([{ type: 'task.created' }]);
});

test('an answer of 410 turns a webhook off until the owner turns it on, and a removed one gets nothing', async () => {
  const { server, receiver, path, events } = await givenWebhook();
  receiver.answerNext({ status: 410 });
  await server.givenTask();
  await server.passTime(0);
  await server.givenTask();
  expect((await server.office.post(`${path}/test`)).body.code).toBe('webhook_off');

  await server.office.patch(path, { enabled: true });
  receiver.answerNext({ status: 503 });
  await server.givenTask();
  await server.passTime(0);
  await server.office.delete(path);
  await server.givenTask();
  await server.passTime(6 * SECOND);

  expect((await events()).map(({ data }) => data.serviceCode)).toEqual(['SRV-10001', 'SRV-10003']);
  expect(await server.services().db.query.selectFrom('webhookDeliveries').selectAll().execute()).toEqual([]);
});

test('a replaced secret still verifies for a day', async () => {
  const { server, receiver, path, events } = await givenWebhook();
  const { secret } = await succeeded(server.office.post(`${path}/secret`));
  await server.office.post(`${path}/test`);
  expect(await events(secret)).toMatchObject([{ type: 'webhook.test' }]);
  expect(await events()).toHaveLength(1);

  await server.passTime(DAY);
  await server.office.post(`${path}/test`);
  await server.passTime(0);
  expect(receiver.received.map(({ headers }) => headers['webhook-signature'].split(' ').length)).toEqual([2, 1]);
});

test('after an erasure, neither the log nor a later try holds the customer', async () => {
  const { server, receiver, events, log } = await givenWebhook();
  receiver.answerNext({ status: 500 });
  const task = await server.givenTask({ customerEmail: 'customer@example.com', dispatchNotes: 'Sample note' });
  await server.passTime(0);

  await server.services().db.write((tx) => eraseFromDeliveries(tx, [task.id]));
  await server.passTime(6 * SECOND);

  const [, retried] = await events();
  expect(retried.data).toMatchObject({ id: task.id, status: 'unassigned' });
  expect(JSON.stringify([retried, await log()])).not.toMatch(/sample|example|\+49|dropLat/i);
});

test('a webhook cannot be pointed at a private address that the operator has not named', async () => {
  const { server, path, log } = await givenWebhook();
  const fields = [{ field: 'url', message: expect.stringContaining('ALLOWED_PRIVATE_HOSTS') }];
  expect((await server.office.post('/office/webhooks', { url: server.url })).body).toMatchObject({ fields });
  expect((await server.office.patch(path, { url: server.url })).body).toMatchObject({ fields });

  await succeeded(server.office.patch(path, { url: `https://localhost:${new URL(server.url).port}/health` }));
  await server.office.post(`${path}/test`);
  await server.passTime(0);
  expect(await log()).toMatchObject([{ answer: expect.stringContaining('localhost is on a private network') }]);
});

test('the log comes in pages, newest first', async () => {
  const { server, path, log } = await givenWebhook();
  await Promise.all(Array.from({ length: 51 }, () => server.office.post(`${path}/test`)));
  const { deliveries, next } = await succeeded(server.office.get(`${path}/deliveries?limit=50`));
  const ids = [...deliveries, ...(await log(`?after=${next}`))].map(({ id }) => id);
  expect(new Set(ids).size).toBe(51);
  expect(ids).toEqual(ids.toSorted((a, b) => b.localeCompare(a)));
});

test('a receiver learns of the cash that was due and paid', async () => {
  const { server, events } = await givenWebhook();
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'delivered', cashToCollect: '9' });
  const cash = { amount: '8.00', currency: 'EUR', reason: 'No change' };
  await succeeded(agent.step(task, 'successful', { proof: { photoKeys: [await agent.upload()], cash } }));

  expect((await events()).at(-1).data).toMatchObject({ cashToCollect: '9.00', teamId: null, proof: { cash } });
});
