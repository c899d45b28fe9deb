import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type Colour, TYPE, useColours } from './theme';

type Props = TextProps & { type?: keyof typeof TYPE; colour?: Colour };

export function Text({ type = 'body', colour = 'text', style, ...props }: Props): ReactNode {
  const colours = useColours();
  return <NativeText {...props} style={[TYPE[type], { color: colours[colour], flexShrink: 1 }, style]} />;
}
