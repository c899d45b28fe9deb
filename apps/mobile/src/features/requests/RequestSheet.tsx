import type { Task } from '@field-agent/contract';
import { canFail } from '@field-agent/domain';
import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { recentPosition } from '../../device/position';
import { usePhone } from '../../phone/context';
import { reportError, showDone, showError } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { SheetFrame } from '../../ui/Sheet';
import { holdSteps, StepButton } from '../../ui/StepButton';
import { DeclineReasons } from '../tasks/ReasonPicker';
import { useStep } from '../tasks/useStep';
import { RequestHeader } from './RequestHeader';
import { RequestSummary } from './RequestSummary';

export function RequestSheet({ request, waiting }: { request: Task; waiting: number }): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const step = useStep();
  const openedByPush = usePathname() === `/task/${request.id}`;
  const [accepting, startAccepting] = useTransition();
  const [unreachable, setUnreachable] = useState(false);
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

  async function accept(): Promise<void> {
    const hasOtherWork = phone.view.currentTasks().some((task) => canFail(task.status));
    const result = await phone.acceptRequest(request, recentPosition());
    if (result.kind === 'refused' && result.problem.status < 429) showError(t('This request has expired.'));
    else if (result.kind !== 'ok') setUnreachable(true);
    else if (hasOtherWork) showDone(t('Added to your tasks.'));
    else if (!openedByPush) router.navigate(`/task/${request.assignmentId}`);
  }

  const footer = declining ? (
    <>
      <Button label={t('Keep the request')} onPress={() => setDeclining(undefined)} />
      <Button
        kind="main"
        label={t('Decline task')}
        onPress={() => void step(request, 'declined', declining.reason).catch(reportError)}
      />
    </>
  ) : (
    <>
      {unreachable && <Banner tone="danger" text={t('No connection. Try again.')} />}
      <Button label={t('Decline')} disabled={accepting} onPress={() => setDeclining({ reason: '' })} />
      <StepButton
        label={t('Accept')}
        busy={accepting}
        onPress={() => startAccepting(() => accept().catch(reportError))}
      />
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
