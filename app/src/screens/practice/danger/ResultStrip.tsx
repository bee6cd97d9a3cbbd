import { countResults, LAST_RESULT_COUNT } from '@ankpath/core/rules/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../../theme';

/** A topic's last 20 answers. A wrong one is short as well as red. */
export function ResultStrip({ lastResults }: { lastResults: boolean[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cellStyles = lastResults.map(isCorrect => (isCorrect ? styles.correct : styles.wrong));
  return (
    <View
      accessible
      role="img"
      aria-label={t('practice.topic.stripLabel', { ...countResults(lastResults) })}
      style={styles.strip}
    >
      {Array.from({ length: LAST_RESULT_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, cellStyles[index]]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  strip: { height: 16, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  cell: { flex: 1, height: 16, borderRadius: 4, backgroundColor: colors.field },
  correct: { backgroundColor: colors.tones.right.text },
  wrong: { height: 8, backgroundColor: colors.tones.wrong.text },
}));
