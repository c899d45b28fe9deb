import type { Task } from '@field-agent/contract';
import { isOpen, PROOF_LIMITS } from '@field-agent/domain';
import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewInstance } from 'react-native';
import { useIsReadOnly } from '../../phone/context';
import { reportError, showDone } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { goBack, Screen } from '../../ui/Screen';
import { Shield } from '../../ui/Shield';
import { StepButton } from '../../ui/StepButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { SPACE } from '../../ui/theme';
import { useScroller } from '../../ui/useScroller';
import { EndBanner } from '../notices/EndBanner';
import { LoginEndedBanner } from '../notices/LoginEndedBanner';
import { countedLabel, TogetherList } from '../parcels/TogetherList';
import type { Together } from '../parcels/useTogether';
import { useStep } from '../tasks/useStep';
import { PhotoList } from './PhotoList';
import type { DraftEditor } from './useDraft';

/** The first thing that keeps the task from ending, and the part of the form that holds it. */
export type Lack = { message: string; part: 'beforePhotos' | 'photos' | 'afterPhotos' };

type Props = {
  task: Task;
  editor: DraftEditor;
  title: string;
  ending: { status: 'successful' | 'failed'; label: string; lack: Lack | undefined };
  together?: Together;
  onRefused?: () => void;
  drawing?: boolean;
  beforePhotos?: ReactNode;
  afterPhotos?: ReactNode;
};

/** What the proof and the failure form share: a draft with photos and notes, and the step that ends the task. */
export function ClosingScreen(props: Props): ReactNode {
  const { task, editor, title, ending, together, onRefused, drawing, beforePhotos, afterPhotos } = props;
  const alongWith = together?.chosen ?? [];
  const { t } = useTranslation();
  const step = useStep();
  const readOnly = useIsReadOnly();
  const [addingPhotos, setAddingPhotos] = useState(false);
  const [refused, setRefused] = useState(false);
  // The draft lags behind the keyboard, and a field that followed it would drop letters.
  const [earlierNotes] = useState(editor.draft.notes);

  const { scrollRef, reveal } = useScroller();
  const top = useRef<ViewInstance>(null);
  const photos = useRef<ViewInstance>(null);
  const afterwards = useRef<ViewInstance>(null);

  async function end(): Promise<void> {
    await editor.saved();
    const recorded = await step({ assignmentId: task.assignmentId, alongWith }, ending.status);
    if (recorded.kind === 'refused') {
      setRefused(true);
      onRefused?.();
      return ending.lack && reveal({ beforePhotos: top, photos, afterPhotos: afterwards }[ending.lack.part].current);
    }
    router.dismissTo('/');
    if (ending.status === 'successful') showDone(t('Task completed.'));
  }

  if (readOnly || !isOpen(task.status)) {
    return <Screen title={title}>{readOnly ? <LoginEndedBanner /> : <EndBanner task={task} />}</Screen>;
  }
  const footer =
    ending.status === 'successful' && task.status !== 'delivered' ? (
      <Button
        kind="main"
        label={t('Save for later')}
        busy={addingPhotos}
        onPress={() => void editor.saved().then(goBack, reportError)}
      />
    ) : (
      <>
        {refused && ending.lack && <Banner tone="danger" text={ending.lack.message} />}
        <StepButton
          label={countedLabel(t, ending.label, alongWith)}
          busy={addingPhotos}
          onPress={() => void end().catch(reportError)}
        />
      </>
    );
  return (
    <Screen title={title} footer={footer} scroll={drawing ? 'locked' : 'auto'} scrollRef={scrollRef}>
      <View ref={top} collapsable={false} style={styles.part}>
        <Row wrap>
          <Shield code={task.serviceCode} colour="quiet" />
          <Text colour="quiet">{task.customerName}</Text>
        </Row>
        {together && <TogetherList together={together} />}
        {beforePhotos}
      </View>
      <View ref={photos} collapsable={false}>
        <PhotoList editor={editor} onBusy={setAddingPhotos} />
      </View>
      <View ref={afterwards} collapsable={false} style={styles.part}>
        {afterPhotos}
        <TextField
          label={t('Notes')}
          hint={t('{{used}} of {{most}} characters', {
            used: editor.draft.notes.length,
            most: PROOF_LIMITS.notesLength,
          })}
          multiline
          maxLength={PROOF_LIMITS.notesLength}
          defaultValue={earlierNotes}
          onChangeText={(notes) => editor.set('notes', notes)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ part: { gap: SPACE.l } });
