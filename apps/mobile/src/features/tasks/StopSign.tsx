import type { Task } from '@field-agent/contract';
import { nextStop } from '@field-agent/domain';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHere } from '../../phone/context';
import { formatDistance } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Sign } from '../../ui/Sign';
import { Text } from '../../ui/Text';
import { useIsCramped } from '../../ui/theme';
import { distanceToNextStop } from './facts';
import { addressOf, stopLabel } from './wording';

/** Where a task goes next. `badge` stands before the kind of stop. */
export function StopSign({ task, badge }: { task: Task; badge?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const distance = distanceToNextStop(task, useHere());
  const stop = nextStop(task);
  return (
    <Sign>
      <Row spread>
        <Row wrap>
          {badge}
          <Text type="strong" colour="onSign">
            {stopLabel(t, stop, task)}
          </Text>
        </Row>
        {distance !== null && (
          <Text type="title" colour="onSign">
            {formatDistance(distance)}
          </Text>
        )}
      </Row>
      <Row>
        <View style={styles.words}>
          <Text type="address" colour="onSign">
            {addressOf(stop)}
          </Text>
          {stop.name !== '' && <Text colour="onSign">{stop.name}</Text>}
        </View>
        {!cramped && <Icon glyph={ArrowUpRight} colour="onSign" size={52} />}
      </Row>
    </Sign>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });
