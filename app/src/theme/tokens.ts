import { Platform, type TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32 } as const;

export const radii = { button: 8, tile: 12, card: 16, sheet: 24, pill: 999 } as const;

export const shadows = {
  card: '0 1px 4px rgba(0, 0, 0, 0.14)',
  floating: '0 3px 12px rgba(0, 0, 0, 0.2)',
} as const;

/** The limit on the phone's text size where a layout cannot grow, as in a table or a chart. */
export const MAX_DENSE_FONT_SCALE = 1.3;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const COLUMN_MAX_WIDTH = 680;
export const WIDE_MAX_WIDTH = 1240;
export const WIDE_BREAKPOINT = 900;

type FontStyle = Pick<TextStyle, 'fontFamily' | 'fontWeight'>;

/** Metropolis has no Devanagari or Greek. Phones fall back to their system font, but browsers to a serif. */
function defineFont(fontFamily: string, fontWeight: TextStyle['fontWeight']): FontStyle {
  return Platform.select<FontStyle>({
    web: { fontFamily: `${fontFamily}, system-ui, sans-serif`, fontWeight },
    default: { fontFamily },
  });
}

export const fonts = {
  regular: defineFont('Metropolis-Regular', '400'),
  semibold: defineFont('Metropolis-SemiBold', '600'),
  bold: defineFont('Metropolis-Bold', '700'),
};
export type FontWeight = keyof typeof fonts;

export const typography = {
  display: { ...fonts.bold, fontSize: 44, lineHeight: 54 },
  title: { ...fonts.bold, fontSize: 22, lineHeight: 32 },
  heading: { ...fonts.bold, fontSize: 18, lineHeight: 26 },
  subheading: { ...fonts.bold, fontSize: 16, lineHeight: 24 },
  reading: { ...fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { ...fonts.regular, fontSize: 14, lineHeight: 21 },
  label: { ...fonts.semibold, fontSize: 14, lineHeight: 21 },
  caption: { ...fonts.regular, fontSize: 12, lineHeight: 18 },
} as const;
export type TextVariant = keyof typeof typography;
