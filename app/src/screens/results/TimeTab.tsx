import { sumMarks } from '@ankpath/core/rules/marks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/BarChart';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { formatNumber, formatSignedNumber } from '../../utils/formatNumber';
import { formatQuestionLabel } from '../../utils/formatResults';
import { formatDuration } from '../../utils/formatTime';
import { MeterRow } from './MeterRow';
import { OutcomeBadge, OutcomeLegend } from './OutcomeBadge';
import { OUTCOME_STYLES } from './outcomes';
import type { ResultPartProps } from './resultPartProps';

/** Rendering all 180 rows of a NEET paper at once would stall a slow phone. */
const ROW_COUNT_STEP = 15;

function AnswerChangesCard({ result, onOpenQuestions }: ResultPartProps): ReactElement {
  const { t } = useTranslation();
  const title = t('results.time.changes');
  const changes = result.analysis?.answerChanges ?? [];
  if (changes.length === 0) {
    return (
      <Card title={title}>
        <Text color="textMuted">
          {t(result.analysis ? 'results.time.noChanges' : 'results.time.changesLater')}
        </Text>
      </Card>
    );
  }
  const marksChanges = changes.map(change => change.marksChange);
  const gainedMarks = sumMarks(marksChanges.filter(marks => marks > 0));
  const lostMarks = sumMarks(marksChanges.filter(marks => marks < 0));
  const questionIds = changes.map(change => change.questionId);
  return (
    <Card title={title}>
      <StatRow
        stats={[
          { value: formatNumber(changes.length), label: t('results.time.changed') },
          { value: formatSignedNumber(gainedMarks), label: t('results.time.gained') },
          { value: formatSignedNumber(lostMarks), label: t('results.time.lost') },
        ]}
      />
      <Button
        label={t('results.time.openChanges')}
        variant="outline"
        compact
        onPress={() => onOpenQuestions({ label: title, questionIds })}
      />
    </Card>
  );
}

function WorkOrderCard({ result, onOpenQuestions }: ResultPartProps): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  const questions = result.workedQuestions.map(question => ({
    ...question,
    label: formatQuestionLabel(result.test.sections, question.index),
  }));
  return (
    <Card title={t('results.time.order')}>
      <BarChart
        label={t('results.time.orderChart')}
        formatValue={minutes => formatDuration(minutes * 60)}
        bars={questions.map(({ label, outcome, timeSec }, index) => ({
          label: String(index + 1),
          title: `${label} · ${t(`results.outcomes.${outcome}`)}`,
          value: timeSec / 60,
          color: OUTCOME_STYLES[outcome].tone,
        }))}
      />
      <OutcomeLegend outcomes={questions.map(question => question.outcome)} />
      <Column gap="none">
        {questions.slice(0, rowCount).map(({ questionId, label, outcome, timeSec, visitCount }) => (
          <ListRow
            key={questionId}
            title={label}
            subtitle={t('results.time.visits', {
              count: visitCount,
              time: formatDuration(timeSec),
            })}
            badge={<OutcomeBadge outcome={outcome} />}
            onPress={() => onOpenQuestions({ label, questionIds: [questionId] })}
          />
        ))}
      </Column>
      {rowCount < questions.length && (
        <Button
          label={t('results.time.showMore')}
          variant="outline"
          compact
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </Card>
  );
}

export function TimeTab(props: ResultPartProps): ReactElement {
  const { t } = useTranslation();
  const { test, summary, subjects, workedQuestions } = props.result;
  return (
    <>
      <Card title={t('results.time.bySubject')}>
        <Text variant="caption" color="textMuted">
          {t('results.time.total', {
            time: formatDuration(summary.timeSec),
            duration: formatDuration(test.durationMin * 60),
          })}
        </Text>
        {subjects.map(({ subjectId, name, timeSec }) => (
          <MeterRow
            key={subjectId}
            label={name}
            value={formatDuration(timeSec)}
            fraction={timeSec / Math.max(1, summary.timeSec)}
            color="info"
          />
        ))}
      </Card>
      <AnswerChangesCard {...props} />
      {workedQuestions.length > 0 && <WorkOrderCard {...props} />}
    </>
  );
}
