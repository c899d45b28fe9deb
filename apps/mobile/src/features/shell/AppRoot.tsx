import type { Phone } from '@field-agent/sync';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '../../device/ToastHost';
import { i18n } from '../../i18n';
import { PhoneContext, useView } from '../../phone/context';
import { openOnThisDevice } from '../../phone/open';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FONTS, SPACE, useColours } from '../../ui/theme';
import { useDuty } from '../duty/useDuty';
import { RequestSheet } from '../requests/RequestSheet';

export function AppRoot(): ReactNode {
  const colours = useColours();
  const [attempt, setAttempt] = useState(0);
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colours.ground }]}>
      <I18nextProvider i18n={i18n}>
        <KeyboardProvider>
          <WithPhone key={attempt} onRetry={() => setAttempt(attempt + 1)} />
        </KeyboardProvider>
      </I18nextProvider>
      <StatusBar style="auto" />
      <ToastHost />
    </GestureHandlerRootView>
  );
}

function WithPhone({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [phone, setPhone] = useState<Phone | 'opening' | 'unreadable'>('opening');
  useEffect(() => {
    const opening = openOnThisDevice().catch(() => 'unreadable' as const);
    void opening.then(setPhone);
    return () => void opening.then((opened) => opened !== 'unreadable' && opened.close());
  }, []);

  if (phone === 'opening' || !(fontsLoaded || fontError)) return null;
  if (phone === 'unreadable') {
    return (
      <View style={styles.failure}>
        <Banner
          tone="danger"
          text={t("This phone's storage could not be read. Your saved work has not been touched.")}
        />
        <Button kind="main" label={t('Try again')} onPress={onRetry} />
      </View>
    );
  }
  return (
    <PhoneContext value={phone}>
      <Screens />
    </PhoneContext>
  );
}

function Screens(): ReactNode {
  const login = useView((view) => view.login());
  useDuty();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={login !== undefined} redirectTo="/welcome">
          <Stack.Screen name="(menu)" />
          <Stack.Screen name="task/[assignmentId]/index" />
          <Stack.Screen name="task/[assignmentId]/proof" options={{ gestureEnabled: false }} />
        </Stack.Protected>
        <Stack.Protected guard={login?.state !== 'active'} redirectTo="/">
          <Stack.Screen name="welcome" />
          <Stack.Screen name="sign-up" />
          <Stack.Screen name="log-in" />
        </Stack.Protected>
      </Stack>
      {login?.state === 'active' && <RequestSheet />}
    </>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  failure: { flex: 1, justifyContent: 'center', padding: SPACE.l, gap: SPACE.l },
});
