import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F4F4F9',
  surface: '#FFFFFF',
  surfaceRaised: '#ECECF4',
  border: '#E0E1EB',
  text: '#171A21',
  textMuted: '#5C6575',
  accent: '#6A35E0',
  accentFill: '#6A35E0',
  accentDeep: '#4B23B4',
  accentSoft: '#EDE6FC',
  price: '#C2380A',
  success: '#0B7548',
  successSoft: '#E2F1EA',
  warning: '#8A5700',
  warningSoft: '#F8EEDA',
  danger: '#C22532',
  dangerFill: '#C22532',
  dangerSoft: '#FBE7E9',
  /** Text and icons on accentFill, dangerFill, scrim and viewerBackground. */
  onFill: '#FFFFFF',
  /** Behind text and icons that are drawn over a photo. */
  scrim: 'rgba(18, 22, 29, 0.66)',
  backdrop: 'rgba(10, 12, 18, 0.5)',
  viewerBackground: '#000000',
  shadow: 'rgba(42, 20, 110, 0.28)',
  transparent: 'rgba(0, 0, 0, 0)',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

const darkColors: ThemeColors = {
  ...lightColors,
  background: '#12161D',
  surface: '#1B202A',
  surfaceRaised: '#262D3A',
  border: '#2F3745',
  text: '#F5F6F8',
  textMuted: '#9BA5B5',
  accent: '#B392FF',
  accentFill: '#7C4DF0',
  accentSoft: '#2D2750',
  price: '#FFB84D',
  success: '#4ADE9B',
  successSoft: '#1D3833',
  warning: '#FFC857',
  warningSoft: '#363024',
  danger: '#FF8087',
  dangerFill: '#CF3543',
  dangerSoft: '#3A2932',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

type ColorPair = { foreground: string; background: string };

/** The meaning of a tag or notice. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

function createTones(colors: ThemeColors): Record<Tone, ColorPair> {
  return {
    neutral: { foreground: colors.textMuted, background: colors.surfaceRaised },
    accent: { foreground: colors.accent, background: colors.accentSoft },
    success: { foreground: colors.success, background: colors.successSoft },
    warning: { foreground: colors.warning, background: colors.warningSoft },
    danger: { foreground: colors.danger, background: colors.dangerSoft },
  };
}

const lightHues = {
  violet: { foreground: '#5B21D6', background: '#EAE1FD' },
  blue: { foreground: '#1463D2', background: '#E0ECFD' },
  orange: { foreground: '#C9560F', background: '#FDEBDF' },
  pink: { foreground: '#CF1557', background: '#FDE1EB' },
  green: { foreground: '#0A8F5C', background: '#DDF8EC' },
  cyan: { foreground: '#0A86A6', background: '#DDF5FC' },
  amber: { foreground: '#AD7200', background: '#FDF2DA' },
  indigo: { foreground: '#2238CC', background: '#E1E5FD' },
};

/** The decorative colour of an icon tile. */
export type Hue = keyof typeof lightHues;

const darkHues: Record<Hue, ColorPair> = {
  violet: { foreground: '#AE84F8', background: '#2E254D' },
  blue: { foreground: '#7AB0F7', background: '#1F324E' },
  orange: { foreground: '#F8AE7A', background: '#41302B' },
  pink: { foreground: '#F77AA6', background: '#41243A' },
  green: { foreground: '#6FEDBC', background: '#1F423F' },
  cyan: { foreground: '#7ADFF7', background: '#1F3E4D' },
  amber: { foreground: '#F7CE7A', background: '#40382B' },
  indigo: { foreground: '#8798F8', background: '#20284E' },
};

/** The store placeholder shows one storefront: by day in the light theme, at night in the dark. */
const lightStorefront = {
  skyTop: '#DDD2FB',
  skyBottom: '#F4EFFF',
  celestialBody: '#FFE3A3',
  skyline: '#D3C6F7',
  ground: '#C3B2F2',
  wall: '#FFFFFF',
  wallShade: '#E9E2FB',
  roof: '#43279A',
  awning: '#6A35E0',
  awningStripe: '#EFE8FF',
  frame: '#43279A',
  glass: '#D9CCFB',
  glassHighlight: '#F6F2FF',
  lantern: '#F2603D',
  lanternTrim: '#FFC857',
  foliage: '#45BD94',
};

const darkStorefront: typeof lightStorefront = {
  skyTop: '#2A2356',
  skyBottom: '#382C6B',
  celestialBody: '#E7DEFF',
  skyline: '#2B2459',
  ground: '#3A2F73',
  wall: '#5A4A9E',
  wallShade: '#483A86',
  roof: '#17133A',
  awning: '#8F66F7',
  awningStripe: '#DDD0FF',
  frame: '#211A4D',
  glass: '#FFC857',
  glassHighlight: '#FFE6AD',
  lantern: '#FF7A59',
  lanternTrim: '#FFD98A',
  foliage: '#3AA585',
};

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: createTones(lightColors),
  hues: lightHues,
  storefront: lightStorefront,
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: createTones(darkColors),
  hues: darkHues,
  storefront: darkStorefront,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { tag: 8, card: 12, sheet: 20, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;

/** Inter is for prices, numbers and the Latin wordmark. Other text uses the system font. */
export const fonts = { numeric: 'Inter_600SemiBold', numericBold: 'Inter_700Bold' } as const;

export const typography = {
  pageTitle: { fontSize: 26, lineHeight: 34, fontWeight: '700' },
  section: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  cardTitle: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  secondary: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
