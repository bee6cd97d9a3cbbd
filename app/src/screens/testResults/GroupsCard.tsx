import {
  PARTICIPATION_STATUSES,
  type GroupResult,
  type TestResults,
} from '@ankpath/core/contract/testResults';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Table } from '../../components/Table';
import { formatNumber } from '../../utils/formatNumber';
import { NO_FIGURE } from '../../utils/formatResults';
import { getStatusLabelKey, useTestPhase } from './testPhase';

const VIEWS = ['attendance', 'scores'] as const;

function formatScores({ scores }: GroupResult): string[] {
  return scores
    ? [
        formatNumber(scores.average.score, 1),
        formatNumber(scores.top.score, 1),
        formatNumber(scores.highestScore),
      ]
    : [NO_FIGURE, NO_FIGURE, NO_FIGURE];
}

function formatAttendance({ participation }: GroupResult): string[] {
  return PARTICIPATION_STATUSES.map(status => formatNumber(participation[status]));
}

export function GroupsCard({ results }: { results: TestResults }): ReactElement {
  const { t } = useTranslation();
  const phase = useTestPhase(results);
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    results.rankStatus === 'pending' ? 'attendance' : 'scores',
  );
  const kind = results.test.scope === 'national' ? 'campus' : 'batch';
  const title = t(`testResults.sideBySide.${kind}`);
  const cellTitles =
    view === 'scores'
      ? [t('results.average'), t('results.top'), t('results.highest')]
      : PARTICIPATION_STATUSES.map(status => t(getStatusLabelKey(status, phase)));
  const formatCells = view === 'scores' ? formatScores : formatAttendance;
  return (
    <Card title={title}>
      <SegmentedTabs
        options={VIEWS.map(value => ({ value, label: t(`testResults.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <Table
        label={title}
        columns={[t(`testResults.groups.${kind}`), ...cellTitles]}
        rows={results.comparedGroups.map(group => ({
          header: group.name,
          cells: formatCells(group),
        }))}
      />
    </Card>
  );
}
