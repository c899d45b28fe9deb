import { HOUR, MINUTE, SECOND } from '@field-agent/domain';
import { expect, test } from 'vitest';
import { followUp } from '../src/tasks/follow-ups.ts';
import { cancelTask } from '../src/tasks/office/assign.ts';
import { createTasks, draftTask } from '../src/tasks/office/create.ts';
import { SAMPLE_TASK, succeeded } from './support/fleet.ts';
import { channelState, failures, waitingJobs } from './support/outgoing.ts';
import { givenApns, givenFcm, givenWebPush } from './support/push-services.ts';
import { givenServer } from './support/server.ts';

const OFFICE = { by: 'office', byName: 'Sample Dispatcher' };

async function givenPhone(givenVendor) {
  const vendor = await givenVendor();
  const server = await givenServer(vendor.env);
  await server.office.patch('/office/settings', { dispatchMode: 'manual' });
  const agent = await server.givenAgent({ available: true });
  await succeeded(agent.put('/me/push-token', vendor.registration));
  const device = () => succeeded(server.office.get(`/office/agents/${agent.id}/device`));

  return {
    vendor,
    server,
    agent,
    device,
    /** Offers a request, whose push the vendor gives this answer to. */
    async request(answer) {
      if (answer) vendor.answerNext(answer);
      const task = await server.givenTask({ agent, kind: 'on_demand' });
      await server.passTime(1);
      return task;
    },
  };
}

function fcmError(status, errorCode, headers) {
  const details = [
    { '@type': 'type.googleapis.com/google.rpc.BadRequest' },
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
  ];
  return { status, headers, body: { error: { code: status, status: 'SAMPLE', message: 'Sample cause', details } } };
}

test('a request rings an iPhone, and its push expires with it', async () => {
  const { vendor, agent, request } = await givenPhone(givenApns);
  const task = await request();

  const push = await vendor.next();
  expect(push).toMatchObject({
    token: vendor.registration.token,
    expiration: Math.floor(Date.parse(task.requestExpiresAt) / SECOND),
  });
  expect(push.payload).toEqual({
    aps: {
      alert: { title: 'New task', body: 'Tap to accept or decline SRV-10001.' },
      sound: 'request.wav',
      'interruption-level': 'time-sensitive',
    },
    body: { kind: 'request', agentId: agent.id, taskId: task.id },
  });
});

test('APNs gets one connection and one token, each renewed only when it must be', async () => {
  const { vendor, server, request } = await givenPhone(givenApns);
  await request();
  await server.passTime(21 * MINUTE);
  await request();
  expect(vendor.connections()).toBe(1);

  vendor.dropConnections();
  await server.passTime(21 * MINUTE);
  await request();
  await server.passTime(15 * SECOND);

  const [first, second, third] = vendor.received.map(({ issuedAt }) => issuedAt);
  expect(second).toBe(first);
  expect(third - first).toBeGreaterThanOrEqual(42 * 60);
});

test('of all the errors of APNs, only 410 clears a token', async () => {
  const { vendor, server, device, request } = await givenPhone(givenApns);
  const errors = [
    [400, 'BadDeviceToken'],
    [400, 'DeviceTokenNotForTopic'],
    [403, 'InvalidProviderToken'],
    [403, 'BadEnvironmentKeyIdInToken', '. The key in APNS_KEY_FILE'],
    [413, 'PayloadTooLarge'],
    [503, 'ServiceUnavailable'],
  ];
  for (const [status, reason, hint = ''] of errors) {
    await request({ status, body: { reason } });
    expect((await device()).push).toMatchObject([
      { channel: 'ios', state: 'failing', cause: expect.stringContaining(reason + hint) },
    ]);
    expect(await waitingJobs(server, 'send_push')).toEqual([]);
  }

  await request({ status: 410, body: { reason: 'Unregistered', timestamp: server.now() - 10 * MINUTE } });
  expect((await device()).push, 'registered again since').toHaveLength(1);

  await request({ status: 410, body: { reason: 'ExpiredToken', timestamp: server.now() } });
  await request();
  expect((await device()).push).toEqual([]);
  expect(vendor.received).toHaveLength(errors.length + 2);
});

