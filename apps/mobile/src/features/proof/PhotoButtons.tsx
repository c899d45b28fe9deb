import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type PhotoPurpose, pickPhotos } from '../../device/photos';
import type { PhotoSource } from '../../device/picker';
import { SettingsButton } from '../../device/SettingsButton';
import { reportError } from '../../phone/errors';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';

type Props = {
  /** How many more photos fit. */
  room: number;
  /** What the photo is of, where a screen asks for several. */
  subject?: string;
  purpose?: PhotoPurpose;
  onPicked: (names: string[]) => void | Promise<void>;
  onBusy?: (busy: boolean) => void;
};

export function PhotoButtons({ room, subject, purpose, onPicked, onBusy }: Props): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState<PhotoSource>();
  const [cameraDenied, setCameraDenied] = useState(false);

  async function pick(source: PhotoSource): Promise<void> {
    setPicking(source);
    onBusy?.(true);
    try {
      const picked = await pickPhotos(source, room, purpose);
      setCameraDenied(picked.kind === 'camera_denied');
      if (picked.kind === 'picked' && picked.names.length > 0) await onPicked(picked.names);
    } catch (error) {
      reportError(error);
    }
    setPicking(undefined);
    onBusy?.(false);
  }

  const sources = [
    { source: 'camera', label: t('Camera'), glyph: Camera },
    { source: 'gallery', label: t('Gallery'), glyph: Images },
  ] as const;
  return (
    <>
      {cameraDenied && (
        <Banner tone="warning" text={t('The camera is not allowed. You can still choose from the gallery.')}>
          <SettingsButton />
        </Banner>
      )}
      <Row wrap>
        {sources.map(({ source, label, glyph }) => (
          <Button
            key={source}
            label={label}
            spoken={subject === undefined ? label : `${subject}: ${label}`}
            glyph={glyph}
            busy={picking === source}
            disabled={picking !== undefined || room <= 0}
            style={styles.source}
            onPress={() => void pick(source)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1 } });
