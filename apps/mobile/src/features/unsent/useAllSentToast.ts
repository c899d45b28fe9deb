import { SECOND } from '@field-agent/domain';
import { useEffect } from 'react';
import { i18n } from '../../i18n';
import { usePhone } from '../../phone/context';
import { showDone } from '../../phone/errors';

const WORTH_MENTIONING_AFTER = 10 * SECOND;

/** Says so when work that had to wait has gone out. A step that goes out at once needs no word. */
export function useAllSentToast(): void {
  const { subscribe, view } = usePhone();
  useEffect(() => {
    let waitingSince: number | undefined;
    return subscribe(() => {
      if (view.unsent().length > 0) {
        waitingSince ??= performance.now();
        return;
      }
      const waited = performance.now() - (waitingSince ?? Infinity);
      if (view.login() && waited > WORTH_MENTIONING_AFTER) showDone(i18n.t('Your work has been sent.'));
      waitingSince = undefined;
    });
  }, [subscribe, view]);
}
