import type { TopicStat } from '@ankpath/core/contract/stats';
import {
  CLEARING_PERCENT,
  computeMastery,
  countResults,
  isInDanger,
} from '@ankpath/core/rules/topics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { MAX_DENSE_FONT_SCALE } from '../../../theme';
import { formatPercent } from '../../../utils/formatNumber';
import { describeLastResults } from '../topicText';

interface ClearingProgressProps {
  /** Null for a topic that the student has never met. */
  topic: TopicStat | null;
  showsTopicName: boolean;
}

export function ClearingProgress({ topic, showsTopicName }: ClearingProgressProps): ReactElement {
  const { t } = useTranslation();
  const lastResults = topic?.lastResults ?? [];
  const percent = computeMastery(countResults(lastResults));
  const goalKey = topic && isInDanger(topic) ? 'clearAt' : 'aimFor';
  return (
    <Column>
      <ProgressBar
        fraction={percent / 100}
        targetFraction={CLEARING_PERCENT / 100}
        color={percent >= CLEARING_PERCENT ? 'right' : 'caution'}
        label={t('practice.session.progress')}
      />
      <Row align="flex-start">
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE} grow>
          {showsTopicName && topic ? `${topic.topicName}: ` : ''}
          {describeLastResults(lastResults)}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
          {t(`practice.session.${goalKey}`, { percent: formatPercent(CLEARING_PERCENT) })}
        </Text>
      </Row>
    </Column>
  );
}
