import { button, heading, logIn, openMenuItem, openTask, radio, takeStep } from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';
import { windowIn } from './sample-day.ts';

const rowsOf = (phone) => phone.getByRole('button', { name: 'SRV-' });

/** Scrolls to the end, and gives the codes in the order that they came into sight. */
async function readAll(phone, count) {
  const seen = new Set();
  await phone.mouse.move(195, 600);
  await expect(async () => {
    const inSight = await rowsOf(phone).evaluateAll((rows) =>
      rows
        .map((row) => ({ code: /SRV-\d+/.exec(row.textContent)[0], y: row.getBoundingClientRect().y }))
        .filter(({ y }) => y > 0 && y < innerHeight)
        .sort((a, b) => a.y - b.y),
    );
    for (const { code } of inSight) seen.add(code);
    await phone.mouse.wheel(0, 250);
    expect(seen.size).toBe(count);
  }).toPass({ intervals: [300], timeout: 60_000 });
  return [...seen];
}

test('a list of several screens holds each task in order, and another tab starts at its top', async ({
  server,
  phone,
}) => {
  const agent = await server.givenAgent();
  const codes = [];
  for (let hour = 0; hour < 16; hour++) codes.push((await server.givenTask({ agent, ...windowIn(hour) })).serviceCode);
  await logIn(phone, server, agent);
  await expect(rowsOf(phone).nth(6)).toBeAttached();

  expect(await readAll(phone, 16)).toEqual(codes);
  await phone.getByRole('tab', { name: 'Calendar' }).click();
  await expect(phone.getByRole('button', { name: 'Month before' })).toBeInViewport();

  await openMenuItem(phone, 'Services');
  await radio(phone, 'Accepted').click();
  await expect(rowsOf(phone)).toHaveCount(0);
  await radio(phone, 'Assigned').click();
  await expect(rowsOf(phone).nth(6)).toBeAttached();
  expect(await readAll(phone, 16)).toEqual(codes.toReversed());
});

test('the sign comes back into sight when a stop is gone', async ({ server, phone }) => {
  const agent = await server.givenAgent();
  const tasks = [];
  for (let count = 0; count < 8; count++) tasks.push(await server.givenTask({ agent, status: 'accepted' }));
  await logIn(phone, server, agent);
  const sign = phone.getByText('1 Sample Square, Berlin', { exact: true });
  await expect(sign).toBeInViewport();
  await readAll(phone, 8);
  await expect(sign).not.toBeInViewport();

  await server.office.post(`/office/tasks/${tasks[0].id}/cancel`);

  await expect(sign).toBeInViewport();
});

test('Services, drawn ahead behind the menu, shows what changed meanwhile and opens its tasks', async ({
  server,
  phone,
}) => {
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'accepted' });
  await logIn(phone, server, agent);
  await button(phone, 'Menu').click();
  await expect(phone.getByText('All statuses')).toBeAttached();
  await button(phone, 'Tasks').click();
  await openTask(phone, task);
  await takeStep(phone, 'Start');
  await button(phone, 'Back').click();
  await expect(rowsOf(phone)).toContainText('Started');

  await openMenuItem(phone, 'Services');
  await expect(heading(phone, 'Services')).toBeVisible();
  await expect(rowsOf(phone)).toContainText('Started');
  await openTask(phone, task);
  await phone.goBack();
  await expect(heading(phone, 'Services')).toBeVisible();
  await phone.goBack();
  await expect(heading(phone, 'Tasks')).toBeVisible();
});
