import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { type Colour, RADIUS, SPACE, TARGET, useColours } from './theme';

const KINDS = {
  main: { ground: 'action', ink: 'onAction', edge: 'onAction', height: TARGET.main, type: 'title' },
  plain: { ground: 'surface', ink: 'text', edge: 'outline', height: TARGET.other, type: 'strong' },
  danger: { ground: 'surface', ink: 'danger', edge: 'danger', height: TARGET.other, type: 'strong' },
} as const satisfies Record<string, { ground: Colour; ink: Colour; edge: Colour; height: number; type: string }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  kind = 'plain',
  glyph,
  busy = false,
  disabled = false,
  style,
}: ButtonProps): ReactNode {
  const colours = useColours();
  const { ground, ink, edge, height, type } = KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colours[ground], borderColor: colours[edge], minHeight: height },
        (pressed || disabled) && styles.dimmed,
        style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colours[ink]} /> : glyph && <Icon glyph={glyph} colour={ink} />}
      <Text type={type} colour={ink} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({ label, glyph, onPress }: { label: string; glyph: Glyph; onPress: () => void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.icon, pressed && styles.dimmed]}
    >
      <Icon glyph={glyph} size={28} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  label: { textAlign: 'center' },
  icon: { width: TARGET.other, height: TARGET.other, alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: 0.6 },
});
