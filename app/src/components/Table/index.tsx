import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, MAX_DENSE_FONT_SCALE, spacing } from '../../theme';
import { Row } from '../Layout';
import { Text } from '../Text';

interface TableProps {
  /** Read by screen readers. */
  label: string;
  /** The title of the row headers, then one title per cell. */
  columns: [string, ...string[]];
  rows: { header: string; cells: string[] }[];
}

/** A few columns of figures. */
export function Table({
  label,
  columns: [headerTitle, ...cellTitles],
  rows,
}: TableProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="table" aria-label={label}>
      <Row role="row" gap="xs" align="flex-end" style={styles.titleRow}>
        <Text
          role="columnheader"
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
          style={styles.header}
        >
          {headerTitle}
        </Text>
        {cellTitles.map(title => (
          <Text
            key={title}
            role="columnheader"
            variant="caption"
            color="textMuted"
            align="right"
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            style={styles.cell}
          >
            {title}
          </Text>
        ))}
      </Row>
      {rows.map(({ header, cells }, rowIndex) => (
        <Row key={rowIndex} role="row" gap="xs" style={styles.row}>
          <Text role="rowheader" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE} style={styles.header}>
            {header}
          </Text>
          {cells.map((cell, cellIndex) => (
            <Text
              key={cellIndex}
              role="cell"
              aria-label={`${cellTitles[cellIndex]}: ${cell}`}
              variant="label"
              align="right"
              maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
              style={styles.cell}
            >
              {cell}
            </Text>
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  titleRow: { paddingBottom: spacing.xs },
  row: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  header: { flex: 4 },
  cell: { flex: 3 },
}));
