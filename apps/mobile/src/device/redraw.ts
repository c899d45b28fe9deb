import { PROOF_LIMITS } from '@field-agent/domain';
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

/** The pixels alone, upright and within the long edge's limit, as a JPEG. Rejects what the system cannot decode. */
export async function redraw(uri: string, quality: number): Promise<ImageResult> {
  const { photoEdge } = PROOF_LIMITS;
  const context = ImageManipulator.manipulate(uri, { maxWidth: photoEdge, maxHeight: photoEdge });
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    image.release();
    context.release();
  }
}
