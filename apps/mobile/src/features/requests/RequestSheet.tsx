import type { Task } from '@field-agent/contract';
import type { Failure } from '@field-agent/contract/client';
import { canFail } from '@field-agent/domain';
import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { recentPosition } from '../../device/position';
import { usePhone } from '../../phone/context';
import { explainFailure, reportError, showDone, showError } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { SheetFrame } from '../../ui/Sheet';
import { holdSteps, StepButton } from '../../ui/StepButton';
import { describeEnd } from '../notices/EndBanner';
import { DeclineReasons } from '../tasks/ReasonPicker';
import { useStep } from '../tasks/useStep';
import { openRequests } from './open-requests';
import { RequestHeader } from './RequestHeader';
import { RequestSummary } from './RequestSummary';

export function RequestSheet({ request, waiting }: { request: Task; waiting: number }): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const step = useStep();
  const openedByPush = usePathname() === `/task/${request.id}`;
  const [accepting, startAccepting] = useTransition();
  const [trouble, setTrouble] = useState<string>();
  const [declining, setDeclining] = useState<{ reason: string }>();

  useEffect(() => {
    // The sheet may open under a thumb that was on its way to another button.
    holdSteps();
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(t('New task'));
  }, [t]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    // Back would otherwise act on the screen beneath the request.
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setDeclining(undefined);
      return true;
    });
    return () => listener.remove();
  }, []);

  /** Once the sheet has closed, only a toast can say it. */
  function tellWhyNot(failure: Failure): void {
    const latest = phone.view.task(request.assignmentId);
    const isStillOpen = openRequests(phone.view).some(({ assignmentId }) => assignmentId === request.assignmentId);
    if (isStillOpen) setTrouble(explainFailure(failure));
    else if (latest?.endedAt && latest.endReason !== 'expired') showError(describeEnd(t, latest));
    else showError(explainFailure(failure));
  }

  async function accept(): Promise<void> {
    const hasOtherWork = phone.view.currentTasks().some((task) => canFail(task.status));
    setTrouble(undefined);
    const result = await phone.acceptRequest(request, recentPosition());
    if (result.kind !== 'ok') tellWhyNot(result);
    else if (hasOtherWork) showDone(t('Added to your tasks.'));
    else if (!openedByPush) router.navigate(`/task/${request.assignmentId}`);
  }

  const footer = declining ? (
    <Row wrap>
      <Button label={t('Keep the request')} style={styles.second} onPress={() => setDeclining(undefined)} />
      <Button
        kind="main"
        label={t('Decline task')}
        style={styles.main}
        onPress={() => void step(request, 'declined', declining.reason).catch(reportError)}
      />
    </Row>
  ) : (
    <>
      {trouble !== undefined && <Banner tone="danger" text={trouble} />}
      <Row wrap>
        <Button
          label={t('Decline')}
          style={styles.second}
          disabled={accepting}
          onPress={() => setDeclining({ reason: '' })}
        />
        <StepButton
          label={t('Accept')}
          busy={accepting}
          style={styles.main}
          onPress={() => startAccepting(() => accept().catch(reportError))}
        />
      </Row>
    </>
  );
  return (
    <View role="dialog" aria-modal aria-label={t('New task')} style={StyleSheet.absoluteFill}>
      <SheetFrame header={<RequestHeader request={request} waiting={waiting} />} footer={footer}>
        {declining ? (
          <DeclineReasons onChange={(reason) => setDeclining({ reason })} />
        ) : (
          <RequestSummary request={request} />
        )}
      </SheetFrame>
    </View>
  );
}

// Side by side where they fit, which leaves a small phone room for both addresses.
const styles = StyleSheet.create({
  second: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  main: { flexGrow: 4, flexShrink: 1 },
});
