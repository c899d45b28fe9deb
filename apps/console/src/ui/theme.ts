import {
  createTheme,
  type CSSVariablesResolver,
  defaultVariantColorsResolver,
  type MantineColorsTuple,
  type VariantColorsResolver,
} from '@mantine/core';

const fontFamily = '"Overpass Variable", system-ui, sans-serif';
const INK = '#101714';

const shades = (lightestFirst: string): MantineColorsTuple => lightestFirst.split(' ') as never;

/** Yellow is always the warning sign: bright, under dark lettering. */
const variantColorResolver: VariantColorsResolver = (input) =>
  input.color === 'yellow' && input.variant === 'filled'
    ? { background: '#FFD21F', hover: '#F2C200', color: INK, border: '1px solid transparent' }
    : defaultVariantColorsResolver(input);

const dialog = {
  closeButtonProps: { 'aria-label': 'Close' },
  transitionProps: { duration: 0 },
  // Hiding the page's scroll bar would restyle all of the page, on opening and again on closing.
  removeScrollProps: { removeScrollBar: false },
};

const clearButtonProps = { tabIndex: 0, 'aria-hidden': undefined, 'aria-label': 'Clear' };

export const theme = createTheme({
  fontFamily,
  black: INK,
  fontSizes: { xs: '0.8125rem', sm: '0.875rem', md: '0.9375rem', lg: '1.0625rem', xl: '1.25rem' },
  headings: { fontFamily, fontWeight: '800' },
  primaryColor: 'sign',
  primaryShade: { light: 8, dark: 7 },
  defaultRadius: 5,
  cursorType: 'pointer',
  respectReducedMotion: true,
  shadows: { xs: 'none', sm: 'none', md: 'none', lg: 'none', xl: 'none' },
  variantColorResolver,
  colors: {
    sign: shades('#E9F7F0 #DCF2E6 #B4E5CC #8FE3BA #58C795 #2AA572 #0F8557 #046C48 #00553A #00402C'),
    gray: shades('#F6F8F5 #EDF0EC #E2E7E2 #D3DAD4 #A3AEA7 #7B8780 #5C6862 #4A5650 #343E39 #1A211E'),
    dark: shades('#F3F6F4 #D3DAD4 #B0BBB5 #9AA69F #414C46 #2E3833 #232C28 #1A211E #131916 #0D1210'),
    red: shades('#FEF1F0 #FDE3E1 #FBC4C0 #FFB0AA #FF9C95 #E8564D #D0342C #C02A23 #B3201A #8C1712'),
    blue: shades('#EEF4FD #DEEAFB #BDD4F6 #A5C6F8 #8AB6F7 #4585E0 #2468C8 #1859B3 #104A9B #0B3876'),
    yellow: shades('#FFFAE3 #FFF2BD #FFE88A #FFDE57 #FFD21F #F2C200 #B88F00 #806200 #6B5200 #544000'),
  },
  components: {
    Anchor: { defaultProps: { underline: 'always' } },
    Badge: { defaultProps: { radius: 4, tt: 'none', variant: 'light' } },
    Combobox: { defaultProps: { keepMounted: false } },
    Drawer: { defaultProps: { ...dialog, position: 'right' } },
    Modal: { defaultProps: dialog },
    Notification: { defaultProps: { withBorder: true, closeButtonProps: { 'aria-label': 'Dismiss' } } },
    PasswordInput: { defaultProps: { visibilityToggleFocusable: true } },
    Select: { defaultProps: { allowDeselect: false, checkIconPosition: 'right', clearButtonProps } },
    Table: { defaultProps: { verticalSpacing: 'xs' } },
  },
});

// Mantine's own quiet and error colours fall short of 4.5:1.
export const cssVariables: CSSVariablesResolver = () => ({
  variables: { '--sign': '#00553A', '--warning': '#FFD21F', '--ink': INK, '--gantry-height': '3.5rem' },
  light: {
    '--mantine-color-dimmed': '#515C57',
    '--mantine-color-error': '#B3201A',
    '--mantine-color-placeholder': '#66726B',
    '--ground': '#F1F3F0',
    '--rule': '#D3DAD4',
  },
  dark: {
    '--mantine-color-dimmed': '#B0BBB5',
    '--mantine-color-error': '#FF9C95',
    '--ground': '#0D1210',
    '--rule': '#343E39',
  },
});
