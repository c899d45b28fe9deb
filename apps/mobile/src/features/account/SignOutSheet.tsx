import { type ReactNode, useEffect, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhone, useView } from '../../phone/context';
import { reportError } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { codeOf, nameOfWork } from '../unsent/wording';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const unsent = useView((view) => view.unsent());
  const [leaving, startLeaving] = useTransition();
  const hasUnsent = unsent.length > 0;
  useEffect(() => {
    if (hasUnsent) phone.resume();
  }, [hasUnsent, phone]);

  const latestByCode = new Map(unsent.map((action) => [codeOf(action), action]));
  const footer = (
    <>
      <Button label={t('Stay signed in')} onPress={onClose} />
      <Button
        kind="main"
        label={t('Sign out')}
        busy={leaving}
        onPress={() => startLeaving(() => phone.signOut().catch(reportError))}
      />
    </>
  );
  return (
    <Sheet title={t('Sign out?')} onClose={onClose} footer={footer}>
      <Text>{t('You become unavailable, and your tasks are cleared from this phone.')}</Text>
      {hasUnsent && (
        <Banner
          tone="warning"
          title={t('Unsent work: {{number}}', { number: unsent.length })}
          text={t(
            'It stays on this phone, and is sent when the app is open and online. Keep the app installed until then.',
          )}
        >
          {[...latestByCode].map(([code, action]) => (
            <Text key={code} type="strong">
              {[code, nameOfWork(t, action, phone.view)].filter(Boolean).join(': ')}
            </Text>
          ))}
        </Banner>
      )}
    </Sheet>
  );
}
