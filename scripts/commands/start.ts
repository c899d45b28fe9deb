import { pathToFileURL } from 'node:url';
import { buildServerIfStale, buildWhatIsStale } from '../build.ts';

// The pages take minutes to build, and only a server needs them.
if (['serve', 'demo'].includes(process.argv[2] ?? 'serve')) await buildWhatIsStale();
// The command may start Node again in place, and should then find only itself there.
const command = (process.argv[1] = await buildServerIfStale());
await import(pathToFileURL(command).href);
