import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday, useView } from '../../phone/context';
import { Chip } from '../../ui/Chip';
import { dayOf, formatDate, formatTotals } from '../../ui/format';
import { ListRow, Rows, RuledRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const PAGE = 6;

export function Statements(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [shown, setShown] = useState(PAGE);
  const statements = [...useView((view) => view.statements())].sort(
    (a, b) => Date.parse(b.closedAt) - Date.parse(a.closedAt),
  );
  if (statements.length === 0) return null;
  return (
    <Rows title={t('Pay statements')}>
      {statements.slice(0, shown).map(({ id, lastDay, totals, paidAt }) => (
        <RuledRow key={id} testID="statement">
          <Row spread>
            <Text>{t('Up to {{day}}', { day: formatDate(lastDay, today) })}</Text>
            <Text type="title">{formatTotals(totals)}</Text>
          </Row>
          <Row>
            {paidAt === null ? (
              <Chip glyph={Clock} tone="info" label={t('Closed, not paid yet')} />
            ) : (
              <Chip
                glyph={CheckCheck}
                tone="good"
                label={t('Paid on {{day}}', { day: formatDate(dayOf(paidAt), today) })}
              />
            )}
          </Row>
        </RuledRow>
      ))}
      {statements.length > shown && <ListRow text={t('Earlier statements')} onPress={() => setShown(shown + PAGE)} />}
    </Rows>
  );
}
