import { type BarcodeType, Camera, CameraView } from 'expo-camera';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../ui/Banner';
import { RADIUS, useColours } from '../ui/theme';
import { prepareQrReader } from './qr-reader';
import { SettingsButton } from './SettingsButton';

type CameraState = 'starting' | 'ready' | 'denied' | 'unavailable';

async function startCamera(): Promise<CameraState> {
  const [{ granted }] = await Promise.all([Camera.requestCameraPermissionsAsync(), prepareQrReader()]);
  return granted ? 'ready' : 'denied';
}

const OUT_OF_VIEW_AFTER = 3000;
const PARCEL_CODES: BarcodeType[] = [
  'code128',
  'code39',
  'code93',
  'codabar',
  'itf14',
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'qr',
  'datamatrix',
  'pdf417',
  'aztec',
];

type Props = { forParcels?: boolean; onScan: (text: string) => void };

/** A viewfinder. It reports a code once, however long that stays in view. */
export function QrScanner({ forParcels = false, onScan }: Props): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const [state, setState] = useState<CameraState>('starting');
  const lastSeen = useRef(new Map<string, number>());
  useEffect(() => void startCamera().then(setState, () => setState('unavailable')), []);

  function take({ data }: { data: string }): void {
    const wasInView = performance.now() - (lastSeen.current.get(data) ?? -Infinity) < OUT_OF_VIEW_AFTER;
    lastSeen.current.set(data, performance.now());
    if (!wasInView) onScan(data);
  }

  const words = forParcels
    ? {
        unavailable: t('The camera did not start. Type the barcode instead.'),
        denied: t('The camera is not allowed. You can still type the barcode.'),
        finder: t('Camera view. Point it at the barcode.'),
      }
    : {
        unavailable: t('The camera did not start. Type the address instead.'),
        denied: t('The camera is not allowed. You can still type the address.'),
        finder: t('Camera view. Point it at the QR code.'),
      };
  if (state === 'unavailable') return <Banner tone="warning" text={words.unavailable} />;
  if (state === 'denied') {
    return (
      <Banner tone="warning" text={words.denied}>
        <SettingsButton />
      </Banner>
    );
  }
  return (
    <View accessible role="img" aria-label={words.finder} style={[styles.finder, forParcels && styles.wide]}>
      {state === 'ready' && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: forParcels ? PARCEL_CODES : ['qr'] }}
          onBarcodeScanned={take}
          onMountError={() => setState('unavailable')}
        />
      )}
      <View style={[styles.target, { borderColor: colours.onSign }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  finder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.sign,
    backgroundColor: 'black',
  },
  wide: { aspectRatio: 2 },
  target: { width: '65%', height: '65%', borderWidth: 3, borderRadius: RADIUS.sign },
});
