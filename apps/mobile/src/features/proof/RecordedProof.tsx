import type { Proof } from '@field-agent/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow, Rows, RuledRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { reasonLabel } from '../tasks/reasons';
import { SIGNATURE_HEIGHT } from './SignaturePad';
import { StoredImage } from './StoredImage';

export function RecordedProof({ proof }: { proof: Proof }): ReactNode {
  const { t } = useTranslation();
  const { failureReason, notes, photoKeys, signatureKey } = proof;
  return (
    <Rows title={t('Proof')}>
      {failureReason !== null && <ListRow caption={t('Reason')} text={reasonLabel(t, failureReason)} />}
      {notes !== '' && <ListRow caption={t('Notes')} text={notes} />}
      {photoKeys.length > 0 && (
        <RuledRow>
          <Row wrap>
            {photoKeys.map((name, index) => (
              <StoredImage key={index} name={name} label={t('Photo {{number}}', { number: index + 1 })} />
            ))}
          </Row>
        </RuledRow>
      )}
      {signatureKey !== null && (
        <RuledRow>
          <SignatureImage name={signatureKey} />
        </RuledRow>
      )}
    </Rows>
  );
}

export function SignatureImage(props: { name: string; draft?: boolean }): ReactNode {
  const { t } = useTranslation();
  return <StoredImage {...props} label={t('Signature')} resizeMode="contain" style={styles.signature} />;
}

const styles = StyleSheet.create({ signature: { width: '100%', height: SIGNATURE_HEIGHT, backgroundColor: 'white' } });
