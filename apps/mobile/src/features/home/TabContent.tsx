import type { LegendListRef } from '@legendapp/list/react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, type Ref, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useView } from '../../phone/context';
import { useChosenDay } from '../../phone/useChosenDay';
import { NothingInHistory } from '../tasks/NothingInHistory';
import { TaskList } from '../tasks/TaskList';
import { Calendar } from './Calendar';
import { CurrentHeader, NoTasks } from './Current';
import { indexByDay } from './days';
import type { Round } from './useRound';

export type Tab = 'current' | 'calendar';

type Props = { tab: Tab; round: Round; listRef: Ref<LegendListRef> };

/** The tabs share one list, and the month is drawn ahead and kept, so a change of tab builds almost nothing. */
export function TabContent({ tab, round, listRef }: Props): ReactNode {
  const { t } = useTranslation();
  const [day, setDay] = useChosenDay();
  const all = useDeferredValue(useView((view) => view.allTasks()));
  const hasMonth = useDeferredValue(true, false) || tab === 'calendar';
  const tasksOn = useMemo(() => indexByDay(all), [all]);
  const header = (
    <>
      {tab === 'current' && <CurrentHeader round={round} />}
      {/* An `Activity` would attach every day's handlers again each time that it shows. */}
      <View style={tab !== 'calendar' && styles.hidden}>
        {hasMonth && <Calendar day={day} onChange={setDay} tasksOn={tasksOn} />}
      </View>
    </>
  );
  return tab === 'current' ? (
    <TaskList
      ref={listRef}
      tasks={round.listed}
      header={header}
      rowsStartAt={round.next ? 500 : 200}
      empty={<NoTasks />}
    />
  ) : (
    <TaskList
      ref={listRef}
      tasks={tasksOn(day)}
      header={header}
      rowsStartAt={520}
      empty={<NothingInHistory glyph={CalendarDays} text={t('No tasks on this day')} />}
    />
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
