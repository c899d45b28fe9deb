import { DAY, HOUR, MINUTE, SECOND, toIso } from '@field-agent/domain';
import { expect, onTestFinished, test } from 'vitest';
import { eraseTrackingLinks } from '../src/tracking/links.ts';
import { SAMPLE_TASK, succeeded } from './support/fleet.ts';
import { failures } from './support/outgoing.ts';
import { givenServer } from './support/server.ts';
import { startMailServer } from './support/smtp.ts';
import { startTwilio } from './support/twilio.ts';

const ON_THE_ROAD = { lat: 52.515, lng: 13.42 };
const NO_PICKUP = { pickupAddress: '', pickupLat: null, pickupLng: null };

const linkTo = async (server, task) =>
  (await succeeded(server.office.get(`/office/tasks/${task.id}/tracking-link`))).url;

/** Asks what the customer's page asks. */
async function customerOf(server, task) {
  const token = (await linkTo(server, task)).split('/').at(-1);
  return async () => (await server.stranger.get(`/tracking/${token}`)).body;
}

async function rideTo(server, agent, position) {
  await agent.put('/me/position', position);
  await server.services().positions.flush();
}

async function givenSendingServer() {
  const [twilio, mail] = [await startTwilio(), await startMailServer()];
  onTestFinished(() => Promise.all([twilio.stop(), mail.stop()]));
  const server = await givenServer({ ...twilio.env, ...mail.env });
  await server.office.patch('/office/settings', { name: 'Sample Couriers', sendTrackingLinks: true });
  return { server, twilio, mail, agent: await server.givenAgent() };
}

test('the customer sees each stage, and the agent only while they ride to them', async () => {
  const server = await givenServer();
  const agent = await server.givenAgent({ available: true });
  const task = await server.givenTask({ agent });
  const look = await customerOf(server, task);
  await rideTo(server, agent, ON_THE_ROAD);

  const seen = [];
  for (const status of ['accepted', 'started', 'arrived_merchant', 'picked_up', 'delivered', 'successful']) {
    await agent.workUntil(task, status);
    seen.push(await look());
  }

  const ride = { firstName: 'Sample', position: ON_THE_ROAD, destination: { lat: 52.51, lng: 13.43 } };
  expect(seen.map(({ stage }) => stage)).toEqual(['booked', 'collecting', 'collecting', 'on_the_way', 'done', 'done']);
  expect(seen.map((each) => each.ride)).toEqual([null, null, null, ride, null, null]);
  expect(seen.at(-1)).toMatchObject({ scheduledEnd: task.scheduledEnd, doneAt: expect.any(String) });
  expect(JSON.stringify(seen)).not.toMatch(/Rider|Customer|Street|\+49|fee/);
});

test('on a round, a customer sees the agent only when no other stop is nearer', async () => {
  const server = await givenServer();
  const agent = await server.givenAgent();
  const near = await server.givenTask({ agent, status: 'picked_up' });
  const far = await server.givenTask({ agent, status: 'picked_up', dropLng: 13.5 });
  const [nearLooks, farLooks] = [await customerOf(server, near), await customerOf(server, far)];
  await rideTo(server, agent, ON_THE_ROAD);
  expect((await nearLooks()).ride.position).toEqual(ON_THE_ROAD);
  expect(await farLooks()).toMatchObject({ stage: 'on_the_way', ride: null });

  await agent.workUntil(near, 'successful');
  expect((await farLooks()).ride.position).toEqual(ON_THE_ROAD);

  const unplaced = await server.givenTask({
    agent,
    status: 'picked_up',
    customerAddress: 'Unknown',
    dropLat: null,
    dropLng: null,
  });
  expect((await farLooks()).ride).toBeNull();

  await agent.workUntil(unplaced, 'successful');
  await server.passTime(6 * MINUTE);
  expect((await farLooks()).ride.position, 'an old position').toBeNull();
});

