import type { ShownTask } from '@field-agent/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../phone/context';
import { nameDay } from '../../ui/format';
import { Heading } from '../../ui/ListRow';
import { MonthGrid } from '../../ui/MonthGrid';
import { SPACE } from '../../ui/theme';
import { monthOf } from '../../ui/weeks';

type Props = { day: string; onChange: (day: string) => void; tasksOn: (day: string) => readonly ShownTask[] };

export function Calendar({ day, onChange, tasksOn }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <View style={styles.grid}>
        <MonthGrid
          key={monthOf(today)}
          value={day}
          today={today}
          onChange={onChange}
          hasDot={(each) => tasksOn(each).length > 0}
          dotLabel={t('has tasks')}
        />
      </View>
      <View style={styles.heading}>
        <Heading text={nameDay(day, today)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACE.xs },
  heading: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
