import type { LossClass } from '@ankpath/core/contract/results';
import { sumMarks } from '@ankpath/core/rules/marks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { formatMarks } from '../../utils/formatResults';
import { MeterRow } from './MeterRow';
import type { ResultPartProps } from './resultPartProps';

/** In display order: the marks that are easiest to regain come first. */
const LOSS_TONES: [LossClass, Tone][] = [
  ['easyMiss', 'wrong'],
  ['rushed', 'marked'],
  ['struggled', 'caution'],
  ['otherWrong', 'teal'],
  ['skipped', 'info'],
  ['neverReached', 'neutral'],
];

export function LossesCard({ result, onOpenQuestions }: ResultPartProps): ReactElement | null {
  const { t } = useTranslation();
  if (!result.analysis) {
    return null;
  }
  const { losses, isRecounting } = result.analysis;
  if (losses.length === 0) {
    return <Notice tone="right" message={t('results.losses.none')} />;
  }
  const marksLostList = losses.map(loss => loss.marksLost);
  const mayChange = result.rankStatus === 'pending' || isRecounting;
  return (
    <Card title={t('results.losses.title', { marks: formatMarks(sumMarks(marksLostList)) })}>
      <Column gap="none">
        {LOSS_TONES.map(([lossClass, tone]) => {
          const loss = losses.find(candidate => candidate.lossClass === lossClass);
          const label = t(`results.lossClasses.${lossClass}`);
          return (
            loss && (
              <MeterRow
                key={lossClass}
                label={label}
                value={formatNumber(loss.marksLost)}
                fraction={loss.marksLost / Math.max(...marksLostList)}
                color={tone}
                onPress={() => onOpenQuestions({ label, questionIds: loss.questionIds })}
              />
            )
          );
        })}
      </Column>
      {mayChange && (
        <Text variant="caption" color="textMuted">
          {t('results.losses.mayChange')}
        </Text>
      )}
    </Card>
  );
}
