import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export type FileStore = {
  /** Resolves once the whole file would survive a power cut. A failure leaves nothing behind. */
  put(key: string, bytes: Buffer): Promise<void>;
  /** Fails with the code ENOENT if there is no such file. */
  get(key: string): Promise<Buffer>;
  remove(key: string): Promise<void>;
};

export function diskFiles(dataDir: string): FileStore {
  const root = join(dataDir, 'uploads');
  const pathOf = (key: string): string => join(root, key.slice(0, 2), key);
  const partials = join(dataDir, 'partial-uploads');
  let isFirstPut = true;
  return {
    async put(key, bytes) {
      const path = pathOf(key);
      const partial = join(partials, randomUUID());
      await Promise.all([dirname(path), partials].map((folder) => mkdir(folder, { recursive: true })));
      if (isFirstPut) {
        isFirstPut = false;
        await removeLeftovers(partials);
      }
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, path);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await Promise.all([dirname(path), root, dataDir].map(flushFolder));
    },
    get: (key) => readFile(pathOf(key)),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}

/** What a killed process left. A file that is newer than this process is being written by another. */
async function removeLeftovers(folder: string): Promise<void> {
  for (const path of (await readdir(folder)).map((name) => join(folder, name))) {
    const file = await stat(path).catch(() => undefined);
    if (file && file.mtimeMs < performance.timeOrigin) await rm(path, { force: true });
  }
}

/** A new name is on disk only once its folder is. Windows cannot flush one, and journals names itself. */
export async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  await using folder = await open(path);
  await folder.sync();
}
