import { isStep, isStuck, laneOf, type PendingAction } from '@field-agent/sync';
import { LegendList } from '@legendapp/list/react-native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsReadOnly, useToday, useView } from '../../phone/context';
import { Empty } from '../../ui/Empty';
import { formatMoment } from '../../ui/format';
import { RuledRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Shield } from '../../ui/Shield';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { LoginEndedBanner } from '../notices/LoginEndedBanner';
import { RetryButton } from './StuckBanner';
import { causeOfWait, nameOfWork } from './wording';

export function UnsentScreen(): ReactNode {
  const { t } = useTranslation();
  const unsent = useView((view) => view.unsent());
  return (
    <Screen title={t('Unsent work')} scroll="own" footer={unsent.length > 0 && <RetryButton />}>
      {unsent.length === 0 ? (
        <Empty glyph={CloudCheck} text={t('Everything has been sent.')} />
      ) : (
        <View role="list" style={styles.fill}>
          <LegendList
            data={unsent}
            keyExtractor={(action) => action.id}
            renderItem={({ item }) => <UnsentRow action={item} />}
            recycleItems={false}
            style={styles.fill}
            ListHeaderComponent={
              <View style={styles.intro}>
                <LoginEndedBanner />
                <Text colour="quiet">
                  {t('All of this is safe on this phone, and is sent by itself as soon as it can be.')}
                </Text>
              </View>
            }
          />
        </View>
      )}
    </Screen>
  );
}

function UnsentRow({ action }: { action: PendingAction }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const readOnly = useIsReadOnly();
  const reachable = useView((view) => view.isReachable());
  const name = useView((view) => nameOfWork(t, action, view));
  const behindAnother = useView(
    (view) => view.unsent().find((other) => laneOf(other) === laneOf(action))?.id !== action.id,
  );
  return (
    <RuledRow role="listitem">
      {isStep(action) && (
        <Row spread>
          <Shield code={action.payload.serviceCode} colour="quiet" />
          <Text type="small" colour="quiet">
            {formatMoment(action.payload.step.at, today)}
          </Text>
        </Row>
      )}
      <View>
        <Text type="title">{name}</Text>
        <Text colour={isStuck(action) ? 'danger' : 'quiet'}>
          {causeOfWait(t, action, { reachable, readOnly, behindAnother })}
        </Text>
        {action.attempts > 0 && (
          <Text type="small" colour="quiet">
            {t('Tries so far: {{number}}', { number: action.attempts })}
          </Text>
        )}
      </View>
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  intro: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l, gap: SPACE.m },
});
