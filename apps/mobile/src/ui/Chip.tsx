import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { type ChoiceProps, Radio } from './Choices';
import { type Glyph, Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { RADIUS, SPACE, TARGET, type Tone, useColours } from './theme';

/** A state, as a word and an icon. */
export function Chip({ glyph, tone, label }: { glyph: Glyph; tone: Tone; label: string }): ReactNode {
  const colours = useColours();
  return (
    <Row style={[styles.chip, { backgroundColor: colours[`${tone}Ground`] }]}>
      <Icon glyph={glyph} colour={tone} size={16} />
      <Text type="label" colour={tone}>
        {label}
      </Text>
    </Row>
  );
}

/** One of several, in a line that scrolls. */
export function FilterChips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.line}
    >
      {options.map((option) => (
        <FilterChip key={String(option.value)} {...option} chosen={option.value === value} onChange={onChange} />
      ))}
    </ScrollView>
  );
}

type FilterProps<Value> = { value: Value; label: string; chosen: boolean; onChange: (value: Value) => void };

function Filter<Value>({ value, label, chosen, onChange }: FilterProps<Value>): ReactNode {
  const colours = useColours();
  return (
    <Radio
      chosen={chosen}
      chosenGround="text"
      onPress={() => onChange(value)}
      style={[styles.filter, { borderColor: colours[chosen ? 'text' : 'outline'] }]}
    >
      {chosen && <Icon glyph={Check} colour="surface" size={18} />}
      <Text type="label" colour={chosen ? 'surface' : 'text'}>
        {label}
      </Text>
    </Radio>
  );
}

const FilterChip = memo(Filter) as typeof Filter;

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.small,
  },
  line: { gap: SPACE.s, paddingHorizontal: SPACE.l },
  filter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: TARGET.other,
    paddingHorizontal: SPACE.l,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
