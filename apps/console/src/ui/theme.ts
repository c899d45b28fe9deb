import { createTheme, type CSSVariablesResolver } from '@mantine/core';

const fontFamily = '"Overpass Variable", system-ui, sans-serif';

export const theme = createTheme({
  fontFamily,
  headings: { fontFamily, fontWeight: '800' },
  primaryColor: 'sign',
  primaryShade: { light: 8, dark: 7 },
  defaultRadius: 6,
  colors: {
    sign: [
      '#E9F7F0',
      '#DCF2E6',
      '#B4E5CC',
      '#8FE3BA',
      '#58C795',
      '#2AA572',
      '#0F8557',
      '#046C48',
      '#00553A',
      '#00402C',
    ],
  },
});

// Mantine's own quiet and error colours fall short of 4.5:1.
export const cssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: { '--mantine-color-dimmed': '#515C57', '--mantine-color-error': '#B3201A' },
  dark: { '--mantine-color-dimmed': '#B0BBB5', '--mantine-color-error': '#FF9C95' },
});
