import type { AttemptSummary } from '@ankpath/core/contract/attempts';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconText } from '../../components/IconText';
import { formatNumber } from '../../utils/formatNumber';

interface AttemptScoreProps {
  attempt: AttemptSummary;
  maxScore: number;
}

export function AttemptScore({ attempt, maxScore }: AttemptScoreProps): ReactElement | null {
  const { t } = useTranslation();
  if (attempt.score === null) {
    return null;
  }
  const score = t('tests.score', {
    score: formatNumber(attempt.score),
    maxScore: formatNumber(maxScore),
  });
  const rank = t(`tests.rank.${attempt.rankStatus}`, {
    rank: formatNumber(attempt.rank ?? 0),
    rankedCount: formatNumber(attempt.rankedCount ?? 0),
  });
  return (
    <IconText icon={Trophy} color="text" weight="semibold">
      {`${score} · ${rank}`}
    </IconText>
  );
}
