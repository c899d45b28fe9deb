import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { locationPermission } from '../../device/location';
import { notificationPermission } from '../../device/push';
import { useReading } from '../../device/reading';
import { SettingsButton } from '../../device/SettingsButton';
import { useView } from '../../phone/context';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { isOnDuty } from './position-reports';
import { sharingPosition } from './share-position';

/** What the phone shares, and what it is not allowed to do. No system prompt appears without a tap here. */
export function DutyBanners(): ReactNode {
  const onDuty = useView(isOnDuty);
  return (
    <>
      {onDuty && <LocationBanner />}
      <NotificationsBanner />
    </>
  );
}

function LocationBanner(): ReactNode {
  const { t } = useTranslation();
  const permission = useReading(locationPermission);
  const sharing = useReading(sharingPosition);
  switch (permission) {
    case 'undetermined':
      return (
        <Banner
          tone="info"
          text={t(
            'This app collects your location to offer you nearby tasks and to show dispatch and your customer where you are, even when the app is not in use. It stops when you are unavailable with no task under way.',
          )}
        >
          <Button label={t('Share my location')} onPress={() => void locationPermission.ask()} />
        </Banner>
      );
    case 'denied':
      return (
        <Banner
          tone="warning"
          text={t('Precise location is not allowed, so dispatch cannot see which tasks are near you.')}
        >
          <SettingsButton />
        </Banner>
      );
    case 'unavailable':
      return (
        <Banner
          tone="warning"
          text={
            Platform.OS === 'web'
              ? t('Location needs a secure (https) address. Ask your office for one.')
              : t("Location is switched off. Turn it on in the phone's settings to get tasks near you.")
          }
        />
      );
    default:
      return (
        sharing && (
          <Row>
            <Icon glyph={LocateFixed} colour="info" size={18} />
            <Text type="small" colour="info">
              {t('Dispatch can see your position')}
            </Text>
          </Row>
        )
      );
  }
}

function NotificationsBanner(): ReactNode {
  const { t } = useTranslation();
  const permission = useReading(notificationPermission);
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Banner tone="warning" text={t('Notifications are off, so requests appear only while the app is open.')}>
      {permission === 'undetermined' && (
        <Button label={t('Turn on notifications')} onPress={() => void notificationPermission.ask()} />
      )}
      {permission === 'denied' && <SettingsButton />}
      {permission === 'unavailable' && Platform.OS === 'web' && isSecureContext && (
        <Text type="small" colour="warning">
          {t("To get them, choose Add to Home Screen in the browser's Share menu, and open the app from there.")}
        </Text>
      )}
    </Banner>
  );
}
