// Takes the README's pictures from the demo.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { chromium, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { browserOptions, installBrowserIfMissing } from '../browser.ts';
import { buildWhatIsStale } from '../build.ts';
import { ROOT } from '../programs.ts';

const FOLDER = join(ROOT, 'docs/screenshots');
const PHONE = { width: 390, height: 780 };
const GAP = 24;

await Promise.all([installBrowserIfMissing(), buildWhatIsStale()]);
mkdirSync(FOLDER, { recursive: true });
using demo = spawn(process.execPath, [join(ROOT, 'apps/server/src/cli.ts'), 'demo'], {
  env: { ...process.env, PORT: '0' },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const banner = String(await once(demo.stdout, 'data'));
await using browser = await chromium.launch(browserOptions());

const button = (page: Page, name: string): Locator => page.getByRole('button', { name: new RegExp(`^${name}`) }).last();

async function logIn(page: Page, place: 'App' | 'Console', path = ''): Promise<string> {
  const [, url = '', email = '', password = ''] = new RegExp(`${place} +(\\S+) +(\\S+) +(\\S+)`).exec(banner) ?? [];
  await page.goto(url + path);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel(/^Password/).fill(password);
  await button(page, 'Log in$').click();
  return url;
}

async function onceStill(page: Page): Promise<Buffer> {
  await page.waitForTimeout(2000);
  return page.screenshot({ style: '[data-sonner-toaster] { display: none }' });
}

const phone = await browser.newPage({
  viewport: PHONE,
  geolocation: { latitude: 52.523, longitude: 13.41 },
  permissions: ['geolocation', 'notifications'],
});
const app = await logIn(phone, 'App', '/log-in');
await button(phone, 'Accept all').click();
while (await button(phone, 'Got it').isVisible()) await button(phone, 'Got it').click();
await phone.getByRole('switch').click();
await phone.getByRole('timer').waitFor({ timeout: 60_000 });
const request = await onceStill(phone);
await button(phone, 'Accept$').click();
const home = await onceStill(phone);
await phone.getByRole('switch').dispatchEvent('click');
await button(phone, 'Open the next stop').click();
const task = await onceStill(phone);
await phone.goto(`${app}/earnings`);
await phone.getByTestId('total').waitFor();
const screens = [home, request, task, await onceStill(phone)];
const size = { width: screens.length * (PHONE.width + GAP) + GAP, height: PHONE.height + 2 * GAP };
await sharp({ create: { ...size, channels: 3, background: '#00553A' } })
  .composite(screens.map((input, index) => ({ input, left: GAP + index * (PHONE.width + GAP), top: GAP })))
  .png({ palette: true })
  .toFile(join(FOLDER, 'app.png'));

const desk = await browser.newPage({ viewport: size });
await logIn(desk, 'Console');
await desk.getByRole('button', { name: 'Zoom in' }).waitFor();
await sharp(await onceStill(desk))
  .png({ palette: true })
  .toFile(join(FOLDER, 'console.png'));
