import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F6F5FB',
  card: '#FFFFFF',
  surface: '#EFEDF8',
  border: '#E2DFF0',
  logBackground: '#FFFFFF',
  text: '#1E1B4B',
  textSecondary: '#5B5980',
  textTertiary: '#6B698C',
  accent: '#6D28D9',
  accentSurface: '#F1EAFE',
  accentBorder: '#D6C6FB',
  danger: '#C81E2B',
  dangerSurface: '#FEEFF0',
  dangerBorder: '#F7C9CD',
  warning: '#92400E',
  warningSurface: '#FEF3C7',
  warningFill: '#D97706',
  /** Chart bars, switch tracks and sheet handles. */
  neutralFill: '#C7C5D9',
  /** A toast, which must stand out from the cards behind it also where no shadow shows. */
  raisedCard: '#FFFFFF',
  searchMatch: '#FEF0B8',
  backdrop: 'rgba(15, 18, 38, 0.6)',
  shadow: 'rgba(30, 27, 75, 0.22)',
  /** Text and icons on the primary gradient and on `destructive`. */
  onFill: '#FFFFFF',
  primaryStart: '#6D28D9',
  primaryEnd: '#7C3AED',
  destructive: '#C81E2B',
  currentSearchMatch: '#FCD34D',
  onCurrentSearchMatch: '#1E1B4B',
  /** The top of the Onboarding gradient. */
  heroBackground: '#E4D9FD',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#0F1226',
  card: '#191C38',
  surface: '#23264A',
  border: '#2C2F55',
  logBackground: '#0B0D1D',
  text: '#F5F5FB',
  textSecondary: '#B4B5D1',
  textTertiary: '#9597B8',
  accent: '#B39DFB',
  accentSurface: '#28205A',
  accentBorder: '#4A3A9A',
  danger: '#FB8A8F',
  dangerSurface: '#351A32',
  dangerBorder: '#6B2A42',
  warning: '#FCD34D',
  warningSurface: '#3A2E1A',
  warningFill: '#FCD34D',
  neutralFill: '#494D7A',
  raisedCard: '#2C2F55',
  searchMatch: '#54461F',
  backdrop: 'rgba(3, 4, 12, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.6)',
  heroBackground: '#2E2460',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Violet is a running deploy, red a failure, amber a connection or permission problem. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surface', border: 'border' },
  accent: { foreground: 'accent', background: 'accentSurface', border: 'accentBorder' },
  danger: { foreground: 'danger', background: 'dangerSurface', border: 'dangerBorder' },
  warning: { foreground: 'warning', background: 'warningSurface', border: 'warningSurface' },
} as const satisfies Record<string, Record<string, ColorName>>;
export type Tone = keyof typeof TONES;

/** One family per weight, because Android does not select a loaded font by `fontWeight`. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extrabold: 'Inter-ExtraBold',
  /** The files have no ligatures, since no React Native style turns them off. */
  mono: 'JetBrainsMono-Regular',
  monoSemibold: 'JetBrainsMono-SemiBold',
} as const;

export const TYPOGRAPHY = {
  hero: { fontFamily: FONTS.extrabold, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  title: { fontFamily: FONTS.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  heading: { fontFamily: FONTS.extrabold, fontSize: 21, lineHeight: 27, letterSpacing: -0.5 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  compactButton: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  rowLabel: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  /** No line height, which misplaces the text of an input on iOS. */
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
  sectionLabel: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  code: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 18 },
  timer: { fontFamily: FONTS.monoSemibold, fontSize: 15, lineHeight: 21 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

export const RADII = {
  dialog: 24,
  card: 20,
  button: 14,
  input: 12,
  tile: 11,
  chip: 10,
  bar: 4,
  pill: 999,
} as const;

export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  rowInset: 14,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const SIZES = {
  border: 1,
  iconTile: 34,
  headerControl: 38,
  touchTarget: 44,
  /** Keeps lines readable on a tablet. */
  maxContentWidth: 680,
  maxDialogWidth: 400,
} as const;

export const MAX_FONT_SCALE = 2;
/** Titles start out large. Beyond this scale a single word no longer fits a phone's width. */
export const MAX_TITLE_FONT_SCALE = 1.5;
export const DISABLED_OPACITY = 0.45;
export const SPRING = { damping: 22, stiffness: 340, mass: 0.7 } as const;
