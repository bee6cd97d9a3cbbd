export type Tone = 'neutral' | 'right' | 'wrong' | 'marked' | 'caution' | 'info' | 'teal';

interface ToneColors {
  /** For text, icons and bars on the page, a card or `soft`. */
  text: string;
  /** A solid background for `onFill` text. */
  fill: string;
  /** A tinted background for `text`. */
  soft: string;
}

const sharedColors = {
  gold: '#FFD700',
  amber: '#FFA000',
  onGold: '#000000',
  onInk: '#FFFFFF',
  onInkMuted: '#C9C9D6',
  inkTrack: '#45455A',
  onFill: '#FFFFFF',
  /** Figures and PDF pages stay on white in both themes. */
  figure: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

const lightTones: Record<Tone, ToneColors> = {
  neutral: { text: '#595959', fill: '#616161', soft: '#EFEFEF' },
  right: { text: '#2E7D32', fill: '#2E7D32', soft: '#EAF5EB' },
  wrong: { text: '#C62828', fill: '#C62828', soft: '#FBE9E9' },
  marked: { text: '#5E35B1', fill: '#5E35B1', soft: '#EDE7F6' },
  caution: { text: '#B45309', fill: '#B45309', soft: '#FFF4E5' },
  info: { text: '#1565C0', fill: '#1565C0', soft: '#E3EEFA' },
  teal: { text: '#0E7490', fill: '#0E7490', soft: '#E6F5F8' },
};

const darkTones: Record<Tone, ToneColors> = {
  neutral: { ...lightTones.neutral, text: '#BDBDBD', soft: '#2E2E2E' },
  right: { ...lightTones.right, text: '#81C784', soft: '#1B2F1E' },
  wrong: { ...lightTones.wrong, text: '#F28B82', soft: '#3A1E1E' },
  marked: { ...lightTones.marked, text: '#B9A3E8', soft: '#2B2340' },
  caution: { ...lightTones.caution, text: '#F5B461', soft: '#382914' },
  info: { ...lightTones.info, text: '#8AB9F1', soft: '#172B42' },
  teal: { ...lightTones.teal, text: '#67CCE3', soft: '#123038' },
};

export const lightColors = {
  ...sharedColors,
  page: '#FFFFFF',
  washTop: '#FFF176',
  washMiddle: '#FFF9C4',
  card: '#FFFFFF',
  text: '#000000',
  textMuted: '#5C5C5C',
  border: '#D0D0D0',
  divider: '#E8E8E8',
  /** Inputs, tracks and skeletons. */
  field: '#EEEEEE',
  primary: '#000000',
  onPrimary: '#FFFFFF',
  ink: '#1A1A2E',
  /** Solutions, remedies and the chosen option. */
  highlight: '#FFF9C4',
  tones: lightTones,
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...sharedColors,
  page: '#121212',
  washTop: '#121212',
  washMiddle: '#121212',
  card: '#1E1E1E',
  text: '#FFFFFF',
  textMuted: '#B3B3B3',
  border: '#4A4A4A',
  divider: '#333333',
  field: '#2C2C2C',
  primary: '#FFFFFF',
  onPrimary: '#000000',
  ink: '#262645',
  highlight: '#33301A',
  tones: darkTones,
};

/** A palette colour, or a tone, which stands for its text colour. */
export type ColorName = Exclude<keyof Colors, 'tones'> | Tone;

const { tones, ...palette } = lightColors;
export const COLOR_NAMES = Object.keys({ ...palette, ...tones }) as ColorName[];

function isTone(name: ColorName): name is Tone {
  return name in lightTones;
}

export function resolveColor(colors: Colors, name: ColorName): string {
  return isTone(name) ? colors.tones[name].text : colors[name];
}
