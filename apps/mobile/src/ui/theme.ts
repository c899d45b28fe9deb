import { Overpass_500Medium } from '@expo-google-fonts/overpass/500Medium';
import { Overpass_800ExtraBold } from '@expo-google-fonts/overpass/800ExtraBold';
import type { Language } from '@field-agent/domain';
import { createContext, use } from 'react';
import { type TextStyle, useWindowDimensions } from 'react-native';
import { language } from '../i18n';
import { BROWSER_TEXT_SCALE } from './browser-text-scale';

const light = {
  ground: '#F1F3F0',
  surface: '#FFFFFF',
  text: '#101714',
  quiet: '#3F4A45',
  rule: '#D3D9D5',
  outline: '#66726C',
  scrim: '#000000A0',
  road: '#323C37',
  sign: '#00553A',
  onSign: '#FFFFFF',
  action: '#FFD21F',
  onAction: '#101714',
  good: '#004D35',
  goodGround: '#DCF2E6',
  info: '#0F3A82',
  infoGround: '#E1EBFB',
  warning: '#573A00',
  warningGround: '#FFF0BF',
  danger: '#8C1410',
  dangerGround: '#FDE6E4',
};

const dark: Colours = {
  ...light,
  ground: '#0D1210',
  surface: '#1A211E',
  text: '#F3F6F4',
  quiet: '#BAC5BF',
  rule: '#323C37',
  outline: '#85918B',
  good: '#8FE3BA',
  goodGround: '#0C3324',
  info: '#B3D0FF',
  infoGround: '#13294D',
  warning: '#FFDF80',
  warningGround: '#3A2C00',
  danger: '#FFBDB8',
  dangerGround: '#471310',
};

export type Colours = typeof light;
export type Colour = keyof Colours;
/** Each has a `…Ground` to stand on. */
export type Tone = 'good' | 'info' | 'warning' | 'danger';

/** Provided once at the root, which spares every text and icon a listener of its own. */
export const IsDark = createContext(false);

export function useColours(): Colours {
  return use(IsDark) ? dark : light;
}

export const FONTS = { Overpass_500Medium, Overpass_800ExtraBold };

const [regular, bold] = Object.keys(FONTS);

// Type that is large already grows less, as the systems' own does.
export const TYPE = {
  small: { fontFamily: regular, fontSize: 15, mostScale: 2 },
  label: { fontFamily: bold, fontSize: 15, mostScale: 2 },
  body: { fontFamily: regular, fontSize: 17, mostScale: 2 },
  strong: { fontFamily: bold, fontSize: 17, mostScale: 2 },
  title: { fontFamily: bold, fontSize: 21, mostScale: 1.65 },
  address: { fontFamily: bold, fontSize: 24, mostScale: 1.5 },
  figure: { fontFamily: bold, fontSize: 32, mostScale: 1.35 },
};

/** Overpass lacks their scripts, and a fallback font would lose the weight, so they are set in the phone's own. */
const IN_SYSTEM_FONT: Language[] = ['ar', 'hi'];

export function typeStyle(type: keyof typeof TYPE, mostScale: number = TYPE[type].mostScale): TextStyle {
  const { fontFamily, fontSize } = TYPE[type];
  const face: TextStyle = IN_SYSTEM_FONT.includes(language.get())
    ? { fontWeight: fontFamily === bold ? '700' : '400' }
    : { fontFamily };
  return { ...face, fontSize: fontSize * Math.min(BROWSER_TEXT_SCALE, mostScale), textAlign: 'start' };
}

/** True when text is so large for this screen that ornaments should give up their room. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * BROWSER_TEXT_SCALE) < 270;
}

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const RADIUS = { small: 6, control: 10, sign: 16 } as const;
export const TARGET = { main: 72, other: 56 } as const;
