import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../phone/context';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

export function LoginEndedBanner(): ReactNode {
  const { t } = useTranslation();
  const rejected = useView((view) => view.login()?.state === 'rejected');
  return (
    rejected && (
      <Banner tone="danger" text={t('Your login has ended. You can read your tasks, and your recorded work is safe.')}>
        <Button label={t('Log in again')} onPress={() => router.push('/log-in')} />
      </Banner>
    )
  );
}
