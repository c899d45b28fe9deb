import { succeeded } from '../../apps/server/test/support/fleet.ts';
import { button, logIn, openTask, shown, takeStep } from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';

test('a step outlasts full and unreadable storage, and delivered goods are not asked back', async ({
  server,
  phone,
}) => {
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'picked_up' });
  await logIn(phone, server, agent);
  await openTask(phone, task);
  await phone.route('**/status', (route) => route.abort());

  function breakStorage(method) {
    const sound = IDBObjectStore.prototype[method];
    window.mend = () => void (IDBObjectStore.prototype[method] = sound);
    IDBObjectStore.prototype[method] = () => {
      throw new Error('The storage failed');
    };
  }
  await phone.evaluate(breakStorage, 'put');
  await takeStep(phone, 'Delivered to customer');
  await expect(shown(phone, 'Not saved. Free some storage.').first()).toBeVisible();
  await phone.evaluate('mend()');
  await takeStep(phone, 'Delivered to customer');
  await expect(shown(phone, 'Pending sync')).toBeVisible();

  await phone.addInitScript(breakStorage, 'getAll');
  await phone.reload();
  await expect(shown(phone, "This phone's storage could not be read")).toBeVisible();
  await server.office.post(`/office/tasks/${task.id}/cancel`);
  await phone.evaluate('mend()');
  await button(phone, 'Try again').click();
  await expect(shown(phone, 'Dispatch cancelled this task.')).toBeVisible();
  await expect(button(phone, 'Unsent work: 1')).toBeVisible();
  await expect(shown(phone, 'Take the goods')).toBeHidden();
});

test('a screen that has nothing to offer says why', async ({ server, phone }) => {
  await succeeded(server.office.patch('/office/settings', { chatEnabled: true }));
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'accepted' });
  await phone.route('**/sync*', (route) => route.fulfill({ status: 500 }));
  await logIn(phone, server, agent);
  await expect(shown(phone, "Can't reach the office.")).toBeVisible();
  await phone.goto(`${server.url}/app/stops`);
  await expect(shown(phone, 'Your tasks will load once the office can be reached.')).toBeVisible();

  await phone.unroute('**/sync*');
  await phone.goto(`${server.url}/app/task/${task.id}/scan`);
  await expect(shown(phone, 'Nothing needs scanning now.')).toBeVisible();

  await succeeded(server.office.post(`/office/agents/${agent.id}/deactivate`));
  await expect(button(phone, 'Log in again')).toBeVisible();
  await phone.goto(`${server.url}/app/chat`);
  await expect(button(phone, 'Log in again')).toBeVisible();
});
