import { Camera, CameraView } from 'expo-camera';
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

/** A viewfinder. It reports a code once, however long that stays in view. */
export function QrScanner({ onScan }: { onScan: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const [state, setState] = useState<CameraState>('starting');
  const lastText = useRef('');
  useEffect(() => void startCamera().then(setState, () => setState('unavailable')), []);

  function take({ data }: { data: string }): void {
    if (data === lastText.current) return;
    lastText.current = data;
    onScan(data);
  }

  if (state === 'unavailable')
    return <Banner tone="warning" text={t('The camera did not start. Type the address instead.')} />;
  if (state === 'denied') {
    return (
      <Banner tone="warning" text={t('The camera is not allowed. You can still type the address.')}>
        <SettingsButton />
      </Banner>
    );
  }
  return (
    <View accessible role="img" aria-label={t('Camera view. Point it at the QR code.')} style={styles.finder}>
      {state === 'ready' && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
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
  target: { width: '65%', aspectRatio: 1, borderWidth: 3, borderRadius: RADIUS.sign },
});
