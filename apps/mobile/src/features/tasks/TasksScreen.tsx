import { LegendList } from '@legendapp/list/react-native';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useView } from '../../phone/context';
import { Banner } from '../../ui/Banner';
import { Empty } from '../../ui/Empty';
import { Screen } from '../../ui/Screen';
import { SPACE } from '../../ui/theme';
import { AvailabilityToggle } from './AvailabilityToggle';
import { TaskRow } from './TaskRow';

export function TasksScreen(): ReactNode {
  const { t } = useTranslation();
  const tasks = useView((view) => view.currentTasks());
  const awaitsApproval = useView((view) => view.agent()?.state === 'pending');
  const reachable = useView((view) => view.isReachable());
  return (
    <Screen title={t('Tasks')} leading="menu" trailing={<AvailabilityToggle />} scroll="own">
      <View style={styles.banners}>
        {awaitsApproval && (
          <Banner
            tone="info"
            text={t('Your account is waiting for approval. Requests start once the office approves you.')}
          />
        )}
        {!reachable && <Banner tone="warning" text={t('Offline. Your work is saved on this phone and sent later.')} />}
      </View>
      <LegendList
        data={tasks}
        keyExtractor={(task) => task.assignmentId}
        renderItem={({ item }) => <TaskRow task={item} />}
        recycleItems
        ListEmptyComponent={
          <Empty glyph={Signpost} text={t('No tasks yet. Turn on availability to receive requests.')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banners: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s, gap: SPACE.s } });
