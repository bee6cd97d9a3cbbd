import type { ProgressTest } from '@ankpath/core/contract/results';
import type { DailyRating, SubjectAccuracy } from '@ankpath/core/contract/stats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { StatRow } from '../../components/StatRow';
import { formatNumber, formatPercent } from '../../utils/formatNumber';
import { NO_FIGURE } from '../../utils/formatResults';

interface ProgressHeadlineProps {
  tests: ProgressTest[];
  subjects: SubjectAccuracy[];
  ratings: DailyRating[];
}

function formatRatio(part: number, whole: number): string {
  return whole === 0 ? NO_FIGURE : formatPercent((100 * part) / whole);
}

export function ProgressHeadline({
  tests,
  subjects,
  ratings,
}: ProgressHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const { score = 0, maxScore = 0 } = tests.at(-1) ?? {};
  const answerCount = subjects.reduce((total, subject) => total + subject.attempted, 0);
  const correctCount = subjects.reduce((total, subject) => total + subject.correct, 0);
  return (
    <Card variant="ink">
      <StatRow
        onInk
        stats={[
          { value: formatRatio(score, maxScore), label: t('progress.latestTest') },
          { value: formatRatio(correctCount, answerCount), label: t('results.accuracy') },
          { value: formatNumber(ratings.at(-1)?.rating ?? 0), label: t('progress.rating.title') },
        ]}
      />
    </Card>
  );
}
