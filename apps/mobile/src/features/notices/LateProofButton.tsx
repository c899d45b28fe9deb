import type { Task } from '@field-agent/contract';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly, usePhone, useView } from '../../phone/context';
import { reportError } from '../../phone/errors';
import { Button } from '../../ui/Button';

/** For a task that dispatch ended while its proof was being taken. */
export function LateProofButton({ task: { assignmentId } }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const phone = usePhone();
  const readOnly = useIsReadOnly();
  const { photos, signature, notes, failureReason, cash } = useView((view) => view.draft(assignmentId));
  if (readOnly || ![...photos, signature, notes, failureReason, cash?.amount].some(Boolean)) return null;
  const status = failureReason && !signature && !cash ? 'failed' : 'successful';
  return (
    <Button
      label={t('Send proof to the office')}
      glyph={CloudUpload}
      onPress={() => void phone.step({ assignmentId, status, isLate: true }).catch(reportError)}
    />
  );
}
