import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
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
  const key = `${type} ${mostScale} ${color}`;
  const look =
    looks.get(key) ?? StyleSheet.create({ text: { ...typeStyle(type, mostScale), color, flexShrink: 1 } }).text;
  looks.set(key, look);
  return look;
}

export const Text = memo(function Text({
  type = 'body',
  colour = 'text',
  mostScale = TYPE[type].mostScale,
  style,
  ...props
}: Props): ReactNode {
  const colours = useColours();
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={mostScale}
      style={[lookOf(type, mostScale, colours[colour]), style]}
    />
  );
});
