import { isUnread } from '@field-agent/sync';
import { useEffect } from 'react';
import { i18n } from '../../i18n';
import { usePhone, useView } from '../../phone/context';
import { announce } from '../duty/announce';

/** After a long spell offline, the helmet reads only the latest. */
const MOST_READ_ALOUD = 3;

export function useHasChat(): boolean {
  return useView((view) => view.business()?.chatEnabled === true && view.agent()?.state === 'approved');
}

export function useChatAlerts(): void {
  const { view, subscribe } = usePhone();
  const loadedLogin = useView((current) => current.hasSynced() && current.hasHistory() && current.login()?.id);

  useEffect(() => {
    if (!loadedLogin) return undefined;
    let before = view.chat();
    return subscribe(() => {
      if (view.chat() === before) return;
      const known = new Set(before.map(({ id }) => id));
      before = view.chat();
      const news = before.filter((message) => isUnread(message) && message.text && !known.has(message.id));
      const words = news.slice(-MOST_READ_ALOUD).map(({ text }) => i18n.t('Dispatch says: {{text}}', { text }));
      if (words.length > 0) announce('update', words.join('\n'));
    });
  }, [loadedLogin, view, subscribe]);
}
