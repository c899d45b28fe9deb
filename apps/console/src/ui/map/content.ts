import type { Point } from '@field-agent/domain';

export const MAP_COLORS = {
  green: '#046C48',
  blue: '#1859B3',
  yellow: '#FFD21F',
  red: '#C02A23',
  gray: '#5C6862',
  ink: '#101714',
} as const;

export type MapPin = Point & {
  /** No two pins of a list share one. */
  id: string;
  /** Green when left out. */
  color?: string;
  /** Up to three characters, drawn on a larger pin. */
  text?: string;
  /** Shown while the pointer is on the pin. */
  title?: string;
  /** It lies above the others. In a crowd it keeps its size, or rings its cluster in yellow. */
  standsOut?: boolean;
};

export type MapLine = { points: Point[]; color?: string };

export type MapContent = {
  /** Names the map for a screen reader. */
  label: string;
  pins: MapPin[];
  /** Drawn on top and kept apart, so that moving them does not redraw the other pins. */
  movingPins?: MapPin[];
  lines?: MapLine[];
  /** The map frames its points when the first arrive, and again whenever this changes. */
  frameKey?: string;
  /** What to frame, if not every pin. */
  frame?: Point[];
  onPinClick?: (id: string) => void;
  /** Enter on the map gives its centre. */
  onMapClick?: (point: Point) => void;
};
