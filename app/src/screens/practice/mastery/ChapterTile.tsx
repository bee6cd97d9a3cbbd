import { computeMastery, getMasteryBand } from '@ankpath/core/rules/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, radii, spacing, useTheme } from '../../../theme';
import { formatPercent } from '../../../utils/formatNumber';
import { useGridCellStyle } from '../useGridCellStyle';
import { BAND_TONES, type ChapterMastery } from './masteryMap';

interface ChapterTileProps {
  chapter: ChapterMastery;
  onPress: () => void;
}

export function ChapterTile({ chapter, onPress }: ChapterTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cellStyle = useGridCellStyle(2);
  const band = getMasteryBand(chapter);
  const tone = useTheme().colors.tones[BAND_TONES[band]];
  const isUntouched = band === 'untouched';
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.tile,
        cellStyle,
        isUntouched ? styles.untouched : { backgroundColor: tone.soft, borderColor: tone.text },
      ]}
    >
      <Text variant={isUntouched ? 'body' : 'label'}>{chapter.name}</Text>
      <Column gap="none">
        <Text variant="caption" weight={isUntouched ? 'regular' : 'bold'} color={BAND_TONES[band]}>
          {!isUntouched && `${formatPercent(computeMastery(chapter))} · `}
          {t(`practice.mastery.bands.${band}`)}
        </Text>
        {!isUntouched && (
          <Text variant="caption">
            {t('practice.topic.rightOf', {
              correct: chapter.correct,
              attempted: chapter.attempted,
            })}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.gap,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  untouched: { backgroundColor: colors.card, borderColor: colors.border, borderStyle: 'dashed' },
}));
