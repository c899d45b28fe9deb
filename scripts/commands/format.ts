import { run } from '../programs.ts';

await run('oxfmt', []);
