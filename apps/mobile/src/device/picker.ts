import { reloadAppAsync } from 'expo';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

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
 * answers, and the module refuses to open another until the app has been reloaded. True if the app is reloading.
 */
export async function reloadIfPickerIsStuck(): Promise<boolean> {
  if (Platform.OS !== 'android' || !isOpen) return false;
  isOpen = false;
  await reloadAppAsync('The image picker lost its activity');
  return true;
}

/** What Android's picker returned to an app that had been killed meanwhile. */
export async function takeOrphanedImages(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? urisOf(result.assets) : [];
}

function urisOf(assets: ImagePicker.ImagePickerAsset[] | null): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}
