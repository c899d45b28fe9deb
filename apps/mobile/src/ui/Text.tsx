import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type Colour, TYPE, typeStyle, useColours } from './theme';

type Props = TextProps & {
  type?: keyof typeof TYPE;
  colour?: Colour;
  /** For text in a grid, which has no way to wrap. */
  mostScale?: number;
};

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
      style={[typeStyle(type, mostScale), { color: colours[colour], flexShrink: 1 }, style]}
    />
  );
});
