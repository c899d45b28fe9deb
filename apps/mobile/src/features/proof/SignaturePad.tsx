import { SECOND } from '@field-agent/domain';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColours } from '../../ui/theme';

export const SIGNATURE_HEIGHT = 180;

type Props = {
  onDrawing: (drawing: boolean) => void;
  /** After each stroke, with the way to get the whole signature as a base64 PNG. */
  onStroke: (exportPng: () => Promise<string>) => void;
};

export function SignaturePad({ onDrawing, onStroke }: Props): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const svg = useRef<Svg>(null);
  const [path, setPath] = useState('');

  function extend(command: 'M' | 'L', { nativeEvent }: GestureResponderEvent): void {
    const point = `${nativeEvent.locationX.toFixed(1)} ${nativeEvent.locationY.toFixed(1)}`;
    setPath((drawn) => `${drawn}${command}${point}`);
  }

  function endStroke(): void {
    onDrawing(false);
    // A stray touch leaves no line, and a blank page is no signature.
    if (!path.includes('L')) return;
    onStroke(
      () =>
        new Promise((resolve, reject) => {
          // iOS may answer with nothing, or never.
          const fail = (): void => reject(new Error('The signature could not be exported'));
          const timeout = setTimeout(fail, 5 * SECOND);
          svg.current?.toDataURL((png) => {
            clearTimeout(timeout);
            if (png) resolve(png);
            else fail();
          });
        }),
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('Signature pad')}
      style={[styles.pad, { borderColor: colours.outline }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        onDrawing(true);
        extend('M', event);
        // On Android this keeps the scroll view from taking the touch.
        return true;
      }}
      onResponderMove={(event) => extend('L', event)}
      onResponderRelease={endStroke}
      onResponderTerminate={endStroke}
    >
      <Svg ref={svg} width="100%" height="100%" pointerEvents="none">
        <Rect width="100%" height="100%" fill="white" />
        <Path d={path} stroke="black" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" fill="none" />
      </Svg>
      <View style={[styles.baseline, { borderColor: colours.outline }]}>
        <Text type="small" colour="onAction" mostScale={1.4}>
          {t('Customer signs here')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: SIGNATURE_HEIGHT,
    borderWidth: 2,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    touchAction: 'none',
    userSelect: 'none',
  },
  baseline: {
    position: 'absolute',
    start: SPACE.l,
    end: SPACE.l,
    bottom: SPACE.s,
    paddingTop: SPACE.xs,
    borderTopWidth: 1,
    pointerEvents: 'none',
  },
});
