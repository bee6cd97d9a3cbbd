import type { GlyphTable } from '@ankpath/core/contract/richText';
import type { StyleProp, TextStyle } from 'react-native';

/** What every part of one document is drawn with. */
export interface TextSettings {
  glyphs: GlyphTable;
  color: string;
  textStyle: StyleProp<TextStyle>;
  /** The drawn font size, including the phone's text size setting. */
  emSize: number;
  /** The drawn size of one formula unit. */
  formulaUnitSize: number;
}
