import { PROOF_LIMITS } from '@field-agent/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native-compressor';
import type { PickedImage } from './picker';

/** An upright JPEG within the long edge's limit, in a temporary place. */
export async function compress(
  { uri, width, height }: PickedImage,
  quality: number,
): Promise<{ uri: string; bytes: number }> {
  // Android's manual mode would enlarge a small image to the limit.
  const edge = Math.min(PROOF_LIMITS.photoEdge, Math.max(width, height) || Infinity);
  const bounds = { maxWidth: edge, maxHeight: edge };
  const compressed = new File(
    await Image.compress(uri, { compressionMethod: 'manual', ...bounds, quality, output: 'jpg' }),
  );
  if (compressed.name !== new File(uri).name) return { uri: compressed.uri, bytes: compressed.size ?? 0 };

  // The compressor gave the original back because that was smaller. It may be HEIC, or too wide.
  const image = await ImageManipulator.manipulate(uri, bounds).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  return { uri: saved.uri, bytes: new File(saved.uri).size ?? 0 };
}
