// With SCREENSHOTS set to a folder, this also saves a picture of each screen there.
import { addPhoto, button, logIn, openMenuItem, radio, samplePhoto, shown, sign, takeStep } from '../support/app.ts';
import { expectAccessible } from '../support/axe.ts';
import { expect, test } from '../support/fixtures.ts';
import { givenBusiness, givenSignupTemplate, NO_PICKUP, windowIn } from './sample-day.ts';

const CONTROLS = 'button, input, textarea, [role=button], [role=link], [role=radio], [role=switch], [role=tab]';

/** Runs in the page. */
function findLayoutFaults(controls) {
  const visible = (selector) =>
    [...document.querySelectorAll(`#root ${selector}, [aria-modal] ${selector}`)].filter(
      (each) => each.checkVisibility() && !each.closest('[aria-hidden=true], [data-testid=map]'),
    );
  const nameOf = (each) => each.getAttribute('aria-label') ?? each.textContent;
  const scrollsSideways = (each) => each.closest('[role=radiogroup]')?.scrollWidth > innerWidth;
  const sticksOut = (each) => each.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(each);
  return [
    ...visible(`:is(${controls})`)
      .filter((each) => !nameOf(each))
      .map((each) => `no label: ${each.outerHTML}`),
    ...visible(`:is(${controls})`)
      .filter((each) => each.offsetHeight < 56)
      .map((each) => `too small: ${nameOf(each)}`),
    ...visible(`:is([dir=auto], ${controls})`)
      .filter(sticksOut)
      .map((each) => `cut off: ${nameOf(each)}`),
  ];
}

const LOOKS = [
  { name: 'light', colorScheme: 'light', width: 390, height: 800, fontSize: 16 },
  { name: 'dark, at 320 dp and 200% text', colorScheme: 'dark', width: 320, height: 640, fontSize: 32 },
];

