import type { RichDocument, TableNode } from '@ankpath/core/contract/richText';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, fonts, radii, spacing } from '../../theme';
import { SidewaysScroller } from '../SidewaysScroller';
import { estimateColumnWidths } from './tableLayout';
import type { TextSettings } from './textSettings';

const BORDER_WIDTH = 1;
const CELL_INSETS = 2 * spacing.sm + BORDER_WIDTH;

interface TableProps {
  table: TableNode;
  settings: TextSettings;
  renderCell: (cell: RichDocument, settings: TextSettings) => ReactNode;
}

export function Table({ table, settings, renderCell }: TableProps): ReactElement {
  const styles = useStyles();
  const columns = estimateColumnWidths(table, settings);
  const columnStyles = columns.map(({ min, max }) => ({
    width: min + CELL_INSETS,
    flexGrow: max - min,
  }));
  const sumWidths = (bound: 'min' | 'max'): number =>
    columns.reduce((sum, column) => sum + column[bound] + CELL_INSETS, 2 * BORDER_WIDTH);
  const headerSettings = { ...settings, textStyle: [settings.textStyle, fonts.semibold] };
  return (
    <SidewaysScroller>
      <View
        role="table"
        style={[styles.table, { width: sumWidths('min'), maxWidth: sumWidths('max') }]}
      >
        {table.rows.map((cells, rowIndex) => {
          const isHeader = table.hasHeader && rowIndex === 0;
          return (
            <View
              key={rowIndex}
              role="row"
              style={[styles.row, isHeader && styles.header, rowIndex > 0 && styles.laterRow]}
            >
              {cells.map((cell, columnIndex) => (
                <View
                  key={columnIndex}
                  role={isHeader && cell.length > 0 ? 'columnheader' : 'cell'}
                  style={[
                    styles.cell,
                    columnStyles[columnIndex],
                    columnIndex > 0 && styles.laterCell,
                  ]}
                >
                  {renderCell(cell, isHeader ? headerSettings : settings)}
                </View>
              ))}
            </View>
          );
        })}
      </View>
    </SidewaysScroller>
  );
}

const useStyles = createStylesHook(colors => ({
  table: {
    flexGrow: 1,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.field },
  laterRow: { borderTopWidth: BORDER_WIDTH, borderColor: colors.border },
  cell: { paddingHorizontal: spacing.sm, paddingVertical: 6, justifyContent: 'center' },
  laterCell: { borderLeftWidth: BORDER_WIDTH, borderColor: colors.border },
}));
