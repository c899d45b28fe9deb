import Headphones from 'lucide-react-native/icons/headphones';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { announce, isSpeechOn, setSpeechOn } from './announce';

export function HeadsetScreen(): ReactNode {
  const { t } = useTranslation();
  const [speech, setSpeech] = useState(isSpeechOn);
  const [tests, setTests] = useState(0);
  useEffect(() => (tests > 0 ? announce('request', t('This is how a new task sounds.')) : undefined), [tests, t]);

  function choose(on: boolean): void {
    setSpeechOn(on);
    setSpeech(on);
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
      <View style={styles.choice}>
        <Switch label={t('Read aloud')} checked={speech} onChange={choose} />
        <Text type="small" colour="quiet">
          {t('Requests, cancellations and address changes are spoken.')}
        </Text>
      </View>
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

const styles = StyleSheet.create({ intro: { gap: SPACE.l }, choice: { gap: SPACE.s } });
