import ar from '../apps/mobile/src/locales/ar.json' with { type: 'json' };
import hi from '../apps/mobile/src/locales/hi.json' with { type: 'json' };
import { PASSWORD, succeeded } from '../apps/server/test/support/fleet.ts';
import { button, fillIn, heading, openTask, radio, shown, takeStep } from './support/app.ts';
import { expect, PHONE, test } from './support/fixtures.ts';

test.use({ ...PHONE, locale: 'hi-IN' });

async function chooseLanguage(page, messages, name) {
  await page.getByRole('button', { name: messages.Language }).click();
  await radio(page, name).click();
}

test('the app follows a Hindi phone, works right to left in Arabic, and changes language offline', async ({
  server,
  page,
}) => {
  const agent = await server.givenAgent();
  const task = await server.givenTask({ agent, status: 'picked_up' });
  const languageOfPushes = async () => (await succeeded(agent.get('/me'))).language;

  await page.goto(`${server.url}/app`);
  await expect(heading(page, hi.Welcome)).toBeVisible();
  await chooseLanguage(page, hi, 'العربية');
  await expect(heading(page, ar.Welcome)).toBeVisible();
  await page.reload();
  await button(page, ar['Log in']).click();
  await fillIn(page, { [ar['Email or mobile number']]: agent.email, [ar.Password]: PASSWORD });
  await button(page, ar['Log in']).click();
  await expect.poll(languageOfPushes).toBe('ar');

  await openTask(page, task);
  const back = button(page, ar.Back);
  expect((await back.boundingBox()).x).toBeGreaterThan(PHONE.viewport.width / 2);
  await expect(back.locator('> *')).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
  await expect(shown(page, `\u2066${task.customerPhone}\u2069`)).toHaveCSS('text-align', 'right');

  await page.context().setOffline(true);
  await takeStep(page, ar['Delivered to customer']);
  await takeStep(page, ar['Add proof']);
  await page.getByLabel(ar['Signature pad']).dragTo(shown(page, ar['Customer signs here']), { force: true });
  await takeStep(page, ar.Complete);
  await expect(shown(page, ar['Pending sync'])).toBeVisible();
  await button(page, ar.Menu).click();
  await button(page, ar.Profile).click();
  await chooseLanguage(page, ar, ar['Same as the phone']);
  await expect(heading(page, hi.Profile)).toBeVisible();
  expect((await button(page, hi.Menu).boundingBox()).x).toBe(0);

  await page.context().setOffline(false);
  await expect.poll(languageOfPushes).toBe('hi');
  await expect(button(page, hi['Unsent work: {{number}}'].replace('{{number}}', '0'))).toBeVisible();

  await page.goto((await succeeded(server.office.get(`/office/tasks/${task.id}/tracking-link`))).url);
  await expect(page.getByRole('heading')).toHaveText('डिलीवर हो गया');
  await page.getByRole('link', { name: 'العربية' }).click();
  await expect(page.getByRole('heading')).toHaveText('تم التسليم');
  await expect(page.getByRole('heading')).toHaveCSS('direction', 'rtl');
});
