import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { HOUR, STATUS_ORDER } from '@field-agent/domain';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../../../scripts/postgres.ts';
import { givenArchive, restoredInstallation } from '../support/backups.ts';
import { agentAt, callerAt, fileForm, PASSWORD, SAMPLE_TASK, sampleImage, succeeded } from '../support/fleet.ts';
import { emptyInstallation, givenServer } from '../support/server.ts';
import { startWebhookReceiver } from '../support/webhook-receiver.ts';
import { givenLogins, givenNodes } from './nodes.ts';

const ON_DUTY = { available: true, position: { lat: 52.52, lng: 13.4 } };

/** As a phone behind a proxy does: after no reply or a 5xx it tries again, and may reach another node. */
async function untilAnswered(nodes, send) {
  for (let turn = Math.floor(Math.random() * nodes.length); ; turn++) {
    const reply = await send(nodes[turn % nodes.length]).catch(() => undefined);
    if (reply?.status < 500) return succeeded(reply);
    await setTimeout(Number(reply?.headers.get('retry-after') ?? 0.1) * 1000);
  }
}

test('requests, files, rate limits and revocation hold across nodes', async () => {
  const nodes = await givenNodes();
  const [a, b, c] = nodes;
  const { id, email, login } = await a.givenAgent(ON_DUTY);
  const phones = nodes.map(({ url }) => agentAt(url, login));
  const sockets = await Promise.all(phones.map((phone) => phone.listen()));

  const task = await b.givenTask({ kind: 'on_demand' });
  for (const { messages } of sockets)
    await expect.poll(() => messages.find(({ title }) => title === 'New task')?.data.taskId).toBe(task.id);
  expect((await c.office.get(`/uploads/${await phones[0].upload()}`)).status).toBe(200);

  const logIn = (node, password) => node.stranger.post('/auth/login', { identifier: email, password });
  for (let guess = 0; guess < 10; guess++) expect((await logIn(nodes[guess % 3], 'wrong')).status).toBe(401);
  for (const node of nodes) expect((await logIn(node, PASSWORD)).status).toBe(429);

  await succeeded(c.office.post(`/office/agents/${id}/deactivate`));
  expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual([4401, 4401, 4401]);
  for (const phone of phones) expect((await phone.get('/sync')).status).toBe(401);
});

test('no job runs twice, and no task is offered twice', async () => {
  const receiver = await startWebhookReceiver();
  onTestFinished(() => receiver.stop());
  const first = await givenServer(receiver.env);
  await succeeded(first.office.post('/office/webhooks', { url: receiver.url }));
  const nodes = await givenNodes(first.env);
  for (const phone of (await givenLogins(first.env, 60)).map((login) => agentAt(first.url, login))) {
    await succeeded(phone.put('/me/position', ON_DUTY.position));
    await succeeded(phone.patch('/me', { available: true }));
  }
  await first.services().positions.flush();

  const tasks = await Promise.all(
    Array.from({ length: 60 }, (_, index) => nodes[index % 3].givenTask({ kind: 'on_demand' })),
  );

  for (const task of tasks) await expect.poll(() => first.officeTask(task)).toMatchObject({ assignments: [{}] });
  const unsent = first.services().db.query.selectFrom('jobs').select('id').where('kind', '!=', 'expire_request');
  await expect.poll(() => unsent.execute()).toEqual([]);
  const sent = receiver.received.map(({ headers }) => headers['webhook-id']);
  expect(sent.length).toBeGreaterThanOrEqual(tasks.length);
  expect(new Set(sent).size).toBe(sent.length);
});

