import type { TopicStat } from '@ankpath/core/contract/stats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LossBadge } from '../LossBadge';
import { TopicSection } from './TopicSection';

export function EarlySigns({ topics }: { topics: TopicStat[] }): ReactElement {
  const { t } = useTranslation();

  function describeTopic({ subjectName, attempted, correct }: TopicStat): string {
    const answersText =
      attempted === 0
        ? t('practice.earlySigns.alwaysSkipped')
        : t('practice.topic.rightOf', { correct, attempted });
    return `${subjectName} · ${answersText}`;
  }

  return (
    <TopicSection
      title={t('practice.earlySigns.title')}
      introduction={t('practice.earlySigns.introduction')}
      topics={topics}
      describeTopic={describeTopic}
      renderBadge={topic => <LossBadge topic={topic} />}
    />
  );
}
