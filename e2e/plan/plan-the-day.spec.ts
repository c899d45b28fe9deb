import { expectAccessible } from '../support/axe.ts';
import { openConsole } from '../support/desk.ts';
import { expect, test } from '../support/fixtures.ts';

const day = '2040-03-02';

test("a dispatcher sees a day's rounds, and then assigns them", async ({ server, desk }) => {
  const riders = [
    await server.givenAgent({ name: 'Sample Rider 1' }),
    await server.givenAgent({ name: 'Sample Rider 2' }),
  ];
  const tasks = [];
  for (const [number, dropLng] of [13.3, 13.31, 13.5, 13.51].entries()) {
    const window = { scheduledStart: `${day}T08:00:00Z`, scheduledEnd: `${day}T16:00:00Z` };
    tasks.push(await server.givenTask({ ...window, dropLng, customerAddress: `${number + 1} Example Street` }));
  }
  const holders = () => Promise.all(tasks.map(async (task) => (await server.officeTask(task)).agentId));
  await openConsole(desk, server, 'plan');
  await expect(desk.getByText('Nothing to plan on this day')).toBeVisible();

  await desk.getByLabel('Day', { exact: true }).fill(day);
  await expect(desk.getByText('4 tasks to plan')).toBeVisible();
  await desk.getByRole('button', { name: 'Everybody' }).click();
  await desk.getByRole('button', { name: 'Plan rounds' }).click();
  await desk.getByRole('button', { name: /Sample Rider 1.*4 stops/ }).click();

  await expect(desk.getByRole('table', { name: 'Stops' }).getByRole('row')).toContainText([
    'Pickup',
    'Pickup',
    'Drop',
    'Drop',
  ]);
  await expectAccessible(desk);
  expect(await holders()).toEqual([null, null, null, null]);

  await desk.getByRole('button', { name: 'Assign 4 tasks' }).click();

  await expect(desk.getByText('Nothing to plan on this day')).toBeVisible();
  const [west, alsoWest, east, alsoEast] = await holders();
  expect([alsoWest, alsoEast]).toEqual([west, east]);
  expect(new Set([west, east])).toEqual(new Set(riders.map(({ id }) => id)));
});

test('an invited agent is marked, and is not one of everybody', async ({ server, desk }) => {
  await server.office.post('/office/agents', { name: 'Sample Invitee', email: 'invitee@example.com' });
  await server.givenAgent({ name: 'Sample Rider' });
  const task = await server.givenTask();
  const marked = { name: 'Sample Invitee (not logged in yet)' };
  await openConsole(desk, server, 'plan');

  await expect(desk.getByText('leaves out 1 invited agent')).toBeVisible();
  await desk.getByRole('button', { name: 'Everybody' }).click();
  await desk.getByRole('combobox', { name: 'Agents' }).press('ArrowDown');
  await expect(desk.getByRole('option')).toHaveText([marked.name]);

  await desk.goto(`${server.url}/console/tasks/${task.id}`);
  await desk.getByRole('button', { name: 'Assign', exact: true }).click();
  await desk.getByRole('combobox', { name: 'Agent', exact: true }).fill('Sample');
  await expect(desk.getByRole('option')).toContainText(['Sample Rider', marked.name]);
});