test.each([
  [403, 'ExpiredProviderToken', true],
  [429, 'TooManyProviderTokenUpdates', false],
  [400, 'IdleTimeout', false],
])('after %i %s, APNs gets the push again under the same collapse id', async (status, reason, renews) => {
  const { vendor, server, request } = await givenPhone(givenApns);
  await request({ status, body: { reason } });
  await server.passTime(15 * SECOND);

  const [first, second] = vendor.received;
  expect(second.collapseId).toBe(first.collapseId);
  expect(second.issuedAt > first.issuedAt).toBe(renews);
  expect(await channelState(server, 'ios')).toBe('working');
});

test('an Android phone hears of a request, an edit and a cancellation, and nothing of the customer', async () => {
  const { vendor, server, agent, request } = await givenPhone(givenFcm);
  const task = await request();
  expect(await vendor.next()).toMatchObject({
    token: vendor.registration.token,
    notification: { title: 'New task', body: 'Tap to accept or decline SRV-10001.' },
    data: { kind: 'request', agentId: agent.id, taskId: task.id },
    android: {
      priority: 'high',
      ttl: expect.stringMatching(/^[45]\ds$/),
      notification: { channel_id: 'requests', sound: 'request.wav' },
    },
  });

  await agent.workUntil(task, 'picked_up');
  await server.office.patch(`/office/tasks/${task.id}`, { customerAddress: '9 Example Lane' });
  expect(await vendor.next()).toMatchObject({
    notification: { title: 'Task changed' },
    android: { notification: { channel_id: 'updates' } },
  });
  await server.office.post(`/office/tasks/${task.id}/cancel`, { reason: 'Sample Customer moved' });
  expect(await vendor.next()).toMatchObject({ notification: { title: 'Task cancelled' }, data: { taskId: task.id } });

  await server.passTime(5 * SECOND);
  expect(vendor.received).toHaveLength(3);
  expect(JSON.stringify(vendor.received)).not.toMatch(/Customer|Example|\+49/);
  expect(vendor.grants()).toBe(1);
});

test("FCM's errors are final, wait or clear the token, each as documented", async () => {
  const { server, device, request } = await givenPhone(givenFcm);
  await server.office.patch('/office/settings', { offerSeconds: 300 });
  async function secondsUntilRetry(answer) {
    await request(answer);
    const [{ at, retryAt, cause }] = await failures(server);
    expect(cause).toContain(`FCM ${answer.status}`);
    return retryAt && (Date.parse(retryAt) - Date.parse(at)) / SECOND;
  }

  expect(await secondsUntilRetry(fcmError(400, 'INVALID_ARGUMENT'))).toBeNull();
  expect(await secondsUntilRetry(fcmError(401, 'THIRD_PARTY_AUTH_ERROR'))).toBeNull();
  expect(await secondsUntilRetry(fcmError(403, 'SENDER_ID_MISMATCH'))).toBeNull();
  expect(await secondsUntilRetry({ status: 404 })).toBeNull();
  expect(await secondsUntilRetry(fcmError(429, 'QUOTA_EXCEEDED'))).toBe(60);
  expect(await secondsUntilRetry(fcmError(429, 'QUOTA_EXCEEDED', { 'retry-after': '90' }))).toBe(90);
  expect(await secondsUntilRetry(fcmError(429, 'QUOTA_EXCEEDED', { 'retry-after': '301' }))).toBeNull();
  expect(await secondsUntilRetry(fcmError(503, 'UNAVAILABLE'))).toSatisfy((wait) => wait >= 10 && wait <= 12.5);
  expect((await device()).push).toHaveLength(1);

  expect(await secondsUntilRetry(fcmError(404, 'UNREGISTERED'))).toBeNull();
  expect((await device()).push).toEqual([]);
  expect((await failures(server))[0]).toMatchObject({ recipient: 'Sample Rider', purpose: 'request' });
});

test('a request that has been answered no longer rings', async () => {
  const { vendor, server, agent, request } = await givenPhone(givenFcm);
  await agent.step(await request(fcmError(503, 'UNAVAILABLE')), 'accepted');
  await server.passTime(15 * SECOND);
  expect(vendor.received).toHaveLength(1);
});

