import type { ProblemCode } from '@field-agent/contract';
import type { Failure } from '@field-agent/contract/client';
import { NewerQueueError, StorageError } from '@field-agent/sync';
import { toast } from '../device/toast';
import { i18n } from '../i18n';

export function showDone(title: string): void {
  toast('done', title);
}

export function showError(title: string): void {
  toast('error', title);
}

export function reportError(error: unknown): void {
  console.warn(error);
  if (error instanceof NewerQueueError) showError(i18n.t('Not saved. Update the app.'));
  else if (error instanceof StorageError) showError(i18n.t('Not saved. Free some storage.'));
  else showError(i18n.t('That did not work. Try again.'));
}

export function explainSignInFailure(failure: Failure): string {
  const isAnswered = failure.kind === 'refused' && failure.problem.status < 500;
  return isAnswered ? explainFailure(failure) : i18n.t("Can't reach sign-in, try again");
}

/** Why a call failed, in the agent's words. */
export function explainFailure(failure: Failure): string {
  return explainCause(failure.kind === 'refused' ? failure.problem.code : failure.cause);
}

export function explainCause(cause: ProblemCode | Extract<Failure, { kind: 'unreachable' }>['cause']): string {
  switch (cause) {
    case 'no_reply':
      return i18n.t('No connection. Try again.');
    case 'portal':
      return i18n.t('This Wi-Fi wants you to sign in. Do that, or turn it off.');
    case 'gateway':
    case 'unavailable':
    case 'internal_error':
      return i18n.t('The server is down or busy.');
    case 'storage_full':
      return i18n.t("The server's disk is full. Tell the office.");
    case 'request_expired':
      return i18n.t('This request has expired.');
    case 'wrong_credentials':
      return i18n.t('Wrong email/number or password');
    case 'account_exists':
      return i18n.t('Account already exists, log in instead');
    case 'wrong_code':
      return i18n.t('This code is wrong or has expired.');
    case 'invite_expired':
      return i18n.t('Your invite has expired. Ask the office for a new one.');
    case 'channel_not_set_up':
      return i18n.t('No code can be sent there. Ask the office to change it for you.');
    case 'task_under_way':
      return i18n.t('Finish the task that you have started first.');
    case 'cash_held':
      return i18n.t('Hand in the cash that you hold first.');
    case 'rate_limited':
      return i18n.t('Too many tries. Wait a moment.');
    case 'invalid_fields':
      return i18n.t('Something that you entered is not valid. Check it and try again.');
    case 'unauthenticated':
    case 'login_ended':
      return i18n.t('Your login has ended. Log in again.');
    case 'agent_deactivated':
      return i18n.t('The office has deactivated this account.');
    default:
      return i18n.t('The server refused it ({{code}}). Tell the office.', { code: cause });
  }
}
