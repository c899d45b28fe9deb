import { DAY, MINUTE } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { countUse, networkOf } from '../src/accounts/limits.ts';
import { givenServerWithChannels, givenStaff, refusal, times } from './support/accounts.ts';
import { callerAt, PASSWORD, succeeded } from './support/fleet.ts';
import { givenServer } from './support/server.ts';

const tally = (replies) =>
  Object.fromEntries([...Map.groupBy(replies, ({ status }) => status)].map(([status, all]) => [status, all.length]));

function givenUses({ services }, count, limit, subject) {
  return services().db.write(async (tx) => {
    for (let use = 0; use < count; use++) await countUse(tx, limit, subject);
  });
}

test('guessing a password is stopped across restarts, and the agent is not locked out', async () => {
  const { givenAgent, stranger, strangerFrom, restart, passTime } = await givenServer();
  const agent = await givenAgent();
  const logIn = (caller, password) => caller.post('/auth/login', { identifier: agent.email, password });
  const guesser = strangerFrom('192.0.2.1');

  expect(tally(await times(25, (index) => logIn(guesser, `guess-${index}`)))).toEqual({ 401: 10, 429: 15 });
  await restart();

  const refused = await logIn(guesser, PASSWORD);
  expect(refused).toMatchObject(refusal(429, 'rate_limited'));
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(600);
  expect((await logIn(stranger, PASSWORD)).status).toBe(200);
  expect((await agent.get('/sync')).status).toBe(200);
  await passTime(15 * MINUTE);
  expect((await logIn(guesser, PASSWORD)).status).toBe(200);
});

test.for([
  ['/auth/login', (server) => server.givenAgent()],
  ['/office/login', (server) => givenStaff(server, 'owner')],
])('a stranger on the same network cannot keep a known device from %s', async ([path, givenAccount]) => {
  const server = await givenServer();
  const { url, stranger, givenAgent } = server;
  const [{ email }, other] = [await givenAccount(server), await givenAgent()];
  const logIn = (caller, password) => caller.post(path, { identifier: email, password });
  const cookieOf = ({ headers }) => headers.get('set-cookie').split(';')[0];
  const withCookie = (reply) => callerAt(url, undefined, undefined, { cookie: `theme=dark; ${cookieOf(reply)}` });
  const first = await logIn(stranger, PASSWORD);
  const othersDevice = withCookie(await stranger.post('/auth/login', { identifier: other.email, password: PASSWORD }));

  await times(10, (index) => logIn(stranger, `guess-${index}`));
  await givenUses(server, 1000, 'wrongGuessesFromNetwork', '127.0.0.1');

  expect((await logIn(othersDevice, PASSWORD)).status).toBe(429);
  expect((await logIn(withCookie(first), PASSWORD)).status).toBe(200);
  expect(tally(await times(12, (index) => logIn(withCookie(first), `guess-${index}`)))).toEqual({ 401: 10, 429: 2 });
  expect((await callerAt(url, cookieOf(first).split('=')[1]).post('/auth/logout')).status).toBe(401);
  expect(JSON.stringify(first.body)).not.toContain(cookieOf(first).split('=')[1]);
});

test('a new device that a neighbour has blocked is told the other ways in, and they work', async () => {
  const server = await givenServer();
  const { office, givenAgent, stranger } = server;
  const { id, email: identifier } = await givenAgent();
  await givenUses(server, 1000, 'wrongGuessesFromNetwork', '127.0.0.1');
  const refusalAt = async (path) => (await stranger.post(path, { identifier, password: PASSWORD })).body.detail;

  expect(await refusalAt('/auth/login')).toMatch(/Try again in \d+ min, use another network, or log in with a code$/);
  expect(await refusalAt('/office/login')).toMatch(/another network, or a browser that you have logged in with$/);
  const { code } = await succeeded(office.post(`/office/agents/${id}/code`));
  await succeeded(stranger.post('/auth/login', { identifier, code }));
});

test('a forwarded address counts only from a trusted proxy', async () => {
  const { strangerFrom } = await givenServer({ TRUSTED_PROXIES: '192.0.2.200' });
  const guess = (index) =>
    strangerFrom(`192.0.2.${index}`).post('/auth/login', { identifier: 'nobody@example.com', code: '1' });

  expect(tally(await times(8, guess))).toEqual({ 401: 5, 429: 3 });
});

test('an IPv6 subscriber counts as one', () => {
  expect(networkOf('2001:db8:0:1::1')).toBe(networkOf('2001:db8:0:1:ffff::2'));
  expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8:0:2::1'));
  expect(networkOf('::ffff:192.0.2.1')).toBe('192.0.2.1');
});

test('a depot of 100 signs up and reconnects behind one address, but sign-ups have an end', async () => {
  const server = await givenServer();
  const { stranger } = server;
  const signUp = (index) =>
    stranger.post('/auth/signup', { name: 'Sample Rider', email: `rider${index}@example.com`, password: PASSWORD });

  const riders = await times(100, signUp);
  expect(tally(riders)).toEqual({ 201: 100 });

  await givenUses(server, 400, 'signUpsFromNetwork', '127.0.0.1');
  await givenUses(server, 1000, 'wrongGuessesFromNetwork', '127.0.0.1');
  expect((await signUp(100)).status).toBe(429);
  expect((await stranger.post('/auth/login', { identifier: 'nobody@example.com', password: PASSWORD })).status).toBe(
    429,
  );
  const refresh = (index) => stranger.post('/auth/refresh', { refreshToken: riders[index].body.refreshToken });
  expect(tally(await times(100, refresh))).toEqual({ 200: 100 });
});

test('nobody can run up the SMS bill, and agents still get their codes', async () => {
  const server = await givenServerWithChannels();
  const { office, givenAgent, strangerFrom, sms, passTime } = server;
  const [agent, unapproved] = [await givenAgent(), await givenAgent({ approved: false })];
  await succeeded(office.patch(`/office/agents/${agent.id}`, { phone: '+12025550101' }));
  const ask = (host) => strangerFrom(`192.0.2.${host}`).post('/auth/code', { identifier: '+12025550101' });

  await givenUses(server, 50, 'smsToUnapproved');
  expect((await unapproved.post('/me/identifier', { identifier: '+12025550199' })).status).toBe(429);
  expect(tally(await times(8, () => ask(100)))).toEqual({ 202: 5, 429: 3 });
  expect(tally(await times(30, ask))).toEqual({ 202: 30 });

  await times(20, () => sms.next());
  await passTime(0);
  expect(sms.received).toHaveLength(20);
});

test('an unapproved account cannot add rows without end', async () => {
  const server = await givenServer();
  const agent = await server.givenAgent({ approved: false });
  await givenUses(server, 500, 'writesByUnapproved', agent.id);
  const edit = () => agent.patch('/me', { actionId: 'one-more', vehicleColour: 'Red' });

  expect((await edit()).status).toBe(429);
  await server.office.post(`/office/agents/${agent.id}/approve`);
  expect((await edit()).status).toBe(200);

  await server.passTime(DAY);
  await givenUses(server, 1, 'addressChanges', agent.id);
  expect(await server.services().db.query.selectFrom('rateLimits').selectAll().execute()).toHaveLength(1);
});
