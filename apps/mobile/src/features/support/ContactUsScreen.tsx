import Globe from 'lucide-react-native/icons/globe';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dial, openDirections, openWebsite, sendMail } from '../../device/links';
import { useView } from '../../phone/context';
import { Empty } from '../../ui/Empty';
import { ListRow, Rows } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function ContactUsScreen(): ReactNode {
  const { t } = useTranslation();
  const business = useView((view) => view.business());
  const { phone = '', email = '', address = '', website = '' } = business?.support ?? {};
  const ways = [
    { glyph: Phone, caption: t('Phone'), text: phone, onPress: () => dial(phone) },
    { glyph: Mail, caption: t('Email'), text: email, onPress: () => sendMail(email) },
    { glyph: MapPin, caption: t('Address'), text: address, onPress: () => openDirections({ address, point: null }) },
    { glyph: Globe, caption: t('Website'), text: website, onPress: () => openWebsite(website) },
  ].filter((way) => way.text !== '');
  return (
    <Screen title={t('Contact us')} leading="menu">
      {Boolean(business?.name) && <Text type="figure">{business?.name}</Text>}
      {ways.length > 0 ? (
        <Rows>
          {ways.map((way) => (
            <ListRow key={way.caption} role="link" {...way} />
          ))}
        </Rows>
      ) : (
        <Empty
          glyph={LifeBuoy}
          text={
            business
              ? t('The office has not published its contact details yet.')
              : t('The contact details will load once the office can be reached.')
          }
        />
      )}
    </Screen>
  );
}
