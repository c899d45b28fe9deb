import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { fleetAt, OFFICE_API_KEY, PASSWORD, succeeded } from '../../apps/server/test/support/fleet.ts';
import { runCommand } from '../../apps/server/test/support/process.ts';

export { expect };

export const OWNER = { name: 'Sample Owner', email: 'owner@example.com', password: PASSWORD };
export const BUSINESS = { name: 'Sample Couriers', timeZone: 'Europe/Berlin', region: 'DE', currency: 'EUR' };

export const PHONE = {
  viewport: { width: 390, height: 800 },
  hasTouch: true,
  // It would copy the whole app into each test's browser. Tests that reload offline allow it.
  serviceWorkers: 'block',
  geolocation: { latitude: 52.523, longitude: 13.41 },
  permissions: ['geolocation', 'notifications'],
};

async function usePage(browser, options, use) {
  const context = await browser.newContext(options);
  const errors = [];
  context.on('weberror', (error) => errors.push(error.error()));
  await use(await context.newPage());
  await context.close();
  expect(errors).toEqual([]);
}

export const test = base.extend({
  /** The real command on an empty folder, with the helpers of `fleetAt`. */
  async server({}, use) {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'field-agent-e2e-'));
    // A browser refuses port 1 without connecting, so maps have no tiles.
    const env = { DATA_DIR, PORT: '0', OFFICE_API_KEY, MAP_STYLE_URL: 'http://127.0.0.1:1/style.json' };
    let command = runCommand(env);
    const { url, setupLink } = await command.serving();
    const fleet = fleetAt(url);

    await use({
      ...fleet,
      setupLink,
      setUp: () =>
        succeeded(
          fleet.stranger.post('/office/setup', {
            token: new URL(setupLink).hash.slice(1),
            business: BUSINESS,
            ...OWNER,
          }),
        ),
      kill: () => command.stop('SIGKILL'),
      async startAgain(settings = {}) {
        command = runCommand({ ...env, ...settings, PORT: new URL(url).port });
        await command.serving();
      },
    });

    await command.stop('SIGKILL');
    rmSync(DATA_DIR, { recursive: true });
  },
  /** An agent's browser. */
  phone: ({ browser }, use) => usePage(browser, PHONE, use),
  /** A dispatcher's browser. */
  desk: ({ browser }, use) => usePage(browser, { viewport: { width: 1366, height: 860 } }, use),
});
