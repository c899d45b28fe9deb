import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from './theme';

/** Side by side. `spread` pushes the ends apart, and wraps when large text leaves no room. */
export function Row({ spread = false, style, ...props }: ViewProps & { spread?: boolean }): ReactNode {
  return <View {...props} style={[styles.row, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
