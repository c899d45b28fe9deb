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
import { useAnnouncement } from './useAnnouncement';

const GLYPHS = { good: CircleCheck, info: Info, warning: TriangleAlert, danger: OctagonX };

type Props = { tone: Tone; title?: string; text: string; children?: ReactNode };

export function Banner({ tone, title, text, children }: Props): ReactNode {
  const colours = useColours();
  useAnnouncement(tone === 'danger' ? text : undefined);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colours[`${tone}Ground`] }]}>
      <Row style={styles.message}>
        <Icon glyph={GLYPHS[tone]} colour={tone} />
        <View style={styles.words}>
          {title !== undefined && (
            <Text type="strong" colour={tone}>
              {title}
            </Text>
          )}
          <Text colour={tone}>{text}</Text>
        </View>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.m, gap: SPACE.m, borderRadius: RADIUS.control },
  message: { gap: SPACE.m, alignItems: 'flex-start' },
  words: { flex: 1, paddingTop: 2 },
});
