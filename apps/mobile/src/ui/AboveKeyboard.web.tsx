import { ScrollView, StyleSheet, View } from 'react-native';
import type * as Native from './AboveKeyboard';

/** A browser makes room for its keyboard by itself. */
export const AboveKeyboard: typeof Native.AboveKeyboard = ({ scrolling, footer, children }) => (
  <>
    {scrolling ? <ScrollView {...scrolling}>{children}</ScrollView> : <View style={styles.fill}>{children}</View>}
    {footer}
  </>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
