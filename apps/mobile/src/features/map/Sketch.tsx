import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useColours } from '../../ui/theme';
import { Pin, PIN_SIZE } from './Pin';
import type { Scene } from './scene';

/** The pins and the line. They need no tiles, token or WebGL, so they show whatever becomes of the streets. */
export function Sketch({ scene: { pins, line, toScreen }, label }: { scene: Scene; label: string }): ReactNode {
  const colours = useColours();
  const points = line?.coordinates.map(toScreen).flatMap(({ x, y }) => [x, y]);
  const road = { points: points?.join(' '), fill: 'none', strokeLinejoin: 'round' } as const;
  return (
    <View accessible role="img" aria-label={label} style={[StyleSheet.absoluteFill, styles.overlay]}>
      {line && (
        <Svg width="100%" height="100%">
          <Polyline {...road} stroke={colours.onSign} strokeWidth={11} />
          <Polyline {...road} stroke={colours.sign} strokeWidth={8} testID="route" />
          <Polyline {...road} stroke={colours.onSign} strokeWidth={2} strokeDasharray="7 7" />
        </Svg>
      )}
      {pins.map((pin) => {
        const { x, y } = toScreen(pin.at);
        return (
          <View key={pin.at.join()} testID="pin" style={[styles.pin, { left: x, top: y }]}>
            <Pin pin={pin} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // East stays on the right in a right-to-left language.
  overlay: { pointerEvents: 'none', direction: 'ltr' },
  pin: { position: 'absolute', margin: -PIN_SIZE / 2 },
});
