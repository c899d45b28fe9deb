import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server,apps/console}/test/**/*.test.ts'],
    // Generous, because only a hang should fail a test. Speed is the benchmarks' business.
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 20 } },
    // Each test starts a server of its own, so files can share their loaded modules.
    isolate: false,
    maxWorkers: 2,
  },
});
