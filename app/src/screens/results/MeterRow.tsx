import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing, type ColorName } from '../../theme';

interface MeterRowProps {
  label: string;
  value: string;
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
  detail?: string;
  onPress?: () => void;
}

/** A labelled horizontal bar. The text carries the figure, so the bar is decorative. */
export function MeterRow({
  label,
  value,
  fraction,
  color,
  detail,
  onPress,
}: MeterRowProps): ReactElement {
  const hasDetail = detail !== undefined;
  const content = (
    <>
      <Row align="flex-end">
        <Text variant={hasDetail ? 'label' : 'body'} grow>
          {label}
        </Text>
        <Text weight="bold">{value}</Text>
      </Row>
      <View aria-hidden>
        <ProgressBar fraction={fraction} label={label} color={color} />
      </View>
      {hasDetail && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
