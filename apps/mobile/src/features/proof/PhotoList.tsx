import { PROOF_LIMITS } from '@field-agent/domain';
import { usePathname } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Heading } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { SPACE } from '../../ui/theme';
import { PhotoButtons } from './PhotoButtons';
import { StoredImage } from './StoredImage';
import type { DraftEditor } from './useDraft';

export function PhotoList({ editor, onBusy }: { editor: DraftEditor; onBusy: (busy: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  const purpose = { assignmentId: editor.assignmentId, path: usePathname() };
  const { photos } = editor.draft;
  return (
    <View style={styles.section}>
      <Heading text={t('Photos ({{taken}} of {{most}})', { taken: photos.length, most: PROOF_LIMITS.photos })} />
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((name, index) => (
            <View key={name}>
              <StoredImage draft name={name} label={t('Photo {{number}}', { number: index + 1 })} />
              <View style={styles.remove}>
                <IconButton
                  outlined
                  label={t('Remove photo {{number}}', { number: index + 1 })}
                  glyph={Trash}
                  onPress={() => editor.removePhoto(name)}
                />
              </View>
            </View>
          ))}
        </Row>
      )}
      <PhotoButtons
        room={PROOF_LIMITS.photos - photos.length}
        purpose={purpose}
        onPicked={editor.addPhotos}
        onBusy={onBusy}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.s }, remove: { position: 'absolute', bottom: 0, end: 0 } });
