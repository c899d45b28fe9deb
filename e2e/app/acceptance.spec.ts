import { PASSWORD } from '../../apps/server/test/support/fleet.ts';
import {
  addPhoto,
  button,
  catchLinks,
  fillIn,
  heading,
  logIn,
  openMenuItem,
  openTask,
  radio,
  samplePhoto,
  shown,
  sign,
  signOut,
  takeStep,
  taskRow,
} from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';

test('Sign up: a blank required field blocks the form and is marked', async ({ server, phone }) => {
  await server.office.put('/office/signup-template', {
    name: 'Riders',
    fields: [{ key: 'licence', label: 'Licence no.', type: 'text', required: true }],
  });
  await phone.goto(`${server.url}/app`);
  await button(phone, 'Sign up').click();
  await fillIn(phone, {
    Name: 'Sample Rider',
    'Email or mobile number': 'rider@example.com',
    Password: PASSWORD,
    'Confirm password': PASSWORD,
  });
  await button(phone, 'Create account').click();

  await expect(phone.getByLabel('Licence no.')).toHaveAttribute('aria-invalid', 'true');
  await expect(phone.getByLabel('Licence no.')).toBeFocused();
  await expect(shown(phone, 'Required')).toBeVisible();
  expect((await server.office.get('/office/agents')).body.agents).toEqual([]);
});

test('Availability: an unavailable agent gets no request', async ({ server, phone }) => {
  await logIn(phone, server, await server.givenAgent({ available: true }));
  const toggle = phone.getByRole('switch', { name: 'Available' });
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  const task = await server.givenTask({ kind: 'on_demand' });

  await expect
    .poll(() => server.officeTask(task))
    .toMatchObject({ nobodyFoundAt: expect.any(String), assignments: [] });
  await expect(shown(phone, 'No tasks yet. Turn on availability to receive requests.')).toBeVisible();
  await expect(phone.getByRole('dialog')).toBeHidden();
  await toggle.click();
  await expect(phone.getByRole('dialog', { name: 'New task' })).toBeVisible();
});

test('Accept: a request opened from its push shows as accepted in Current', async ({ server, phone }) => {
  await logIn(phone, server, await server.givenAgent({ available: true }));
  await phone.goto('about:blank');
  const task = await server.givenTask({ kind: 'on_demand' });
  // A tap on the push starts the app at the task's address.
  await phone.goto(`${server.url}/app/task/${task.id}`);

  await expect(phone.getByRole('dialog', { name: 'New task' })).toContainText(
    /€7\.50.*Today.*1 Sample Square.*22 Example Street/,
  );
  await takeStep(phone, 'Accept');
  await button(phone, 'Start').waitFor();
  await button(phone, 'Back').click();
  await expect(taskRow(phone, task)).toContainText('Accepted');
});

test('Expiry: an unanswered request closes and is declined', async ({ server, phone }) => {
  expect((await server.office.get('/office/settings')).body.offerSeconds).toBe(60);
  await server.office.patch('/office/settings', { offerSeconds: 4 });
  const agent = await server.givenAgent({ available: true });
  await logIn(phone, server, agent);
  const task = await server.givenTask({ kind: 'on_demand' });

  await expect(phone.getByRole('dialog', { name: 'New task' })).toBeVisible();
  await expect(phone.getByRole('dialog')).toBeHidden();
  await expect.poll(async () => (await agent.get(`/tasks/${task.id}`)).body.status).toBe('declined');
  await phone.goto(`${server.url}/app/task/${task.id}`);
  await expect(shown(phone, 'This request has expired.')).toBeVisible();
  await expect(shown(phone, "The customer's details are no longer shown.")).toBeVisible();
  await expect(button(phone, 'Accept')).toBeHidden();
});

test('Status order: each tap takes one step and adds its event', async ({ server, phone }) => {
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'accepted' });
  await logIn(phone, server, agent);
  await openTask(phone, task);
  for (const label of ['Start', 'Arrived at merchant', 'Picked up', 'Delivered to customer'])
    await takeStep(phone, label);

  await expect
    .poll(async () => (await server.officeTask(task)).events.map((event) => event.status))
    .toEqual(['assigned', 'accepted', 'started', 'arrived_merchant', 'picked_up', 'delivered']);
});

