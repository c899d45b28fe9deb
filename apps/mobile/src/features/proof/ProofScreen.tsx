import type { Task } from '@field-agent/contract';
import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Heading } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { WithTask } from '../tasks/WithTask';
import { ClosingScreen } from './ClosingScreen';
import { SignatureImage } from './RecordedProof';
import { SignaturePad } from './SignaturePad';
import { useDraft } from './useDraft';

export function ProofScreen(): ReactNode {
  return <WithTask screen={Proof} />;
}

function Proof({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const editor = useDraft(task.assignmentId);
  const { photos, signature } = editor.draft;
  const [pad, setPad] = useState({ key: 0, earlierSignature: signature });
  const [drawing, setDrawing] = useState(false);

  function clearSignature(): void {
    setPad({ key: pad.key + 1, earlierSignature: null });
    editor.set('signature', null);
  }

  return (
    <ClosingScreen
      task={task}
      editor={editor}
      title={task.serviceVisit ? t('Proof of work') : t('Proof of delivery')}
      ending={{
        status: 'successful',
        label: t('Complete'),
        lacks: photos.length === 0 && !signature,
        lackMessage: t('Add a photo or a signature.'),
      }}
      drawing={drawing}
      afterPhotos={
        <View>
          <Row spread>
            <Heading text={t('Signature')} />
            <IconButton label={t('Clear signature')} glyph={Eraser} onPress={clearSignature} />
          </Row>
          {pad.earlierSignature ? (
            <SignatureImage draft name={pad.earlierSignature} />
          ) : (
            <SignaturePad key={pad.key} onDrawing={setDrawing} onStroke={editor.sign} />
          )}
        </View>
      }
    />
  );
}
