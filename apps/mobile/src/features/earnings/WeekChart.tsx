import { formatAmount, minorUnits, type Money, type PayLine } from '@field-agent/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatDay, formatMoney, formatWeekday } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColours } from '../../ui/theme';

const TALLEST_BAR = 72;

type Props = { week: string[]; total: Money; lines: PayLine[]; value: string; onChange: (day: string) => void };

/** A week in the currency of `total`. A bar leads to its day. */
export function WeekChart({ week, total, lines, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { currency } = total;
  const bars = week.map((day) => ({
    day,
    units: lines
      .filter((line) => line.date === day && line.currency === currency)
      .reduce((sum, line) => sum + minorUnits(line), 0),
  }));
  const most = Math.max(1, ...bars.map((bar) => bar.units));
  return (
    <View>
      <Row spread>
        <Text colour="quiet">{t('Week of {{day}}', { day: formatDay(week[0] ?? value) })}</Text>
        <Text type="strong">{formatMoney(total)}</Text>
      </Row>
      <View style={styles.bars}>
        {bars.map(({ day, units }) => (
          <Pressable
            key={day}
            role="button"
            aria-label={`${formatDay(day)}: ${formatMoney({ currency, amount: formatAmount(units, currency) })}`}
            onPress={() => onChange(day)}
            style={({ pressed }) => [
              styles.column,
              (pressed || day === value) && { backgroundColor: colours.goodGround },
            ]}
          >
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  {
                    height: Math.max(2, (TALLEST_BAR * units) / most),
                    backgroundColor: colours[day === value ? 'good' : 'outline'],
                  },
                ]}
              />
            </View>
            <Text type={day === value ? 'label' : 'small'} mostScale={1.5}>
              {formatWeekday(day)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', marginTop: SPACE.s },
  column: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingTop: SPACE.s,
    paddingBottom: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  track: { height: TALLEST_BAR, width: '56%', justifyContent: 'flex-end' },
  bar: { borderRadius: 3 },
});
