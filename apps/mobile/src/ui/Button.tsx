import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { type Colour, RADIUS, SPACE, TARGET, useColours } from './theme';

const KINDS = {
  main: { ground: 'action', ink: 'onAction', edge: 'onAction', height: TARGET.main, type: 'title' },
  plain: { ground: 'surface', ink: 'text', edge: 'outline', height: TARGET.other, type: 'strong' },
  danger: { ground: 'surface', ink: 'danger', edge: 'danger', height: TARGET.other, type: 'strong' },
  quiet: { ground: 'ground', ink: 'good', edge: 'ground', height: TARGET.other, type: 'strong' },
} as const satisfies Record<string, { ground: Colour; ink: Colour; edge: Colour; height: number; type: string }>;

export type ButtonProps = {
  label: string;
  /** For a screen reader, where the label leans on what stands beside it. */
  spoken?: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  glyph?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  spoken = label,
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
      aria-label={spoken}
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

type GlyphButtonProps = { label: string; glyph: Glyph; onPress: () => void };

export function IconButton({ label, glyph, onPress, outlined }: GlyphButtonProps & { outlined?: boolean }): ReactNode {
  const colours = useColours();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.icon,
        outlined && [styles.outlined, { backgroundColor: colours.surface, borderColor: colours.outline }],
        pressed && styles.dimmed,
      ]}
    >
      <Icon glyph={glyph} size={outlined ? 24 : 28} />
    </Pressable>
  );
}

/** A glyph above a word. Several share a row, and wrap when text is large. */
export function Tile({ label, glyph, onPress }: GlyphButtonProps): ReactNode {
  return <Button label={label} glyph={glyph} onPress={onPress} style={styles.tile} />;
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
  tile: { flexGrow: 1, flexDirection: 'column', gap: 2, minWidth: '30%', paddingHorizontal: SPACE.xs },
  label: { textAlign: 'center' },
  icon: { width: TARGET.other, height: TARGET.other, alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 2, borderRadius: RADIUS.control },
  dimmed: { opacity: 0.6 },
});
