import type { CohortMeans, ScoreSummary, SubjectResult } from '@ankpath/core/contract/results';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { ProgressBar } from '../../components/ProgressBar';
import { Table } from '../../components/Table';
import { Text } from '../../components/Text';
import { formatNumber } from '../../utils/formatNumber';
import {
  formatAccuracy,
  formatPercentile,
  formatRank,
  formatScore,
} from '../../utils/formatResults';
import { formatDuration } from '../../utils/formatTime';
import { MeterRow } from './MeterRow';
import type { ResultPartProps } from './resultPartProps';

function formatMeans({ score, accuracy, timeSec }: CohortMeans, scoreDecimals: number): string[] {
  return [formatNumber(score, scoreDecimals), formatAccuracy(accuracy), formatDuration(timeSec)];
}

function SubjectCard({ subject }: { subject: SubjectResult }): ReactElement {
  const { t } = useTranslation();
  const { name, timeSec, summary, comparison } = subject;
  if (!summary) {
    return (
      <Card title={name}>
        <Text color="textMuted">
          {t('results.subjects.pooled', { time: formatDuration(timeSec) })}
        </Text>
      </Card>
    );
  }
  const comparisonRows = comparison
    ? [
        { header: t('results.average'), cells: formatMeans(comparison.average, 1) },
        { header: t('results.top'), cells: formatMeans(comparison.top, 1) },
      ]
    : [];
  return (
    <Card accessibilityLabel={name}>
      <CardHeading title={name} badge={<Text variant="subheading">{formatScore(summary)}</Text>} />
      <ProgressBar
        fraction={summary.score / summary.maxScore}
        label={t('results.score')}
        color="right"
      />
      <Text variant="caption" color="textMuted">
        {t('results.outcomeCounts', { ...summary })}
      </Text>
      {comparison && (
        <Text variant="label">
          {t('results.subjects.standing', {
            rank: formatRank(comparison),
            percentile: formatPercentile(comparison.percentile),
          })}
        </Text>
      )}
      <Table
        label={name}
        columns={[
          t('results.subjects.who'),
          t('results.score'),
          t('results.accuracy'),
          t('results.tabs.time'),
        ]}
        rows={[{ header: t('results.you'), cells: formatMeans(summary, 2) }, ...comparisonRows]}
      />
    </Card>
  );
}

interface SplitCardProps {
  title: string;
  parts: (ScoreSummary & { label: string })[];
}

function SplitCard({ title, parts }: SplitCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      {parts.map(part => (
        <MeterRow
          key={part.label}
          label={part.label}
          value={formatScore(part)}
          fraction={part.score / part.maxScore}
          color="right"
          detail={t('results.outcomeCounts', { ...part })}
        />
      ))}
    </Card>
  );
}

export function SubjectsTab({ result: { subjects, analysis } }: ResultPartProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {subjects.map(subject => (
        <SubjectCard key={subject.subjectId} subject={subject} />
      ))}
      {analysis ? (
        <>
          <SplitCard
            title={t('results.subjects.byDifficulty')}
            parts={analysis.difficulties.map(part => ({
              ...part,
              label: t('results.subjects.level', { level: part.difficulty }),
            }))}
          />
          <SplitCard
            title={t('results.subjects.byType')}
            parts={analysis.questionTypes.map(part => ({
              ...part,
              label: t(`questions.types.${part.type}`),
            }))}
          />
        </>
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {t('results.subjects.splitsLater')}
        </Text>
      )}
    </>
  );
}