test('a service visit shows the agent until they arrive', async () => {
  const server = await givenServer();
  await server.office.patch('/office/settings', {
    taskTemplates: [{ id: 'repair', name: 'Repair', serviceVisit: true }],
  });
  const agent = await server.givenAgent({ name: 'Fitter, Sample' });
  const task = await server.givenTask({ agent, status: 'started', templateId: 'repair', ...NO_PICKUP });
  const look = await customerOf(server, task);
  expect(await look()).toMatchObject({ serviceVisit: true, stage: 'on_the_way', ride: { firstName: 'Sample' } });

  await agent.workUntil(task, 'picked_up');
  expect(await look()).toMatchObject({ stage: 'arrived', ride: null });
});

test('a link is random, and expires a day after its task ends or a week after it was forgotten', async () => {
  const server = await givenServer();
  const [ended, forgotten] = [await server.givenTask(), await server.givenTask()];
  const [endedLooks, forgottenLooks] = [await customerOf(server, ended), await customerOf(server, forgotten)];
  expect(await linkTo(server, ended)).toMatch(new RegExp(`^${server.url}/track/[0-9a-f]{32}$`));
  expect((await server.stranger.get(`/tracking/${ended.id}`)).status).toBe(404);

  await server.office.post(`/office/tasks/${ended.id}/cancel`);
  await server.passTime(23 * HOUR);
  expect((await endedLooks()).stage).toBe('cancelled');
  await server.passTime(HOUR);
  expect((await endedLooks()).code).toBe('link_expired');
  expect((await forgottenLooks()).stage).toBe('booked');
  await server.passTime(7 * DAY);
  expect((await forgottenLooks()).code).toBe('link_expired');
});

test('the link goes out once at the start, by SMS or else by mail, and only when the owner wants it', async () => {
  const { server, twilio, mail, agent } = await givenSendingServer();
  const texted = await server.givenTask({ agent, status: 'started', customerEmail: 'first@example.com' });
  const mailed = await server.givenTask({
    agent,
    status: 'started',
    customerEmail: 'second@example.com',
    customerPhone: '',
  });
  const relief = await server.givenAgent();
  await server.office.post(`/office/tasks/${texted.id}/assign`, { agentId: relief.id });
  await relief.workUntil(texted, 'picked_up');
  await server.office.patch('/office/settings', { sendTrackingLinks: false });
  await server.givenTask({ agent, status: 'started' });
  await server.passTime(0);

  expect(twilio.received).toMatchObject([
    {
      to: SAMPLE_TASK.customerPhone,
      text: `Sample Couriers: Your delivery is under way. Follow it at ${await linkTo(server, texted)}`,
    },
  ]);
  expect(mail.mails).toMatchObject([
    { to: 'second@example.com', text: expect.stringContaining(await linkTo(server, mailed)) },
  ]);
});

test('a start that was recorded offline hours ago sends no link', async () => {
  const { server, twilio, agent } = await givenSendingServer();
  const task = await server.givenTask({ agent, status: 'accepted' });
  const at = toIso(server.now());
  await server.passTime(3 * HOUR);
  await succeeded(agent.step(task, 'started', { at }));
  await server.passTime(0);
  expect([twilio.received, await failures(server)]).toEqual([[], []]);
});

test('an erasure ends the link, and the SMS still waiting to carry it', async () => {
  const { server, twilio, agent } = await givenSendingServer();
  twilio.answerNext({ status: 503 });
  const task = await server.givenTask({ agent, status: 'started' });
  const look = await customerOf(server, task);
  await server.passTime(0);

  await server.services().db.write((tx) => eraseTrackingLinks(tx, [task.id]));
  await server.passTime(15 * SECOND);

  expect((await look()).code).toBe('not_found');
  expect(twilio.received).toHaveLength(1);
  expect(await failures(server)).toMatchObject([{ recipient: task.serviceCode }]);
});
