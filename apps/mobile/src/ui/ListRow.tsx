import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { type Colour, SPACE, TARGET, useColours, useIsCramped } from './theme';

/** Ruled rows from edge to edge of a screen, under an optional heading. */
export function Rows({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const colours = useColours();
  return (
    <View style={styles.section}>
      {title !== undefined && <Heading text={title} />}
      <View style={[styles.rows, { borderColor: colours.rule }]}>{children}</View>
    </View>
  );
}

export function Heading({ text }: { text: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} type="strong">
      {text}
    </Text>
  );
}

export function RuledRow({ style, ...props }: ViewProps): ReactNode {
  const colours = useColours();
  return (
    <View {...props} style={[styles.ruled, { backgroundColor: colours.surface, borderColor: colours.rule }, style]} />
  );
}

type Props = {
  glyph?: Glyph;
  caption?: string;
  text: string;
  colour?: Colour;
  /** `link` leaves the app. */
  role?: 'button' | 'link';
  onPress?: () => void;
};

export function ListRow({ glyph, caption, text, colour, role = 'button', onPress }: Props): ReactNode {
  const colours = useColours();
  const cramped = useIsCramped();
  const content = (
    <>
      {glyph && !cramped && <Icon glyph={glyph} colour={colour ?? 'good'} />}
      <View style={styles.words}>
        {caption !== undefined && (
          <Text type="small" colour="quiet">
            {caption}
          </Text>
        )}
        <Text type="strong" colour={colour}>
          {text}
        </Text>
      </View>
    </>
  );
  if (!onPress) return <RuledRow style={styles.across}>{content}</RuledRow>;
  return (
    <Pressable
      role={role}
      onPress={onPress}
      style={({ pressed }) => [
        styles.ruled,
        styles.across,
        { backgroundColor: colours[pressed ? 'rule' : 'surface'], borderColor: colours.rule },
      ]}
    >
      {content}
      <Icon glyph={ChevronRight} colour="outline" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.s },
  rows: { marginHorizontal: -SPACE.l, borderTopWidth: 1 },
  ruled: {
    minHeight: TARGET.other,
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderBottomWidth: 1,
  },
  across: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
  words: { flex: 1, gap: 2 },
});
