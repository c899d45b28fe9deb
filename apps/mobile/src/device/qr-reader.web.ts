import { publicUrl } from './public-url';
import type * as Native from './qr-reader';

/** In a browser with no reader of its own, expo-camera uses this one, which would fetch its engine from a CDN. */
export const prepareQrReader: typeof Native.prepareQrReader = async () => {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: (file: string) => publicUrl(`zxing/${file}`) } });
};
