import { toIso } from '@field-agent/domain';
import { succeeded } from '../../apps/server/test/support/fleet.ts';
import { button, logIn, openMenuItem, shown, takeStep } from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';

async function givenAvailableAgent(server) {
  await succeeded(server.office.patch('/office/settings', { dispatchMode: 'manual' }));
  return server.givenAgent({ available: true });
}

async function givenAgentWithHelmet(server, phone) {
  const agent = await givenAvailableAgent(server);
  await phone.clock.install();
  await phone.addInitScript(() => (speechSynthesis.speak = ({ text }) => (window.spoken = text)));
  await logIn(phone, server, agent);
  await openMenuItem(phone, 'Headset');
  await phone.getByRole('switch').click();
  return agent;
}

test('the helmet reads out the request that the sheet shows, also when one runs out offline', async ({
  server,
  phone,
}) => {
  const agent = await givenAgentWithHelmet(server, phone);
  async function offer(offerSeconds, customerAddress) {
    await succeeded(server.office.patch('/office/settings', { offerSeconds }));
    await server.givenTask({ agent, kind: 'on_demand', customerAddress });
  }
  async function expectFirst(address) {
    await expect(phone.getByRole('dialog', { name: 'New task' })).toContainText(address);
    await expect.poll(() => phone.evaluate(() => window.spoken)).toContain(address);
  }

  await offer(600, 'Patient Street');
  await expectFirst('Patient Street');
  await offer(120, 'Hurried Street');
  await expectFirst('Hurried Street');
  await phone.context().setOffline(true);
  await phone.clock.fastForward(120_000);
  await expectFirst('Patient Street');
});

test('an agent whose Accept got through with no reply hears so, after the sheet has run out', async ({
  server,
  phone,
}) => {
  const agent = await givenAgentWithHelmet(server, phone);
  await server.givenTask({ agent, kind: 'on_demand' });
  await button(phone, 'Accept').waitFor();
  await phone.route('**/sync*', (route) => route.abort());
  await phone.route('**/status', (route) => route.fetch().then(() => route.abort()));
  await takeStep(phone, 'Accept');
  await expect(shown(phone, 'No connection. Try again.')).toBeVisible();
  await phone.clock.fastForward(60_000);
  await expect(button(phone, 'Accept')).toBeHidden();

  await phone.route('**/sync*', async (route) => {
    const response = await route.fetch();
    // The same time has passed for the server.
    await route.fulfill({ response, json: { ...(await response.json()), serverTime: toIso(Date.now() + 80_000) } });
  });
  await phone.clock.fastForward(20_000);

  await expect.poll(() => phone.evaluate(() => window.spoken)).toContain('The task for Sample Customer is yours');
});

test('Accept and the availability switch each say why they did not work', async ({ server, phone }) => {
  const agent = await givenAvailableAgent(server);
  await logIn(phone, server, agent);
  await phone.route('**/me', (route) => route.fulfill({ status: 502 }));
  await phone.getByRole('switch').click();
  await expect(shown(phone, 'Not changed. The server is down or busy.')).toBeVisible();

  const task = await server.givenTask({ agent, kind: 'on_demand' });
  for (const [answer, words] of [
    [(route) => route.abort(), 'No connection. Try again.'],
    [(route) => route.fulfill({ body: 'Sample Café' }), 'This Wi-Fi wants you to sign in.'],
    [
      (route) => server.office.post(`/office/tasks/${task.id}/cancel`).then(() => route.continue()),
      'Dispatch cancelled this task.',
    ],
  ]) {
    await phone.route('**/status', answer, { times: 1 });
    await takeStep(phone, 'Accept');
    await expect(shown(phone, words)).toBeVisible();
  }
});

test('on the smallest phone, a request shows its fee, time and both addresses at once', async ({ server, phone }) => {
  const agent = await givenAvailableAgent(server);
  await phone.setViewportSize({ width: 320, height: 568 });
  await logIn(phone, server, agent);
  await server.givenTask({ agent, kind: 'on_demand' });

  for (const text of ['€7.50', 'Today,', '1 Sample Square', '22 Example Street'])
    await expect(phone.getByRole('dialog').getByText(text)).toBeInViewport({ ratio: 0.99 });
  await expect(button(phone, 'Accept')).toBeInViewport();
});
