import type { Task } from '@field-agent/contract';
import { dropOf } from '@field-agent/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dial, openDirections, sendSms } from '../../device/links';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { ListRow, Rows } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { WithTask } from '../tasks/WithTask';
import { addressOf } from '../tasks/wording';

export function CustomerScreen(): ReactNode {
  return <WithTask screen={Customer} />;
}

function Customer({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const stop = dropOf(task);
  const footer = stop.phone !== '' && (
    <>
      <Button label={t('Message')} glyph={MessageSquare} onPress={() => sendSms(stop.phone)} />
      <Button kind="main" label={t('Call')} glyph={Phone} onPress={() => dial(stop.phone)} />
    </>
  );
  return (
    <Screen title={t('Customer contact')} footer={footer}>
      {stop.name !== '' && <Text type="figure">{stop.name}</Text>}
      {task.withheld ? (
        <Empty glyph={EyeOff} text={t("The customer's details are no longer shown.")} />
      ) : (
        <>
          <Rows>
            {stop.phone !== '' && (
              <ListRow
                role="link"
                glyph={Phone}
                caption={t('Phone')}
                text={stop.phone}
                onPress={() => dial(stop.phone)}
              />
            )}
            <ListRow
              role="link"
              glyph={MapPin}
              caption={t('Address')}
              text={addressOf(stop)}
              onPress={() => openDirections(stop)}
            />
          </Rows>
          {stop.phone === '' && (
            <Banner
              tone="info"
              text={t('This customer gave no phone number. Ask dispatch if you need to reach them.')}
            />
          )}
        </>
      )}
    </Screen>
  );
}
