import { subtractMarks } from '@ankpath/core/rules/marks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/BarChart';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { formatScore } from '../../utils/formatResults';
import { MeterRow } from './MeterRow';
import type { ResultPartProps } from './resultPartProps';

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
        subtitle: isPool ? chapterNames.join(', ') : subjects,
        marksLost: subtractMarks(chapter.maxScore, chapter.score),
      };
    })
    .sort((left, right) => right.marksLost - left.marksLost);
  return (
    <>
      {chapters.some(chapter => chapter.isPool) && (
        <Notice message={t('results.chapters.pooled')} />
      )}
      <Card title={t('results.chapters.chart')}>
        <BarChart
          label={t('results.chapters.chart')}
          bars={chapters.map(({ title, marksLost }, index) => ({
            label: String(index + 1),
            title,
            value: marksLost,
            color: 'wrong',
          }))}
        />
      </Card>
      <Card title={t('results.chapters.scores')}>
        {chapters.map((chapter, index) => (
          <MeterRow
            key={chapter.questionIds[0]}
            label={`${index + 1}. ${chapter.title}`}
            value={formatScore(chapter)}
            fraction={chapter.score / chapter.maxScore}
            color="right"
            detail={`${chapter.subtitle} · ${t('results.outcomeCounts', { ...chapter })}`}
            onPress={() =>
              onOpenQuestions({ label: chapter.title, questionIds: chapter.questionIds })
            }
          />
        ))}
      </Card>
    </>
  );
}