test('a browser can decrypt its push, signed with the key it subscribed with before a restart', async () => {
  const { vendor, server, agent, device, request } = await givenPhone(givenWebPush);
  const { publicKey } = await succeeded(server.stranger.get('/push/web-key'));
  await server.restart();
  const task = await request({ status: 429, headers: { 'retry-after': '20' } });
  await server.passTime(21 * SECOND);

  const [first, again] = [await vendor.next(), await vendor.next()];
  expect(first).toMatchObject({
    serverKey: publicKey,
    urgency: 'high',
    topic: undefined,
    payload: { title: 'New task', data: { kind: 'request', agentId: agent.id, taskId: task.id } },
  });
  expect(again.payload).toEqual(first.payload);
  expect(again.ttl).toBeLessThan(40);

  await request({ status: 410 });
  expect((await device()).push).toEqual([]);
});

test('a push service gets one signature for hours, and a new one before that expires', async () => {
  const { vendor, server, agent } = await givenPhone(givenWebPush);
  const signatures = [];
  for (const wait of [0, HOUR, 6 * HOUR]) {
    await server.passTime(wait);
    await succeeded(server.office.post(`/office/agents/${agent.id}/device/test`));
    signatures.push((await vendor.next()).jwt);
  }
  expect(signatures[1]).toBe(signatures[0]);
  expect(signatures[2]).not.toBe(signatures[0]);
});

test("a subscription's keys are in no reply", async () => {
  const { vendor, server, agent } = await givenPhone(givenWebPush);

  const seen = [await agent.get('/me'), await server.office.get(`/office/agents/${agent.id}`)];

  for (const { body } of seen) expect(body.pushToken).toBe(vendor.subscription.endpoint);
});

test('a subscription that is broken, or leads to a private address, is refused with the cause', async () => {
  const { vendor, server, agent } = await givenPhone(givenWebPush);
  const register = async (subscription) =>
    (await agent.put('/me/push-token', { platform: 'web', token: JSON.stringify(subscription) })).body.detail;
  const { endpoint, keys } = vendor.subscription;

  for (const broken of [
    null,
    'text',
    { endpoint },
    { endpoint, keys: { ...keys, p256dh: 'AAAA' } },
    { endpoint, keys: { ...keys, p256dh: '' } },
    { endpoint, keys: { ...keys, auth: 16 } },
  ]) {
    expect(await register(broken)).toBe('token is not the JSON of a push subscription');
  }
  expect(await register({ keys, endpoint: `${server.url}/health` })).toContain('private network');
});

test('a round assigned in many transactions is one push, and so is its cancellation', async () => {
  const { vendor, server, agent } = await givenPhone(givenWebPush);
  const services = server.services();
  const mine = [];
  for (let part = 0; part < 5; part++) {
    const drafts = Array.from({ length: 4 }, () => draftTask(services, { ...SAMPLE_TASK, agentId: agent.id }));
    const created = await services.db.write((tx) => createTasks(tx, services, drafts, OFFICE));
    mine.push(...created);
    await server.passTime(SECOND);
  }
  await server.passTime(5 * SECOND);
  await services.db.write((tx) =>
    services.door.within(
      tx,
      mine.map(({ id }) => cancelTask(id, {}, OFFICE)),
    ),
  );
  await server.passTime(0);
  const single = await server.givenTask({ agent });
  await server.passTime(5 * SECOND);

  expect(vendor.received.map(({ payload }) => [payload.body, payload.data.taskId])).toEqual([
    ['20 scheduled tasks wait for your answer.', undefined],
    ['20 tasks are no longer yours to do.', undefined],
    [`${single.serviceCode} is scheduled for you.`, single.id],
  ]);
});

