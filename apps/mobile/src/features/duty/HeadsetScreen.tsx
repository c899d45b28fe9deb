import Headphones from 'lucide-react-native/icons/headphones';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACE, TARGET, useColours } from '../../ui/theme';
import { announce, isSpeechOn, setSpeechOn } from './announce';

export function HeadsetScreen(): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const [speech, setSpeech] = useState(isSpeechOn);
  const [tests, setTests] = useState(0);
  useEffect(() => (tests > 0 ? announce('request', t('This is how a new task sounds.')) : undefined), [tests, t]);

  function toggle(): void {
    setSpeechOn(!speech);
    setSpeech(!speech);
  }

  return (
    <Screen
      title={t('Headset')}
      leading="menu"
      footer={<Button kind="main" glyph={Volume2} label={t('Test the sound')} onPress={() => setTests(tests + 1)} />}
    >
      <Row style={styles.intro}>
        <Icon glyph={Headphones} size={44} />
        <Text>
          {t("Pair your helmet or headset in the phone's Bluetooth settings. Calls and requests then play in it.")}
        </Text>
      </Row>
      <Pressable
        role="switch"
        aria-label={t('Read aloud')}
        aria-checked={speech}
        onPress={toggle}
        style={({ pressed }) => [styles.choice, { borderColor: colours.rule }, pressed && styles.pressed]}
      >
        <View style={styles.words}>
          <Text type="strong">{t('Read aloud')}</Text>
          <Text type="small" colour="quiet">
            {t('Requests, cancellations and address changes')}
          </Text>
        </View>
        <Icon glyph={speech ? SquareCheck : Square} colour={speech ? 'good' : 'quiet'} size={36} />
      </Pressable>
      {tests > 0 && (
        <Banner
          tone="info"
          text={t('Heard nothing? Turn up the media volume, and check that the headset is connected.')}
        />
      )}
      <Text type="small" colour="quiet">
        {t(
          'With the screen off, a request rings as a notification and may not be read aloud. Stop before you answer it.',
        )}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACE.l },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: TARGET.main,
    paddingVertical: SPACE.m,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  words: { flex: 1 },
  pressed: { opacity: 0.6 },
});
