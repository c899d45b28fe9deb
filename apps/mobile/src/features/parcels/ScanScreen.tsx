import type { Task } from '@field-agent/contract';
import { BARCODE_LIMITS, isOpen, needsScan, nextStatus, parcelsOf, toWesternDigits } from '@field-agent/domain';
import { useIsFocused } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Vibration, View } from 'react-native';
import { QrScanner } from '../../device/QrScanner';
import { useIsReadOnly, usePhone, useView } from '../../phone/context';
import { reportError } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Choices } from '../../ui/Choices';
import { Empty } from '../../ui/Empty';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/Row';
import { goBack, Screen } from '../../ui/Screen';
import { StepButton } from '../../ui/StepButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { EndBanner } from '../notices/EndBanner';
import { LoginEndedBanner } from '../notices/LoginEndedBanner';
import { useStep } from '../tasks/useStep';
import { WithTask } from '../tasks/WithTask';
import { nameOfTask, stepLabel } from '../tasks/wording';
import { ParcelList } from './ParcelList';
import { countScans, keepScan } from './scans';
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
  const next = nextStatus(task.status);
  const tasks = [task, ...chosen].filter((each) => needsScan(each, next));
  const done = useView((view) => countScans(view, tasks).done);
  const all = useView((view) => countScans(view, tasks).all);
  const readOnly = useIsReadOnly();
  const isFocused = useIsFocused();
  const [typed, setTyped] = useState('');
  const [trouble, setTrouble] = useState<string>();
  const [latest, setLatest] = useState<string>();
  const [namedId, setNamedId] = useState(task.assignmentId);
  const unlisted = tasks.filter((each) => parcelsOf(each).length === 0);
  const named = unlisted.find((each) => each.assignmentId === namedId) ?? unlisted[0];
  const progress = t('{{done}} of {{all}} scanned', { done, all });
  useAnnouncement(all > 0 ? progress : undefined);

  async function take(text: string): Promise<void> {
    const code = toWesternDigits(text).trim();
    if (!code) return;
    const owner = await keepScan(phone, tasks, code, named);
    Vibration.vibrate(owner ? 60 : [0, 150, 100, 150]);
    setLatest(owner && (tasks.length > 1 ? `${code}, ${owner.serviceCode}` : code));
    setTrouble(owner ? undefined : t('{{code}} is not one of these parcels.', { code: code.slice(0, 40) }));
    if (owner && text === typed) setTyped('');
  }

  if (readOnly || !next || tasks.length === 0) {
    return (
      <Screen title={t('Scan parcels')}>
        {readOnly ? (
          <LoginEndedBanner />
        ) : isOpen(task.status) ? (
          <Empty glyph={CircleCheck} text={t('Nothing needs scanning now. Go back to the task.')} />
        ) : (
          <EndBanner task={task} />
        )}
      </Screen>
    );
  }

  const finish = async (): Promise<void> => {
    const recorded = await step({ assignmentId: task.assignmentId, alongWith: chosen }, next);
    if (recorded.kind === 'queued') goBack();
    else setTrouble(t('Scan every parcel first.'));
  };
  const footer = (
    <>
      {trouble !== undefined && <Banner tone="danger" text={trouble} />}
      <StepButton
        kind={done === all ? 'main' : 'plain'}
        label={countedLabel(t, stepLabel(t, next, task), chosen)}
        onPress={() => void finish().catch(reportError)}
      />
    </>
  );
  return (
    <Screen title={t('Scan parcels')} footer={footer}>
      <Row spread>
        <Text role="status" type="title">
          {progress}
        </Text>
        {latest !== undefined && <Chip glyph={CircleCheck} tone="good" label={latest} />}
      </Row>
      {isFocused && <QrScanner forParcels onScan={(text) => void take(text).catch(reportError)} />}
      {named && unlisted.length > 1 && (
        <Field label={t('Scanning for')}>
          <Choices
            label={t('Scanning for')}
            options={unlisted.map((each) => ({ value: each.assignmentId, label: nameOfTask(each) }))}
            value={named.assignmentId}
            onChange={setNamedId}
          />
        </Field>
      )}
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
        <ParcelList key={each.assignmentId} task={each} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, typing: { alignItems: 'flex-end' } });
