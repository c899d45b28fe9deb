import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Sign } from '../../ui/Sign';
import { Text } from '../../ui/Text';
import { SPACE, useColours } from '../../ui/theme';
import { useServer } from './useServer';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { business } = useServer();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colours.ground }]}>
      <View style={styles.middle}>
        <Sign>
          <Icon glyph={ArrowUpRight} colour="onSign" size={72} />
          <Text role="heading" type="figure" colour="onSign">
            {t('Welcome')}
          </Text>
          <Text type="title" colour="onSign">
            {business?.name || 'Field Agent'}
          </Text>
        </Sign>
      </View>
      <Button label={t('Sign up')} onPress={() => router.push('/sign-up')} />
      <Button kind="main" label={t('Log in')} onPress={() => router.push('/log-in')} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: SPACE.l, gap: SPACE.s },
  middle: { flex: 1, justifyContent: 'center' },
});
