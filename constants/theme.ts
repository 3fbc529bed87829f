import type { CardState, DeckColor, SourceKind } from '@riffle/domain';
import type { TextStyle } from 'react-native';

/** Adds an alpha channel to a `#RRGGBB` colour. `opacity` ranges from 0 to 1. */
export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

export const colors = {
  background: '#141414',
  surface: '#202020',
  surfaceRaised: '#2C2C2C',
  border: '#35332F',
  /** Lightens any surface, including a tinted one. */
  overlay: withOpacity('#FFFFFF', 0.06),
  /** The unfilled part of a ring or bar. */
  track: withOpacity('#FFFFFF', 0.11),
  scrim: withOpacity('#000000', 0.62),
  transparent: 'transparent',
  textPrimary: '#F0EDE8',
  textSecondary: '#ABA59E',
  /** Below 4.5:1 contrast: for disabled controls and graphics only. */
  textDisabled: '#6F6A64',
  primary: '#FFFFFF',
  onPrimary: '#141414',
  /** Reserved for streak, XP and today. */
  accent: '#FF7A1A',
  success: '#4ADE80',
  danger: '#F87171',
  warning: '#FCD35D',
  info: '#7DB9FF',
} as const;

export const deckColors: Record<DeckColor, string> = {
  mint: '#6EE7B7',
  blue: '#7DB9FF',
  violet: '#B9A2FF',
  pink: '#FF9BB8',
  yellow: '#FCD35D',
  cyan: '#5EDCE6',
};

export const cardStateColors: Record<CardState, string> = {
  new: colors.textSecondary,
  learning: colors.warning,
  review: colors.info,
  mastered: colors.success,
};

export const sourceKindColors: Record<SourceKind, string> = {
  photo: deckColors.mint,
  pdf: deckColors.pink,
  video: deckColors.blue,
  audio: deckColors.violet,
  note: deckColors.yellow,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { control: 16, panel: 24, card: 32, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  tabs: 48,
  control: 52,
  option: 56,
  /** Below this window width, layouts switch to their compact form. */
  compactWindowWidth: 360,
  /** The width limit of short forms and sheets. */
  maxFormWidth: 520,
  maxContentWidth: 720,
} as const;

export const shadows = { floating: `0 8px 24px ${withOpacity('#000000', 0.45)}` } as const;

export const fontFamilies = {
  display: 'BricolageGrotesque_700Bold',
  body: 'Inter_500Medium',
  bodyBold: 'Inter_700Bold',
} as const;

const { display, body, bodyBold } = fontFamilies;

export const typography = {
  giant: { fontFamily: display, fontSize: 72, lineHeight: 78, letterSpacing: -1.5 },
  hero: { fontFamily: display, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  title: { fontFamily: display, fontSize: 30, lineHeight: 34, letterSpacing: -0.5 },
  prompt: { fontFamily: display, fontSize: 28, lineHeight: 33, letterSpacing: -0.4 },
  heading: { fontFamily: display, fontSize: 22, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: display, fontSize: 18, lineHeight: 22, letterSpacing: -0.1 },
  option: { fontFamily: body, fontSize: 17, lineHeight: 24 },
  optionStrong: { fontFamily: bodyBold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: body, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: bodyBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: body, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: bodyBold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: body, fontSize: 11, lineHeight: 14 },
  microStrong: { fontFamily: bodyBold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: bodyBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** The limit of system text scaling in bars, tags and charts, which cannot wrap or scroll. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const motion = {
  pressedScale: 0.97,
  spring: { damping: 26, stiffness: 380, mass: 0.8 },
  transitionMilliseconds: 220,
} as const;
