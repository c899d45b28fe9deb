import { directionOf } from '@field-agent/domain';
import { useLocales } from 'expo-localization';
import { LocaleProvider } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { layOutFor } from '../../device/direction';
import { useReading } from '../../device/reading';
import { i18n, language, updateLanguage } from '../../i18n';

export function InLanguage({ children }: { children: ReactNode }): ReactNode {
  const current = useReading(language);
  // Android changes its language under a running app.
  const phoneLocales = useLocales();
  useEffect(() => updateLanguage(), [phoneLocales]);
  useEffect(() => void layOutFor(current).catch(console.warn), [current]);
  return (
    <I18nextProvider i18n={i18n}>
      <LocaleProvider direction={directionOf(current)}>
        {/* On the web, `lang` decides which side `start` and `end` are. */}
        <View {...(Platform.OS === 'web' && { lang: current })} style={styles.fill}>
          {children}
        </View>
      </LocaleProvider>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
