import { resolve } from 'node:path';

/** npm runs its scripts in the package's folder, and keeps the one where the command was typed in INIT_CWD. */
export function typedPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
