import type { GlyphTable, RichDocument } from '@ankpath/core/contract/richText';
import { getOptionLetter } from '@ankpath/core/rules/answerKeyText';
import { toPlainText } from '@ankpath/core/rules/richText';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';
import { RichText } from '../RichText';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAnswerBoxStyles } from './useAnswerBoxStyles';
import { Verdict, type VerdictTone } from './Verdict';

const LETTER_COLORS = { neutral: 'onPrimary', right: 'onFill', wrong: 'onFill' } as const;

interface OptionProps {
  index: number;
  document: RichDocument;
  glyphs: GlyphTable;
  textScale: number | undefined;
  isMulti: boolean;
  isChosen: boolean;
  tone: VerdictTone | undefined;
  verdictLabel: string;
  /** Undefined when the option is read-only. */
  onChoose: ((index: number) => void) | undefined;
}

export const Option = memo(function OptionContent({
  index,
  document,
  glyphs,
  textScale,
  isMulti,
  isChosen,
  tone,
  verdictLabel,
  onChoose,
}: OptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const boxStyles = useAnswerBoxStyles();
  const letter = getOptionLetter(index);
  const name = `${t('questions.view.option', { letter })}: ${toPlainText(document)}`;
  return (
    <Touchable
      role={isMulti ? 'checkbox' : 'radio'}
      aria-label={verdictLabel ? `${name}. ${verdictLabel}` : name}
      aria-checked={isChosen}
      disabled={!onChoose}
      onPress={() => onChoose?.(index)}
      style={[boxStyles.box, tone && boxStyles[tone]]}
    >
      <View style={[styles.letter, isMulti && styles.squareLetter, tone && styles[tone]]}>
        <Text variant="label" color={tone ? LETTER_COLORS[tone] : 'text'}>
          {letter}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={styles.content}>
          <RichText document={document} glyphs={glyphs} textScale={textScale} />
        </View>
        {tone && verdictLabel !== '' && <Verdict label={verdictLabel} tone={tone} />}
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook(colors => ({
  letter: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  squareLetter: { borderRadius: 6 },
  neutral: { backgroundColor: colors.primary },
  right: { backgroundColor: colors.tones.right.fill },
  wrong: { backgroundColor: colors.tones.wrong.fill },
  // The verdict stands beside a short option and wraps under a long one.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  content: { flexGrow: 1, maxWidth: '100%' },
}));
