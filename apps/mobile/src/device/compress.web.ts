import { PROOF_LIMITS } from '@field-agent/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type * as Native from './compress';

export const compress: typeof Native.compress = async (picked, quality) => {
  // The picker gives no width for an image that this browser cannot decode.
  const source = picked.width > 0 ? picked.uri : await decodeHeic(picked.uri);
  const { photoEdge } = PROOF_LIMITS;
  const image = await ImageManipulator.manipulate(source, { maxWidth: photoEdge, maxHeight: photoEdge }).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  image.release();
  return { uri, bytes: (await (await fetch(uri)).blob()).size };
};

/** Only Safari reads HEIC, yet many Android phones save it. The decoder is large, so it loads when needed. */
async function decodeHeic(uri: string): Promise<string> {
  const { heicTo } = await import('heic-to/csp');
  return URL.createObjectURL(
    await heicTo({ blob: await (await fetch(uri)).blob(), type: 'image/jpeg', quality: 0.95 }),
  );
}
