import { filesOf, isStep, type PendingAction, type Phone } from '@field-agent/sync';
import type { TFunction } from 'i18next';
import { explainCause } from '../../phone/errors';
import { statusLabel } from '../tasks/wording';

/** Empty for what is no step. */
export function codeOf(action: PendingAction): string {
  return isStep(action) ? action.payload.serviceCode : '';
}

export function nameOfWork(t: TFunction, action: PendingAction, view: Phone['view']): string {
  if (!isStep(action)) return action.kind === 'profile' ? t('Profile change') : t('Message to dispatch');
  const { status, assignmentId } = action.payload.step;
  const step = statusLabel(t, status, view.task(assignmentId)?.serviceVisit);
  return filesOf(action).length > 0 ? t('{{step}}, with proof', { step }) : step;
}

type Circumstances = { reachable: boolean; readOnly: boolean; behindAnother: boolean };

export function causeOfWait(
  t: TFunction,
  action: PendingAction,
  { reachable, readOnly, behindAnother }: Circumstances,
): string {
  if (readOnly && !isStep(action)) return t('Waiting for you to log in again.');
  switch (action.lastFailure) {
    case null:
      if (!reachable) return t('Waiting for a connection.');
      return behindAnother ? t('Waiting for the step before it.') : t('Sending…');
    case 'earlier_step_missing':
      return t('Waiting for the step before it.');
    case 'no_reply':
      return t('The server did not answer.');
    case 'rate_limited':
      return explainCause('unavailable');
    default:
      return explainCause(action.lastFailure);
  }
}
