import sharp from 'sharp';
import { PASSWORD, sampleImage } from '../apps/server/test/support/fleet.ts';
import { addPhoto, button, openMenuItem, sign, takeStep } from './support/app.ts';
import { BUSINESS, expect, OWNER, test } from './support/fixtures.ts';

const STEPS = [
  ['Start', 'Started'],
  ['Arrived at merchant', 'Arrived'],
  ['Picked up', 'Picked up'],
  ['Delivered to customer', 'Delivered'],
];

for (const offline of [false, true]) {
  test(`one delivery from set-up to earnings, worked ${offline ? 'offline' : 'online'}, survives kill -9`, async ({
    server,
    desk,
    phone,
  }) => {
    const timeline = desk.getByRole('region', { name: 'Timeline' });

    await test.step('the owner sets up the business', async () => {
      await desk.goto(server.setupLink);
      await desk.getByLabel('Business name').fill(BUSINESS.name);
      for (const [name, choice] of [
        ['Time zone', 'Europe/Berlin'],
        ['Region', 'Germany (DE)'],
        ['Currency', 'Euro (EUR)'],
      ]) {
        await desk.getByRole('combobox', { name }).fill(choice.slice(0, -1));
        await desk.getByRole('option', { name: choice }).click();
      }
      await desk.getByLabel('Your name').fill(OWNER.name);
      await desk.getByLabel('Email').fill(OWNER.email);
      await desk.getByLabel(/^Password/).fill(OWNER.password);
      await button(desk, 'Open the console').click();
    });

    await test.step('an agent signs up, is approved and turns availability on', async () => {
      await phone.goto(`${server.url}/app`);
      await button(phone, 'Sign up').click();
      await phone.getByLabel('Name').fill('Sample Rider');
      await phone.getByLabel('Email or mobile number').fill('rider@example.com');
      await phone.getByLabel('Password', { exact: true }).fill(PASSWORD);
      await phone.getByLabel('Confirm password').fill(PASSWORD);
      await button(phone, 'Create account').click();
      await expect(phone.getByText('waiting for approval')).toBeVisible();

      await desk.getByRole('link', { name: 'Agents' }).click();
      await button(desk, 'Approve').click();
      await expect(phone.getByText('waiting for approval')).toBeHidden();
      await phone.getByRole('switch', { name: 'Available' }).click();
      await expect(desk.getByRole('row', { name: 'Sample Rider' })).toContainText('Available');
    });

    await test.step('an on-demand task rings on the phone, and is accepted', async () => {
      await desk.getByRole('link', { name: 'Today' }).click();
      await button(desk, 'New task').click();
      await desk.getByLabel('Pickup address').fill('1 Sample Square');
      await desk.getByLabel('Customer name').fill('Sample Customer');
      await desk.getByLabel('Customer address').fill('22 Example Street');
      await desk.getByLabel("Agent's fee").fill('7.50');
      await button(desk, 'Create task').click();

      await expect(phone.getByRole('timer')).toHaveText(/^(60|5\d) s$/);
      await takeStep(phone, 'Accept');
      await desk.getByRole('link', { name: 'SRV-10001' }).click();
      await expect(timeline).toContainText('Accepted');
    });

    await test.step('the agent takes every step and records proof', async () => {
      await phone.context().setOffline(offline);
      for (const [label, status] of STEPS) {
        await takeStep(phone, label);
        if (!offline) await expect(timeline).toContainText(status);
      }
      await takeStep(phone, 'Add proof');
      // As a phone's camera saves it: twelve megapixels, lying on its side.
      const buffer = await sampleImage({ width: 4032, height: 3024 })
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();
      await addPhoto(phone, { name: 'door.jpg', mimeType: 'image/jpeg', buffer });
      await expect(button(phone, 'Remove photo 1')).toBeVisible();
      await sign(phone);
      await takeStep(phone, 'Complete');
      if (!offline) return;

      await expect(phone.getByRole('button', { name: 'SRV-10001' })).toContainText('Pending sync');
      await expect(timeline).not.toContainText('Started');
      await phone.context().setOffline(false);
    });

    async function expectDelivered() {
      await expect(timeline).toContainText(/Accepted.*Started.*Arrived.*Picked up.*Delivered.*Successful/);
      await expect(desk.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalHeight', 1600);
      await expect(desk.getByRole('img', { name: 'Signature' })).toBeVisible();
      await expect(phone.getByTestId('total')).toHaveText('€7.50');
    }

    await test.step('the console shows the proof, and Earnings the fee', async () => {
      await openMenuItem(phone, 'Earnings');
      await expectDelivered();
      const [{ proof }] = (await server.office.get('/office/tasks')).body.tasks;
      const signature = sharp((await server.office.get(`/uploads/${proof.signatureKey}`)).body);
      expect((await signature.metadata()).format).toBe('png');
      expect((await signature.stats()).channels[0]).toMatchObject({ min: 0, max: 255 });
    });

    await test.step('all of it is there after kill -9', async () => {
      await server.kill();
      await server.startAgain();
      await Promise.all([desk.reload(), phone.reload()]);
      await expectDelivered();
    });
  });
}
