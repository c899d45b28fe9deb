import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';

/** The size is 0 where it is not known. */
export type PickedImage = { uri: string; width: number; height: number };

/** Cancelling picks none. */
export async function pickImages(source: PhotoSource, most: number): Promise<PickedImage[] | 'camera_denied'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'camera_denied';
  const { assets } =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images', cameraType: ImagePicker.CameraType.back })
      : await ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: most > 1,
          selectionLimit: most,
        });
  return assets ?? [];
}

/** What Android's picker returned to an app that had been killed meanwhile. */
export async function takeOrphanedImages(): Promise<PickedImage[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []) : [];
}
