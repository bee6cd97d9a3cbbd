import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, resolveColor, useTheme, type ColorName } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  /** The position of a goal mark, from 0 to 1. */
  targetFraction?: number;
}

function toPercent(fraction: number): number {
  return Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
}

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
  targetFraction,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = toPercent(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.track,
          { width: `${percent}%`, backgroundColor: resolveColor(colors, color) },
        ]}
      />
      {targetFraction !== undefined && (
        <View style={[styles.target, { left: `${toPercent(targetFraction)}%` }]} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.field },
  target: { position: 'absolute', top: -3, width: 2, height: 14, backgroundColor: colors.text },
}));
