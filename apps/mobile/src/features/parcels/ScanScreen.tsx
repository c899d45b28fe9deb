import type { Task } from '@field-agent/contract';
import {
  BARCODE_LIMITS,
  hasBarcode,
  isFullyScanned,
  isOpen,
  needsScan,
  nextStatus,
  parcelsOf,
  toWesternDigits,
} from '@field-agent/domain';
import { useIsFocused } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Vibration, View } from 'react-native';
import { QrScanner } from '../../device/QrScanner';
import { usePhone, useView } from '../../phone/context';
import { reportError } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { Field } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Rows, RuledRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { goBack, Screen } from '../../ui/Screen';
import { StepButton } from '../../ui/StepButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { SPACE } from '../../ui/theme';
import { EndBanner } from '../notices/EndBanner';
import { useStep } from '../tasks/useStep';
import { WithTask } from '../tasks/WithTask';
import { stepLabel } from '../tasks/wording';
import { dropScan, keepScan } from './scans';
import { countedLabel } from './TogetherList';
import { useTogether } from './useTogether';

export function ScanScreen(): ReactNode {
  return <WithTask screen={Scan} />;
}

function Scan({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const step = useStep();
  const { chosen } = useTogether(task);
  const tasks = [task, ...chosen];
  const isDone = useView((view) => tasks.every((each) => isFullyScanned(each, view.draft(each.assignmentId).scanned)));
  const isFocused = useIsFocused();
  const [typed, setTyped] = useState('');
  const [trouble, setTrouble] = useState<string>();
  const [namedId, setNamedId] = useState(task.assignmentId);
  const unlisted = tasks.filter((each) => parcelsOf(each).length === 0);
  const named = unlisted.find((each) => each.assignmentId === namedId) ?? unlisted[0];
  const next = nextStatus(task.status);

  async function take(text: string): Promise<void> {
    const code = toWesternDigits(text).trim();
    if (!code) return;
    const isKept = await keepScan(phone, tasks, code, named);
    Vibration.vibrate(isKept ? 60 : [0, 150, 100, 150]);
    setTrouble(isKept ? undefined : t('{{code}} is not one of these parcels.', { code: code.slice(0, 40) }));
    if (isKept && text === typed) setTyped('');
  }

  if (!next || !needsScan(task, next))
    return <Screen title={t('Scan parcels')}>{!isOpen(task.status) && <EndBanner task={task} />}</Screen>;

  const finish = async (): Promise<void> => {
    const recorded = await step({ assignmentId: task.assignmentId, alongWith: chosen }, next);
    if (recorded.kind === 'queued') goBack();
    else setTrouble(t('Scan or type the barcode of every parcel first.'));
  };
  const footer = (
    <>
      {trouble !== undefined && <Banner tone="danger" text={trouble} />}
      <StepButton
        kind={isDone ? 'main' : 'plain'}
        label={countedLabel(t, stepLabel(t, next, task), chosen)}
        onPress={() => void finish().catch(reportError)}
      />
    </>
  );
  return (
    <Screen title={t('Scan parcels')} footer={footer}>
      {named && tasks.length > 1 && (
        <Field label={t('Scanning for')}>
          <Choices
            label={t('Scanning for')}
            options={unlisted.map((each) => ({ value: each.assignmentId, label: nameOf(each) }))}
            value={named.assignmentId}
            onChange={setNamedId}
          />
        </Field>
      )}
      {isFocused && <QrScanner forParcels onScan={(text) => void take(text).catch(reportError)} />}
      <Row style={styles.typing}>
        <View style={styles.fill}>
          <TextField
            label={t('Barcode')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={BARCODE_LIMITS.length}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => void take(typed).catch(reportError)}
          />
        </View>
        <Button label={t('Add')} onPress={() => void take(typed).catch(reportError)} />
      </Row>
      {tasks.map((each) => (
        <Parcels key={each.assignmentId} task={each} />
      ))}
    </Screen>
  );
}

function nameOf({ serviceCode, customerName }: Task): string {
  return [serviceCode, customerName].filter(Boolean).join(', ');
}

function Parcels({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const scanned = useView((view) => view.draft(task.assignmentId).scanned) ?? [];
  const listed = parcelsOf(task);
  const codes = listed.length > 0 ? listed : scanned;
  return (
    <Rows title={nameOf(task)}>
      {codes.length === 0 && <Parcel code={t('Any barcode')} isScanned={false} />}
      {codes.map((code) => (
        <Parcel key={code} code={code} isScanned={hasBarcode(scanned, code)}>
          {listed.length === 0 && (
            <IconButton
              label={t('{{subject}}: Remove', { subject: code })}
              glyph={Trash}
              onPress={() => void dropScan(phone, task, code).catch(reportError)}
            />
          )}
        </Parcel>
      ))}
    </Rows>
  );
}

function Parcel({ code, isScanned, children }: { code: string; isScanned: boolean; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <RuledRow style={styles.parcel}>
      <Icon glyph={isScanned ? CircleCheck : Circle} colour={isScanned ? 'good' : 'outline'} />
      <View style={styles.fill}>
        <Text type="strong">{code}</Text>
        <Text type="small" colour={isScanned ? 'good' : 'quiet'}>
          {isScanned ? t('Scanned') : t('Not scanned yet')}
        </Text>
      </View>
      {children}
    </RuledRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  typing: { alignItems: 'flex-end' },
  parcel: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.xs },
});
