import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { holdSteps } from '../../ui/StepButton';
import { Tabs } from '../../ui/Tabs';
import { AcceptAllButton } from './AcceptAllButton';
import { AvailabilityToggle } from './Availability';
import { CalendarTab } from './CalendarTab';
import { CurrentTab } from './CurrentTab';
import { useRound } from './useRound';

export function TasksScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState('current');
  const round = useRound();

  function openNextStop(): void {
    // The task's step button takes this one's place.
    holdSteps();
    router.navigate(`/task/${round.next?.assignmentId}`);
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
      <Tabs
        label={t('Tasks')}
        options={[
          { value: 'current', label: t('Current') },
          { value: 'calendar', label: t('Calendar') },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'current' ? <CurrentTab round={round} /> : <CalendarTab />}
    </Screen>
  );
}
