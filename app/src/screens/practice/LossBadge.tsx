import type { TopicFigures } from '@ankpath/core/contract/stats';
import { isEarlySign } from '@ankpath/core/rules/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { formatNumber } from '../../utils/formatNumber';

/** The marks that a topic lost or, if it failed only in practice, its wrong answers. */
export function LossBadge({ topic }: { topic: TopicFigures }): ReactElement {
  const { t } = useTranslation();
  const { marksLost, recentWrongCount } = topic;
  const label =
    marksLost > 0
      ? t('practice.topic.marksLost', { count: marksLost, number: formatNumber(marksLost) })
      : t('practice.topic.wrongAnswers', { count: recentWrongCount });
  return <Badge label={label} tone={isEarlySign(topic) ? 'caution' : 'wrong'} />;
}
