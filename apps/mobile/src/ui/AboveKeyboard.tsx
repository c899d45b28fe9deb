import { type ReactNode, type Ref, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from './theme';

/** For the rest of the field and its error. */
const ROOM_UNDER_CARET = 2 * SPACE.xl;

export type Scroller = KeyboardAwareScrollViewRef;

/** Without `scrolling`, the content brings its own list. */
type Props = {
  scrolling?: ScrollViewProps & { ref?: Ref<Scroller> };
  footer: ReactNode;
  children: ReactNode;
};

/** Keeps the footer above the keyboard, and the field that is being typed in above the footer. */
export function AboveKeyboard({ scrolling, footer, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  if (!scrolling) {
    return (
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <View style={styles.fill}>{children}</View>
        {footer}
      </KeyboardAvoidingView>
    );
  }
  return (
    <>
      <KeyboardAwareScrollView {...scrolling} bottomOffset={footerHeight + ROOM_UNDER_CARET}>
        {children}
      </KeyboardAwareScrollView>
      {/* The keyboard covers the home bar, which the footer is clear of already. */}
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
