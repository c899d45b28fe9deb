import { router } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow, Rows } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Sign } from '../../ui/Sign';
import { Text } from '../../ui/Text';
import { SPACE, useColours, useIsCramped } from '../../ui/theme';
import { LanguageRow } from '../language/LanguageRow';
import { useChosenServer } from './chosen-server';
import { useBusiness } from './useSignIn';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const cramped = useIsCramped();
  const server = useChosenServer();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colours.ground }]}>
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>
        <Sign>
          <Row style={styles.greeting}>
            <View style={styles.fill}>
              <Text role="heading" type="figure" colour="onSign">
                {t('Welcome')}
              </Text>
              <Text type="title" colour="onSign">
                {server ? <BusinessName /> : t('Field Agent')}
              </Text>
            </View>
            {!cramped && <Icon glyph={ArrowUp} colour="onSign" size={72} />}
          </Row>
        </Sign>
        <Road />
        <Rows>
          <LanguageRow />
          {server !== undefined && (
            <ListRow
              glyph={QrCode}
              caption={t('Server')}
              text={server.replace('https://', '')}
              onPress={() => router.push('/join')}
            />
          )}
        </Rows>
      </ScrollView>
      <View style={[styles.column, styles.choices]}>
        {server ? (
          <>
            <Button label={t('Sign up')} onPress={() => router.push('/sign-up')} />
            <Button kind="main" label={t('Log in')} onPress={() => router.push('/log-in')} />
          </>
        ) : (
          <Button kind="main" label={t('Connect to your company')} onPress={() => router.push('/join')} />
        )}
      </View>
    </SafeAreaView>
  );
}

function BusinessName(): ReactNode {
  const { t } = useTranslation();
  return useBusiness().business?.name || t('Field Agent');
}

/** The sign's two posts, and the road that runs under it. */
function Road(): ReactNode {
  const colours = useColours();
  return (
    <View aria-hidden style={styles.road}>
      <Svg viewBox="0 0 100 100" preserveAspectRatio="none" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d="M0 30Q20 14 44 28T100 22V100H0Z" fill={colours.goodGround} />
        <Path d="M48.5 30.4h3L96 100H4Z" fill={colours.road} />
        <Path
          d="M49.85 34h.3l.1 5h-.5ZM49.65 44h.7l.2 9h-1.1ZM49.3 60h1.4l.3 13h-2ZM48.8 82h2.4l.4 18h-3.2Z"
          fill={colours.onSign}
        />
        <Path d="M10 0h2v72h-2ZM88 0h2v72h-2Z" fill={colours.outline} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: 640, alignSelf: 'center', paddingHorizontal: SPACE.l },
  content: { flexGrow: 1, paddingTop: 2 * SPACE.xl },
  greeting: { paddingVertical: SPACE.l },
  road: { flexGrow: 1, minHeight: 64, marginHorizontal: -SPACE.l },
  choices: { gap: SPACE.s, paddingVertical: SPACE.l },
});