test('a phone gets the pushes of the last agent to register it, and none after they sign out', async () => {
  const { vendor, server, device, request } = await givenPhone(givenWebPush);
  await request({ status: 503 });
  const next = await server.givenAgent({ available: true });
  await next.put('/me/push-token', vendor.registration);
  await request();
  await server.passTime(15 * SECOND);
  expect(vendor.received).toHaveLength(1);
  expect((await device()).push).toEqual([]);

  await succeeded(server.office.post(`/office/agents/${next.id}/device/test`));
  await server.passTime(0);
  await next.post('/auth/logout');
  await server.givenTask({ agent: next });
  await server.passTime(5 * SECOND);
  expect(vendor.received.slice(1).map(({ payload }) => payload.data)).toEqual([{ kind: 'test', agentId: next.id }]);
});

test("the office sees what an agent's phone permits, and that its kind of push is not set up", async () => {
  const { server, agent, device } = await givenPhone(givenWebPush);
  expect(await device()).toMatchObject({
    notifications: 'undetermined',
    lastPositionAt: null,
    push: [{ channel: 'web', state: 'untried' }],
  });

  await agent.put('/me/push-token', { platform: 'ios', token: 'ab'.repeat(32) });
  await agent.put('/me/device', { notifications: 'denied', location: 'granted' });
  await agent.put('/me/position', { lat: 52.5, lng: 13.4 });
  await server.services().positions.flush();

  expect(await device()).toMatchObject({
    notifications: 'denied',
    location: 'granted',
    lastPositionAt: expect.any(String),
    push: [{ channel: 'ios', state: 'not_set_up' }],
  });
  expect((await server.office.post(`/office/agents/${agent.id}/device/test`)).body.code).toBe('channel_not_set_up');
});

test('a step that sends nothing makes no query', async () => {
  const server = await givenServer();
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent });
  const assignment = await agent.workUntil(task, 'started');
  const ledger = {
    settings: { sendTrackingLinks: true },
    lateEvidence: [],
    happenings: [{ kind: 'stepped', task, assignment, event: assignment.events.at(-1) }],
  };

  const written = [];
  const txThatCannotQuery = { now: server.now(), insertRows: async (_, rows) => void written.push(...rows) };
  await followUp(txThatCannotQuery, ledger, server.services());
  expect(written).toEqual([]);
});

test('a key file that cannot be used stops the start, and names its setting', async () => {
  const { env } = await givenApns();
  await expect(givenServer({ ...env, APNS_KEY_FILE: `${env.APNS_KEY_FILE}.missing` })).rejects.toThrow(
    /APNS_KEY_FILE.*ENOENT/,
  );
  await expect(givenServer({ FCM_URL: env.APNS_URL, FCM_SERVICE_ACCOUNT_FILE: env.APNS_KEY_FILE })).rejects.toThrow(
    'FCM_SERVICE_ACCOUNT_FILE must name',
  );
});

test("a push is in the agent's language", async () => {
  const { vendor, server, agent, request } = await givenPhone(givenApns);
  expect((await agent.patch('/me', { language: 'de' })).status).toBe(422);
  await succeeded(agent.patch('/me', { language: 'es' }));

  const { serviceCode } = await request();
  expect(JSON.stringify(await vendor.next())).toContain(`Toca para aceptar o rechazar ${serviceCode}.`);
  await succeeded(server.office.post(`/office/agents/${agent.id}/device/test`));
  await server.passTime(1);
  expect(JSON.stringify(await vendor.next())).toContain('Prueba de la central');
});

test('a message from dispatch is pushed without its text', async () => {
  const { vendor, server, agent } = await givenPhone(givenApns);
  await server.office.patch('/office/settings', { chatEnabled: true });
  await server.office.post(`/office/agents/${agent.id}/chat`, { text: 'Door code 42' });

  expect((await vendor.next()).payload).toMatchObject({
    aps: { alert: { title: 'Message from dispatch', body: 'Tap to read it.' } },
    body: { kind: 'chat', agentId: agent.id },
  });
});

test('an agent is told once that missed requests have set them unavailable', async () => {
  const { vendor, server, agent, request } = await givenPhone(givenApns);
  for (let count = 0; count < 4; count++) {
    await request();
    await vendor.next();
  }

  await server.passTime(MINUTE);

  expect((await vendor.next()).payload).toMatchObject({
    aps: { alert: { title: 'You are now unavailable' } },
    body: { kind: 'unavailable', agentId: agent.id },
  });
  expect(vendor.received).toHaveLength(5);
});
