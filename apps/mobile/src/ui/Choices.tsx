import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Colour, SPACE, TARGET, useColours } from './theme';

export type ChoiceProps<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

type RadioProps = {
  chosen: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  chosenGround: Colour;
  children: ReactNode;
};

export function Radio({ chosen, chosenGround, style, ...props }: RadioProps): ReactNode {
  const colours = useColours();
  return (
    <Pressable
      {...props}
      role="radio"
      aria-checked={chosen}
      style={({ pressed }) => [
        style,
        { backgroundColor: colours[chosen ? chosenGround : pressed ? 'rule' : 'surface'] },
      ]}
    />
  );
}

/** One of several, as ruled rows from edge to edge. */
export function Choices<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const colours = useColours();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { borderColor: colours.rule }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Radio
            key={String(option.value)}
            chosen={chosen}
            chosenGround="goodGround"
            onPress={() => onChange(option.value)}
            style={[styles.choice, { borderColor: colours.rule }]}
          >
            <Icon glyph={chosen ? CircleCheck : Circle} colour={chosen ? 'good' : 'outline'} />
            <Text type={chosen ? 'strong' : 'body'}>{option.label}</Text>
          </Radio>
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
