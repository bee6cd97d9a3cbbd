import type { AnswerKey, AnswerValue, StudentQuestion } from '@ankpath/core/contract/questions';
import type { GlyphTable } from '@ankpath/core/contract/richText';
import { getOptionLetter } from '@ankpath/core/rules/answerKeyText';
import { toPlainText } from '@ankpath/core/rules/richText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import { createStylesHook, radii, spacing } from '../../theme';
import { toggleIndex } from '../../utils/toggleIndex';
import { RichText } from '../RichText';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { getChosenIndexes, getCorrectIndexes } from './feedback';
import { useAnswerBoxStyles } from './useAnswerBoxStyles';
import { Verdict, type VerdictTone } from './Verdict';

const LETTER_COLORS = { neutral: 'onPrimary', right: 'onFill', wrong: 'onFill' } as const;

interface OptionsProps {
  question: Omit<StudentQuestion, 'stem'>;
  glyphs: GlyphTable;
  value: AnswerValue;
  onChange: ((value: AnswerValue) => void) | undefined;
  textScale: number | undefined;
  /** Empty while the key is not shown. */
  acceptedKeys: readonly AnswerKey[];
}

export function Options({
  question,
  glyphs,
  value,
  onChange,
  textScale,
  acceptedKeys,
}: OptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const boxStyles = useAnswerBoxStyles();
  const isMulti = question.type === 'multi';
  const chosenIndexes = getChosenIndexes(value);
  const correctIndexes = getCorrectIndexes(value, acceptedKeys);

  function toggleOption(index: number): AnswerValue {
    const indexes = toggleIndex(chosenIndexes, index);
    return indexes.length > 0 ? indexes : null;
  }

  function chooseOption(index: number): void {
    onChange?.(isMulti ? toggleOption(index) : index);
  }

  useHardwareKeys(key => {
    const keyIndex = question.options.findIndex((_option, index) =>
      [getOptionLetter(index), String(index + 1)].includes(key.toUpperCase()),
    );
    if (keyIndex >= 0) {
      chooseOption(keyIndex);
    }
    return keyIndex >= 0;
  });

  function getTone(index: number): VerdictTone | undefined {
    if (correctIndexes.includes(index)) {
      return 'right';
    }
    if (chosenIndexes.includes(index)) {
      return acceptedKeys.length > 0 ? 'wrong' : 'neutral';
    }
    return undefined;
  }

  function getVerdictLabel(index: number): string {
    const labels = [
      !onChange && chosenIndexes.includes(index) && t('questions.view.yourAnswer'),
      correctIndexes.includes(index) && t('questions.view.correct'),
    ];
    return labels.filter(Boolean).join(' · ');
  }

  return (
    <View
      role={isMulti ? 'group' : 'radiogroup'}
      aria-label={t(`questions.types.${question.type}`)}
      style={styles.options}
    >
      {question.options.map((option, index) => {
        const letter = getOptionLetter(index);
        const tone = getTone(index);
        const verdictLabel = getVerdictLabel(index);
        const name = `${t('questions.view.option', { letter })}: ${toPlainText(option)}`;
        return (
          <Touchable
            key={index}
            role={isMulti ? 'checkbox' : 'radio'}
            aria-label={verdictLabel ? `${name}. ${verdictLabel}` : name}
            aria-checked={chosenIndexes.includes(index)}
            disabled={!onChange}
            onPress={() => chooseOption(index)}
            style={[boxStyles.box, tone && boxStyles[tone]]}
          >
            <View style={[styles.letter, isMulti && styles.squareLetter, tone && styles[tone]]}>
              <Text variant="label" color={tone ? LETTER_COLORS[tone] : 'text'}>
                {letter}
              </Text>
            </View>
            <View style={styles.body}>
              <View style={styles.content}>
                <RichText document={option} glyphs={glyphs} textScale={textScale} />
              </View>
              {tone && verdictLabel !== '' && <Verdict label={verdictLabel} tone={tone} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  options: { gap: spacing.gap },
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
