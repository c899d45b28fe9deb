import { JPEG_QUALITIES, PROOF_LIMITS } from '@field-agent/domain';
import { i18n } from '../i18n';
import { compress } from './compress';
import { files } from './files';
import { newId } from './ids';
import { listPickerFiles, type PhotoSource, pickImages, takeOrphanedImages } from './picker';
import { preferences } from './preferences';
import { discardTemporary } from './temporary';
import { toast } from './toast';

export type Picked = { kind: 'picked'; names: string[] } | { kind: 'camera_denied' };

/** The draft that photos are picked for, the path of its screen, and the template's question if they answer one. */
export type PhotoPurpose = { assignmentId: string; path: string; question?: string };

export type OpenPick = PhotoPurpose & { earlierFiles: string[] };

const OPEN_PICK = 'open-picker';

/** Lets the agent take or choose photos, and keeps them compressed. Cancelling picks none. */
export async function pickPhotos(source: PhotoSource, most: number, purpose?: PhotoPurpose): Promise<Picked> {
  const earlierFiles = listPickerFiles();
  // The system may kill the app to make room for the camera.
  const note = purpose && noteOpenPick({ ...purpose, earlierFiles });
  try {
    const images = await pickImages(source, most).catch((error: unknown) => salvage(earlierFiles, error));
    if (images === 'camera_denied') return { kind: images };
    return { kind: 'picked', names: await keepPhotos(images, most) };
  } finally {
    // Another field's picker may have opened while these were compressed.
    if (preferences.get(OPEN_PICK) === note) preferences.remove(OPEN_PICK);
  }
}

/** The picker gives up at the first item that it cannot read. It has copied those before it. */
async function salvage(earlierFiles: string[], error: unknown): Promise<string[]> {
  const images = await takeOrphanedImages(earlierFiles);
  if (images.length === 0) throw error;
  toast('error', i18n.t('Not all photos could be added. Check which are missing.'));
  return images;
}

export function noteOpenPick(pick: OpenPick): string {
  const note = JSON.stringify(pick);
  preferences.set(OPEN_PICK, note);
  return note;
}

/** What the picker was open for when the app was killed. It answers once. */
export function takeInterruptedPick(): OpenPick | undefined {
  const note = preferences.get(OPEN_PICK);
  if (!note) return undefined;
  preferences.remove(OPEN_PICK);
  return JSON.parse(note) as OpenPick;
}

/** Keeps what that picker went on to deliver. */
export async function recoverPhotos({ earlierFiles }: OpenPick, most: number): Promise<string[]> {
  return keepPhotos(await takeOrphanedImages(earlierFiles), most);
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
