import type { ShownCashEntry } from '@field-agent/sync';
import { LegendList } from '@legendapp/list/react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday, useView } from '../../phone/context';
import { Chip } from '../../ui/Chip';
import { formatMoment, formatMoney } from '../../ui/format';
import { RuledRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Shield } from '../../ui/Shield';
import { Sign } from '../../ui/Sign';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { NothingInHistory } from '../tasks/NothingInHistory';

export function CashScreen(): ReactNode {
  const { t } = useTranslation();
  const { entries, held } = useView((view) => view.cash());
  const isLoaded = useView((view) => view.hasHistory());
  const balance = (
    <View style={styles.balance}>
      <Sign>
        <Text type="strong" colour="onSign">
          {t('Cash that you hold')}
        </Text>
        {held.map((total) => (
          <Text key={total.currency} testID="cash-held" type="figure" colour="onSign">
            {formatMoney(total)}
          </Text>
        ))}
      </Sign>
      <Text colour="quiet">{t('Hand it in at the office. It is not part of your earnings.')}</Text>
    </View>
  );
  return (
    <Screen title={t('Cash')} leading="menu" scroll="own">
      {isLoaded && entries.length > 0 ? (
        <LegendList
          data={entries}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => <CashRow entry={item} />}
          recycleItems
          maintainVisibleContentPosition={false}
          ListHeaderComponent={balance}
          style={styles.list}
        />
      ) : (
        <NothingInHistory glyph={Banknote} text={t('Cash that you collect shows here.')} />
      )}
    </Screen>
  );
}

function CashRow({ entry }: { entry: ShownCashEntry }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { kind, serviceCode, currency, balance, note, at, unsent } = entry;
  return (
    <RuledRow>
      <Row spread>
        <Row wrap>
          {serviceCode !== null && <Shield code={serviceCode} />}
          {kind === 'handed_in' && <Chip glyph={HandCoins} tone="good" label={t('Handed in')} />}
          {unsent === true && <Chip glyph={CloudUpload} tone="warning" label={t('Pending sync')} />}
        </Row>
        <Text type="title">{formatMoney(entry)}</Text>
      </Row>
      {note !== '' && <Text>{note}</Text>}
      <Row spread>
        <Text type="small" colour="quiet">
          {formatMoment(at, today)}
        </Text>
        <Text type="small" colour="quiet">
          {t('Balance: {{amount}}', { amount: formatMoney({ amount: balance, currency }) })}
        </Text>
      </Row>
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  balance: { padding: SPACE.l, paddingTop: SPACE.xs, gap: SPACE.m },
});
