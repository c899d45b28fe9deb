import { TASK_STATUSES, type TaskStatus } from '@field-agent/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHere, useView } from '../../phone/context';
import { FilterChips } from '../../ui/Chip';
import { Screen } from '../../ui/Screen';
import { SPACE } from '../../ui/theme';
import { NothingInHistory } from '../tasks/NothingInHistory';
import { TaskList } from '../tasks/TaskList';
import { statusLabel } from '../tasks/wording';
import { filtered, nearestFirst, newestFirst, templateNames } from './history';

export function ServicesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('Services')} leading="menu" scroll="own">
      <Services />
    </Screen>
  );
}

function Services(): ReactNode {
  const { t } = useTranslation();
  const position = useHere();
  const all = useView((view) => view.allTasks());
  const [status, setStatus] = useState<TaskStatus | null>(null);
  const [template, setTemplate] = useState<string | null>(null);
  const [order, setOrder] = useState('time');

  // The order by distance is worked out once the screen shows, so that it is ready for a tap.
  const origin = useDeferredValue(position, null);
  const templates = useMemo(() => templateNames(all), [all]);
  const byTime = useMemo(() => newestFirst(all), [all]);
  const byDistance = useMemo(() => (origin ? nearestFirst(byTime, origin) : byTime), [byTime, origin]);
  const sorted = order === 'distance' ? byDistance : byTime;
  const tasks = useMemo(() => filtered(sorted, status, template), [sorted, status, template]);

  const header = (
    <View style={styles.filters}>
      <FilterChips
        label={t('Status')}
        options={[
          { value: null, label: t('All statuses') },
          ...TASK_STATUSES.map((value) => ({ value, label: statusLabel(t, value) })),
        ]}
        value={status}
        onChange={setStatus}
      />
      {templates.length > 0 && (
        <FilterChips
          label={t('Template')}
          options={[{ value: null, label: t('All templates') }, ...templates.map((value) => ({ value, label: value }))]}
          value={template}
          onChange={setTemplate}
        />
      )}
      {position && (
        <FilterChips
          label={t('Sort')}
          options={[
            { value: 'time', label: t('By time') },
            { value: 'distance', label: t('By distance') },
          ]}
          value={order}
          onChange={setOrder}
        />
      )}
    </View>
  );
  return (
    <TaskList
      tasks={tasks}
      header={all.length > 0 && header}
      rowsStartAt={200}
      empty={
        <NothingInHistory
          glyph={ClipboardList}
          text={
            all.length > 0
              ? t('No services match. Try another filter.')
              : t('No services yet. Every task that you get is listed here.')
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({ filters: { gap: SPACE.s, paddingBottom: SPACE.m } });
