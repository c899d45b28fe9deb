import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { RADIUS, SPACE, type Tone, useColours } from './theme';

const GLYPHS = { good: CircleCheck, info: Info, warning: TriangleAlert, danger: OctagonX };

export function Banner({ tone, text, children }: { tone: Tone; text: string; children?: ReactNode }): ReactNode {
  const colours = useColours();
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colours[`${tone}Ground`] }]}>
      <Row style={styles.message}>
        <Icon glyph={GLYPHS[tone]} colour={tone} />
        <Text colour={tone}>{text}</Text>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.m, gap: SPACE.m, borderRadius: RADIUS.control },
  message: { gap: SPACE.m },
});
