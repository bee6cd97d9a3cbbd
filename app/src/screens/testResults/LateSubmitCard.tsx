import type { HeldStatus, LateSubmit } from '@ankpath/core/contract/attempts';
import type { ResultTest } from '@ankpath/core/contract/results';
import { SECOND_MS } from '@ankpath/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Table } from '../../components/Table';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme';
import { formatNumber, formatSignedNumber } from '../../utils/formatNumber';
import { formatAnswerValue, formatQuestionLabel, NO_FIGURE } from '../../utils/formatResults';
import { formatDateTime, formatDuration } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';
import { HeldDecisionButtons } from './HeldDecisionButtons';

const HELD_TONES: Record<HeldStatus, Tone> = {
  pending: 'caution',
  accepted: 'right',
  declined: 'neutral',
};

interface LateSubmitCardProps {
  test: ResultTest;
  lateSubmit: LateSubmit;
  canDecide: boolean;
}

export function LateSubmitCard({ test, lateSubmit, canDecide }: LateSubmitCardProps): ReactElement {
  const { t } = useTranslation();
  const { attemptId, studentName, receivedAt, heldAnswers, scoreIfAccepted, changes } = lateSubmit;
  const delaySec = (Date.parse(receivedAt) - Date.parse(lateSubmit.deadline)) / SECOND_MS;
  const score = formatNumber(lateSubmit.score);
  const scoreText =
    scoreIfAccepted === null
      ? t('testResults.late.score', { score })
      : t('testResults.late.scoreIfAccepted', { score, accepted: formatNumber(scoreIfAccepted) });
  return (
    <Card accessibilityLabel={studentName}>
      <ListRow
        title={studentName}
        subtitle={lateSubmit.collegeId}
        badge={
          heldAnswers && (
            <Badge
              tone={HELD_TONES[heldAnswers.status]}
              label={t(`testResults.late.statuses.${heldAnswers.status}`)}
            />
          )
        }
      />
      <Text variant="caption" color="textMuted">
        {joinDetails(
          t('testResults.late.receivedAt', { time: formatDateTime(receivedAt) }),
          delaySec > 0 && t('testResults.late.delay', { time: formatDuration(delaySec) }),
        )}
      </Text>
      <Text variant="label">{scoreText}</Text>
      {changes.length > 0 && (
        <Table
          label={t('testResults.late.changes')}
          columns={[
            t('testResults.late.question'),
            t('testResults.late.saved'),
            t('testResults.late.held'),
            t('testResults.late.marks'),
          ]}
          rows={changes.map(({ questionNumber, storedValue, heldValue, marksChange }) => ({
            header: formatQuestionLabel(test.sections, questionNumber - 1),
            cells: [
              formatAnswerValue(storedValue),
              formatAnswerValue(heldValue),
              marksChange === null ? NO_FIGURE : formatSignedNumber(marksChange),
            ],
          }))}
        />
      )}
      {canDecide && heldAnswers?.status === 'pending' && (
        <HeldDecisionButtons
          testId={test.id}
          attemptId={attemptId}
          summary={`${studentName}: ${scoreText}`}
        />
      )}
    </Card>
  );
}
