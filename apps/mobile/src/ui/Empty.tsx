import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { SPACE, useColours } from './theme';

/** Stands where content would be. With no glyph, it is still loading. */
export function Empty({ glyph, text, children }: { glyph?: Glyph; text: string; children?: ReactNode }): ReactNode {
  const colours = useColours();
  return (
    <View style={styles.empty}>
      {glyph ? (
        <Icon glyph={glyph} colour="outline" size={56} />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colours.quiet} />
      )}
      <Text colour="quiet" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: SPACE.l, paddingHorizontal: SPACE.xl, paddingVertical: 2 * SPACE.xl },
  text: { textAlign: 'center' },
});
