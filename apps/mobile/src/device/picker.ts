import { reloadAppAsync } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { discardTemporary } from './temporary';

export type PhotoSource = 'camera' | 'gallery';

let isOpen = false;

/** Their temporary URIs. Cancelling picks none. */
export async function pickImages(source: PhotoSource, most: number): Promise<string[] | 'camera_denied'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'camera_denied';
  isOpen = true;
  const picking =
    source === 'camera'
      ? ImagePicker.launchCameraAsync({ mediaTypes: 'images', cameraType: ImagePicker.CameraType.back })
      : ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: most > 1,
          selectionLimit: most,
        });
  return urisOf((await picking.finally(() => (isOpen = false))).assets);
}

/**
 * Call it as the screens mount. If Android discarded them behind the picker but kept the process, that picker never
 * answers, and the module refuses to open another until the app has been reloaded.
 */
export function isPickerStuck(): boolean {
  return Platform.OS === 'android' && isOpen;
}

/** This also deletes the file that the camera wrote to. */
export async function reloadPicker(): Promise<void> {
  isOpen = false;
  await reloadAppAsync('The image picker lost its activity');
}

/** The camera writes to this folder, and the gallery's items are copied there one by one. */
export function listPickerFiles(): string[] {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  return folder.exists ? folder.list().map((entry) => entry.uri) : [];
}

/**
 * What a picker that failed or never answered has left, beside the files that were there before it opened.
 * Expo loses its pending result when Android kills the process, or makes a new activity in the old one.
 */
export async function takeOrphanedImages(earlierFiles: string[]): Promise<string[]> {
  const pending = await ImagePicker.getPendingResultAsync().catch(console.warn);
  const left = listPickerFiles().filter((uri) => !earlierFiles.includes(uri));
  const answered = pending && 'assets' in pending ? urisOf(pending.assets) : [];
  // A file is made empty before the camera opens, and a pending result is a copy of it.
  const images = answered.length > 0 ? answered : left.filter((uri) => (new File(uri).size ?? 0) > 0);
  left.filter((uri) => !images.includes(uri)).forEach(discardTemporary);
  return images;
}

function urisOf(assets: ImagePicker.ImagePickerAsset[] | null): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}
