import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { SHEET_MAX_WIDTH } from '../../components/Sheet/SheetPanel';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, spacing } from '../../theme';
import type { QuestionStatus } from './questionStatus';
import { StatusShapeContent, useStatusShapeStyles } from './StatusShape';

/** Six cells fill a row of a 360-point screen. */
const CELL_SIZE = 48;
const CELL_PITCH = CELL_SIZE + spacing.sm;
/** The half row shows that the grid scrolls. */
const VISIBLE_ROW_COUNT = 6.5;

interface PaletteCellProps {
  index: number;
  status: QuestionStatus;
  isCurrent: boolean;
  onSelect: (index: number) => void;
}

const PaletteCell = memo(function PaletteCellContent({
  index,
  status,
  isCurrent,
  onSelect,
}: PaletteCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const shapeStyles = useStatusShapeStyles();
  return (
    <Touchable
      aria-label={t('player.palette.cell', {
        number: index + 1,
        status: t(`player.status.${status}`),
      })}
      aria-current={isCurrent}
      onPress={() => onSelect(index)}
      style={[shapeStyles.shape, shapeStyles[status], styles.cell, isCurrent && styles.current]}
    >
      <StatusShapeContent status={status} number={index + 1} />
    </Touchable>
  );
});

/** Indexes count within `statuses`. */
interface PaletteGridProps {
  statuses: QuestionStatus[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

/** Keeps the current question in its middle row. */
export function PaletteGrid({ statuses, currentIndex, onSelect }: PaletteGridProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const gridWidth = Math.min(useWindowDimensions().width, SHEET_MAX_WIDTH) - 2 * spacing.gap;
  const currentRowIndex = Math.floor(currentIndex / Math.floor(gridWidth / CELL_PITCH));
  const offsetY = Math.max(currentRowIndex - Math.floor(VISIBLE_ROW_COUNT / 2), 0) * CELL_PITCH;
  const scrollToCurrentRow = useCallback(() => {
    scrollRef.current?.scrollTo({ y: offsetY, animated: false });
  }, [offsetY]);
  useEffect(scrollToCurrentRow, [scrollToCurrentRow, currentIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      showsVerticalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.grid}
      onContentSizeChange={scrollToCurrentRow}
    >
      {statuses.map((status, index) => (
        <PaletteCell
          key={index}
          index={index}
          status={status}
          isCurrent={index === currentIndex}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  // The negative margin offsets the cells' own, which leaves room for the current cell's outline.
  scroller: { maxHeight: VISIBLE_ROW_COUNT * CELL_PITCH, marginHorizontal: -spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: CELL_SIZE, height: CELL_SIZE, margin: spacing.xs },
  current: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 2, outlineColor: colors.text },
}));
