import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStylesHook, MAX_DENSE_FONT_SCALE, spacing, typography } from '../../theme';
import { Text } from '../Text';
import { getValueOffset, PLOT_HEIGHT, selectLabelIndexes, type ValueAxis } from './plot';

const CHARACTER_WIDTH = 7.5;
const MAX_LABEL_WIDTH = 84;
const LABEL_HEIGHT = typography.caption.lineHeight;
const LABEL_PROPS = {
  variant: 'caption',
  color: 'textMuted',
  maxFontSizeMultiplier: MAX_DENSE_FONT_SCALE,
  numberOfLines: 1,
} as const;

function useLabelWidth(labels: string[]): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_DENSE_FONT_SCALE);
  const maxLength = Math.max(...labels.map(label => label.length));
  return Math.min(MAX_LABEL_WIDTH, maxLength * CHARACTER_WIDTH + spacing.gap) * fontScale;
}

export function ValueLabels({
  domain,
  tickValues,
  formatValue,
}: ValueAxis & { formatValue: (value: number) => string }): ReactElement {
  const styles = useStyles();
  const width = useLabelWidth(tickValues.map(value => formatValue(value)));
  return (
    <View style={{ width, height: PLOT_HEIGHT }}>
      {tickValues.map(value => (
        <Text
          key={value}
          {...LABEL_PROPS}
          style={[styles.valueLabel, { top: getValueOffset(value, domain) - LABEL_HEIGHT / 2 }]}
        >
          {formatValue(value)}
        </Text>
      ))}
    </View>
  );
}

export function GridLines({ domain, tickValues }: ValueAxis): ReactElement {
  const styles = useStyles();
  return (
    <View style={StyleSheet.absoluteFill}>
      {tickValues.map(value => (
        <View
          key={value}
          style={[
            styles.gridLine,
            value === 0 && styles.zeroLine,
            { top: getValueOffset(value, domain) },
          ]}
        />
      ))}
    </View>
  );
}

export function PointLabels({
  labels,
  plotWidth,
}: {
  labels: string[];
  plotWidth: number;
}): ReactElement {
  const styles = useStyles();
  const { indexes, step } = selectLabelIndexes(
    labels.length,
    Math.floor(plotWidth / useLabelWidth(labels)),
  );
  const pointWidth = plotWidth / labels.length;
  return (
    <View style={styles.pointLabels}>
      {indexes.map(index => (
        <Text
          key={index}
          {...LABEL_PROPS}
          align="center"
          style={[
            styles.pointLabel,
            { left: (index + 0.5 - step / 2) * pointWidth, width: step * pointWidth },
          ]}
        >
          {labels[index]}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  valueLabel: { position: 'absolute', right: 6 },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.divider },
  zeroLine: { backgroundColor: colors.border },
  pointLabels: { height: LABEL_HEIGHT },
  pointLabel: { position: 'absolute' },
}));
