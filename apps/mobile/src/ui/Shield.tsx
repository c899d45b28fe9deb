import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { type Colour, SPACE, useColours } from './theme';

/** A service code, worn like a road's number. */
export function Shield({ code, colour = 'text' }: { code: string; colour?: Colour }): ReactNode {
  const colours = useColours();
  return (
    <Text type="label" colour={colour} style={[styles.shield, { borderColor: colours[colour] }]}>
      {code}
    </Text>
  );
}

const styles = StyleSheet.create({
  shield: {
    // On the web, text is otherwise no narrower than its longest word.
    minWidth: 0,
    paddingHorizontal: SPACE.s,
    paddingTop: 3,
    paddingBottom: 1,
    borderWidth: 2,
    borderRadius: 3,
    borderBottomLeftRadius: 12,
    borderBottomRightRadius: 12,
  },
});
