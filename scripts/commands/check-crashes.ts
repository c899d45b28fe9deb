// `npm run check:crashes -- --rounds N` kills the real server under load, and looks for what it had acknowledged.
import { parseArgs } from 'node:util';
import { checkCrashes } from '../../simulation/crashes.ts';
import { fail } from '../programs.ts';

const { rounds } = parseArgs({ options: { rounds: { type: 'string', default: '100' } } }).values;
if (!/^[1-9]\d*$/.test(rounds)) fail('--rounds takes a whole number.');

const { tasks, steps, uploads, partialFiles } = await checkCrashes(Number(rounds), (round) =>
  console.error(`Killed the server ${round} of ${rounds} times`),
);
console.log(`All that was acknowledged is there: ${tasks} tasks, ${steps} steps and ${uploads} uploads.`);
console.log(`The kills left ${partialFiles} partial files, and none outlasted the next run of the server.`);
