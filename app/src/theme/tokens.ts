export const spacing = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { button: 8, tile: 12, card: 16, sheet: 24, pill: 999 } as const;

export const shadows = {
  card: '0 1px 4px rgba(0, 0, 0, 0.14)',
  floating: '0 3px 12px rgba(0, 0, 0, 0.2)',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const COLUMN_MAX_WIDTH = 680;
export const WIDE_MAX_WIDTH = 1240;
export const WIDE_BREAKPOINT = 900;

export const fonts = {
  regular: 'Metropolis-Regular',
  semibold: 'Metropolis-SemiBold',
  bold: 'Metropolis-Bold',
} as const;
export type FontWeight = keyof typeof fonts;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 54 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26 },
  subheading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 24 },
  reading: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
} as const;
export type TextVariant = keyof typeof typography;
