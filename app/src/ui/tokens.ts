export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 12, lg: 20, full: 999 };

/** The least height and width of anything that can be tapped. */
export const TAP_SIZE = 44;

/** What a scrolling screen leaves at its end, to clear a floating button. */
export const FLOATING_BUTTON_ROOM = 96;

/** Text follows the phone's text size up to this many times its own. */
export const LARGEST_TEXT_SCALE = 2;

export const fonts = {
  regular: 'IBMPlexSansArabic_400Regular',
  medium: 'IBMPlexSansArabic_500Medium',
  bold: 'IBMPlexSansArabic_600SemiBold',
};

// Arabic needs tall lines, or its dots and tails are clipped.
export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 48 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 36 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 28 },
  strong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 26 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 24 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 22 },
  tag: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 20 },
};
export type TextVariant = keyof typeof typography;

export const lightColors = {
  background: '#F3F5F2',
  surface: '#FFFFFF',
  divider: '#E2E7E2',
  outline: '#858F89',
  scrim: '#0A140F80',
  text: '#14201A',
  muted: '#56635C',
  mutedSoft: '#E9EDE9',
  accent: '#0B5D43',
  accentSoft: '#DFF0E7',
  onAccent: '#FFFFFF',
  hero: '#0A4A37',
  onHero: '#FFFFFF',
  onHeroMuted: '#B9DCCB',
  info: '#1D5687',
  infoSoft: '#E2EEF8',
  warning: '#7D4E00',
  warningSoft: '#FCEFD2',
  danger: '#AC2A22',
  dangerSoft: '#FBE7E4',
};
export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0D1411',
  surface: '#17201C',
  divider: '#28332E',
  outline: '#6B7972',
  scrim: '#000000A6',
  text: '#EAF0EC',
  muted: '#A0AEA6',
  mutedSoft: '#242F2A',
  accent: '#6CD0A5',
  accentSoft: '#16382B',
  onAccent: '#06261A',
  hero: '#12432F',
  onHero: '#FFFFFF',
  onHeroMuted: '#B9DCCB',
  info: '#8FC2EE',
  infoSoft: '#172E41',
  warning: '#F0C36B',
  warningSoft: '#392C10',
  danger: '#F4A097',
  dangerSoft: '#41201C',
};

/** A meaning. Each has a colour for its text, and a soft one to stand on. */
export type Tone = 'muted' | 'accent' | 'info' | 'warning' | 'danger';
