import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import { type ReactNode, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { usePhone, useView } from '../../phone/context';
import { reportError, showError } from '../../phone/errors';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, TARGET, useColours } from '../../ui/theme';

export function AvailabilityToggle(): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const phone = usePhone();
  const available = useView((view) => view.agent()?.available ?? false);
  const [asking, ask] = useTransition();

  async function toggle(): Promise<void> {
    const result = await phone.setDuty({ available: !available });
    if (result.kind !== 'ok') showError(t('No connection. Availability is unchanged.'));
  }

  const ink = available ? 'onSign' : 'text';
  return (
    <Pressable
      role="switch"
      aria-label={t('Available')}
      aria-checked={available}
      disabled={asking}
      onPress={() => ask(() => toggle().catch(reportError))}
      style={[
        styles.toggle,
        {
          backgroundColor: colours[available ? 'sign' : 'surface'],
          borderColor: colours[available ? 'sign' : 'outline'],
        },
      ]}
    >
      <Text type="strong" colour={ink}>
        {available ? t('Available') : t('Unavailable')}
      </Text>
      {asking ? (
        <ActivityIndicator aria-hidden size={32} color={colours[ink]} />
      ) : (
        <Icon glyph={available ? ToggleRight : ToggleLeft} colour={ink} size={32} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: TARGET.other,
    paddingHorizontal: SPACE.m,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
