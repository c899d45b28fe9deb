import type { LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { holdSteps } from '../../ui/StepButton';
import { Tabs } from '../../ui/Tabs';
import { useOnChange } from '../../ui/useOnChange';
import { useOpenTask } from '../tasks/useOpenTask';
import { AcceptAllButton } from './AcceptAllButton';
import { AvailabilityToggle } from './Availability';
import { type Tab, TabContent } from './TabContent';
import { useRound } from './useRound';

export function TasksScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('current');
  const round = useRound();
  const openTask = useOpenTask();
  const listRef = useRef<LegendListRef>(null);
  // After a stop is done, the sign for the next one must be in sight. Riding reorders stops, and moves nothing.
  const stopsLeft = tab === 'current' && round.stops.length;
  useOnChange(stopsLeft, () => void listRef.current?.scrollToOffset({ offset: 0, animated: false }));

  function openNextStop(): void {
    // The task's step button takes this one's place.
    holdSteps();
    if (round.next) openTask(round.next);
  }

  const mainAction = round.next ? (
    <Button kind="main" label={t('Open the next stop')} onPress={openNextStop} />
  ) : (
    round.offered.length > 0 && <AcceptAllButton kind="main" tasks={round.offered} />
  );
  return (
    <Screen
      title={t('Tasks')}
      leading="menu"
      trailing={<AvailabilityToggle />}
      scroll="own"
      footer={tab === 'current' && mainAction}
    >
      <Tabs<Tab>
        label={t('Tasks')}
        options={[
          { value: 'current', label: t('Current') },
          { value: 'calendar', label: t('Calendar') },
        ]}
        value={tab}
        onChange={setTab}
      />
      <TabContent tab={tab} round={round} listRef={listRef} />
    </Screen>
  );
}
