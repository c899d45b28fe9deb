// Two databases on one store would bring back each other's erased photos, and remove each other's live ones.
import { errorCode, OperatorError } from '../operator-error.ts';
import type { FileStore } from '../uploads/file-store.ts';

const MARK = 'in-use';

/** Each backup and restore leaves the mark, so the store is known under any spelling of its address. */
export function markInUse(files: FileStore): Promise<void> {
  return files.put(MARK, Buffer.from('An installation of Field Agent Delivery keeps its files here.\n'));
}

export async function requireUnused(files: FileStore, setting: string): Promise<void> {
  try {
    await files.get(MARK);
  } catch (error) {
    if (errorCode(error) === 'ENOENT') return;
    throw error;
  }
  throw new OperatorError(
    `${setting} holds another installation's photos. Set it to a new folder: the archive brings its own.`,
  );
}
