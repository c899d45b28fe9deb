import type { Config } from '../config.ts';
import { diskFiles, type FileStore } from './file-store.ts';

export async function openFiles({ bucket, dataDir }: Config): Promise<FileStore> {
  return bucket ? (await import('./bucket.ts')).openBucket(bucket) : diskFiles(dataDir);
}
