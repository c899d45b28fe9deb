import { NewerQueueError, type Phone } from '@field-agent/sync';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useReading } from '../../device/reading';
import { ToastHost } from '../../device/ToastHost';
import { language } from '../../i18n';
import { PhoneContext } from '../../phone/context';
import { openOnThisDevice } from '../../phone/open';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FONTS, IsDark, SPACE, useColours } from '../../ui/theme';
import { InLanguage } from '../language/InLanguage';
import { LanguageReport } from '../language/LanguageReport';
import { Screens } from './Screens';

export function AppRoot(): ReactNode {
  return (
    <IsDark value={useColorScheme() === 'dark'}>
      <Providers />
    </IsDark>
  );
}

function Providers(): ReactNode {
  const colours = useColours();
  const [attempt, setAttempt] = useState(0);
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colours.ground }]}>
      <InLanguage>
        <KeyboardProvider>
          <WithPhone key={attempt} onRetry={() => setAttempt(attempt + 1)} />
        </KeyboardProvider>
      </InLanguage>
      <StatusBar style="auto" />
      <ToastHost />
    </GestureHandlerRootView>
  );
}

function WithPhone({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const currentLanguage = useReading(language);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [phone, setPhone] = useState<Phone | 'opening' | 'unreadable' | 'newer'>('opening');
  useEffect(() => {
    const opening = openOnThisDevice().catch((error) => (error instanceof NewerQueueError ? 'newer' : 'unreadable'));
    void opening.then(setPhone);
    return () => void opening.then((opened) => typeof opened !== 'string' && opened.close());
  }, []);

  if (phone === 'opening' || !(fontsLoaded || fontError)) return null;
  if (typeof phone === 'string') {
    return (
      <View style={styles.failure}>
        <Banner
          tone="danger"
          text={
            phone === 'newer'
              ? t('A newer version of the app saved your work. Update the app to go on.')
              : t("This phone's storage could not be read. Your saved work has not been touched.")
          }
        />
        <Button kind="main" label={t('Try again')} onPress={onRetry} />
      </View>
    );
  }
  return (
    <PhoneContext value={phone}>
      <LanguageReport />
      {/* Fonts and formats are read while drawing, so another language draws everything afresh. */}
      <Screens key={currentLanguage} />
    </PhoneContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  failure: { flex: 1, justifyContent: 'center', padding: SPACE.l, gap: SPACE.l },
});
