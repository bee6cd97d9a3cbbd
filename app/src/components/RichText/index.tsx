import {
  FORMULA_UNITS_PER_EM,
  type BlockNode,
  type GlyphTable,
  type ListNode,
  type RichDocument,
} from '@ankpath/core/contract/richText';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { fonts, resolveColor, spacing, typography, useTheme, type ColorName } from '../../theme';
import { Figure } from '../Figure';
import { DisplayFormula } from './Formula';
import { Paragraph } from './Paragraph';
import { Table } from './Table';
import type { TextSettings } from './textSettings';

/** The maths font has smaller letters than Metropolis at the same size. */
const FORMULA_FONT_RATIO = 1.1;

const TEXT_SIZES = { body: typography.reading, small: typography.body };

interface RichTextProps {
  document: RichDocument;
  /** The glyph table of the reply that held `document`. */
  glyphs: GlyphTable;
  size?: keyof typeof TEXT_SIZES;
  /** Applies on top of the phone's text size setting. */
  textScale?: number;
  color?: ColorName;
}

function renderList({ start, items }: ListNode, key: number, settings: TextSettings): ReactElement {
  const markerStyle = { minWidth: settings.emSize * (start === null ? 0.6 : 1.1) };
  return (
    <View key={key} role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.listItem}>
          <Text style={[settings.textStyle, markerStyle]}>
            {start === null ? '•' : `${start + index}.`}
          </Text>
          <View style={styles.listItemContent}>{renderBlocks(item, settings)}</View>
        </View>
      ))}
    </View>
  );
}

function renderBlock(block: BlockNode, key: number, settings: TextSettings): ReactElement {
  switch (block.kind) {
    case 'paragraph':
      return <Paragraph key={key} content={block.content} settings={settings} />;
    case 'heading': {
      const textStyle = [settings.textStyle, fonts.bold, key > 0 && styles.laterHeading];
      return (
        <Paragraph
          key={key}
          role="heading"
          content={block.content}
          settings={{ ...settings, textStyle }}
        />
      );
    }
    case 'formula':
      return <DisplayFormula key={key} formula={block} settings={settings} />;
    case 'figure':
      return <Figure key={`${key}.${block.figureId}`} figure={block} />;
    case 'list':
      return renderList(block, key, settings);
    case 'table':
      return <Table key={key} table={block} settings={settings} renderCell={renderBlocks} />;
  }
}

function renderBlocks(document: RichDocument, settings: TextSettings): ReactElement[] {
  return document.map((block, index) => renderBlock(block, index, settings));
}

function RichTextView({
  document,
  glyphs,
  size = 'body',
  textScale = 1,
  color: colorName = 'text',
}: RichTextProps): ReactElement {
  const color = resolveColor(useTheme().colors, colorName);
  const { fontScale } = useWindowDimensions();
  const fontSize = TEXT_SIZES[size].fontSize * textScale;
  const lineHeight = TEXT_SIZES[size].lineHeight * textScale;
  const emSize = fontSize * fontScale;
  const settings: TextSettings = {
    glyphs,
    color,
    textStyle: [styles.text, { color, fontSize, lineHeight }],
    emSize,
    formulaUnitSize: (emSize * FORMULA_FONT_RATIO) / FORMULA_UNITS_PER_EM,
  };
  return <View style={styles.document}>{renderBlocks(document, settings)}</View>;
}

/** Draws text that the server typeset: formulas, lists, tables and figures. */
export const RichText = memo(RichTextView);

const styles = StyleSheet.create({
  document: { gap: spacing.sm },
  text: { ...fonts.regular, maxWidth: '100%' },
  laterHeading: { marginTop: spacing.sm },
  list: { gap: spacing.xs },
  listItem: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  listItemContent: { flex: 1, gap: spacing.xs },
});
