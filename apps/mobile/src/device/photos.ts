import { JPEG_QUALITIES, PROOF_LIMITS } from '@field-agent/domain';
import { compress } from './compress';
import { files } from './files';
import { newId } from './ids';
import { type PhotoSource, type PickedImage, pickImages } from './picker';

export type Picked = { kind: 'picked'; names: string[] } | { kind: 'camera_denied' };

/** Lets the agent take or choose photos, and keeps them compressed. Cancelling picks none. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<Picked> {
  const images = await pickImages(source, most);
  if (images === 'camera_denied') return { kind: images };
  const names = [];
  for (const image of images.slice(0, most)) names.push(await keepPhoto(image));
  return { kind: 'picked', names };
}

async function keepPhoto(picked: PickedImage): Promise<string> {
  for (const quality of JPEG_QUALITIES) {
    const { uri, bytes } = await compress(picked, quality);
    if (bytes > PROOF_LIMITS.photoBytes) continue;
    const name = `${newId()}.jpg`;
    await files.keep(name, uri);
    return name;
  }
  throw new Error('The photo cannot be made small enough');
}
