import { globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build, type Metafile, type Plugin } from 'esbuild';
import { ROOT } from './programs.ts';

const DIST = join(ROOT, 'apps/server/dist');

type Manifest = { name: string; version: string; license?: string; dependencies: Record<string, string> };

const read = (...path: string[]): string => readFileSync(join(ROOT, ...path), 'utf8');
const manifestOf = (folder: string): Manifest => JSON.parse(read(folder, 'package.json')) as Manifest;

/** Each worker becomes a file of its own, beside the code that starts it. */
const renameWorkers: Plugin = {
  name: 'rename-workers',
  setup: (bundler) =>
    bundler.onLoad({ filter: /apps.server.src.*\.ts$/ }, ({ path }) => ({
      contents: readFileSync(path, 'utf8').replaceAll(/new URL\('([\w-]+-worker)\.ts'/g, "new URL('$1.js'"),
      loader: 'ts',
    })),
};

/** Node strips no types under node_modules, so the package holds JavaScript, with the libraries at their locked versions. */
export async function bundleServer(): Promise<void> {
  rmSync(DIST, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['apps/server/src/cli.ts', 'apps/server/src/**/*-worker.ts'],
    entryNames: '[name]',
    outdir: join(DIST, 'lib'),
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
    // These have native code, WebAssembly or pages in their own folders, so npm installs them.
    external: Object.keys(manifestOf('.').dependencies),
    // For the CommonJS libraries.
    banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
    plugins: [renameWorkers],
    metafile: true,
  });
  writeFileSync(join(DIST, 'THIRD-PARTY-LICENSES.txt'), licencesOf(metafile));
}

function licencesOf({ inputs }: Metafile): string {
  const folders = Object.keys(inputs).flatMap((path) => /.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? []);
  const notices = [...new Set(folders)].sort().map((folder) => {
    const { name, version, license } = manifestOf(folder);
    const files = globSync('{LICEN,Licen,licen,NOTICE}*', { cwd: join(ROOT, folder) });
    return [`== ${name} ${version} (${license})`, ...files.map((file) => read(folder, file))].join('\n\n');
  });
  return notices.join('\n\n');
}
