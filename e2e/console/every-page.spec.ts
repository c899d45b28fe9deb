import { succeeded } from '../../apps/server/test/support/fleet.ts';
import { expectAccessible } from '../support/axe.ts';
import { openConsole } from '../support/desk.ts';
import { expect, test } from '../support/fixtures.ts';

for (const colorScheme of ['light', 'dark']) {
  test(`every page opens by keyboard and is accessible, on a small laptop in ${colorScheme} mode`, async ({
    server,
    desk,
  }) => {
    test.slow();
    await desk.setViewportSize({ width: 1280, height: 680 });
    await desk.emulateMedia({ colorScheme });
    await openConsole(desk, server);
    await succeeded(server.office.patch('/office/settings', { chatEnabled: true }));
    const agent = await server.givenAgent({ available: true });
    await server.givenTask({ agent, status: 'successful' });
    await server.givenTask({ kind: 'scheduled' });
    await expect(desk.getByRole('link', { name: 'Chat' })).toBeVisible();

    for (const name of ['Main', 'Settings']) {
      for (const link of await desk.getByRole('navigation', { name }).getByRole('link').all()) {
        await test.step(await link.innerText(), async () => {
          await link.press('Enter');
          await expect(link).toHaveAttribute('aria-current', 'page');
          await expect(desk.getByRole('heading', { level: 1 })).toBeVisible();
          await expect(desk.getByRole('status', { name: 'Loading' })).toHaveCount(0);
          await expectAccessible(desk);
          expect(await desk.locator('html').evaluate((page) => page.scrollWidth - page.clientWidth)).toBe(0);
        });
      }
    }
  });
}
