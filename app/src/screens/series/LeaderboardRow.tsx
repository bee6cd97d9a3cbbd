import type { LeaderboardEntry } from '@ankpath/core/contract/series';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { createStylesHook, radii, spacing } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';

const LAST_MEDAL_RANK = 3;

interface LeaderboardRowProps {
  entry: LeaderboardEntry;
  scoreText: string;
}

export function LeaderboardRow({ entry, scoreText }: LeaderboardRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rank, name, campusName, isOwn } = entry;
  const hasMedal = rank <= LAST_MEDAL_RANK;
  const ownName =
    name === null ? t('series.leaderboard.you') : t('series.leaderboard.namedYou', { name });
  return (
    <Row accessible testID="leaderboard-row" gap="gap" style={[styles.row, isOwn && styles.own]}>
      <View style={[styles.rank, hasMedal && styles.medal]}>
        <Text variant="label" weight="bold" color={hasMedal ? 'onGold' : 'text'}>
          {formatNumber(rank)}
        </Text>
      </View>
      <Column gap="none" grow>
        <Text variant="label" color={name === null && !isOwn ? 'textMuted' : 'text'}>
          {isOwn ? ownName : (name ?? t('series.leaderboard.unnamed'))}
        </Text>
        <Text variant="caption" color="textMuted">
          {campusName}
        </Text>
      </Column>
      <Text variant="subheading">{scoreText}</Text>
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  own: { borderColor: colors.primary, backgroundColor: colors.highlight },
  rank: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  medal: { backgroundColor: colors.gold },
}));
