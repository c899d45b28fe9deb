import { router, useNavigation } from 'expo-router';
import { CommonActions, DrawerActions } from 'expo-router/react-navigation';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import { createContext, memo, type ReactNode, type Ref, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AboveKeyboard, type Scroller } from './AboveKeyboard';
import { IconButton } from './Button';
import { Row } from './Row';
import { Text } from './Text';
import { SPACE, TARGET, useColours } from './theme';

/** What every screen's header shows after its title. */
export const HeaderStatus = createContext<ReactNode>(null);

type Props = {
  title: string;
  leading?: 'back' | 'menu' | 'none';
  /** An icon button beside the title. */
  action?: ReactNode;
  /** At the header's end, or below it where there is no room. */
  trailing?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `own` for a screen that brings its list, `locked` while a finger draws. */
  scroll?: 'auto' | 'own' | 'locked';
  scrollRef?: Ref<Scroller>;
  children: ReactNode;
};

/** A screen that a link or a push opened has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({
  title,
  leading = 'back',
  action,
  trailing,
  footer,
  scroll = 'auto',
  scrollRef,
  children,
}: Props): ReactNode {
  const colours = useColours();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colours.ground }]}>
      <View style={styles.column}>
        <Row style={styles.header}>
          <Row style={styles.titleRow}>
            {leading !== 'none' && <LeadingButton kind={leading} />}
            <Text
              role="heading"
              type="title"
              mostScale={1.3}
              numberOfLines={2}
              style={[styles.title, leading === 'none' && styles.alone]}
            >
              {title}
            </Text>
            {action}
            {use(HeaderStatus)}
          </Row>
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </Row>
        <AboveKeyboard
          scrolling={
            scroll === 'own'
              ? undefined
              : {
                  ref: scrollRef,
                  tabIndex: 0,
                  scrollEnabled: scroll === 'auto',
                  keyboardShouldPersistTaps: 'handled',
                  contentContainerStyle: styles.content,
                }
          }
          footer={
            footer && (
              <View style={[styles.footer, { borderColor: colours.rule, backgroundColor: colours.ground }]}>
                {footer}
              </View>
            )
          }
        >
          {children}
        </AboveKeyboard>
      </View>
    </SafeAreaView>
  );
}

const LeadingButton = memo(function LeadingButton({ kind }: { kind: 'back' | 'menu' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // `dispatch` would wait for a frame.
  const back = (): void => (router.canGoBack() ? navigation.dispatchSync(CommonActions.goBack()) : goBack());
  return kind === 'menu' ? (
    <IconButton label={t('Menu')} glyph={Menu} onPress={() => navigation.dispatchSync(DrawerActions.openDrawer())} />
  ) : (
    <IconButton label={t('Back')} glyph={ArrowLeft} onPress={back} />
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
  header: { gap: 0, paddingVertical: SPACE.xs, flexWrap: 'wrap' },
  titleRow: { gap: 0, flexGrow: 1000, flexShrink: 1, minHeight: TARGET.other },
  title: { flexGrow: 1, minWidth: 0 },
  alone: { marginStart: SPACE.l },
  trailing: { flexGrow: 1, flexShrink: 1, marginHorizontal: SPACE.l },
  content: { padding: SPACE.l, paddingTop: SPACE.xs, gap: SPACE.l },
  footer: { padding: SPACE.l, paddingTop: SPACE.m, gap: SPACE.s, borderTopWidth: 1 },
});
