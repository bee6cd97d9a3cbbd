import type { SubjectAccuracy } from '@ankpath/core/contract/stats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/LineChart';
import { Table } from '../../components/Table';
import { Text } from '../../components/Text';
import { formatNumber, formatPercent } from '../../utils/formatNumber';
import { formatShortDate } from '../../utils/formatTime';

export function SubjectAccuracyCard({ subjects }: { subjects: SubjectAccuracy[] }): ReactElement {
  const { t } = useTranslation();
  const title = t('progress.accuracy.title');
  if (subjects.length === 0) {
    return (
      <Card title={title}>
        <Text color="textMuted">{t('progress.accuracy.empty')}</Text>
      </Card>
    );
  }
  const dates = [
    ...new Set(subjects.flatMap(subject => subject.points.map(point => point.date))),
  ].sort();
  const series = subjects.map(({ subjectName, points }) => {
    const accuracyByDate = new Map(points.map(point => [point.date, point.accuracy]));
    return { label: subjectName, values: dates.map(date => accuracyByDate.get(date) ?? null) };
  });
  return (
    <Card title={title}>
      <Text variant="caption" color="textMuted">
        {t('progress.accuracy.intro')}
      </Text>
      <LineChart
        label={title}
        xLabels={dates.map(formatShortDate)}
        series={series}
        domain={[0, 100]}
        formatValue={formatPercent}
      />
      <Table
        label={title}
        columns={[
          t('progress.accuracy.period'),
          t('progress.accuracy.answers'),
          t('results.accuracy'),
        ]}
        rows={subjects.map(({ subjectName, attempted, accuracy }) => ({
          header: subjectName,
          cells: [formatNumber(attempted), formatPercent(accuracy)],
        }))}
      />
    </Card>
  );
}
