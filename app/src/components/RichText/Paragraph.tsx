import type { InlineNode, TextNode } from '@ankpath/core/contract/richText';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';
import { i18n } from '../../i18n';
import { fonts } from '../../theme';
import { InlinePiece } from './Formula';
import { splitIntoWords, type DrawableNode, type Word } from './splitIntoWords';
import type { TextSettings } from './textSettings';

interface ParagraphProps {
  content: InlineNode[];
  settings: TextSettings;
  role?: 'heading';
}

function toDrawableNode(node: InlineNode): DrawableNode {
  return node.kind === 'brokenFormula'
    ? { kind: 'text', text: i18n.t('questions.view.brokenFormula'), italic: true }
    : node;
}

function getEmphasisStyle(node: TextNode): StyleProp<TextStyle> {
  return [node.bold && styles.bold, node.italic && styles.italic];
}

function renderTextRun(node: DrawableNode, index: number): ReactNode {
  if (node.kind !== 'text') {
    return '\n';
  }
  return node.bold || node.italic ? (
    <Text key={index} style={getEmphasisStyle(node)}>
      {node.text}
    </Text>
  ) : (
    node.text
  );
}

function renderWord(word: Word, wordIndex: number, settings: TextSettings): ReactNode {
  const parts = word.map((part, partIndex) => {
    const key = `${wordIndex}.${partIndex}`;
    return part.kind === 'text' ? (
      <Text key={key} style={[settings.textStyle, getEmphasisStyle(part)]}>
        {part.text}
      </Text>
    ) : (
      <InlinePiece
        key={key}
        piece={part.piece}
        label={part.label}
        spaceAfter={part.spaceAfter}
        settings={settings}
      />
    );
  });
  return parts.length === 1 ? (
    parts[0]
  ) : (
    <View key={wordIndex} style={styles.word}>
      {parts}
    </View>
  );
}

export function Paragraph({ content, settings, role }: ParagraphProps): ReactElement {
  const nodes = content.map(toDrawableNode);
  if (nodes.every(node => node.kind !== 'formula')) {
    return (
      <Text role={role} style={settings.textStyle}>
        {nodes.map(renderTextRun)}
      </Text>
    );
  }
  // A view inside a Text overlaps the next line, so words and formulas share a wrapping row.
  return (
    <View accessible role={role}>
      {splitIntoWords(nodes).map((words, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {words.map((word, wordIndex) => renderWord(word, wordIndex, settings))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  word: { flexDirection: 'row', alignItems: 'baseline', maxWidth: '100%' },
  bold: fonts.bold,
  italic: { fontStyle: 'italic' },
});
