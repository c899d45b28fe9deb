import { JPEG_QUALITIES, PROOF_LIMITS } from '@field-agent/domain';
import { i18n } from '../i18n';
import { compress } from './compress';
import { files } from './files';
import { newId } from './ids';
import { type PhotoSource, pickImages, takeOrphanedImages } from './picker';
import { preferences } from './preferences';
import { discardTemporary } from './temporary';
import { toast } from './toast';

export type Picked = { kind: 'picked'; names: string[] } | { kind: 'camera_denied' };

/** The draft that photos are picked for, and the path of its screen. */
export type PhotoPurpose = { assignmentId: string; path: string };

const OPEN_PICKER = 'open-picker';

/** Lets the agent take or choose photos, and keeps them compressed. Cancelling picks none. */
export async function pickPhotos(source: PhotoSource, most: number, purpose?: PhotoPurpose): Promise<Picked> {
  // The system may kill the app to make room for the camera.
  if (purpose) preferences.set(OPEN_PICKER, JSON.stringify(purpose));
  const images = await pickImages(source, most).finally(() => preferences.remove(OPEN_PICKER));
  if (images === 'camera_denied') return { kind: images };
  return { kind: 'picked', names: await keepPhotos(images, most) };
}

/** What the picker was open for when the app was killed. It answers once. */
export function takeInterruptedPurpose(): PhotoPurpose | undefined {
  const stored = preferences.get(OPEN_PICKER);
  if (!stored) return undefined;
  preferences.remove(OPEN_PICKER);
  return JSON.parse(stored) as PhotoPurpose;
}

/** Keeps what that picker went on to deliver. */
export async function recoverPhotos(most: number): Promise<string[]> {
  return keepPhotos(await takeOrphanedImages(), most);
}

/** One by one, because a decoded photo takes some 50 MB. One that fails does not cost the others. */
async function keepPhotos(images: string[], most: number): Promise<string[]> {
  const wanted = images.slice(0, most);
  const names: string[] = [];
  for (const image of wanted) await keepPhoto(image).then((name) => names.push(name), console.warn);
  // They hold the customer's door and its position, and would outlive the proof.
  images.forEach(discardTemporary);
  const number = wanted.length - names.length;
  if (number > 0) toast('error', i18n.t('Photos that could not be added: {{number}}', { number }));
  return names;
}

async function keepPhoto(picked: string): Promise<string> {
  for (const quality of JPEG_QUALITIES) {
    const { uri, bytes } = await compress(picked, quality);
    if (bytes > PROOF_LIMITS.photoBytes) {
      discardTemporary(uri);
      continue;
    }
    const name = `${newId()}.jpg`;
    await files.keep(name, uri);
    return name;
  }
  throw new Error('The photo cannot be made small enough');
}
