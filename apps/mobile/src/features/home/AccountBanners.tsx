import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly, useView } from '../../phone/context';
import { Banner } from '../../ui/Banner';
import { LoginEndedBanner } from '../notices/LoginEndedBanner';

/** Why no requests may be coming. */
export function AccountBanners(): ReactNode {
  const { t } = useTranslation();
  const agent = useView((view) => view.agent());
  const reachable = useView((view) => view.isReachable());
  if (useIsReadOnly()) return <LoginEndedBanner />;
  return (
    <>
      {agent?.state === 'pending' && (
        <Banner
          tone="info"
          text={t('Your account is waiting for approval. Requests start once the office approves you.')}
        />
      )}
      {agent?.unavailableReason === 'missed_requests' && (
        <Banner
          tone="warning"
          text={t(
            'You missed three requests in a row, so you are now unavailable. Turn availability on when you are ready.',
          )}
        />
      )}
      {!reachable && (
        <Banner tone="warning" text={t("Can't reach the office. Your work is saved on this phone and sent later.")} />
      )}
    </>
  );
}
