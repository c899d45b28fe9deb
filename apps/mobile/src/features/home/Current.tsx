import { totalsByCurrency } from '@field-agent/domain';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsReadOnly, useView } from '../../phone/context';
import { Banner } from '../../ui/Banner';
import { formatTotals } from '../../ui/format';
import { ListRow, Rows } from '../../ui/ListRow';
import { SPACE } from '../../ui/theme';
import { DutyBanners } from '../duty/DutyBanners';
import { AllNotices } from '../notices/Notices';
import { StopSign } from '../tasks/StopSign';
import { useOpenTask } from '../tasks/useOpenTask';
import { AcceptAllButton } from './AcceptAllButton';
import { AccountBanners } from './AccountBanners';
import { ShiftEndRow } from './Availability';
import { NoneOnceSynced } from './NoneOnceSynced';
import type { Round } from './useRound';

export function CurrentHeader({ round: { stops, next, offered } }: { round: Round }): ReactNode {
  const { t } = useTranslation();
  const readOnly = useIsReadOnly();
  const openTask = useOpenTask();
  const available = useView((view) => view.agent()?.available === true) && !readOnly;
  const fees = formatTotals(totalsByCurrency(offered.map(({ fee, currency }) => ({ amount: fee, currency }))));
  return (
    <View style={styles.header}>
      <AccountBanners />
      <AllNotices />
      {next && (
        // A screen reader reads it as text, and has the main button for opening it.
        <Pressable
          testID="next-stop"
          accessible={false}
          tabIndex={-1}
          onPress={() => openTask(next)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <StopSign task={next} named />
        </Pressable>
      )}
      {!readOnly && <DutyBanners />}
      {offered.length > 0 && (
        <Banner tone="info" text={t('Scheduled work worth {{fees}} is waiting for your answer.', { fees })}>
          {next && <AcceptAllButton kind="plain" tasks={offered} />}
        </Banner>
      )}
      {(available || stops.length > 1) && (
        <Rows>
          {stops.length > 1 && (
            <ListRow
              glyph={Route}
              text={t('All {{number}} stops on the map', { number: stops.length })}
              onPress={() => router.push('/stops')}
            />
          )}
          {available && <ShiftEndRow />}
        </Rows>
      )}
    </View>
  );
}

export function NoTasks(): ReactNode {
  const { t } = useTranslation();
  const readOnly = useIsReadOnly();
  const available = useView((view) => view.agent()?.available === true);
  if (readOnly) return null;
  return (
    <NoneOnceSynced
      glyph={Signpost}
      text={
        available
          ? t('No tasks yet. New requests will ring here.')
          : t('No tasks yet. Turn on availability to receive requests.')
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, gap: SPACE.m },
  pressed: { opacity: 0.8 },
});