async function givenOpenProof({ server, phone }) {
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'delivered' });
  await logIn(phone, server, agent);
  await openTask(phone, task);
  await button(phone, 'Add proof').click();
  return task;
}

test('Proof required: notes alone do not complete a task', async ({ server, phone }) => {
  const task = await givenOpenProof({ server, phone });
  await fillIn(phone, { Notes: 'Left with the neighbour' });
  await takeStep(phone, 'Complete');

  await expect(shown(phone, 'Add a photo or a signature.')).toBeVisible();
  await expect(phone.getByLabel('Notes')).toHaveValue('Left with the neighbour');
  expect((await server.officeTask(task)).status).toBe('delivered');
});

test('Offline sync: a proof made offline is marked pending, and arrives on reconnecting', async ({ server, phone }) => {
  const task = await givenOpenProof({ server, phone });
  await phone.context().setOffline(true);
  await addPhoto(phone, await samplePhoto());
  await button(phone, 'Remove photo 1').waitFor();
  await sign(phone);
  await takeStep(phone, 'Complete');

  await expect(taskRow(phone, task)).toContainText('Pending sync');
  await expect(button(phone, 'Unsent work: 1')).toBeVisible();
  await phone.context().setOffline(false);
  await expect(button(phone, 'Unsent work: 0')).toBeVisible();
  expect(await server.officeTask(task)).toMatchObject({
    status: 'successful',
    proof: { photoKeys: [expect.any(String)], signatureKey: expect.any(String) },
  });
});

test('Earnings: 5.00 and 7.50 make 12.50, and a failed task adds nothing', async ({ server, phone }) => {
  const agent = await server.givenAgent();
  await agent.patch('/me', { timeZone: 'Europe/Berlin' });
  for (const fee of ['5.00', '7.50']) await server.givenTask({ agent, fee, status: 'successful' });
  await agent.step(await server.givenTask({ agent, status: 'started' }), 'failed', {
    proof: { failureReason: 'Wrong address' },
  });
  await logIn(phone, server, agent);
  await openMenuItem(phone, 'Earnings');

  await expect(phone.getByTestId('total')).toHaveText('€12.50');
  await expect(phone.getByTestId('pay-line')).toHaveText([/€7\.50/, /€5\.00/]);
  await button(phone, 'Day before').click();
  await expect(phone.getByTestId('total')).toHaveText(/0\.00/);
  await button(phone, 'Yesterday, choose a day').click();
  await button(phone, 'Today').click();
  await expect(phone.getByTestId('total')).toHaveText('€12.50');
});

test('Filter: "Started" leaves only started tasks', async ({ server, phone }) => {
  const agent = await server.givenAgent();
  for (const status of ['accepted', 'started', 'successful', 'started']) await server.givenTask({ agent, status });
  await logIn(phone, server, agent);
  await openMenuItem(phone, 'Services');
  const rows = phone.getByRole('button', { name: 'SRV-' });
  await expect(rows.filter({ hasText: 'Successful' })).toBeVisible();

  await radio(phone, 'Started').click();
  await expect(rows).toHaveText([/Started/, /Started/]);
});

test('Support email: a tap opens the mail composer with the address', async ({ server, phone }) => {
  await server.office.patch('/office/settings', { support: { email: 'support@example.com', phone: '+493023125000' } });
  const links = await catchLinks(phone);
  await logIn(phone, server, await server.givenAgent());
  await openMenuItem(phone, 'Contact us');
  await phone.getByRole('link', { name: 'support@example.com' }).click();

  await expect.poll(() => links).toEqual(['mailto:support@example.com']);
  await expect(phone.getByRole('link')).toHaveText([/^Phone/, /^Email/]);
});

test('Sign out: the app reopens on Welcome', async ({ server, phone }) => {
  await logIn(phone, server, await server.givenAgent());
  await signOut(phone);
  await phone.goto(`${server.url}/app`);
  await expect(heading(phone, 'Welcome')).toBeVisible();
});
