import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../src/cli.ts', import.meta.url));

/** The `field-agent` command as a process of its own, with only the given settings. */
export function runCommand(env, args = [], cwd = tmpdir()) {
  return watchCommand(spawn(process.execPath, [CLI, ...args], { env, cwd }));
}

export function watchCommand(child) {
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exited = once(child, 'close').then(([code]) => ({ code, ...output }));

  return {
    output,
    exited,
    /** Resolves with the addresses that the server prints. */
    serving: () =>
      new Promise((resolve, reject) => {
        child.stdout.on('data', () => {
          const url = /API +(\S+)\/docs/.exec(output.stdout)?.[1];
          if (url) resolve({ url, setupLink: /Set up +(\S+)/.exec(output.stdout)?.[1] });
        });
        void exited.then(() => reject(new Error(`The server ended: ${output.stderr}`)));
      }),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
