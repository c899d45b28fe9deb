import { addDays } from '@field-agent/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { formatFullDay, formatMonth, formatWeekday } from './format';
import { Row } from './Row';
import { Text } from './Text';
import { RADIUS, TARGET, useColours } from './theme';
import { monthOf, weekOf, weeksOf } from './weeks';

type Props = {
  value: string;
  today: string;
  onChange: (day: string) => void;
  hasDot: (day: string) => boolean;
  /** What a dot means, for a screen reader. */
  dotLabel: string;
};

export function MonthGrid({ value, today, onChange, hasDot, dotLabel }: Props): ReactNode {
  const [month, setMonth] = useState(monthOf(value));
  const weeks = useMemo(() => weeksOf(month), [month]);
  return (
    <View>
      <MonthHeader month={month} onChange={setMonth} />
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) =>
            monthOf(day) === month ? (
              <Day
                key={day}
                day={day}
                chosen={day === value}
                isToday={day === today}
                dot={hasDot(day) ? dotLabel : null}
                onChange={onChange}
              />
            ) : (
              <View key={day} style={styles.day} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const MonthHeader = memo(function MonthHeader({
  month,
  onChange,
}: {
  month: string;
  onChange: (month: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row>
        <IconButton
          label={t('Month before')}
          glyph={ChevronLeft}
          onPress={() => onChange(monthOf(addDays(month, -1)))}
        />
        <Text type="title" mostScale={1.3} aria-live="polite" style={styles.centred}>
          {formatMonth(month)}
        </Text>
        <IconButton
          label={t('Month after')}
          glyph={ChevronRight}
          onPress={() => onChange(monthOf(addDays(month, 31)))}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {weekOf(month).map((day) => (
          <Text key={day} type="label" colour="quiet" mostScale={1.5} style={styles.centred}>
            {formatWeekday(day)}
          </Text>
        ))}
      </View>
    </>
  );
});

type DayProps = { day: string; chosen: boolean; isToday: boolean; dot: string | null; onChange: Props['onChange'] };

const Day = memo(function Day({ day, chosen, isToday, dot, onChange }: DayProps): ReactNode {
  const colours = useColours();
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      aria-label={dot ? `${formatFullDay(day)}, ${dot}` : formatFullDay(day)}
      onPress={() => onChange(day)}
      style={({ pressed }) => [
        styles.day,
        isToday && { borderColor: colours.good },
        (chosen || pressed) && { backgroundColor: colours[chosen ? 'sign' : 'rule'] },
      ]}
    >
      <Text type={dot ? 'strong' : 'body'} colour={chosen ? 'onSign' : 'text'} mostScale={1.5}>
        {Number(day.slice(8))}
      </Text>
      <View style={[styles.dot, dot !== null && { backgroundColor: colours[chosen ? 'onSign' : 'good'] }]} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  centred: { flex: 1, textAlign: 'center' },
  day: {
    flex: 1,
    minHeight: TARGET.other,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
