import type { Tone } from '../entities/presentation';

export interface ColorPair {
  fill: string;
  text: string;
}

export interface Palette {
  page: string;
  card: string;
  raised: string;
  text: string;
  secondaryText: string;
  divider: string;
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  onPrimaryContainer: string;
  /** In high contrast its hue differs from the outlines, which have the colour of text. */
  focusRing: string;
  scrim: string;
  tones: Record<Tone, ColorPair>;
}

export const LIGHT_PALETTE: Palette = {
  page: '#F6F8FB',
  card: '#FFFFFF',
  raised: '#E9EDF2',
  text: '#15191E',
  secondaryText: '#525B66',
  divider: '#DDE2E8',
  primary: '#00658F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#CBE6FF',
  onPrimaryContainer: '#00344C',
  focusRing: '#15191E',
  scrim: '#15191E80',
  tones: {
    neutral: { fill: '#E9EDF2', text: '#525B66' },
    on: { fill: '#FFE083', text: '#574400' },
    heat: { fill: '#FFDBCB', text: '#8A3300' },
    cool: { fill: '#D1E4FF', text: '#00497D' },
    fan: { fill: '#B8EEF5', text: '#004F58' },
    secure: { fill: '#C4EFC0', text: '#1B5E20' },
    alert: { fill: '#FFDAD6', text: '#93000A' },
    transition: { fill: '#FFDDB8', text: '#6B3F00' },
    media: { fill: '#E9DDFF', text: '#4F378A' },
  },
};

export const DARK_PALETTE: Palette = {
  page: '#0F1216',
  card: '#1B2026',
  raised: '#272D35',
  text: '#E4E8ED',
  secondaryText: '#A3ACB8',
  divider: '#2C333C',
  primary: '#8CCDFF',
  onPrimary: '#00344C',
  primaryContainer: '#0B4A6B',
  onPrimaryContainer: '#CBE6FF',
  focusRing: '#E4E8ED',
  scrim: '#000000B3',
  tones: {
    neutral: { fill: '#272D35', text: '#A3ACB8' },
    on: { fill: '#51472A', text: '#FFE083' },
    heat: { fill: '#5A2E1A', text: '#FFB692' },
    cool: { fill: '#1D3A56', text: '#9ECAFF' },
    fan: { fill: '#163F45', text: '#82D3E0' },
    secure: { fill: '#24422A', text: '#A5DCA0' },
    alert: { fill: '#5C2321', text: '#FFB4AB' },
    transition: { fill: '#523A1A', text: '#FFB960' },
    media: { fill: '#3B2F5C', text: '#D3BDFF' },
  },
};

export const HIGH_CONTRAST_LIGHT_PALETTE: Palette = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  raised: '#EDEDED',
  text: '#000000',
  secondaryText: '#262626',
  divider: '#000000',
  primary: '#003A55',
  onPrimary: '#FFFFFF',
  primaryContainer: '#B5DCFF',
  onPrimaryContainer: '#000000',
  focusRing: '#0026E6',
  scrim: '#000000B3',
  tones: {
    neutral: { fill: '#FFFFFF', text: '#000000' },
    on: { fill: '#FFD84D', text: '#241C00' },
    heat: { fill: '#FFC9B0', text: '#471A00' },
    cool: { fill: '#BBD7FF', text: '#00233F' },
    fan: { fill: '#A0E8F2', text: '#00282D' },
    secure: { fill: '#AFEAA9', text: '#06300A' },
    alert: { fill: '#FFCBC5', text: '#5C0006' },
    transition: { fill: '#FFCF99', text: '#382000' },
    media: { fill: '#DCCAFF', text: '#26134F' },
  },
};

export const HIGH_CONTRAST_DARK_PALETTE: Palette = {
  page: '#000000',
  card: '#000000',
  raised: '#1F1F1F',
  text: '#FFFFFF',
  secondaryText: '#E6E6E6',
  divider: '#FFFFFF',
  primary: '#B5DFFF',
  onPrimary: '#000000',
  primaryContainer: '#00405F',
  onPrimaryContainer: '#FFFFFF',
  focusRing: '#FFE600',
  scrim: '#000000D9',
  tones: {
    neutral: { fill: '#000000', text: '#FFFFFF' },
    on: { fill: '#473A00', text: '#FFF0B8' },
    heat: { fill: '#541F00', text: '#FFDFD0' },
    cool: { fill: '#002F57', text: '#D6E8FF' },
    fan: { fill: '#00373E', text: '#C4F4FA' },
    secure: { fill: '#0B3A10', text: '#D0F7CC' },
    alert: { fill: '#63000A', text: '#FFE0DC' },
    transition: { fill: '#4A2B00', text: '#FFE3C2' },
    media: { fill: '#2F1A63', text: '#EDE3FF' },
  },
};

/** The saturated colour of each tone, for large controls and charts. It is the same in every theme. */
export const ACCENTS: Record<Tone, string> = {
  neutral: '#9AA4B0',
  on: '#FFC933',
  heat: '#FF8A4C',
  cool: '#62AEF7',
  fan: '#45C6D8',
  secure: '#66C873',
  alert: '#FF7F75',
  transition: '#FFAB40',
  media: '#B394FF',
};

/** For icons and handles on an accent. */
export const ON_ACCENT_COLOR = addAlpha(LIGHT_PALETTE.text, 0.8);
export const THUMB_COLOR = LIGHT_PALETTE.card;
export const THUMB_SHADOW = `0 1px 4px ${LIGHT_PALETTE.scrim}`;

export const DISABLED_STYLE = { opacity: 0.45 } as const;
export const SPACING = { margin: 16, gap: 8, sectionGap: 20 } as const;
export const RADIUS = { card: 24, field: 16, pill: 999 } as const;
export const MIN_TARGET_SIZE = 48;
/** The width to which forms and lists grow on a large screen. */
export const MAX_CONTENT_WIDTH = 720;
export const DURATION_MS = { change: 180, sheet: 300 } as const;

/** Each weight is its own family, so no style sets `fontWeight`. */
export const FONTS = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  icons: 'MaterialDesignIcons',
} as const;

export const TYPE_SCALE = {
  value: { fontFamily: FONTS.semibold, fontSize: 52, lineHeight: 62 },
  title: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  headline: { fontFamily: FONTS.semibold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  appBar: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 24 },
  name: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  state: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
} as const;

/** For a `TextInput` whose frame shows the focus in its place. */
export const INPUT_STYLE = {
  ...TYPE_SCALE.body,
  minWidth: 0,
  minHeight: MIN_TARGET_SIZE,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

/** Large type grows less with the font size setting than body text does, so that a word still fits a line. */
export const MAX_FONT_SCALES: Partial<Record<keyof typeof TYPE_SCALE, number>> = {
  value: 1.15,
  title: 1.4,
  headline: 1.5,
  appBar: 1.7,
  section: 1.85,
};

/** Appends an alpha channel from 0 to 1 to a `#RRGGBB` colour. */
export function addAlpha(color: string, alpha: number): string {
  return (
    color +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** The unfilled part of a slider or switch with this accent. */
export function getTrackColor(accent: string): string {
  return addAlpha(accent, 0.28);
}
