import type { Section } from '@ankpath/core/contract/attempts';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useQuestionResults } from '../../hooks/queries/useTestResults';
import { formatPercent } from '../../utils/formatNumber';
import { formatQuestionLabel, locateQuestion } from '../../utils/formatResults';
import { formatDateTime } from '../../utils/formatTime';
import { SubjectChip } from '../results/SubjectChip';
import { getAccuracyTone, QuestionStatsCard, type LabelledQuestion } from './QuestionStatsCard';
import type { ResultsTabProps } from './resultsTabProps';

/** `3`, or `C3` for Chemistry in a paper whose numbers restart with each subject. */
function formatAxisLabel(sections: Section[], paperIndex: number): string {
  const { subject, number } = locateQuestion(sections, paperIndex);
  return sections.length > 1 ? `${subject.charAt(0)}${number}` : String(number);
}

function AccuracyChartCard({ questions }: { questions: LabelledQuestion[] }): ReactElement {
  const { t } = useTranslation();
  const title = t('testResults.questions.chart');
  const bars = questions
    .filter(question => !question.dropped)
    .map(({ label, axisLabel, correctPercent }) => ({
      label: axisLabel,
      title: label,
      value: correctPercent,
      color: getAccuracyTone(correctPercent),
    }));
  return (
    <Card title={title}>
      <BarChart label={title} bars={bars} domain={[0, 100]} formatValue={formatPercent} />
    </Card>
  );
}

function QuestionList(props: ResultsTabProps): ReactElement {
  const { t } = useTranslation();
  const { results, filter, pageProps, groupChip, selection, onSelectQuestions } = props;
  const { data, error, refetch } = useQuestionResults(results, filter);
  const [isHardestFirst, setIsHardestFirst] = useState(false);
  const [subjectId, setSubjectId] = useState<string>();
  const attemptCount = data?.attemptCount ?? 0;
  const questions = data?.questions
    .map((question, index) => ({
      ...question,
      label: formatQuestionLabel(results.test.sections, index),
      axisLabel: formatAxisLabel(results.test.sections, index),
      correctPercent: (100 * question.correctCount) / Math.max(1, attemptCount),
    }))
    .filter(question => !subjectId || question.subjectId === subjectId)
    .filter(question => !selection || selection.questionIds.includes(question.id));
  if (isHardestFirst) {
    questions?.sort((left, right) => left.correctCount - right.correctCount);
  }

  const listHeader = (
    <>
      <Row wrap>
        {groupChip}
        <SubjectChip
          sections={results.test.sections}
          subjectId={subjectId}
          onChange={setSubjectId}
        />
        <Chip
          label={t('testResults.questions.hardestFirst')}
          selected={isHardestFirst}
          onPress={() => setIsHardestFirst(!isHardestFirst)}
        />
        {selection?.label && (
          <Chip
            role="button"
            selected
            label={selection.label}
            trailingIcon={X}
            onPress={onSelectQuestions}
          />
        )}
      </Row>
      {results.isRecounting && <Notice message={t('testResults.recounting')} />}
      {questions && attemptCount > 0 && !selection && <AccuracyChartCard questions={questions} />}
    </>
  );
  return (
    <ListPage
      {...pageProps}
      query={{ data: questions, error, refetch }}
      listHeader={listHeader}
      getKey={question => question.id}
      empty={{ message: t('results.review.noMatch') }}
      renderItem={question => (
        <QuestionStatsCard
          question={question}
          glyphs={data?.glyphs ?? {}}
          attemptCount={attemptCount}
          suspectKey={results.suspectKeys.find(({ questionId }) => questionId === question.id)}
          testId={results.test.id}
          canCorrectKey={results.canCorrectKey}
        />
      )}
    />
  );
}

export function QuestionsTab(props: ResultsTabProps): ReactElement {
  const { t } = useTranslation();
  if (props.results.canReadPaper) {
    return <QuestionList {...props} />;
  }
  const time = formatDateTime(props.results.test.solutionsAt);
  return (
    <Page {...props.pageProps}>
      <EmptyState icon={LockKeyhole} message={t('testResults.questions.locked', { time })} />
    </Page>
  );
}
