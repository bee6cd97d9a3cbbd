import type { TopicFigures } from '@ankpath/core/contract/stats';
import { isEarlySign } from '@ankpath/core/rules/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { describeMarksLost } from './topicText';

/** The marks that a topic lost or, if it failed only in practice, its wrong answers. */
export function LossBadge({ topic }: { topic: TopicFigures }): ReactElement {
  const { t } = useTranslation();
  const { marksLost, recentWrongCount } = topic;
  const label =
    marksLost > 0
      ? describeMarksLost(marksLost)
      : t('practice.topic.wrongAnswers', { count: recentWrongCount });
  return <Badge label={label} tone={isEarlySign(topic) ? 'caution' : 'wrong'} />;
}
