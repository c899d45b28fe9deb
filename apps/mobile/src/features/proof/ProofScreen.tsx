import type { Task } from '@field-agent/contract';
import { TEXT_LIMITS } from '@field-agent/domain';
import { gapsInDraft } from '@field-agent/sync';
import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useView } from '../../phone/context';
import { IconButton } from '../../ui/Button';
import { Heading } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { useTogether } from '../parcels/useTogether';
import { WithTask } from '../tasks/WithTask';
import { ClosingScreen, type Lack } from './ClosingScreen';
import { SignatureImage } from './RecordedProof';
import { SignaturePad } from './SignaturePad';
import { TaskQuestions } from './TaskQuestions';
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
  const [showsGaps, setShowsGaps] = useState(false);
  const [earlierName] = useState(editor.draft.recipientName);
  const together = useTogether(task);
  const tasks = [task, ...together.chosen];
  const gaps = useView((view) =>
    tasks.flatMap((each) => Object.keys(gapsInDraft(each, view.draft(each.assignmentId), editor.draft))).join(),
  );
  const lacks = (part: string): boolean => gaps.split(',').includes(part);
  const hasPicture = photos.length > 0 || signature !== null;

  function firstLack(): Lack | undefined {
    if (gaps.split(',').some((gap) => !['', 'photoKeys', 'signatureKey'].includes(gap)))
      return { message: t('Check the marked fields.'), part: 'beforePhotos' };
    if (lacks('photoKeys')) return { message: t('This task needs a photo.'), part: 'photos' };
    if (lacks('signatureKey')) return { message: t('This task needs a signature.'), part: 'afterPhotos' };
    return hasPicture ? undefined : { message: t('Add a photo or a signature.'), part: 'photos' };
  }

  function clearSignature(): void {
    setPad({ key: pad.key + 1, earlierSignature: null });
    editor.set('signature', null);
  }

  return (
    <ClosingScreen
      task={task}
      editor={editor}
      title={task.serviceVisit ? t('Proof of work') : t('Proof of delivery')}
      ending={{ status: 'successful', label: t('Complete'), lack: firstLack() }}
      together={together}
      onRefused={() => setShowsGaps(true)}
      beforePhotos={
        <>
          {tasks.map((each) => (
            <TaskQuestions
              key={each.assignmentId}
              task={each}
              editor={editor}
              isNamed={tasks.length > 1}
              showsGaps={showsGaps}
            />
          ))}
          {tasks.some(({ requires }) => requires?.recipientName) && (
            <TextField
              label={t("Recipient's name")}
              error={showsGaps && lacks('recipientName') ? t('Required') : undefined}
              autoCapitalize="words"
              autoCorrect={false}
              maxLength={TEXT_LIMITS.line}
              defaultValue={earlierName}
              onChangeText={(name) => editor.set('recipientName', name)}
            />
          )}
        </>
      }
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
