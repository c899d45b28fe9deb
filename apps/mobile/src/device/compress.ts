import { PROOF_LIMITS } from '@field-agent/domain';
import { isRunningInExpoGo } from 'expo';
import { File } from 'expo-file-system';
import type * as Compressor from 'react-native-compressor';
import { redraw } from './redraw';

type Compressed = { uri: string; bytes: number };

function measured(uri: string): Compressed {
  return { uri, bytes: new File(uri).size };
}

/** An upright JPEG within the long edge's limit, with no metadata, in a temporary place. */
export async function compress(uri: string, quality: number): Promise<Compressed> {
  // Expo Go lacks the compressor, which throws on import there.
  if (isRunningInExpoGo()) return measured((await redraw(uri, quality)).uri);
  const { Image } = require('react-native-compressor') as typeof Compressor;

  // Given the original, the compressor would decode all its pixels, copy its GPS tags, and might hand it back as HEIC.
  const clean = await redraw(uri, 1);
  // Its manual mode also enlarges an image to the bounds.
  const edge = Math.min(PROOF_LIMITS.photoEdge, Math.max(clean.width, clean.height));
  const options = { compressionMethod: 'manual', maxWidth: edge, maxHeight: edge, quality, output: 'jpg' } as const;
  const compressed = await Image.compress(clean.uri, options);
  const between = new File(clean.uri);
  if (between.name !== new File(compressed).name) between.delete();
  return measured(compressed);
}