for (const { name, colorScheme, width, height, fontSize } of LOOKS) {
  test(`every screen is accessible and fits: ${name}`, async ({ server, phone }) => {
    test.slow();
    await phone.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await phone.setViewportSize({ width, height });
    await (await phone.context().newCDPSession(phone)).send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    const press = (label) => button(phone, label).click();
    let count = 0;
    async function check(screen, text) {
      await shown(phone, text).first().waitFor();
      await expect.soft(expectAccessible(phone), screen).resolves.toBeUndefined();
      expect.soft(await phone.evaluate(findLayoutFaults, CONTROLS), screen).toEqual([]);
      if (process.env.SCREENSHOTS)
        await phone.screenshot({
          path: `${process.env.SCREENSHOTS}/${colorScheme}-${String(++count).padStart(2, '0')}-${screen}.png`,
        });
    }

    await givenBusiness(server);
    const agent = await server.givenAgent({ name: 'Sample Rider With A Long Name' });
    await givenSignupTemplate(server);

    await test.step('signing in', async () => {
      await phone.goto(`${server.url}/app`);
      await check('welcome', 'Sample Couriers');
      await expect(shown(phone, 'Sign up')).toHaveCSS('font-size', `${(17 * fontSize) / 16}px`);
      await phone.getByRole('button', { name: 'Server' }).click();
      await check('join', 'Server address');
      await press('Back');
      await press('Sign up');
      await press('Create account');
      await check('sign-up', 'Required');
      await press('Back');
      await press('Log in');
      await check('log-in', 'Use a code instead');
      await press('Forgot your password?');
      await press('I have a code');
      await check('forgotten-password', 'New password');
      await logIn(phone, server, agent);
      await check('tasks-empty', 'No tasks yet');
    });

    await server.givenTask({ agent, status: 'successful', fee: '5.00' });
    const task = await server.givenTask({
      agent,
      status: 'picked_up',
      templateId: 'parcel',
      dispatchNotes: 'Ring twice. Third floor.',
      ...windowIn(0),
    });

    await test.step('a task', async () => {
      await expect(phone.getByTestId('next-stop')).toContainText(task.serviceCode);
      await press('Open the next stop');
      await check('task', 'Ring twice');
      await button(phone, 'Mark failed').scrollIntoViewIfNeeded();
      await check('task-stops', 'Mark failed');
      await press('Customer contact');
      await check('customer', 'Address');
      await press('Back');
      await press('Mark failed');
      await radio(phone, 'Wrong address').click();
      await check('failure', 'What went wrong?');
      await press('Back');
      await press('Add proof');
      await addPhoto(phone, await samplePhoto());
      await button(phone, 'Remove photo 1').waitFor();
      await sign(phone);
      await check('proof', 'Photos (1 of 5)');
      await press('Save for later');
      await server.office.patch(`/office/tasks/${task.id}`, { customerAddress: '9 Other Lane, Berlin' });
      await button(phone, 'Got it').scrollIntoViewIfNeeded();
      await check('task-edited', 'Dispatch changed');
      await press('Got it');
      await press('Back');
    });

    await test.step('the day', async () => {
      await server.givenTask({
        agent,
        status: 'accepted',
        templateId: 'repair',
        ...NO_PICKUP,
        customerName: 'Sample Housing Cooperative With A Long Name',
        customerAddress: 'Beispielgenossenschaftsstraße 128a, Berlin',
        dropLat: null,
        dropLng: null,
        ...windowIn(0),
      });
      await server.givenTask({ agent, status: 'accepted', dropLat: 52.53, dropLng: 13.38, ...windowIn(0) });
      await server.givenTask({ agent, ...windowIn(24) });
      await phone.getByRole('switch').click();
      await check('tasks', 'Shift ends at');
      await phone.getByRole('button', { name: 'stops on the map' }).click();
      await check('stops', 'In the best order');
      await press('Back');
      await server.givenTask({ agent, kind: 'on_demand' });
      await check('request', 'New task');
      await press('Decline');
      await check('decline', 'Too far away');
      await press('Decline task');
      await phone.getByRole('tab', { name: 'Calendar' }).click();
      await check('calendar', 'Today');
    });

    await test.step('parcels and cash', async () => {
      const { taskTemplates } = (await server.office.get('/office/settings')).body;
      const scanned = { id: 'scanned', name: 'Scanned', serviceVisit: false, requires: { scan: true } };
      await server.office.patch('/office/settings', { taskTemplates: [...taskTemplates, scanned] });
      const fields = { templateId: 'scanned', barcodes: ['RX-1'], cashToCollect: '9' };
      const parcel = await server.givenTask({ agent, status: 'arrived_merchant', ...fields });
      await phone.goto(`${server.url}/app/task/${parcel.assignmentId}`);
      await takeStep(phone, 'Scan parcels');
      await check('scan', 'Not scanned yet');
      await press('Back');
      await press('Add proof');
      await radio(phone, 'Another amount').click();
      await check('cash-paid', 'Why it differs');
      await press('Save for later');
      await press('Mark failed');
      await check('cash-kept', 'Cash kept');
      await press('Back');
      await press('Back');
    });

    await test.step('the side menu', async () => {
      await press('Menu');
      await check('menu', 'Contact us');
      await press('Services');
      await check('services', 'All statuses');
      for (const [item, text] of [
        ['Earnings', '€5.00'],
        ['Headset', 'Headset'],
        ['Contact us', 'Website'],
        ['Profile', 'Vehicle type'],
      ]) {
        await openMenuItem(phone, item);
        await check(item, text);
      }
      for (const [item, text] of [
        ['Edit profile', 'Profile picture'],
        ['Change password', 'Current password'],
        ['Change email or number', 'New email'],
        ['Delete account', 'are erased'],
      ]) {
        await press(item);
        await check(item, text);
        await press('Back');
      }
    });

    await test.step('unsent work', async () => {
      await openMenuItem(phone, 'Tasks');
      await phone.getByRole('tab', { name: 'Current' }).click();
      await phone.context().setOffline(true);
      await press('Accept the task');
      await press('Unsent work: 1');
      await check('unsent', 'Waiting for a connection');
      await press('Back');
      await openMenuItem(phone, 'Sign out');
      await check('sign-out', 'Stay signed in');
    });
  });
}
