import { addDays, displayMoney, localDate, totalsByCurrency } from '@field-agent/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useView } from '../../phone/context';
import { IconButton } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { formatDay, formatTime } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Sign } from '../../ui/Sign';
import { Text } from '../../ui/Text';

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useView((view) => localDate(view.serverNow(), view.agent()?.timeZone ?? 'UTC'));
  const [day, setDay] = useState(today);
  const lines = useView((view) => view.payLines()).filter((line) => line.date === day);
  return (
    <Screen title={t('Earnings')} leading="menu">
      <Row spread>
        <IconButton label={t('Day before')} glyph={ChevronLeft} onPress={() => setDay(addDays(day, -1))} />
        <Text type="title">{day === today ? t('Today') : formatDay(day)}</Text>
        <IconButton label={t('Day after')} glyph={ChevronRight} onPress={() => setDay(addDays(day, 1))} />
      </Row>
      {totalsByCurrency(lines).map((total) => (
        <Sign key={total.currency}>
          <Text colour="onSign">{t('Total')}</Text>
          <Text testID="total" type="figure" colour="onSign">
            {displayMoney(total)}
          </Text>
        </Sign>
      ))}
      {lines.map((line) => (
        <Row key={line.id} spread>
          <Text>{`${formatTime(line.at)} · ${line.serviceCode ?? line.reason}`}</Text>
          <Text type="strong">{displayMoney(line)}</Text>
        </Row>
      ))}
      {lines.length === 0 && <Empty glyph={Wallet} text={t('No earnings on this day')} />}
    </Screen>
  );
}
