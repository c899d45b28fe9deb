import { useEffect, useRef } from 'react';
import { useReading } from '../../device/reading';
import { language } from '../../i18n';
import { usePhone, useView } from '../../phone/context';

/** Tells the server which language to push in. Only once, or two phones of one agent would overrule each other for ever. */
export function LanguageReport(): null {
  const { call, view } = usePhone();
  const current = useReading(language);
  const loginId = useView(() => view.isReachable() && view.agent()?.mustChangePassword === false && view.login()?.id);
  const told = useRef('');
  useEffect(() => {
    const news = `${loginId} ${current}`;
    if (!loginId || told.current === news) return;
    if (!told.current && view.agent()?.language === current) return;
    void call('PATCH /me', { body: { language: current } }).then(
      ({ kind }) => (told.current = kind === 'ok' ? news : ''),
    );
  }, [call, view, loginId, current]);
  return null;
}
