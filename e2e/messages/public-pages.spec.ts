import { devices } from '@playwright/test';
import { succeeded } from '../../apps/server/test/support/fleet.ts';
import { expectAccessible } from '../support/axe.ts';
import { expect, test } from '../support/fixtures.ts';

const lookAgain = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('a customer follows their delivery on a page of under 100 KB, plus a map during the ride', async ({
  server,
  phone,
}) => {
  await server.office.patch('/office/settings', {
    name: 'Sample <b>Couriers</b>',
    support: { phone: '+493023125000' },
  });
  const agent = await server.givenAgent({ available: true });
  const task = await server.givenTask({ agent, status: 'started' });
  await agent.put('/me/position', { lat: 52.515, lng: 13.42 });
  const { url } = await succeeded(server.office.get(`/office/tasks/${task.id}/tracking-link`));

  await phone.goto(url);
  await expect(phone.getByRole('heading')).toHaveText('Being picked up');
  await expect(phone.getByRole('banner')).toContainText('Sample <b>Couriers</b>');
  await expect(phone.getByRole('link', { name: 'Call us' })).toHaveAttribute('href', 'tel:+493023125000');
  const bytes = await phone.evaluate(async () => {
    await document.fonts.ready;
    return performance.getEntries().reduce((sum, { decodedBodySize = 0 }) => sum + decodedBodySize, 0);
  });
  expect(bytes).toBeLessThan(100_000);

  await agent.workUntil(task, 'picked_up');
  await lookAgain(phone);
  await expect(phone.getByText('Sample is on the way to you.')).toBeVisible();
  await expect(phone.getByLabel('Map of where Sample is')).toBeVisible();
  await expectAccessible(phone);

  await phone.context().setOffline(true);
  await lookAgain(phone);
  await expect(phone.getByRole('alert')).toHaveText('No connection. This page keeps trying.');

  await agent.workUntil(task, 'delivered');
  await phone.context().setOffline(false);
  await lookAgain(phone);
  await expect(phone.getByRole('heading')).toHaveText('Delivered');
  await expect(phone.getByLabel('Map of where Sample is')).toBeHidden();

  await phone.goto(url.slice(0, -1));
  await expect(phone.getByRole('heading')).toHaveText('This link does not work');
});

test('the install page leads each phone to the app that there is for it', async ({ server, browser }) => {
  await server.kill();
  await server.startAgain({ ANDROID_APP_URL: 'https://example.com/field-agent.apk' });

  const android = await (await browser.newContext(devices['Pixel 7'])).newPage();
  await android.goto(`${server.url}/install`);
  await expect(android.getByRole('link', { name: 'Get it for Android' })).toHaveAttribute('href', /field-agent\.apk$/);
  await expect(android.getByRole('link', { name: 'Open the app' })).toHaveAttribute(
    'href',
    `fieldagent://join?server=${encodeURIComponent(server.url)}`,
  );
  await android.context().close();

  const iPhone = await (await browser.newContext(devices['iPhone 15'])).newPage();
  await iPhone.goto(`${server.url}/install#delete-account`);
  await expect(iPhone.getByRole('link', { name: 'Open the web app' })).toHaveAttribute('href', '/app/');
  await expect(iPhone.getByRole('list')).toContainText('Safari');
  await expect(iPhone.getByRole('list')).not.toContainText('Android');
  await expect(iPhone.getByText('stay in the books')).toBeInViewport();
  await expectAccessible(iPhone);
  await iPhone.context().close();
});

test('every page has its security headers and is never stale, while its scripts are kept', async ({ server }) => {
  for (const path of ['/docs', '/app/', '/app/earnings', '/console/', '/console/agents', '/install', '/track/sample']) {
    const { status, headers, body } = await server.stranger.get(path);
    expect({ status, ...Object.fromEntries(headers) }, path).toMatchObject({
      status: 200,
      'content-security-policy': expect.stringMatching(
        /(?=.*default-src 'self';)(?=.*script-src 'self' 'wasm-unsafe-eval';)/,
      ),
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
    });
    if (path === '/docs') continue;

    expect(headers.get('cache-control'), path).toBe('no-cache');
    const script = await fetch(server.url + /src="([^"]+\.js)"/.exec(body)[1], {
      method: 'HEAD',
      headers: { 'accept-encoding': 'br' },
    });
    expect(Object.fromEntries(script.headers), script.url).toMatchObject({
      'cache-control': 'public, max-age=31536000, immutable',
      'content-encoding': 'br',
    });
  }
  expect((await server.stranger.get('/app/sw.js')).headers.get('cache-control')).toBe('no-cache');
  expect((await fetch(`${server.url}/app?from=invite`)).url).toBe(`${server.url}/app/?from=invite`);
});
