import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday, useView } from '../../phone/context';
import { useChosenDay } from '../../phone/useChosenDay';
import { nameDay } from '../../ui/format';
import { Heading } from '../../ui/ListRow';
import { MonthGrid } from '../../ui/MonthGrid';
import { SPACE } from '../../ui/theme';
import { monthOf } from '../../ui/weeks';
import { NothingInHistory } from '../tasks/NothingInHistory';
import { TaskList } from '../tasks/TaskList';
import { indexByDay } from './days';

export function CalendarTab(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [day, setDay] = useChosenDay();
  const all = useView((view) => view.allTasks());
  const tasksOn = useMemo(() => indexByDay(all), [all]);
  const hasTasks = useCallback((each: string) => tasksOn(each).length > 0, [tasksOn]);
  const header = (
    <>
      <View style={styles.grid}>
        <MonthGrid
          key={monthOf(today)}
          value={day}
          today={today}
          onChange={setDay}
          hasDot={hasTasks}
          dotLabel={t('has tasks')}
        />
      </View>
      <View style={styles.heading}>
        <Heading text={nameDay(day, today)} />
      </View>
    </>
  );
  return (
    <TaskList
      tasks={tasksOn(day)}
      selection={day}
      header={header}
      empty={<NothingInHistory glyph={CalendarDays} text={t('No tasks on this day')} />}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACE.xs },
  heading: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
