import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { isRightToLeft, language } from '../i18n';
import { type Colour, TYPE, typeStyle, useColours } from './theme';

type Props = TextProps & {
  type?: keyof typeof TYPE;
  colour?: Colour;
  /** For text in a grid, which has no way to wrap. */
  mostScale?: number;
};

const looks = new Map<string, TextStyle>();

/** A registered style is compiled once on the web, and a loose one each time it is drawn. */
function lookOf(type: keyof typeof TYPE, mostScale: number, color: string): TextStyle {
  const key = `${type} ${mostScale} ${color} ${language.get()}`;
  const look =
    looks.get(key) ?? StyleSheet.create({ text: { ...typeStyle(type, mostScale), color, flexShrink: 1 } }).text;
  looks.set(key, look);
  return look;
}

const PHONE_OR_COORDINATES = /\+\d[\d ]*\d|-?\d+\.\d+, -?\d+\.\d+/g;

/** They have no letter to give them a direction, so among right-to-left text their parts would change places. */
function keepNumbersInOrder(text: string): string {
  return text.replace(PHONE_OR_COORDINATES, '\u2066$&\u2069');
}

export const Text = memo(function Text({
  type = 'body',
  colour = 'text',
  mostScale = TYPE[type].mostScale,
  style,
  children,
  ...props
}: Props): ReactNode {
  const colours = useColours();
  return (
    <NativeText {...props} maxFontSizeMultiplier={mostScale} style={[lookOf(type, mostScale, colours[colour]), style]}>
      {isRightToLeft() && typeof children === 'string' ? keepNumbersInOrder(children) : children}
    </NativeText>
  );
});
