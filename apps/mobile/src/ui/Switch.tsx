import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, TARGET, useColours } from './theme';

type Props = {
  label: string;
  /** Shown in place of the label, where the words change with the state. */
  text?: string;
  checked: boolean;
  busy?: boolean;
  onChange: (checked: boolean) => void;
};

/** The whole plate is the target: the systems' own switch is too small for a glove. */
export function Switch({ label, text = label, checked, busy = false, onChange }: Props): ReactNode {
  const colours = useColours();
  const ink = checked ? 'onSign' : 'text';
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      disabled={busy}
      onPress={() => onChange(!checked)}
      style={({ pressed }) => [
        styles.plate,
        { backgroundColor: colours[checked ? 'sign' : 'surface'], borderColor: colours[checked ? 'sign' : 'outline'] },
        pressed && styles.pressed,
      ]}
    >
      <Text type="strong" colour={ink} mostScale={1.6}>
        {text}
      </Text>
      <View style={[styles.track, { borderColor: colours[ink] }, checked && styles.on]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={colours[ink]} />
        ) : (
          <View style={[styles.knob, { backgroundColor: colours[ink] }]} />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.s,
    minHeight: TARGET.other,
    paddingHorizontal: SPACE.m,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  pressed: { opacity: 0.6 },
  track: {
    width: 42,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    paddingHorizontal: 3,
    justifyContent: 'center',
    alignItems: 'flex-start',
  },
  on: { alignItems: 'flex-end' },
  knob: { width: 16, height: 16, borderRadius: 8 },
});
