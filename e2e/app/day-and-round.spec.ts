import { DAY, MINUTE, toIso } from '@field-agent/domain';
import { logIn, shown, taskRow } from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';
import { NO_PICKUP, windowIn } from './sample-day.ts';

test("past midnight, tomorrow's task is today's and the calendar moves on", async ({ server, phone }) => {
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, ...windowIn(24) });
  await phone.clock.install();
  await logIn(phone, server, agent);
  await expect(taskRow(phone, task)).toContainText('Tomorrow');
  await phone.getByRole('tab', { name: 'Calendar' }).click();
  await expect(shown(phone, 'No tasks on this day')).toBeVisible();
  // So that no sync corrects the clock, and no news draws the screen.
  await phone.context().setOffline(true);
  await phone.clock.fastForward(MINUTE);
  await phone.waitForTimeout(1000);

  await phone.clock.fastForward(DAY);

  await expect(taskRow(phone, task)).toContainText('Today');
});

test("the stops are timed at the business's speed for the vehicle", async ({ server, phone }) => {
  const agent = await server.givenAgent();
  const window = { scheduledStart: toIso(Date.now()), scheduledEnd: toIso(Date.now() + 20 * MINUTE) };
  const task = await server.givenTask({
    agent,
    status: 'accepted',
    ...NO_PICKUP,
    ...window,
    dropLat: 52.523,
    dropLng: 13.42,
  });
  await logIn(phone, server, agent);
  await phone.goto(`${server.url}/app/stops`);
  await expect(taskRow(phone, task)).toContainText('680 m');
  await expect(taskRow(phone, task)).not.toContainText('Likely late');

  await server.office.patch('/office/settings', { vehicleSpeeds: { bike: 1, scooter: 1, car: 1, van: 1 } });
  await phone.reload();

  await expect(taskRow(phone, task)).toContainText('Likely late');
});
