// A phone's storage as the web app keeps it: its IndexedDB databases, in the form of Playwright's storage state.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Disk, DiskRow, Platform } from '@field-agent/sync';
import { type BrowserContextOptions, chromium } from '@playwright/test';
import { build } from 'esbuild';
import { browserOptions } from '../scripts/browser.ts';
import type { Device } from '../simulation/device.ts';
import { ADDRESS } from '../simulation/server.ts';

/** In the page: the web app's own modules, so that the layout is theirs. */
declare const storage: {
  openDisk(name: string): Promise<Disk>;
  files: { keepBase64(name: string, base64: string): Promise<void> };
  secrets: Platform['secrets'];
};

async function bundleStorage(): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: ['disk', 'files', 'secrets'].map((name) => `export * from './${name}.web.ts';`).join(''),
      resolveDir: join(import.meta.dirname, '../apps/mobile/src/device'),
    },
    bundle: true,
    globalName: 'storage',
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

function rowsOf({ tables }: Device['queue']): DiskRow[] {
  return [...tables].flatMap(([table, rows]) => [...rows].map(([id, json]) => ({ table, id, json })));
}

export async function saveBrowser(device: Device, file: string): Promise<void> {
  await using browser = await chromium.launch(browserOptions());
  const page = await browser.newPage();
  await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(ADDRESS);
  await page.addScriptTag({ content: await bundleStorage() });
  await page.evaluate(
    async ({ disks, files, secrets }) => {
      for (const [name, rows] of Object.entries(disks))
        await (await storage.openDisk(name)).write({ clearFirst: false, rows });
      for (const { name, base64 } of files) await storage.files.keepBase64(name, base64);
      for (const [key, value] of secrets) await storage.secrets.set(key, value);
    },
    {
      disks: { queue: rowsOf(device.queue), cache: rowsOf(device.cache) },
      files: [...device.files].map(([name, bytes]) => ({ name, base64: bytes.toString('base64') })),
      secrets: [...device.secrets],
    },
  );
  writeFileSync(file, `${JSON.stringify(await page.context().storageState({ indexedDB: true }), null, 2)}\n`);
}

/** As if the server had always been at `origin`. */
export function loadBrowser(file: string, origin: string): BrowserContextOptions['storageState'] {
  return JSON.parse(readFileSync(file, 'utf8').replaceAll(ADDRESS, origin)) as BrowserContextOptions['storageState'];
}
