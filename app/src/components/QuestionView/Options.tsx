import type { AnswerKey, AnswerValue, StudentQuestion } from '@ankpath/core/contract/questions';
import type { GlyphTable } from '@ankpath/core/contract/richText';
import { getOptionLetter } from '@ankpath/core/rules/answerKeyText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { toggleIndex } from '../../utils/toggleIndex';
import { getChosenIndexes, getCorrectIndexes } from './feedback';
import { Option } from './Option';
import type { VerdictTone } from './Verdict';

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
  const isMulti = question.type === 'multi';
  const chosenIndexes = getChosenIndexes(value);
  const correctIndexes = getCorrectIndexes(value, acceptedKeys);

  function toggleOption(index: number): AnswerValue {
    const indexes = toggleIndex(chosenIndexes, index);
    return indexes.length > 0 ? indexes : null;
  }

  // A stable identity, so that a tap renders only the options that it changes.
  const chooseOption = useLatestCallback((index: number): void => {
    onChange?.(isMulti ? toggleOption(index) : index);
  });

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
    return joinDetails(...labels);
  }

  return (
    <View
      role={isMulti ? 'group' : 'radiogroup'}
      aria-label={t(`questions.types.${question.type}`)}
      style={styles.options}
    >
      {question.options.map((option, index) => (
        <Option
          key={index}
          index={index}
          document={option}
          glyphs={glyphs}
          textScale={textScale}
          isMulti={isMulti}
          isChosen={chosenIndexes.includes(index)}
          tone={getTone(index)}
          verdictLabel={getVerdictLabel(index)}
          onChoose={onChange && chooseOption}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.gap } });
