// Builds what the installable package holds. npm runs it for `npm pack`, and for an install from git.
import { buildWhatIsStale } from '../build.ts';
import { bundleServer } from '../bundle-server.ts';
import { withProgress } from '../programs.ts';

await buildWhatIsStale();
await withProgress('Bundling the server', bundleServer);
