import { randomUUID } from 'node:crypto';
import { access, constants, type FileHandle, mkdir, open, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { errorCode, OperatorError } from '../operator-error.ts';

export async function prepareDataDir(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `Cannot write to ${dataDir} (${errorCode(error)}). Set DATA_DIR to a folder you can write to.`,
    );
  }
}

/** It has no name, so it is gone once closed, and after a crash too. */
export async function openScratchFile(dataDir: string): Promise<FileHandle> {
  const path = join(dataDir, `${randomUUID()}.scratch`);
  const file = await open(path, 'wx+', 0o600);
  await rm(path);
  return file;
}

export async function freeBytes(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}
