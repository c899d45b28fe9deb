import type { LegendListRef } from '@legendapp/list/react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Activity, type ReactNode, type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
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

/** The tabs share one list, and the month is drawn ahead in idle time, so a change of tab builds almost nothing. */
export function TabContent({ tab, round, listRef }: Props): ReactNode {
  const { t } = useTranslation();
  const [day, setDay] = useChosenDay();
  const all = useView((view) => view.allTasks());
  const tasksOn = useMemo(() => indexByDay(all), [all]);
  const header = (
    <>
      {tab === 'current' && <CurrentHeader round={round} />}
      <Activity mode={tab === 'calendar' ? 'visible' : 'hidden'}>
        <Calendar day={day} onChange={setDay} tasksOn={tasksOn} />
      </Activity>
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
