import type { OrderedStop } from '@field-agent/dispatch';
import type { ShownTask } from '@field-agent/sync';
import { LegendList } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useToday } from '../../phone/context';
import { Chip } from '../../ui/Chip';
import { formatDistance, formatWindow } from '../../ui/format';
import { LaneStop } from '../../ui/Lane';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Shield } from '../../ui/Shield';
import { Text } from '../../ui/Text';
import { SPACE, useColours } from '../../ui/theme';
import { StopsMap } from '../map/StopsMap';
import { addressOf, stopLabel } from '../tasks/wording';
import { NoneOnceSynced } from './NoneOnceSynced';
import { useRound } from './useRound';

export function StopsScreen(): ReactNode {
  const { t } = useTranslation();
  const { stops } = useRound();
  const metres = stops.reduce((sum, stop) => sum + (stop.metres ?? 0), 0);
  return (
    <Screen title={t('Your stops')} scroll="own">
      <LegendList
        data={stops}
        extraData={stops}
        keyExtractor={(stop) => `${stop.task.assignmentId} ${stop.kind}`}
        renderItem={({ item, index }) => <StopRow stop={item} number={index + 1} last={index === stops.length - 1} />}
        recycleItems
        style={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <StopsMap stops={stops} numbered height={260} />
            {metres > 0 && (
              <Text colour="quiet">
                {t('In the best order: {{distance}} as the crow flies.', { distance: formatDistance(metres) })}
              </Text>
            )}
          </View>
        }
        ListEmptyComponent={<NoneOnceSynced glyph={Route} text={t('No stops left. Accepted tasks appear here.')} />}
      />
    </Screen>
  );
}

function StopRow({ stop, number, last }: { stop: OrderedStop<ShownTask>; number: number; last: boolean }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const today = useToday();
  const { task } = stop;
  const label = stopLabel(t, stop, task);
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/task/${task.assignmentId}`)}
      style={({ pressed }) => [styles.stop, pressed && { backgroundColor: colours.rule }]}
    >
      <LaneStop
        last={last}
        marker={
          <Text type="label" mostScale={1.1}>
            {number}
          </Text>
        }
      >
        <Row spread>
          <Text colour="quiet">{stop.name ? t('{{label}}: {{value}}', { label, value: stop.name }) : label}</Text>
          {stop.metres !== null && <Text type="strong">{formatDistance(stop.metres)}</Text>}
        </Row>
        <Text type="title">{addressOf(stop)}</Text>
        <Row wrap>
          <Shield code={task.serviceCode} colour="quiet" />
          <Text type="small" colour="quiet">
            {formatWindow(task, today)}
          </Text>
          {stop.late && <Chip glyph={Clock} tone="warning" label={t('Likely late')} />}
        </Row>
      </LaneStop>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l, gap: SPACE.m },
  stop: { paddingHorizontal: SPACE.l },
});
