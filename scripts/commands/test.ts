// `npm test` runs every stage. `npm test -- STAGE [ARGUMENTS]` runs one, and passes the rest to its tool.
import { join } from 'node:path';
import { installBrowserIfMissing } from '../browser.ts';
import { buildWhatIsStale } from '../build.ts';
import { fail, MOBILE, ROOT, run, withProgress } from '../programs.ts';

const STAGES: Record<string, (args: string[]) => Promise<void>> = {
  async lint() {
    await run('oxfmt', ['--check']);
    await run('oxlint', ['--type-aware', '--deny-warnings']);
    await run('knip', []);
  },
  async types() {
    for (const project of ['.', 'apps/console', 'apps/mobile']) await run('tsc', ['--project', project]);
  },
  unit: (args) => run('vitest', ['run', ...args]),
  native: (args) => run('jest', args, { cwd: MOBILE }),
  // Catches imports that only the web accepts.
  bundles() {
    const options = ['--no-bytecode', '--no-minify', '--output-dir', join(ROOT, 'apps/mobile/.cache/bundles')];
    return run('expo', ['export', '--platform', 'ios', '--platform', 'android', ...options], {
      cwd: MOBILE,
      quiet: true,
    });
  },
  async browser(args) {
    await Promise.all([installBrowserIfMissing(), buildWhatIsStale()]);
    await run('playwright', ['test', ...args]);
  },
};

const [only, ...args] = process.argv.slice(2);
if (only && !Object.hasOwn(STAGES, only)) fail(`"${only}" is not a stage. Try ${Object.keys(STAGES).join(', ')}.`);
for (const [name, stage] of Object.entries(STAGES)) {
  if (!only || only === name) await withProgress(`Checking ${name}`, () => stage(args));
}
