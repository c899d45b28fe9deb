// Builds what the installable package holds. npm runs it for `npm pack`, and for an install from git.
import { buildWhatIsStale } from '../build.ts';

await buildWhatIsStale();
