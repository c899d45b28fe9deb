import { PROOF_LIMITS } from '@field-agent/domain';
import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactNode, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { reportError } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { StepButton } from '../../ui/StepButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useTask } from '../tasks/useTask';
import { PhotoList } from './PhotoList';
import { SIGNATURE_HEIGHT, SignaturePad } from './SignaturePad';
import { StoredImage } from './StoredImage';
import { useDraft } from './useDraft';

export function ProofScreen(): ReactNode {
  const { t } = useTranslation();
  const { assignmentId, step } = useTask();
  const editor = useDraft(assignmentId);
  const [pad, setPad] = useState({ key: 0, earlierSignature: editor.draft.signature });
  const [drawing, setDrawing] = useState(false);
  const [adding, startAdding] = useTransition();
  const [error, setError] = useState<string>();

  async function complete(): Promise<void> {
    await editor.saved();
    const recorded = await step('successful');
    if (recorded.kind === 'queued') router.dismissTo('/');
    else
      setError(
        recorded.code === 'proof_required'
          ? t('Add a photo or a signature.')
          : t('This task can no longer be completed.'),
      );
  }

  function clearSignature(): void {
    setPad({ key: pad.key + 1, earlierSignature: null });
    editor.change({ signature: null });
  }

  const footer = (
    <>
      {error && <Banner tone="danger" text={error} />}
      <StepButton label={t('Complete')} busy={adding} onPress={() => void complete().catch(reportError)} />
    </>
  );
  return (
    <Screen title={t('Proof of delivery')} footer={footer} scroll={drawing ? 'locked' : 'auto'}>
      <PhotoList
        editor={editor}
        adding={adding}
        onAdd={(source) => startAdding(() => editor.addPhotos(source).catch(reportError))}
      />
      <View>
        <Row spread>
          <Text type="strong">{t('Signature')}</Text>
          <IconButton label={t('Clear signature')} glyph={Eraser} onPress={clearSignature} />
        </Row>
        {pad.earlierSignature ? (
          <StoredImage
            name={pad.earlierSignature}
            aria-label={t('Signature')}
            resizeMode="contain"
            style={styles.signature}
          />
        ) : (
          <SignaturePad key={pad.key} onDrawing={setDrawing} onStroke={editor.sign} />
        )}
      </View>
      <TextField
        label={t('Notes')}
        multiline
        maxLength={PROOF_LIMITS.notesLength}
        defaultValue={editor.draft.notes}
        onChangeText={(notes) => editor.change({ notes })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ signature: { height: SIGNATURE_HEIGHT } });
