import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhone } from '../../phone/context';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

export function StuckBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner tone="danger" text={t('Sending keeps failing. Your work is safe on this phone.')}>
      <RetryButton />
    </Banner>
  );
}

export function RetryButton(): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const [trying, startTrying] = useTransition();

  function retry(): void {
    phone.resume();
    startTrying(() => phone.sync());
  }

  return <Button label={t('Retry')} glyph={RefreshCw} busy={trying} onPress={retry} />;
}
