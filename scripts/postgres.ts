import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, globSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { atExit, findOrFetch, findProgram, freePort, installFromDebian, IS_ROOT_ON_DEBIAN } from './programs.ts';

const NOBODY = 65_534;

export type Postgres = { url: string; crash(): void; start(): void; stop(): void };

/** A throw-away PostgreSQL on loopback, which is stopped and removed when this process exits at the latest. */
export async function startPostgres({ durable }: { durable: boolean }): Promise<Postgres> {
  const debianFolders = (): string[] => globSync('/usr/lib/postgresql/*/bin');
  if (IS_ROOT_ON_DEBIAN && !findProgram(['initdb'], debianFolders())) await installFromDebian(['postgresql']);
  const programs = dirname(realpathSync(await findOrFetch('initdb', 'postgresql', debianFolders())));

  const folder = mkdtempSync(join(tmpdir(), 'field-agent-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const call = (program: string, ...args: string[]): void => {
    execFileSync(join(programs, program), ['--pgdata', join(folder, 'data'), ...args], { ...user, cwd: folder });
  };

  const port = await freePort();
  const settings = `-h 127.0.0.1 -p ${port} -k ${folder} -c max_connections=300 -c fsync=${durable ? 'on' : 'off'}`;
  const control = (...args: string[]): void =>
    call('pg_ctl', '--log', join(folder, 'log'), '--options', settings, '--wait', ...args);
  call('initdb', '--username', 'postgres', '--auth', 'trust', '--encoding', 'UTF8', '--no-locale', '--no-sync');
  control('start');
  const crash = (): void => control('--mode', 'immediate', 'stop');
  const stop = atExit(() => {
    if (existsSync(join(folder, 'data/postmaster.pid'))) crash();
    rmSync(folder, { recursive: true });
  });
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  return { url, crash, start: () => control('start'), stop };
}
