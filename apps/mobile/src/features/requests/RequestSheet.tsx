import { displayMoney, dropOf, pickupOf, SECOND } from '@field-agent/domain';
import type { ShownTask } from '@field-agent/sync';
import { router } from 'expo-router';
import { type ReactNode, useSyncExternalStore, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { recentPosition } from '../../device/position';
import { usePhone, useView } from '../../phone/context';
import { reportError, showError } from '../../phone/errors';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { StepButton } from '../../ui/StepButton';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColours } from '../../ui/theme';
import { StopSign } from '../tasks/StopSign';

export function RequestSheet(): ReactNode {
  const request = useView((view) =>
    view.currentTasks().find((task) => task.kind === 'on_demand' && task.status === 'assigned'),
  );
  return request && <Request key={request.assignmentId} request={request} />;
}

function tick(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND / 4);
  return () => clearInterval(timer);
}

function Request({ request }: { request: ShownTask }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const phone = usePhone();
  const [accepting, startAccepting] = useTransition();
  const secondsLeft = useSyncExternalStore(tick, () =>
    Math.ceil((Date.parse(request.requestExpiresAt ?? '') - phone.view.serverNow()) / SECOND),
  );

  async function accept(): Promise<void> {
    const result = await phone.acceptRequest(request, recentPosition());
    if (result.kind === 'ok') router.navigate(`/task/${request.assignmentId}`);
    else showError(result.kind === 'refused' ? t('This request has expired.') : t('No connection. Try again.'));
  }

  const pickup = pickupOf(request);
  return (
    <Modal transparent animationType="slide" visible={secondsLeft > 0} aria-label={t('New task')}>
      <View style={[styles.backdrop, { paddingTop: insets.top }]}>
        <View style={[styles.sheet, { backgroundColor: colours.ground, paddingBottom: SPACE.l + insets.bottom }]}>
          <Row spread>
            <Text type="figure">{displayMoney({ amount: request.fee, currency: request.currency })}</Text>
            <Text role="timer" type="title">
              {t('{{seconds}} s', { seconds: secondsLeft })}
            </Text>
          </Row>
          <ScrollView contentContainerStyle={styles.stops}>
            {pickup && <StopSign stop={pickup} />}
            <StopSign stop={dropOf(request)} />
          </ScrollView>
          <Button
            label={t('Decline')}
            disabled={accepting}
            onPress={() =>
              void phone.step({ assignmentId: request.assignmentId, status: 'declined' }).catch(reportError)
            }
          />
          <StepButton
            label={t('Accept')}
            busy={accepting}
            onPress={() => startAccepting(() => accept().catch(reportError))}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: '#000000A0' },
  sheet: {
    flexShrink: 1,
    padding: SPACE.l,
    gap: SPACE.m,
    borderTopStartRadius: RADIUS.sign,
    borderTopEndRadius: RADIUS.sign,
  },
  stops: { gap: SPACE.s },
});
