import type { Phone, ShownTask } from '@field-agent/sync';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhone, useView } from '../../phone/context';
import { Empty } from '../../ui/Empty';
import { Screen } from '../../ui/Screen';

/** Draws `screen` for the assignment that the route names. A push names the task instead, and may outrun the sync. */
export function WithTask({ screen: Found }: { screen: ComponentType<{ task: ShownTask }> }): ReactNode {
  const { assignmentId: id } = useLocalSearchParams<{ assignmentId: string }>();
  const task = useView((view) => view.task(id) ?? newestAssignment(view, id));
  return task ? <Found key={task.assignmentId} task={task} /> : <Missing key={id} />;
}

function newestAssignment(view: Phone['view'], taskId: string): ShownTask | undefined {
  const isWanted = (task: ShownTask): boolean => task.id === taskId;
  return (
    view.currentTasks().find(isWanted) ??
    view
      .allTasks()
      .filter(isWanted)
      .sort((a, b) => b.version - a.version)[0]
  );
}

function Missing(): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const reachable = useView((view) => view.isReachable());
  const hasHistory = useView((view) => view.hasHistory());
  const [asked, setAsked] = useState(false);
  useEffect(() => void phone.sync().then(() => setAsked(true)), [phone]);
  return (
    <Screen title={t('Task')}>
      {asked && hasHistory ? (
        <Empty
          glyph={SearchX}
          text={
            reachable ? t('This task is not on this phone.') : t('This task will load once the office can be reached.')
          }
        />
      ) : (
        <Empty text={t('Loading the task…')} />
      )}
    </Screen>
  );
}
