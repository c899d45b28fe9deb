import { Webhook } from 'standardwebhooks';
import { startMailServer } from '../../apps/server/test/support/smtp.ts';
import { startWebhookReceiver } from '../../apps/server/test/support/webhook-receiver.ts';
import { expectAccessible } from '../support/axe.ts';
import { openConsole } from '../support/desk.ts';
import { expect, test } from '../support/fixtures.ts';

test('the owner tests mail, and sees why one failed and what SMS still needs', async ({ server, desk }) => {
  const inbox = await startMailServer();
  await server.kill();
  await server.startAgain(inbox.env);
  await openConsole(desk, server, 'settings/messages');
  await expect(desk.getByRole('row', { name: /^SMS/ })).toContainText(/Not set up.*TWILIO_ACCOUNT_SID/);
  async function sendTest(to) {
    await desk.getByRole('button', { name: 'Send a test' }).click();
    await desk.getByLabel('Email address').fill(to);
    await desk.keyboard.press('Enter');
  }

  inbox.refuseNext(550);
  await sendTest('nobody@example.com');
  await expect(desk.getByRole('region', { name: 'Recent failures' })).toContainText(/550.*Given up/);
  await sendTest('owner@example.com');

  expect(await inbox.next()).toMatchObject({ to: 'owner@example.com', subject: 'Test message' });
  await expect(desk.getByRole('row', { name: /^Mail/ })).toContainText('Working');
  await expectAccessible(desk);
  await inbox.stop();
});

test('the owner adds a webhook, takes its secret and resends a delivery that failed', async ({ server, desk }) => {
  const receiver = await startWebhookReceiver();
  await server.kill();
  await server.startAgain(receiver.env);
  await openConsole(desk, server, 'settings/webhooks');

  await desk.getByRole('button', { name: 'Add a webhook' }).click();
  await desk.getByLabel('Address').fill(server.url);
  await desk.keyboard.press('Enter');
  await expect(desk.getByRole('dialog')).toContainText('is on a private network');
  await desk.getByLabel('Address').fill(receiver.url);
  await desk.keyboard.press('Enter');
  const secret = await desk.getByLabel('Signing secret').inputValue();

  receiver.answerNext({ status: 410 });
  await server.givenTask();
  const delivery = desk.getByRole('row', { name: 'task.created' });
  await expect(delivery).toContainText('410 Gone');
  await expectAccessible(desk);
  await desk.getByRole('switch', { name: 'On' }).press('Space');
  await delivery.getByRole('button', { name: 'Resend' }).click();

  await expect(delivery).toContainText('Delivered');
  const { body, headers } = receiver.received[1];
  expect(new Webhook(secret).verify(body, headers).data.serviceCode).toBe('SRV-10001');
  await receiver.stop();
});
