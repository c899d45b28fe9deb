import type { Stop } from '@field-agent/domain';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Sign } from '../../ui/Sign';
import { Text } from '../../ui/Text';

export function StopSign({ stop }: { stop: Stop }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sign>
      <Row>
        <View style={styles.words}>
          <Text colour="onSign">
            {[stop.kind === 'pickup' ? t('Pickup') : t('Drop-off'), stop.name].filter(Boolean).join(' · ')}
          </Text>
          <Text type="address" colour="onSign">
            {stop.address}
          </Text>
        </View>
        <Icon glyph={ArrowUpRight} colour="onSign" size={44} />
      </Row>
    </Sign>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
