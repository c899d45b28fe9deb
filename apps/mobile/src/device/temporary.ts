import { File, Paths } from 'expo-file-system';

/** Removes a picker's or compressor's copy. Anything outside the cache folder is not ours to delete. */
export function discardTemporary(uri: string): void {
  const copy = uri.startsWith(Paths.cache.uri) ? new File(uri) : undefined;
  if (copy?.exists) copy.delete();
}
