import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from './theme';

/** Side by side. `spread` pushes the ends apart, and wraps when large text leaves no room. */
export function Row({ spread, wrap, style, ...props }: ViewProps & { spread?: boolean; wrap?: boolean }): ReactNode {
  return <View {...props} style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  wrap: { flexWrap: 'wrap', flexShrink: 1 },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
