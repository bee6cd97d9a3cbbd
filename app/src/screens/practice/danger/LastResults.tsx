import type { TopicFigures } from '@ankpath/core/contract/stats';
import { countCorrectToClear, isInDanger } from '@ankpath/core/rules/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { describeLastResults } from '../topicText';
import { ResultStrip } from './ResultStrip';

export function LastResults({ topic }: { topic: TopicFigures }): ReactElement {
  const { t } = useTranslation();
  const { lastResults } = topic;
  return (
    <>
      <ResultStrip lastResults={lastResults} />
      <Text variant="caption" color="textMuted">
        {describeLastResults(lastResults)}
        {isInDanger(topic) &&
          ` · ${t('practice.topic.toClear', { count: countCorrectToClear(lastResults) })}`}
      </Text>
    </>
  );
}
