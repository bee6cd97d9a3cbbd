import { subtractMarks } from '@ankpath/core/rules/marks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatScore } from '../../utils/formatResults';
import { joinDetails } from '../../utils/joinDetails';
import { MeterRow } from './MeterRow';
import type { ResultPartProps } from './resultPartProps';

/** As many bars as can each have a label on a narrow phone. */
const MAX_BAR_COUNT = 8;

export function ChaptersTab({ result, onOpenQuestions }: ResultPartProps): ReactElement {
  const { t } = useTranslation();
  const chapters = result.chapters
    .map(chapter => {
      const { chapterNames, subjectNames } = chapter;
      const subjects = subjectNames.join(', ');
      const isPool = chapterNames.length > 1;
      return {
        ...chapter,
        isPool,
        title: isPool
          ? t('results.chapters.pool', { count: chapterNames.length, subjects })
          : chapterNames.join(),
        details: isPool ? chapterNames : subjectNames,
        marksLost: subtractMarks(chapter.maxScore, chapter.score),
      };
    })
    .sort((left, right) => right.marksLost - left.marksLost);
  return (
    <>
      {chapters.some(chapter => chapter.isPool) && (
        <Notice message={t('results.chapters.pooled')} />
      )}
      {chapters.some(chapter => chapter.marksLost > 0) && (
        <Card title={t('results.chapters.chart')}>
          <Text variant="caption" color="textMuted">
            {t('results.chapters.chartIntro')}
          </Text>
          <BarChart
            label={t('results.chapters.chart')}
            bars={chapters.slice(0, MAX_BAR_COUNT).map(({ title, marksLost }, index) => ({
              label: String(index + 1),
              title,
              value: marksLost,
              color: 'wrong',
            }))}
          />
        </Card>
      )}
      <Card title={t('results.chapters.scores')}>
        {chapters.map((chapter, index) => (
          <MeterRow
            key={chapter.questionIds[0]}
            label={`${index + 1}. ${chapter.title}`}
            value={formatScore(chapter)}
            fraction={chapter.score / chapter.maxScore}
            color="right"
            detail={joinDetails(t('results.outcomeCounts', { ...chapter }), ...chapter.details)}
            onPress={() =>
              onOpenQuestions({ label: chapter.title, questionIds: chapter.questionIds })
            }
          />
        ))}
      </Card>
    </>
  );
}
