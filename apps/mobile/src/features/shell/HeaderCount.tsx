import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, TARGET, type Tone, useColours } from '../../ui/theme';

type Props = { label: string; glyph: Glyph; tone: Tone; number: number; onPress: () => void };

/** A button in the header, which is quiet until it has something to count. */
export function HeaderCount({ label, glyph, tone, number, onPress }: Props): ReactNode {
  const colours = useColours();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.plate, number > 0 && { backgroundColor: colours[`${tone}Ground`] }]}>
        <Icon glyph={glyph} colour={number > 0 ? tone : 'outline'} />
        {number > 0 && (
          <Text type="strong" colour={tone} mostScale={1.4}>
            {number}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET.other, minHeight: TARGET.other, alignItems: 'center', justifyContent: 'center' },
  plate: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, padding: SPACE.xs, borderRadius: RADIUS.small },
  pressed: { opacity: 0.6 },
});
