import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getAdapters } from '../../services/adapters';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { createStylesHook, spacing, useIsWideScreen } from '../../theme';
import type { PaperSection } from './paperSections';
import { PaletteLegend } from './PaletteLegend';
import { getQuestionStatuses } from './questionStatus';
import { StatusShapeContent, useStatusShapeStyles } from './StatusShape';

/** Six cells fill a row of a 360-point screen. */
const CELL_SIZE = 47;

interface PaletteSheetProps {
  attempt: LocalAttempt;
  section: PaperSection;
  questionIndex: number;
  onSelect: (questionIndex: number) => void;
  onSubmit: () => void;
  onLeave: () => void;
  onClose: () => void;
}

export function PaletteSheet({
  attempt,
  section,
  questionIndex,
  onSelect,
  onSubmit,
  onLeave,
  onClose,
}: PaletteSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const shapeStyles = useStatusShapeStyles();
  const hasKeyboard = useIsWideScreen() && getAdapters().subscribeToKeys !== undefined;
  const statuses = useStore(
    attempt.store,
    useShallow(state => getQuestionStatuses(state.queue, section.questions)),
  );
  const footer = (
    <Row>
      <Button label={t('player.leave.open')} variant="outline" onPress={onLeave} />
      <Button label={t('player.submit.confirm')} grow onPress={onSubmit} />
    </Row>
  );
  return (
    <Sheet visible title={section.name} onClose={onClose} footer={footer}>
      <PaletteLegend statuses={statuses} />
      <Row wrap style={styles.grid}>
        {statuses.map((status, index) => {
          const isCurrent = section.startIndex + index === questionIndex;
          return (
            <Touchable
              key={index}
              aria-label={t('player.palette.cell', {
                number: index + 1,
                status: t(`player.status.${status}`),
              })}
              aria-current={isCurrent}
              onPress={() => onSelect(section.startIndex + index)}
              style={[
                shapeStyles.shape,
                shapeStyles[status],
                styles.cell,
                isCurrent && styles.current,
              ]}
            >
              <StatusShapeContent status={status} number={index + 1} />
            </Touchable>
          );
        })}
      </Row>
      {hasKeyboard && (
        <Text variant="caption" color="textMuted">
          {t('player.palette.keys')}
        </Text>
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: { paddingVertical: spacing.xs },
  cell: { minWidth: CELL_SIZE, minHeight: CELL_SIZE },
  current: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 2, outlineColor: colors.text },
}));
