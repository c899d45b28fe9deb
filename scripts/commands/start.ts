import { buildWhatIsStale } from '../build.ts';

await buildWhatIsStale();
await import('../../apps/server/src/cli.ts');
