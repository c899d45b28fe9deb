import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, globSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MOBILE, ROOT, run, withProgress } from './programs.ts';

const SHARED_SOURCES = ['package-lock.json', 'scripts/build.ts', 'packages/*/src/**/*.*'];

type Build = { label: string; folder: string; sources: string[]; build(): Promise<void> };

const BUILDS: Build[] = [
  {
    label: 'Building the console',
    folder: 'apps/console',
    sources: ['*.{html,ts}', '{src,public}/**/*.*'],
    build: () => run('vite', ['build', 'apps/console'], { quiet: true, env: { NODE_ENV: 'production' } }),
  },
  {
    label: 'Building the web app',
    folder: 'apps/mobile',
    sources: ['{index,app.config}.ts', '{app,assets,dev,src}/**/*.*', 'public/*.*'],
    async build() {
      copyMapLibre();
      await run('expo', ['export', '--platform', 'web'], {
        cwd: MOBILE,
        quiet: true,
        env: { WEB_BASE_URL: '/app', NODE_ENV: 'production' },
      });
    },
  },
];

/** Builds the console and the web app, unless their sources are the ones they were last built from. */
export async function buildWhatIsStale(): Promise<void> {
  await Promise.all(
    BUILDS.map(async (each) => {
      const stamp = join(ROOT, each.folder, 'dist', '.sources');
      const wanted = hashFiles([...SHARED_SOURCES, ...each.sources.map((pattern) => `${each.folder}/${pattern}`)]);
      if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
      await withProgress(each.label, () => each.build());
      writeFileSync(stamp, wanted);
    }),
  );
}

/** MapLibre starts its worker from a file beside itself, so the web app loads it whole instead of bundling it. */
export function copyMapLibre(): void {
  const target = join(MOBILE, 'public/maplibre');
  mkdirSync(target, { recursive: true });
  for (const file of ['maplibre-gl.mjs', 'maplibre-gl-shared.mjs', 'maplibre-gl-worker.mjs', 'maplibre-gl.css']) {
    copyFileSync(join(ROOT, 'node_modules/maplibre-gl/dist', file), join(target, file));
  }
}

function hashFiles(patterns: string[]): string {
  const hash = createHash('sha256');
  for (const file of globSync(patterns, { cwd: ROOT }).sort()) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}
