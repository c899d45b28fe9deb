import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Colour, useColours } from './theme';

/** Import each from `lucide-react-native/icons/NAME`: Metro would bundle all that the package's index names. */
export type Glyph = LucideIcon;

export function Icon({
  glyph: Drawing,
  colour = 'text',
  size = 24,
}: {
  glyph: Glyph;
  colour?: Colour;
  size?: number;
}): ReactNode {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Drawing color={colours[colour]} size={size} strokeWidth={2.5} />
    </View>
  );
}
