import { router, useNavigation } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Row } from './Row';
import { Text } from './Text';
import { SPACE, useColours } from './theme';

type Props = {
  title: string;
  leading?: 'back' | 'menu';
  /** At the header's end. */
  trailing?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `own` for a screen that brings its list, `locked` while a finger draws. */
  scroll?: 'auto' | 'own' | 'locked';
  children: ReactNode;
};

export function Screen({ title, leading = 'back', trailing, footer, scroll = 'auto', children }: Props): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const navigation = useNavigation<{ openDrawer(): void }>();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colours.ground }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <Row style={styles.header}>
          {leading === 'menu' ? (
            <IconButton label={t('Menu')} glyph={Menu} onPress={() => navigation.openDrawer()} />
          ) : (
            <IconButton
              label={t('Back')}
              glyph={ArrowLeft}
              onPress={() => (router.canGoBack() ? router.back() : router.replace('/'))}
            />
          )}
          <Text role="heading" type="title" style={styles.fill}>
            {title}
          </Text>
          {trailing}
        </Row>
        {scroll === 'own' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            scrollEnabled={scroll === 'auto'}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={[styles.footer, { borderColor: colours.rule }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
  header: { gap: 0, paddingVertical: SPACE.xs, paddingEnd: SPACE.l },
  content: { padding: SPACE.l, paddingTop: SPACE.xs, gap: SPACE.l },
  footer: { padding: SPACE.l, paddingTop: SPACE.m, gap: SPACE.s, borderTopWidth: 1 },
});
