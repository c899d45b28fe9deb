import { totalsByCurrency } from '@field-agent/domain';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday, useView } from '../../phone/context';
import { useChosenDay } from '../../phone/useChosenDay';
import { formatMoney } from '../../ui/format';
import { Rows } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Sign } from '../../ui/Sign';
import { Text } from '../../ui/Text';
import { weekOf } from '../../ui/weeks';
import { NothingInHistory } from '../tasks/NothingInHistory';
import { DayPicker } from './DayPicker';
import { PayLineRow } from './PayLineRow';
import { Statements } from './Statements';
import { WeekChart } from './WeekChart';

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [day, setDay] = useChosenDay();
  const all = useView((view) => view.payLines());
  const currency = useView((view) => (view.hasHistory() ? view.business()?.currency : undefined));
  const paidDays = useMemo(() => new Set(all.map((line) => line.date)), [all]);

  const week = weekOf(day);
  const ofWeek = all.filter((line) => week.includes(line.date));
  const ofDay = ofWeek.filter((line) => line.date === day).sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  const totals = totalsByCurrency(ofDay.length === 0 && currency ? [{ currency, amount: '0' }] : ofDay);
  return (
    <Screen title={t('Earnings')} leading="menu">
      <DayPicker value={day} today={today} paidDays={paidDays} onChange={setDay} />
      {totals.length > 0 && (
        <Sign>
          <Text type="strong" colour="onSign">
            {t('Total')}
          </Text>
          {totals.map((total) => (
            <Text key={total.currency} testID="total" type="figure" colour="onSign">
              {formatMoney(total)}
            </Text>
          ))}
        </Sign>
      )}
      {totalsByCurrency(ofWeek).map((total) => (
        <WeekChart key={total.currency} week={week} total={total} lines={ofWeek} value={day} onChange={setDay} />
      ))}
      {ofDay.length > 0 ? (
        <Rows>
          {ofDay.map((line) => (
            <PayLineRow key={line.id} line={line} />
          ))}
        </Rows>
      ) : (
        <NothingInHistory glyph={Wallet} text={t('No earnings on this day')} />
      )}
      <Statements />
    </Screen>
  );
}
