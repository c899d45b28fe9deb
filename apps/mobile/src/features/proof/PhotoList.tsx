import { PROOF_LIMITS } from '@field-agent/domain';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoSource } from '../../device/picker';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE } from '../../ui/theme';
import { StoredImage } from './StoredImage';
import type { DraftEditor } from './useDraft';

export function PhotoList({
  editor,
  adding,
  onAdd,
}: {
  editor: DraftEditor;
  adding: boolean;
  onAdd: (source: PhotoSource) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { photos } = editor.draft;
  const disabled = adding || photos.length >= PROOF_LIMITS.photos;
  return (
    <View style={styles.section}>
      <Text type="strong">
        {t('Photos ({{taken}} of {{most}})', { taken: photos.length, most: PROOF_LIMITS.photos })}
      </Text>
      {editor.cameraDenied && (
        <Banner tone="warning" text={t('The camera is not allowed. You can still choose from the gallery.')} />
      )}
      {photos.map((name, index) => (
        <Row key={name}>
          <StoredImage name={name} aria-label={t('Photo {{number}}', { number: index + 1 })} style={styles.photo} />
          <IconButton
            label={t('Remove photo {{number}}', { number: index + 1 })}
            glyph={Trash}
            onPress={() => editor.change({ photos: photos.filter((other) => other !== name) })}
          />
        </Row>
      ))}
      <Row spread>
        <Button
          label={t('Camera')}
          glyph={Camera}
          disabled={disabled}
          style={styles.source}
          onPress={() => onAdd('camera')}
        />
        <Button
          label={t('Gallery')}
          glyph={Images}
          disabled={disabled}
          style={styles.source}
          onPress={() => onAdd('gallery')}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.s },
  photo: { width: 128, height: 96, borderRadius: RADIUS.small },
  source: { flexGrow: 1 },
});
