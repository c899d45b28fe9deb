import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { HOUR } from '@field-agent/domain';
import type { Config } from '../config.ts';
import { freeBytes } from '../operations/data-dir.ts';
import { flushFolder } from '../uploads/file-store.ts';

/** A backup gives up before it fills a disk that the server may need. */
const LEAST_FREE_BYTES = 500_000_000;
const PARTIAL = '.field-agent-partial';

type Target = Config['backups']['to'];

/** A folder or a bucket that holds archives. */
export type Place = {
  /** The archive appears whole or not at all. */
  putStream(name: string, chunks: AsyncIterable<Buffer>): Promise<void>;
  getStream(name: string): AsyncIterable<Uint8Array>;
  remove(name: string): Promise<void>;
};

export function addressOf(target: Target): string {
  return typeof target === 'string' ? target : target.url;
}

export async function openPlace(target: Target): Promise<Place> {
  return typeof target === 'string' ? inFolder(target) : (await import('../uploads/bucket.ts')).openBucket(target);
}

/** Whether the loss of one disk would take both data and backups. */
export async function sharesDiskWithData({ backups, dataDir, databaseUrl, bucket }: Config): Promise<boolean> {
  if (typeof backups.to !== 'string' || (databaseUrl && bucket)) return false;
  return (await diskOf(backups.to)) === (await diskOf(dataDir));
}

async function diskOf(path: string): Promise<number> {
  return existsSync(path) || path === dirname(path) ? (await stat(path)).dev : diskOf(dirname(path));
}

function inFolder(folder: string): Place {
  async function* whileThereIsRoom(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      if ((await freeBytes(folder)) < LEAST_FREE_BYTES)
        throw new Error(`${folder} would have less than ${LEAST_FREE_BYTES / 1e6} MB free`);
      yield chunk;
    }
  }

  /** What a killed process left. */
  async function removeLeftovers(): Promise<void> {
    for (const name of (await readdir(folder)).filter((each) => each.endsWith(PARTIAL))) {
      const file = await stat(join(folder, name)).catch(() => undefined);
      if (file && file.mtimeMs < Date.now() - HOUR) await rm(join(folder, name), { force: true });
    }
  }

  return {
    async putStream(name, chunks) {
      const path = join(folder, name);
      if (existsSync(path)) throw new Error(`${path} exists already`);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await removeLeftovers();
      const partial = `${path}.${process.pid}${PARTIAL}`;
      try {
        await writeFile(partial, whileThereIsRoom(chunks), { flush: true, flag: 'wx', mode: 0o600 });
        await rename(partial, path);
      } finally {
        await rm(partial, { force: true });
      }
      await flushFolder(folder);
    },
    getStream: (name) => createReadStream(join(folder, name)),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}
