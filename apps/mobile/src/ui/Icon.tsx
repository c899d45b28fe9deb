import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRightToLeft } from '../i18n';
import { type Colour, useColours } from './theme';

/** Import each from `lucide-react-native/icons/NAME`: Metro would bundle all that the package's index names. */
export type Glyph = LucideIcon;

const POINTS_ALONG_TEXT = new Set<Glyph>([ArrowLeft, ArrowUpRight, ChevronLeft, ChevronRight, LogOut]);

export const Icon = memo(function Icon({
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
    <View aria-hidden style={isRightToLeft() && POINTS_ALONG_TEXT.has(Drawing) && styles.mirrored}>
      <Drawing color={colours[colour]} size={size} strokeWidth={2.5} />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
