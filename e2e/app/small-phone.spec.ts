import { PASSWORD, succeeded } from '../../apps/server/test/support/fleet.ts';
import {
  addPhoto,
  button,
  catchLinks,
  fillIn,
  heading,
  logIn,
  openTask,
  radio,
  samplePhoto,
  shown,
  sign,
  takeStep,
} from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';
import { givenBusiness, givenSignupTemplate, NO_PICKUP } from './sample-day.ts';

test.beforeEach(({ phone }) => phone.setViewportSize({ width: 320, height: 568 }));

async function givenOpenTask({ server, phone }, fields) {
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, ...fields });
  await logIn(phone, server, agent);
  await openTask(phone, task);
  return task;
}

test('a proof scrolls to each thing that it lacks, and a toast leaves the header clear', async ({ server, phone }) => {
  const taskTemplates = [{ id: 'signed', name: 'Signed', serviceVisit: false, requires: { signature: true } }];
  await succeeded(server.office.patch('/office/settings', { taskTemplates }));
  await givenOpenTask({ server, phone }, { status: 'delivered', templateId: 'signed', cashToCollect: '1000' });
  await takeStep(phone, 'Add proof');

  await fillIn(phone, { Notes: 'At the door' });
  await takeStep(phone, 'Complete');
  await expect(shown(phone, 'Say what the customer paid.')).toBeInViewport();
  await radio(phone, 'Another amount').click();
  await fillIn(phone, { 'Amount paid': '1.000' });
  await expect(shown(phone, 'Write the amount like 1250.00')).toBeVisible();
  await radio(phone, 'Paid in full').click();
  await takeStep(phone, 'Complete');
  await expect(phone.getByLabel('Signature pad')).toBeInViewport({ ratio: 0.99 });
  await sign(phone);
  await takeStep(phone, 'Complete');

  expect((await shown(phone, 'Task completed.').boundingBox()).y).toBeGreaterThan(568 / 2);
});

test('one short scroll down a task brings Mark failed into view', async ({ server, phone }) => {
  await givenOpenTask({ server, phone }, { status: 'picked_up', dispatchNotes: 'Ring twice' });

  expect((await button(phone, 'Mark failed').boundingBox()).y).toBeLessThan(1.5 * 568);
});

test('a task that fails after its cash was recorded asks what was kept', async ({ server, phone }) => {
  const task = await givenOpenTask({ server, phone }, { status: 'delivered', cashToCollect: '9' });
  const kept = `Cash kept for ${task.serviceCode}`;
  await takeStep(phone, 'Add proof');
  await radio(phone, 'Paid in full').click();
  await button(phone, 'Back').click();
  await button(phone, 'Mark failed').click();

  await fillIn(phone, { [kept]: '' });
  await radio(phone, 'Customer refused').click();
  await fillIn(phone, { Notes: 'Gave most of it back' });
  await takeStep(phone, 'Mark failed');
  await expect(shown(phone, 'Enter an amount, or 0.')).toBeInViewport();
  await fillIn(phone, { [kept]: '2,5' });
  await takeStep(phone, 'Mark failed');

  await expect.poll(() => server.officeTask(task)).toMatchObject({ proof: { cash: { amount: '2.50' } } });
});

test('with chat on, dispatch is one tap away, and news on a task comes into sight', async ({ server, phone }) => {
  await givenBusiness(server);
  await succeeded(server.office.patch('/office/settings', { chatEnabled: true }));
  const links = await catchLinks(phone);
  const task = await givenOpenTask({ server, phone }, { status: 'arrived_merchant' });
  await button(phone, 'Call dispatch').click();
  await expect.poll(() => links).toEqual(['tel:+493023125000']);

  await succeeded(server.office.post(`/office/agents/${task.agentId}/chat`, { text: 'Use the side door' }));
  await expect(shown(phone, 'Dispatch says: Use the side door')).toBeInViewport();
  await button(phone, 'Open the chat').click();
  await expect(heading(phone, 'Dispatch')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(button(phone, 'Open the chat')).toBeHidden();

  await button(phone, 'Mark failed').scrollIntoViewIfNeeded();
  await takeStep(phone, 'Picked up');
  await expect(button(phone, 'Directions')).toBeInViewport();
  await button(phone, 'Mark failed').scrollIntoViewIfNeeded();
  await succeeded(server.office.post(`/office/tasks/${task.id}/cancel`));
  await expect(shown(phone, 'Dispatch cancelled this task.')).toBeInViewport();
});

test('sign-up scrolls to a list that was left unanswered', async ({ server, phone }) => {
  await givenSignupTemplate(server);
  await phone.goto(`${server.url}/app/sign-up`);
  const passwords = { Password: PASSWORD, 'Confirm password': PASSWORD };
  await fillIn(phone, { 'Licence no.': '1', ...passwords, 'Email or mobile number': 'a@example.com', Name: 'Sample' });

  await button(phone, 'Create account').click();

  await expect(button(phone, 'Zone: Choose')).toBeInViewport();
});

test('a delivery with no pickup and a long code of its own reads well', async ({ server, phone }) => {
  const serviceCode = 'WORKORDER2027000123456789NORTHDEPOT';
  await givenOpenTask({ server, phone }, { ...NO_PICKUP, status: 'arrived_merchant', serviceCode });
  await expect(button(phone, 'Unsent work: 0')).toBeInViewport({ ratio: 1 });
  await takeStep(phone, 'Goods in hand');
  await button(phone, 'Back').click();

  const { x, width } = await phone.getByTestId('next-stop').getByText(serviceCode).boundingBox();
  expect(x + width).toBeLessThan(320);
});

test('a browser lets go of a photo once it no longer shows', async ({ server, phone }) => {
  await phone.addInitScript(() => {
    const { createObjectURL, revokeObjectURL } = URL;
    window.held = new Set();
    URL.createObjectURL = (blob) => {
      const url = createObjectURL(blob);
      if (blob.type.startsWith('image/')) window.held.add(url);
      return url;
    };
    URL.revokeObjectURL = (url) => window.held.delete(url) && revokeObjectURL(url);
  });
  const held = () => phone.evaluate(() => window.held.size);
  await givenOpenTask({ server, phone }, { status: 'delivered' });
  await takeStep(phone, 'Add proof');

  await addPhoto(phone, await samplePhoto());
  await button(phone, 'Remove photo 1').waitFor();
  await expect.poll(held).toBe(1);
  await takeStep(phone, 'Complete');
  await expect.poll(held).toBe(0);
});