test('killing a node and crashing PostgreSQL in mid-shift loses nothing that was acknowledged', async () => {
  const postgres = await startPostgres({ durable: true });
  onTestFinished(postgres.stop);
  const nodes = await givenNodes({ DATABASE_URL: postgres.url });
  const delivered = [];
  let isShiftOver = false;

  async function work(login) {
    const post = (path, body) => untilAnswered(nodes, ({ url }) => agentAt(url, login).post(path, body));
    for (let width = 10; !isShiftOver; width++) {
      const order = { ...SAMPLE_TASK, agentId: login.agent.id, externalId: randomUUID() };
      const { id } = await untilAnswered(nodes, ({ office }) => office.post('/office/tasks', order));
      const { key } = await post('/uploads', fileForm(await sampleImage({ width }).jpeg().toBuffer()));
      for (const status of STATUS_ORDER.slice(1)) {
        const proof = status === 'successful' ? { photoKeys: [key] } : undefined;
        await post(`/tasks/${id}/status`, { actionId: randomUUID(), status, proof });
      }
      delivered.push({ id, key });
    }
  }
  const tenMoreDeliveries = (before = delivered.length) =>
    expect.poll(() => delivered.length).toBeGreaterThan(before + 10);
  const logins = await givenLogins(nodes[0].env, 8);
  const shift = Promise.all(logins.map(work));

  await tenMoreDeliveries();
  await nodes[0].kill();
  await tenMoreDeliveries();
  postgres.crash();
  expect((await nodes[1].stranger.get('/ready')).status).toBe(503);
  expect((await nodes[1].stranger.get('/health')).status).toBe(200);
  postgres.start();
  await tenMoreDeliveries();
  isShiftOver = true;
  await shift;

  const [, b, c] = nodes;
  for (const task of delivered) {
    expect((await b.officeTask(task)).events.map(({ status }) => status)).toEqual(STATUS_ORDER);
    expect((await c.office.get(`/uploads/${task.key}`)).status).toBe(200);
  }
  const pages = await Promise.all(logins.map((login) => succeeded(agentAt(b.url, login).get('/sync'))));
  expect(pages.flatMap(({ payLines }) => payLines)).toHaveLength(delivered.length);
  const { messages } = await agentAt(b.url, logins[0]).listen();
  const { id } = await c.givenTask({ agent: logins[0].agent });
  await expect.poll(() => JSON.stringify(messages)).toContain(id);
});

test('a fleet restored from SQLite and disk stays paused on every node, until the owner resumes it on one', async () => {
  const old = await givenServer({ DATABASE_URL: '', S3_URL: '' });
  const { login, upload } = await old.givenAgent();
  const [key, task] = [await upload(), await old.givenTask({ kind: 'on_demand' })];
  const { cursor } = await succeeded(agentAt(old.url, login).get('/sync'));

  const [a, b, c] = await givenNodes(await restoredInstallation(await givenArchive(old.env)));
  const phone = agentAt(a.url, login);
  await succeeded(phone.patch('/me', { available: true }));
  await setTimeout(1000);

  expect((await phone.get(`/sync?after=${cursor}`)).body).toMatchObject({ restored: true, tasks: [] });
  expect((await b.office.get(`/uploads/${key}`)).status).toBe(200);
  await succeeded(phone.patch('/me', { available: false }));
  const { messages } = await a.office.listen();
  await succeeded(c.office.post('/office/resume'));
  await expect.poll(() => JSON.stringify(messages)).toContain('backups');
  await c.kill();
  await succeeded(phone.patch('/me', { available: true }));
  await expect.poll(() => b.officeTask(task)).toMatchObject({ status: 'assigned' });
});

test('2,000 phones with expired access tokens reconnect at once from one address, and all catch up', async () => {
  const env = await emptyInstallation();
  const logins = await givenLogins(env, 2000, () => Date.now() - 2 * HOUR);
  const nodes = await givenNodes(env);

  async function reconnect({ accessToken: expired, refreshToken }, index) {
    const node = nodes[index % nodes.length];
    expect([401, 503]).toContain((await callerAt(node.url, expired).get('/sync')).status);
    const { accessToken } = await untilAnswered([node], ({ stranger }) =>
      stranger.post('/auth/refresh', { refreshToken }),
    );
    const phone = callerAt(node.url, accessToken);
    const [page, { messages }] = await Promise.all([untilAnswered([node], () => phone.get('/sync')), phone.listen()]);
    return [page.agent.id, messages[0]?.title];
  }

  expect(await Promise.all(logins.map(reconnect))).toEqual(logins.map(({ agent }) => [agent.id, 'Ready']));
});
