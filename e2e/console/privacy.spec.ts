import { succeeded } from '../../apps/server/test/support/fleet.ts';
import { openConsole } from '../support/desk.ts';
import { expect, test } from '../support/fixtures.ts';

const HOME = { lat: 52.44444, lng: 13.33333 };

test("the printable proof holds every answer, and neither the agent's home nor their fee", async ({ server, desk }) => {
  await openConsole(desk, server);
  const fields = ['first', 'second'].map((key) => ({ key, label: 'Received by', type: 'text', required: true }));
  const taskTemplates = [{ id: 'parcel', name: 'Parcel', serviceVisit: false, requires: { fields } }];
  await succeeded(server.office.patch('/office/settings', { taskTemplates }));
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, templateId: 'parcel' });
  const step = (status, rest) => succeeded(agent.step(task, status, rest));
  await step('accepted', { ...HOME, shownFee: { amount: '6.66', currency: 'EUR' } });
  await step('started', HOME);
  await agent.workUntil(task, 'picked_up');
  await step('delivered', { lat: 52.5101, lng: 13.43 });
  const answers = { first: 'The porter', second: 'The nurse' };
  await step('successful', {
    ...HOME,
    proof: { photoKeys: [await agent.upload()], recipientName: 'The cook', answers },
  });

  await desk.goto(`${server.url}/console/tasks/${task.id}`);
  const page = desk.getByRole('main');
  await expect(page).toContainText(/6\.66.*52\.44444/s);
  await desk.getByRole('link', { name: 'Printable proof' }).click();

  await expect(page).toContainText(/Proof of delivery.*11 m from the drop/s);
  await expect(page).toContainText(/The cook.*The porter.*The nurse/);
  expect(await page.innerText()).not.toMatch(/52\.44444|km from|6\.66|7\.50/);
});

test('an agent is on the map of their page only while on duty', async ({ server, desk }) => {
  const agent = await server.givenAgent({ available: true, position: HOME });
  await openConsole(desk, server, `agents/${agent.id}`);
  const map = desk.getByRole('region', { name: /^Where Sample Rider/ });
  await expect(map).toBeVisible();

  await agent.patch('/me', { available: false });

  await expect(map).toBeHidden();
});
