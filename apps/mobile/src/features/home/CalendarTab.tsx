import type { ShownTask } from '@field-agent/sync';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday, useView } from '../../phone/context';
import { dayOf, nameDay } from '../../ui/format';
import { Heading } from '../../ui/ListRow';
import { MonthGrid } from '../../ui/MonthGrid';
import { SPACE } from '../../ui/theme';
import { earliestFirst } from '../tasks/facts';
import { NothingInHistory } from '../tasks/NothingInHistory';
import { TaskList } from '../tasks/TaskList';

export function CalendarTab(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [day, setDay] = useState(today);
  const all = useView((view) => view.allTasks());
  const byDay = useMemo(() => groupByDay(all), [all]);
  const tasks = useMemo(() => [...(byDay.get(day) ?? [])].sort(earliestFirst), [byDay, day]);
  const header = (
    <>
      <View style={styles.grid}>
        <MonthGrid
          value={day}
          today={today}
          onChange={setDay}
          hasDot={(each) => byDay.has(each)}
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
      tasks={tasks}
      header={header}
      empty={<NothingInHistory glyph={CalendarDays} text={t('No tasks on this day')} />}
    />
  );
}

/** A request that the agent turned down was never part of their day. */
function groupByDay(tasks: readonly ShownTask[]): Map<string, ShownTask[]> {
  const byDay = new Map<string, ShownTask[]>();
  for (const task of tasks) {
    if (task.status === 'declined') continue;
    const day = dayOf(task.scheduledStart);
    const others = byDay.get(day);
    if (others) others.push(task);
    else byDay.set(day, [task]);
  }
  return byDay;
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACE.xs },
  heading: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
