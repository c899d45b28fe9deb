import type { Task } from '@field-agent/contract';
import { hasBarcode, parcelsOf } from '@field-agent/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhone, useView } from '../../phone/context';
import { reportError } from '../../phone/errors';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Rows, RuledRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { nameOfTask } from '../tasks/wording';
import { dropScan, expectedParcels } from './scans';

export function ParcelList({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const scanned = useView((view) => view.draft(task.assignmentId).scanned) ?? [];
  const codes = expectedParcels(task, scanned);
  return (
    <Rows title={nameOfTask(task)}>
      {codes.length === 0 && <Parcel code={t('Any barcode')} isScanned={false} />}
      {codes.map((code) => (
        <Parcel key={code} code={code} isScanned={hasBarcode(scanned, code)}>
          {parcelsOf(task).length === 0 && (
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
  parcel: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.xs },
});
