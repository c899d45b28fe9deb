import type * as Mapbox from '@rnmapbox/maps';
import { isRunningInExpoGo } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { mapboxToken } from '../../../settings';
import type { Scene } from './scene';

let starting: Promise<typeof Mapbox> | undefined;

/** Loaded late: a build without a token never needs it, and in Expo Go it throws on import. */
async function startMapbox(token: string): Promise<typeof Mapbox> {
  const mapbox = require('@rnmapbox/maps') as typeof Mapbox;
  // Without a token Android crashes on making a map, and switching telemetry off makes one.
  await mapbox.setAccessToken(token);
  mapbox.setTelemetryEnabled(false);
  return mapbox;
}

export function Streets({ centre, zoom }: Pick<Scene, 'centre' | 'zoom'>): ReactNode {
  const dark = useColorScheme() === 'dark';
  const [mapbox, setMapbox] = useState<typeof Mapbox>();
  useEffect(() => {
    if (!mapboxToken || isRunningInExpoGo()) return;
    starting ??= startMapbox(mapboxToken);
    starting.then(setMapbox, console.warn);
  }, []);

  if (!mapbox) return null;
  const { Camera, MapView, StyleURL } = mapbox;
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
