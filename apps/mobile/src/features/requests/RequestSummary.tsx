import type { Task } from '@field-agent/contract';
import { stopsOf } from '@field-agent/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHere, useToday } from '../../phone/context';
import { formatDistance, formatWindow } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { LaneStop } from '../../ui/Lane';
import { Row } from '../../ui/Row';
import { Shield } from '../../ui/Shield';
import { Sign } from '../../ui/Sign';
import { Text } from '../../ui/Text';
import { CashPlate } from '../cash/CashPlate';
import { distanceBetween } from '../tasks/facts';
import { STOP_GLYPHS } from '../tasks/glyphs';
import { addressOf, stopLabel } from '../tasks/wording';

export function RequestSummary({ request }: { request: Task }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const position = useHere();
  const stops = stopsOf(request);
  return (
    <>
      <Row spread>
        <Text type="strong" mostScale={1.4}>
          {formatWindow(request, today)}
        </Text>
        {request.templateName !== null && (
          <Text colour="quiet" mostScale={1.4}>
            {request.templateName}
          </Text>
        )}
      </Row>
      <Sign>
        <View>
          {stops.map((stop, index) => {
            const leg = distanceBetween(index === 0 ? position : stops[index - 1]?.point, stop.point);
            return (
              <LaneStop
                key={stop.kind}
                colour="onSign"
                last={stop.kind === 'drop'}
                marker={<Icon glyph={STOP_GLYPHS[stop.kind]} colour="onSign" size={16} />}
              >
                <Row spread>
                  <Text type="strong" colour="onSign" mostScale={1.4}>
                    {stopLabel(t, stop, request)}
                  </Text>
                  {leg !== null && (
                    <Text type="strong" colour="onSign" mostScale={1.4}>
                      {formatDistance(leg)}
                    </Text>
                  )}
                </Row>
                <Text type={index === 0 ? 'address' : 'title'} colour="onSign">
                  {addressOf(stop)}
                </Text>
                {stop.name !== '' && <Text colour="onSign">{stop.name}</Text>}
              </LaneStop>
            );
          })}
        </View>
        <CashPlate task={request} />
      </Sign>
      <Row>
        <Shield code={request.serviceCode} />
      </Row>
    </>
  );
}
