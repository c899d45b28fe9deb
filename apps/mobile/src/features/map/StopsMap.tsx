import type { Stop } from '@field-agent/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColours } from '../../ui/theme';
import { Grid } from './Grid';
import { composeScene, pinsOf } from './scene';
import { Sketch } from './Sketch';
import { Streets } from './Streets';
import { useRoute } from './useRoute';

type Props = { stops: readonly Stop[]; numbered?: boolean; height?: number };

/** An overview that holds still, so a gloved thumb scrolls the screen across it. Directions opens a map to move in. */
export function StopsMap({ stops, numbered = false, height = 200 }: Props): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const [width, setWidth] = useState(0);
  const route = useRoute(stops);
  const pins = pinsOf(stops, numbered);
  if (pins.length === 0) return null;

  const scene = composeScene(pins, route?.geometry, { width, height });
  return (
    <View
      testID="map"
      style={[styles.frame, { height, backgroundColor: colours.goodGround }]}
      // A screen that another covers measures 0 on the web.
      onLayout={({ nativeEvent: { layout } }) => setWidth((before) => layout.width || before)}
    >
      {width > 0 && (
        <>
          <Grid square={scene.square} size={{ width, height }} />
          <Streets centre={scene.centre} zoom={scene.zoom} />
          <Sketch scene={scene} label={t('Map of the stops')} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.sign, overflow: 'hidden' } });
