import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { type Colour, SPACE, useColours } from './theme';

const MARKER = 32;

type Props = { marker: ReactNode; last: boolean; colour?: Colour; children: ReactNode };

/** One stop along a road: its marker, and a dashed lane marking that leads on to the next. */
export function LaneStop({ marker, last, colour = 'text', children }: Props): ReactNode {
  const ink = useColours()[colour];
  return (
    <View style={styles.stop}>
      <View>
        <View style={[styles.marker, { borderColor: ink }]}>{marker}</View>
        {!last && (
          <View aria-hidden style={styles.lane}>
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
              <Line x1="50%" x2="50%" y1={4} y2="100%" stroke={ink} strokeWidth={3} strokeDasharray="8 6" />
            </Svg>
          </View>
        )}
      </View>
      <View style={[styles.words, !last && styles.spaced]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: SPACE.m },
  marker: {
    width: MARKER,
    height: MARKER,
    borderRadius: MARKER / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lane: { flex: 1, marginBottom: SPACE.xs },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: SPACE.l },
});
