// Puts each photo of the given folders through the web app, and straight through the API, and reports what comes out.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { strictClient } from '@field-agent/contract/strict-client';
import { PROOF_LIMITS, STATUS_ORDER } from '@field-agent/domain';
import { chromium, expect } from '@playwright/test';
import sharp from 'sharp';
import { printTable } from '../../bench/support/figures.ts';
import { startBenchServer } from '../../bench/support/server.ts';
import { browserOptions, installBrowserIfMissing } from '../browser.ts';
import { buildWhatIsStale } from '../build.ts';
import { fail, ROOT } from '../programs.ts';

const RESULTS = join(ROOT, '.cache', 'checked-photos');
const PATIENCE = { timeout: 60_000 };

const photos = process.argv.slice(2).flatMap((argument) => {
  const folder = resolve(process.env.INIT_CWD ?? '.', argument);
  if (!existsSync(folder)) fail(`There is no folder ${folder}.`);
  const names = readdirSync(folder).filter((name) => /\.(jpe?g|png|webp|avif|hei[cf])$/i.test(name));
  return names.map((name) => join(folder, name));
});
if (photos.length === 0) fail('Name one or more folders that hold photos: npm run check:photos -- FOLDER...');

await Promise.all([installBrowserIfMissing(), buildWhatIsStale()]);
await using server = await startBenchServer();
await using browser = await chromium.launch(browserOptions());

const account = { name: 'Sample Rider', email: 'rider@example.com', password: 'sample-password-1' };
const { agent, accessToken } = await strictClient(server.url)('POST /auth/signup', { body: account });
await server.office('POST /office/agents/{id}/approve', { params: { id: agent.id } });
const rider = strictClient(server.url, accessToken);

const page = await browser.newPage({ viewport: { width: 390, height: 800 }, locale: 'en', serviceWorkers: 'block' });
const button = (name: string): ReturnType<typeof page.getByRole> => page.getByRole('button', { name, exact: true });
await page.goto(`${server.url}/app/log-in`);
await page.getByLabel('Email or mobile number').fill(account.email);
await page.getByLabel('Password', { exact: true }).fill(account.password);
await button('Log in').click();
await page.getByRole('heading', { name: 'Tasks' }).waitFor();

async function download(key: string): Promise<Buffer> {
  return Buffer.from(await (await server.office('GET /uploads/{key}', { params: { key } })).arrayBuffer());
}

async function throughApi(photo: string): Promise<Record<string, Buffer>> {
  const body = new FormData();
  body.append('file', new Blob([readFileSync(photo)]), basename(photo));
  return { 'API, stored': await download((await rider('POST /uploads', { body })).key) };
}

async function throughApp(photo: string): Promise<Record<string, Buffer>> {
  const details = { customerName: 'Sample Customer', customerAddress: '22 Example Street', fee: '1' };
  const { id } = await server.office('POST /office/tasks', {
    body: { kind: 'scheduled', agentId: agent.id, ...details },
  });
  const params = { id };
  for (const status of STATUS_ORDER.slice(1, -1)) await rider('POST /tasks/{id}/status', { params, body: { status } });

  await page.goto(`${server.url}/app/task/${(await rider('GET /tasks/{id}', { params })).assignmentId}/proof`);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button('Gallery').click()]);
  await chooser.setFiles(photo);
  const thumbnail = await page.locator('img[src^="blob:"]').getAttribute('src', PATIENCE);
  const onPhone = await page.evaluate(async (uri) => (await fetch(uri)).bytes(), thumbnail ?? '');

  let key: string | undefined;
  await button('Complete').click();
  await expect
    .poll(async () => (key = (await rider('GET /tasks/{id}', { params })).proof?.photoKeys[0]), PATIENCE)
    .toBeDefined();
  return { 'App, sent': Buffer.from(onPhone), 'App, stored': await download(key ?? '') };
}

function miniature(image: Buffer): Promise<Buffer> {
  return sharp(image).autoOrient().resize(24, 24, { fit: 'fill' }).removeAlpha().greyscale().png().toBuffer();
}

/** Whether no turn or mirroring of the result is more like the reference than the result as it is. */
async function facesSameWay(result: Buffer, reference: Buffer): Promise<boolean> {
  const [small, wanted] = await Promise.all([miniature(result), sharp(reference).raw().toBuffer()]);
  const differences = await Promise.all(
    [false, true].flatMap((mirrored) =>
      [0, 90, 180, 270].map(async (angle) => {
        const pixels = await sharp(small).flop(mirrored).rotate(angle).raw().toBuffer();
        return pixels.reduce((sum, value, index) => sum + Math.abs(value - (wanted[index] ?? 0)), 0);
      }),
    ),
  );
  return differences[0] === Math.min(...differences);
}

async function check(photo: string): Promise<(string | number)[][]> {
  const results = { ...(await throughApi(photo)), ...(await throughApp(photo)) };
  // sharp cannot decode HEIC, so there the app's decoder is held against the server's.
  const isHeic = (await sharp(photo).metadata()).compression === 'hevc';
  const reference = await miniature((isHeic && results['API, stored']) || readFileSync(photo));
  return Promise.all(
    Object.entries(results).map(async ([way, bytes]) => {
      const { format, width, height, ...rest } = await sharp(bytes).metadata();
      writeFileSync(join(RESULTS, `${basename(photo)}.${way.replace(', ', '-').toLowerCase()}.${format}`), bytes);
      const metadata = (['exif', 'xmp', 'iptc'] as const).filter((kind) => rest[kind]);
      const upright = await facesSameWay(bytes, reference);
      const fits = Math.max(width, height) <= PROOF_LIMITS.photoEdge && bytes.length <= PROOF_LIMITS.photoBytes;
      const facing = upright ? (isHeic ? 'both ways agree' : 'upright') : 'turned';
      const verdict = fits && upright && metadata.length === 0 ? 'ok' : 'WRONG';
      return [
        basename(photo),
        way,
        `${width} × ${height}`,
        bytes.length / 1000,
        facing,
        metadata.join() || 'none',
        verdict,
      ];
    }),
  );
}

mkdirSync(RESULTS, { recursive: true });
const rows = [];
for (const photo of photos) {
  const failed = ({ message }: Error): string[][] => [
    [basename(photo), '', '', '', '', '', message.replace(/\n.*/s, '')],
  ];
  rows.push(...(await check(photo).catch(failed)));
}
printTable(['Photo', 'Way', 'Pixels', 'kB', 'Orientation', 'Metadata', 'Result'], rows);
console.log(`The images are in ${RESULTS}.`);
if (rows.some((row) => row.at(-1) !== 'ok')) process.exitCode = 1;
