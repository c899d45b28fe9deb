import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLanes, LANE_SIZES } from '../src/http/overload.ts';
import { PASSWORD } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

// Passwords are really checked, but a test can make that take as long as it likes.
const hashing = vi.hoisted(() => ({ mayGoOn: Promise.resolve() }));
vi.mock('@node-rs/argon2', async (original) => {
  const argon2 = await original();
  return { ...argon2, verify: (...given) => hashing.mayGoOn.then(() => argon2.verify(...given)) };
});

async function givenSmallLanes(sizes) {
  const usual = { ...LANE_SIZES };
  Object.assign(LANE_SIZES, sizes);
  const server = await givenServer().finally(() => Object.assign(LANE_SIZES, usual));
  const agent = await server.givenAgent();
  return { ...server, agent, task: await server.givenTask({ agent }) };
}

test('logins beyond their share get 503 and Retry-After at once, while steps and syncs go through', async () => {
  const { agent, task, stranger, logs } = await givenSmallLanes({ passwords: 3 });
  const slowHashing = Promise.withResolvers();
  hashing.mayGoOn = slowHashing.promise;
  const logIn = () => stranger.post('/auth/login', { identifier: agent.email, password: PASSWORD });

  const logins = Array.from({ length: 4 }, logIn);
  const first = await Promise.race(logins);
  expect([first.status, first.body.code, first.headers.get('retry-after')]).toEqual([503, 'unavailable', '3']);
  expect((await agent.step(task, 'accepted')).status).toBe(200);
  expect((await agent.get('/sync')).status).toBe(200);

  slowHashing.resolve();
  expect((await Promise.all(logins)).filter(({ status }) => status === 200)).toHaveLength(3);
  expect((await logIn()).status).toBe(200);
  expect(logs.join()).not.toContain('Request failed');
});

test('a step that is turned away leaves no trace, and can be sent again', async () => {
  const { agent, task, services, givenTask } = await givenSmallLanes({ steps: 1 });
  const tasks = [task, await givenTask({ agent })];
  await agent.get('/me');
  const [locked, released] = [Promise.withResolvers(), Promise.withResolvers()];
  const slowWrite = services().db.write(async (tx) => {
    await tx.lockRows(tx.query.selectFrom('tasks').select('id')).execute();
    locked.resolve();
    await released.promise;
  });
  await locked.promise;
  const acceptBoth = () => tasks.map((each) => agent.step(each, 'accepted', { actionId: each.id }));

  const tries = acceptBoth();
  expect((await Promise.race(tries)).status).toBe(503);
  released.resolve();
  await Promise.all([slowWrite, ...tries]);

  for (const each of tasks) {
    const { body } = await agent.step(each, 'accepted', { actionId: each.id });
    expect(body.events.map(({ status }) => status)).toEqual(['assigned', 'accepted']);
  }
});

test('steps and photos that stall halfway through their body take nobody’s place', async () => {
  const { agent, task, url } = await givenSmallLanes({ steps: 1, agents: 1 });
  async function stall(path, type, beginning) {
    const authorization = `Bearer ${agent.login.accessToken}`;
    const headers = { authorization, 'content-type': type, 'content-length': 5000, expect: '100-continue' };
    const stalled = request(url + path, { method: 'POST', headers }).on('error', () => {});
    onTestFinished(() => stalled.destroy());
    await once(stalled, 'continue');
    stalled.write(beginning);
  }
  const photo = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nab';
  for (let count = 0; count < 20; count++) {
    await stall(`/tasks/${task.id}/status`, 'application/json', '{"status"');
    await stall('/uploads', 'multipart/form-data; boundary=x', photo);
  }

  expect((await agent.workUntil(task, 'successful')).status).toBe('successful');
});

test('a step does not wait behind the hundreds of requests that came just before it', async () => {
  const inLane = createLanes(createServer());
  let served = 0;
  const others = Array.from({ length: 400 }, () => inLane('agents', async () => served++));

  expect(await inLane('steps', async () => served)).toBeLessThan(20);
  await Promise.all(others);
  expect(served).toBe(400);
});

test("agents' syncs keep up in a turn where the office's requests and first syncs are held back", async () => {
  const inLane = createLanes(createServer());
  const begun = [];
  const burst = (lane) => Array.from({ length: 100 }, () => inLane(lane, async () => begun.push(lane)));

  await Promise.all([...burst('office'), ...burst('firstSyncs'), ...burst('agents')]);

  expect(begun.lastIndexOf('agents')).toBeLessThan(140);
  expect(begun).toHaveLength(300);
});
