import { defaultExclude, defineConfig } from 'vitest/config';

/** Folders that need other programs, or minutes. Each runs only with `--mode` and its name. */
const APART = ['cluster', 'install'];

export default defineConfig(({ mode }) => ({
  test: {
    include: ['{packages/*,apps/server,apps/console}/test/**/*.test.ts'],
    exclude: [...defaultExclude, ...APART.filter((name) => name !== mode).map((name) => `**/test/${name}/**`)],
    // Generous, because only a hang should fail a test. Speed is the benchmarks' business.
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 20 } },
    // Each test starts a server of its own, so files can share their loaded modules.
    isolate: false,
    maxWorkers: 2,
  },
}));
