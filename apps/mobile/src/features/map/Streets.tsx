import { Camera, MapView, setAccessToken, setTelemetryEnabled, StyleURL } from '@rnmapbox/maps';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { mapboxToken } from '../../../settings';
import type { Scene } from './scene';

let starting: Promise<void> | undefined;

export function Streets({ centre, zoom }: Pick<Scene, 'centre' | 'zoom'>): ReactNode {
  const dark = useColorScheme() === 'dark';
  const [started, setStarted] = useState(false);
  useEffect(() => {
    if (!mapboxToken) return;
    // Without a token Android crashes on making a map, and switching telemetry off makes one.
    starting ??= setAccessToken(mapboxToken).then(() => setTelemetryEnabled(false));
    starting.then(() => setStarted(true), console.warn);
  }, []);

  if (!started) return null;
  const camera = { centerCoordinate: centre, zoomLevel: zoom };
  return (
    <MapView
      testID="streets"
      style={StyleSheet.absoluteFill}
      styleURL={dark ? StyleURL.Dark : StyleURL.Street}
      projection="mercator"
      // Android cannot round a surface view's corners.
      surfaceView={false}
      scaleBarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      <Camera defaultSettings={camera} {...camera} animationMode="none" animationDuration={0} />
    </MapView>
  );
}
