import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { type Colour, SPACE, useColours } from './theme';

/** A service code, worn like a road's number. */
export function Shield({ code, colour = 'text' }: { code: string; colour?: Colour }): ReactNode {
  const colours = useColours();
  return (
    <View style={[styles.shield, { borderColor: colours[colour] }]}>
      <Text type="label" colour={colour}>
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  shield: {
    flexShrink: 1,
    paddingHorizontal: SPACE.s,
    paddingTop: 3,
    paddingBottom: 1,
    borderWidth: 2,
    borderRadius: 3,
    borderBottomStartRadius: 12,
    borderBottomEndRadius: 12,
  },
});
