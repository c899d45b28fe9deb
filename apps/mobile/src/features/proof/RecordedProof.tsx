import type { Proof, TemplateField } from '@field-agent/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../ui/format';
import { ListRow, Rows, RuledRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { reasonLabel } from '../tasks/reasons';
import { SIGNATURE_HEIGHT } from './SignaturePad';
import { StoredImage } from './StoredImage';

export function RecordedProof({ proof, fields = [] }: { proof: Proof; fields?: TemplateField[] }): ReactNode {
  const { t } = useTranslation();
  const { failureReason, notes, signatureKey, recipientName, cash, answers = {}, answerPhotos = {} } = proof;
  const photoKeys = [...proof.photoKeys, ...Object.values(answerPhotos)];
  return (
    <Rows title={t('Proof')}>
      {failureReason !== null && <ListRow caption={t('Reason')} text={reasonLabel(t, failureReason)} />}
      {cash && (
        <ListRow caption={t('Amount paid')} text={[formatMoney(cash), cash.reason].filter(Boolean).join('\n')} />
      )}
      {recipientName ? <ListRow caption={t("Recipient's name")} text={recipientName} /> : null}
      {fields.map(({ key, label }) =>
        answers[key] ? <ListRow key={key} caption={label} text={answers[key]} /> : null,
      )}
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
