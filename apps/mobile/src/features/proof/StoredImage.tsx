import { filesOf, type Phone } from '@field-agent/sync';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useEffect, useState } from 'react';
import { Image, type ImageResizeMode, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { files } from '../../device/files';
import { usePhone, useView } from '../../phone/context';
import { Icon } from '../../ui/Icon';
import { RADIUS, useColours } from '../../ui/theme';

type Props = {
  /** A file on the phone, or an upload's key. */
  name: string;
  label: string;
  /** Set for a file that no queued work names yet. */
  draft?: boolean;
  resizeMode?: ImageResizeMode;
  style?: StyleProp<ViewStyle>;
};

/** A photo or signature: from the phone while it has the file, and from the server after that. */
export function StoredImage({ name, label, draft = false, resizeMode, style }: Props): ReactNode {
  const colours = useColours();
  const phone = usePhone();
  const file = useView((view) => (draft ? name : fileOnPhone(view, name)));
  const obtainable = useView((view) => file !== undefined || view.isReachable());
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    if (!obtainable) return undefined;
    let wanted = true;
    const finding = (file ? files.uriOf(file) : download(phone, name)).catch(() => null);
    void finding.then((found) => wanted && setUri(found));
    return () => {
      wanted = false;
      if (file) void finding.then((found) => found && files.release(found));
    };
  }, [phone, name, file, obtainable]);

  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, { backgroundColor: colours.rule }, style]}>
      {uri ? (
        <Image source={{ uri }} resizeMode={resizeMode} style={StyleSheet.absoluteFill} />
      ) : (
        (uri === null || !obtainable) && <Icon glyph={ImageOff} colour="quiet" />
      )}
    </View>
  );
}

function fileOnPhone(view: Phone['view'], name: string): string | undefined {
  return [...view.unsent(), ...view.sent()].flatMap((action) =>
    filesOf(action).filter((file) => file === name || action.uploadKeys[file] === name),
  )[0];
}

async function download(phone: Phone, key: string): Promise<string | null> {
  const result = await phone.call('GET /uploads/{key}', { params: { key } });
  if (result.kind !== 'ok') return null;
  const reader = new FileReader();
  await new Promise((resolve) => {
    reader.addEventListener('loadend', resolve);
    reader.readAsDataURL(result.value);
  });
  return typeof reader.result === 'string' ? reader.result : null;
}

const styles = StyleSheet.create({
  frame: {
    width: 136,
    height: 136,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
