import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { typography } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';

interface ScoreTextProps {
  score: number;
  /** Follows the score in smaller type, such as `/ 300`. */
  suffix: string;
}

/** The large score of an ink card. */
export function ScoreText({ score, suffix }: ScoreTextProps): ReactElement {
  return (
    <Text variant="display" color="gold" align="center">
      {formatNumber(score)}
      <Text color="onInkMuted" style={styles.suffix}>{` ${suffix}`}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  // On Android, a nested Text's line height applies to its whole line.
  suffix: { lineHeight: typography.display.lineHeight },
});
