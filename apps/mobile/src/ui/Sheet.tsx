import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Row } from './Row';
import { Text } from './Text';
import { RADIUS, SPACE, useColours } from './theme';

/** True while something more urgent has the screen. An open sheet steps aside, and comes back afterwards. */
export const Interrupted = createContext(false);

type Content = { footer?: ReactNode; children?: ReactNode };

/** A question or a choice, over the screen. It is open for as long as it is drawn. */
export function Sheet({ title, onClose, ...content }: Content & { title: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const header = (
    <Row style={styles.titleRow}>
      <Text role="heading" type="title" style={styles.title}>
        {title}
      </Text>
      <IconButton label={t('Close')} glyph={X} onPress={onClose} />
    </Row>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!use(Interrupted)}
      aria-label={title}
      onRequestClose={onClose}
    >
      <SheetFrame header={header} {...content} />
    </Modal>
  );
}

export function SheetFrame({ header, footer, children }: Content & { header: ReactNode }): ReactNode {
  const colours = useColours();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { backgroundColor: colours.scrim, paddingTop: insets.top + SPACE.s }]}
    >
      <View style={[styles.sheet, { backgroundColor: colours.ground, paddingBottom: SPACE.l + insets.bottom }]}>
        <View style={styles.part}>{header}</View>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.part}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    paddingTop: SPACE.l,
    gap: SPACE.m,
    borderTopStartRadius: RADIUS.sign,
    borderTopEndRadius: RADIUS.sign,
  },
  titleRow: { marginVertical: -SPACE.s, marginEnd: -SPACE.m },
  title: { flex: 1 },
  part: { paddingHorizontal: SPACE.l, gap: SPACE.s },
  content: { paddingHorizontal: SPACE.l, gap: SPACE.m },
});
