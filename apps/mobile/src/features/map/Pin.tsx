import Flag from 'lucide-react-native/icons/flag';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADIUS, useColours } from '../../ui/theme';
import type { MapPin } from './scene';

export const PIN_SIZE = 36;

const KINDS = {
  pickup: { glyph: Store, ground: 'onSign', ink: 'sign', borderRadius: PIN_SIZE / 2 },
  drop: { glyph: Flag, ground: 'sign', ink: 'onSign', borderRadius: RADIUS.control },
} as const;

export function Pin({ pin }: { pin: MapPin }): ReactNode {
  const colours = useColours();
  const { glyph, ground, ink, borderRadius } = KINDS[pin.kind];
  return (
    <View style={[styles.pin, { backgroundColor: colours[ground], borderColor: colours[ink], borderRadius }]}>
      {pin.number ? (
        <Text type="label" colour={ink} allowFontScaling={false}>
          {pin.number}
        </Text>
      ) : (
        <Icon glyph={glyph} colour={ink} size={18} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_SIZE, height: PIN_SIZE, alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
});
