import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './Choices';
import { Text } from './Text';
import { TARGET, useColours } from './theme';

export function Tabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const colours = useColours();
  return (
    <View role="tablist" aria-label={label} style={[styles.tabs, { borderColor: colours.rule }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.tab,
              { borderColor: chosen ? colours.good : 'transparent' },
              pressed && { backgroundColor: colours.rule },
            ]}
          >
            <Text type="strong" colour={chosen ? 'good' : 'quiet'} mostScale={1.6}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1 },
  tab: { flex: 1, minHeight: TARGET.other, alignItems: 'center', justifyContent: 'center', borderBottomWidth: 4 },
});
