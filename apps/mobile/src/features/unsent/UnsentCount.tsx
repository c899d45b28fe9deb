import { isStuck } from '@field-agent/sync';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useView } from '../../phone/context';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, TARGET, useColours } from '../../ui/theme';

/** Keeps its place when all is sent, so that nothing moves under a thumb while a step goes out. */
export function UnsentCount(): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const number = useView((view) => view.unsent().length);
  const stuck = useView((view) => view.unsent().some(isStuck));
  const reachable = useView((view) => view.isReachable());
  const tone = stuck ? 'danger' : 'warning';
  const online = number > 0 ? CloudUpload : CloudCheck;
  return (
    <Pressable
      role="button"
      aria-label={t('Unsent work: {{number}}', { number })}
      onPress={() => router.navigate('/unsent')}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.plate, number > 0 && { backgroundColor: colours[`${tone}Ground`] }]}>
        <Icon glyph={stuck ? CloudAlert : reachable ? online : CloudOff} colour={number > 0 ? tone : 'outline'} />
        {number > 0 && (
          <Text type="strong" colour={tone} mostScale={1.4}>
            {number}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET.other, minHeight: TARGET.other, alignItems: 'center', justifyContent: 'center' },
  plate: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, padding: SPACE.xs, borderRadius: RADIUS.small },
  pressed: { opacity: 0.6 },
});
