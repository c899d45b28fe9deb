import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatDistance } from '../../ui/format';
import { Text } from '../../ui/Text';
import { SPACE, useColours } from '../../ui/theme';
import type { Scene, Size } from './scene';

/** Squares of a round distance, which give the sketch a scale. Streets cover them. */
export function Grid({ square: { metres, side }, size }: { square: Scene['square']; size: Size }): ReactNode {
  const colours = useColours();
  const offsets = (length: number): number[] =>
    Array.from({ length: Math.ceil(length / side) }, (_, index) => SPACE.m + index * side);
  const lines = [
    ...offsets(size.width).map((x) => `M${x} 0V${size.height}`),
    ...offsets(size.height).map((y) => `M0 ${size.height - y}H${size.width}`),
  ];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.grid]}>
      <Svg width="100%" height="100%">
        <Path d={lines.join('')} stroke={colours.good} strokeOpacity={0.14} fill="none" />
      </Svg>
      <View testID="scale" style={styles.scale}>
        <Text type="small" colour="good" mostScale={1}>
          {formatDistance(metres)}
        </Text>
        <View style={[styles.bar, { width: side, borderColor: colours.good }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { direction: 'ltr' },
  scale: { position: 'absolute', left: SPACE.m, bottom: SPACE.m - 1 },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0 },
});
