import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColours } from './theme';

/** A green direction sign. What stands on it takes the colour `onSign`. */
export function Sign({ children }: { children: ReactNode }): ReactNode {
  const colours = useColours();
  return (
    <View style={[styles.plate, { backgroundColor: colours.sign }]}>
      <View style={[styles.keyline, { borderColor: colours.onSign }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { borderRadius: RADIUS.sign, padding: SPACE.xs },
  keyline: { borderRadius: RADIUS.sign - SPACE.xs, borderWidth: 2, padding: SPACE.l, gap: SPACE.s },
});
