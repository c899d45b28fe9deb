import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE, TARGET, useColours } from './theme';

export type ChoiceProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** One of several, as ruled rows from edge to edge. */
export function Choices<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const colours = useColours();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { borderColor: colours.rule }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.choice,
              {
                borderColor: colours.rule,
                backgroundColor: colours[chosen ? 'goodGround' : pressed ? 'rule' : 'surface'],
              },
            ]}
          >
            <Icon glyph={chosen ? CircleCheck : Circle} colour={chosen ? 'good' : 'outline'} />
            <Text type={chosen ? 'strong' : 'body'}>{option.label}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginHorizontal: -SPACE.l, borderTopWidth: 1 },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: TARGET.other,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
  },
});
