import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';

/** Their temporary URIs. Cancelling picks none. */
export async function pickImages(source: PhotoSource, most: number): Promise<string[] | 'camera_denied'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'camera_denied';
  const { assets } =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images', cameraType: ImagePicker.CameraType.back })
      : await ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: most > 1,
          selectionLimit: most,
        });
  return urisOf(assets);
}

/** What Android's picker returned to an app that had been killed meanwhile. */
export async function takeOrphanedImages(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? urisOf(result.assets) : [];
}

function urisOf(assets: ImagePicker.ImagePickerAsset[] | null): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}
