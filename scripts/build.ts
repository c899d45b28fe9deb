import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, globSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join, posix } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { bundleServer } from './bundle-server.ts';
import { fail, MOBILE, ROOT, run, withProgress } from './programs.ts';

const SHARED_SOURCES = ['package-lock.json', 'scripts/build.ts', 'packages/*/src/**/*.*'];

type Build = { label: string; folder: string; sources: string[]; build(): Promise<void> };

const SERVER: Build = {
  label: 'Bundling the server',
  folder: 'apps/server',
  sources: ['src/**/*.*', '../../scripts/bundle-server.ts'],
  build: bundleServer,
};

const PAGES: Build[] = [
  {
    label: 'Building the console',
    folder: 'apps/console',
    sources: ['*.{html,ts}', '{src,public}/**/*.*'],
    async build() {
      await run('vite', ['build', 'apps/console'], { quiet: true, env: { NODE_ENV: 'production' } });
      await precompress(join(ROOT, 'apps/console/dist'));
    },
  },
  {
    label: 'Building the web app',
    folder: 'apps/mobile',
    sources: ['{index,settings,app.config}.ts', '{app,assets,dev,src}/**/*.*', 'public/*.*'],
    async build() {
      copyUnbundled();
      await run('expo', ['export', '--platform', 'web'], {
        cwd: MOBILE,
        quiet: true,
        env: { WEB_BASE_URL: '/app', NODE_ENV: 'production' },
      });
      await writeServiceWorker(join(MOBILE, 'dist'));
      await precompress(join(MOBILE, 'dist'));
    },
  },
];

export async function buildWhatIsStale(): Promise<void> {
  await Promise.all([SERVER, ...PAGES].map(buildIfStale));
}

/** Gives the path of the command that users run. */
export async function buildServerIfStale(): Promise<string> {
  await buildIfStale(SERVER);
  return join(ROOT, SERVER.folder, 'dist/lib/cli.js');
}

async function buildIfStale(each: Build): Promise<void> {
  const stamp = join(ROOT, each.folder, 'dist', '.sources');
  const wanted = hashFiles([...SHARED_SOURCES, ...each.sources.map((pattern) => posix.join(each.folder, pattern))]);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  await withProgress(each.label, () => each.build());
  writeFileSync(stamp, wanted);
}

/** By folder of the web app's `public`. */
const UNBUNDLED = {
  // It starts its worker from a file beside itself.
  maplibre: ['.mjs', '-worker.mjs', '.css'].map((ending) => `maplibre-gl/dist/maplibre-gl${ending}`),
  // The QR reader's engine, which would otherwise come from a CDN.
  zxing: ['zxing-wasm/dist/reader/zxing_reader.wasm'],
};

export function copyUnbundled(): void {
  for (const [folder, files] of Object.entries(UNBUNDLED)) {
    const target = join(MOBILE, 'public', folder);
    mkdirSync(target, { recursive: true });
    for (const file of files) copyFileSync(join(ROOT, 'node_modules', file), join(target, basename(file)));
  }
}

/** Lets the app open with no network. The HEIC decoder and the barcode reader are among what it keeps. */
async function writeServiceWorker(dist: string): Promise<void> {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: dist,
    globPatterns: ['**/*.{html,js,css,ttf,png,wav,wasm,webmanifest}'],
    // Streets need the network anyway.
    globIgnores: ['worker-events.js', 'maplibre/*'],
    dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 10_000_000,
    swDest: join(dist, 'sw.js'),
    navigateFallback: 'index.html',
    importScripts: ['worker-events.js'],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) fail(warnings.join('\n'));
}

/** The server sends FILE.br or FILE.gz when it finds one. */
async function precompress(dist: string): Promise<void> {
  // The default quality is far slower, for little gain.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await Promise.all(
    globSync('**/*.{js,mjs,css,ttf,wasm}', { cwd: dist }).map(async (name) => {
      const file = join(dist, name);
      const bytes = readFileSync(file);
      writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
      writeFileSync(`${file}.gz`, await promisify(gzip)(bytes));
    }),
  );
}

function hashFiles(patterns: string[]): string {
  const hash = createHash('sha256');
  for (const file of globSync(patterns, { cwd: ROOT }).sort()) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}
