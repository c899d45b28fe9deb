import type { Task } from '@field-agent/contract';
import { cashDue } from '@field-agent/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColours } from '../../ui/theme';

/** The amount to collect, set into a sign like a toll notice. */
export function CashPlate({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const due = cashDue(task);
  if (!due) return null;
  return (
    <Row style={[styles.plate, { backgroundColor: colours.onSign }]}>
      <Icon glyph={Banknote} colour="onAction" size={28} />
      <Text type="address" colour="onAction">
        {t('Collect {{amount}}', { amount: formatMoney(due) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  plate: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, borderRadius: RADIUS.small },
});
