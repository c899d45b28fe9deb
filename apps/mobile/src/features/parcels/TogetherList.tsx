import type { Task } from '@field-agent/contract';
import { cashDue, nextStop } from '@field-agent/domain';
import type { TFunction } from 'i18next';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatMoney } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Rows, RuledRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Shield } from '../../ui/Shield';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import type { Together } from './useTogether';

/** A step's button says how many tasks it is for. */
export function countedLabel(t: TFunction, step: string, alongWith: Task[]): string {
  return alongWith.length > 0 ? t('{{step}} (all {{number}})', { step, number: alongWith.length + 1 }) : step;
}

export function TogetherList({ together: { others, chosen, isOn, turn, choose } }: { together: Together }): ReactNode {
  const { t } = useTranslation();
  if (others.length === 0) return null;
  return (
    <View style={styles.section}>
      <Switch
        label={t('Together with {{number}} more at this stop', { number: others.length })}
        checked={isOn}
        onChange={turn}
      />
      {isOn && (
        <Rows>
          {others.map((other) => (
            <Companion key={other.assignmentId} task={other} isChosen={chosen.includes(other)} onChange={choose} />
          ))}
        </Rows>
      )}
    </View>
  );
}

function Companion({
  task,
  isChosen,
  onChange,
}: {
  task: Task;
  isChosen: boolean;
  onChange: Together['choose'];
}): ReactNode {
  const { t } = useTranslation();
  const due = nextStop(task).kind === 'drop' && cashDue(task);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChosen}
      onPress={() => onChange(task, !isChosen)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <RuledRow style={styles.row}>
        <Icon glyph={isChosen ? SquareCheck : Square} colour={isChosen ? 'good' : 'outline'} />
        <Row wrap>
          <Shield code={task.serviceCode} />
          <Text>{task.customerName}</Text>
          {due && <Text type="strong">{t('Collect {{amount}}', { amount: formatMoney(due) })}</Text>}
        </Row>
      </RuledRow>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  pressed: { opacity: 0.6 },
});
