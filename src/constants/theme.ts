export const COLORS = {
  background: '#07060B',
  surface: '#16151C',
  surfaceElevated: '#201E29',
  border: '#2B2935',
  track: '#3A3747',
  scrim: '#000000',
  text: '#F7F5FF',
  textMuted: '#9B97AB',
  accent: '#C4B5FD',
  accentLight: '#DDD6FE',
  accentStrong: '#A78BFA',
  onAccent: '#1A0B2E',
  glow: '#7C3AED',
  userBubble: '#2E2747',
  waveform: '#22D3EE',
  event: '#2DD4BF',
  diary: '#F9A8D4',
  task: '#7DD3FC',
  reminder: '#FBBF24',
  danger: '#F87171',
  mood1: '#A5B4FC',
  mood2: '#7DD3FC',
  mood3: '#D4D0E0',
  mood4: '#86EFAC',
  mood5: '#FDE047',
};
export type ColorName = keyof typeof COLORS;

export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

export const TEXT_STYLES = {
  timer: { fontFamily: FONT_FAMILIES.bold, fontSize: 64, lineHeight: 76 },
  hero: { fontFamily: FONT_FAMILIES.bold, fontSize: 36, lineHeight: 44 },
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26 },
  bodyLarge: { fontFamily: FONT_FAMILIES.regular, fontSize: 18, lineHeight: 29 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  action: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;
export type TextVariant = keyof typeof TEXT_STYLES;

export const RADII = { tile: 12, card: 16, sheet: 28 };
export const GUTTER = 20;
export const MIC_SIZE = 64;
export const TAB_BAR_HEIGHT = 64;
export const ANIMATION_DURATION_MS = 200;
export const MAX_FONT_SCALE = 1.6;

export function applyOpacity(color: ColorName, opacity: number): string {
  const alphaHex = Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
  return `${COLORS[color]}${alphaHex}`;
}

/** The fill and border of a tinted card, tile or badge. */
export function getTintStyle(color: ColorName): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: applyOpacity(color, 0.12), borderColor: applyOpacity(color, 0.35) };
}
