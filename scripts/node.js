// Plain JavaScript with no dependencies, because it runs on whichever Node is there, before any install.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { constants, homedir } from 'node:os';
import { join } from 'node:path';

const NODE_MAJOR = 24;
export const onWindows = process.platform === 'win32';

/** This Node if it is new enough, or else a private copy of one that is. */
export function findNode() {
  if (Number.parseInt(process.versions.node, 10) >= NODE_MAJOR) return process.execPath;

  const folder = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'field-agent', `node-${NODE_MAJOR}`);
  const privateNode = onWindows ? join(folder, 'node.exe') : join(folder, 'bin', 'node');
  if (existsSync(privateNode)) return privateNode;

  if (spawnSync('micromamba', ['--version']).error) {
    fail(
      `needs Node.js ${NODE_MAJOR} or newer, and this is ${process.version}. Install it from https://nodejs.org/en/download and run the command again.`,
    );
  }
  console.error(`Fetching Node.js ${NODE_MAJOR} from conda-forge into ${folder} …`);
  run(
    'micromamba',
    [
      'create',
      '--yes',
      '--quiet',
      '--prefix',
      folder,
      '--override-channels',
      '--channel',
      'conda-forge',
      `nodejs=${NODE_MAJOR}`,
    ],
    {},
  );
  return privateNode;
}

/** Passes this process's signals on, and ends as the other does. */
export function handOver(node, args, env) {
  const child = spawn(node, args, { env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
}

export function run(program, programArgs, options) {
  // Progress goes to standard error, so that a command's own output can be piped.
  const { status } = spawnSync(program, programArgs, { stdio: ['ignore', 2, 2], ...options });
  if (status !== 0) fail(`${program} ${programArgs[0]} failed. Its message is above.`);
}

function fail(message) {
  console.error(`field-agent: ${message}`);
  process.exit(1);
}
