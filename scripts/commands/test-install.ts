import { run, withProgress } from '../programs.ts';

await withProgress('Installing the package in empty folders', () =>
  run('vitest', ['run', '--mode', 'install', 'test/install/', ...process.argv.slice(2)]),
);
