import { Overpass_500Medium } from '@expo-google-fonts/overpass/500Medium';
import { Overpass_800ExtraBold } from '@expo-google-fonts/overpass/800ExtraBold';
import { useColorScheme } from 'react-native';

const light = {
  ground: '#F1F3F0',
  surface: '#FFFFFF',
  text: '#101714',
  quiet: '#3F4A45',
  rule: '#D3D9D5',
  outline: '#66726C',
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

export function useColours(): Colours {
  return useColorScheme() === 'dark' ? dark : light;
}

export const FONTS = { Overpass_500Medium, Overpass_800ExtraBold };

const [regular, bold] = Object.keys(FONTS);

export const TYPE = {
  small: { fontFamily: regular, fontSize: 15 },
  label: { fontFamily: bold, fontSize: 15 },
  body: { fontFamily: regular, fontSize: 17 },
  strong: { fontFamily: bold, fontSize: 17 },
  title: { fontFamily: bold, fontSize: 21 },
  address: { fontFamily: bold, fontSize: 24 },
  figure: { fontFamily: bold, fontSize: 32 },
};

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const RADIUS = { small: 6, control: 10, sign: 16 } as const;
export const TARGET = { main: 72, other: 56 } as const;
