import type { Section } from '@ankpath/core/contract/attempts';
import type { StudentResult } from '@ankpath/core/contract/testResults';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { StackingCell, StackingRow } from '../../components/StackingRow';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatNumber } from '../../utils/formatNumber';
import { formatRank } from '../../utils/formatResults';
import { formatDateTime } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';

interface StudentCardProps {
  student: StudentResult;
  sections: Section[];
}

export function StudentCard({ student, sections }: StudentCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { name, collegeId, campusName, status, startedAt, marks } = student;
  const subjectScores = marks && sections.length > 1 ? marks.subjectScores : [];
  const details = joinDetails(
    ...subjectScores.map((score, index) => `${sections[index]?.name}\u00A0${formatNumber(score)}`),
    marks?.groupStanding &&
      t('testResults.students.groupRank', { rank: formatRank(marks.groupStanding) }),
    status === 'autoSubmitted' && t('results.answers.autoSubmitted'),
    !marks && startedAt && t('testResults.students.startedAt', { time: formatDateTime(startedAt) }),
  );
  return (
    <Card accessibilityLabel={name}>
      <StackingRow>
        <StackingCell gap="none">
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(collegeId, campusName)}
          </Text>
        </StackingCell>
        {marks && (
          <Column gap="none" align={isLargeText ? 'flex-start' : 'flex-end'}>
            <Text variant="heading">{formatNumber(marks.score)}</Text>
            {marks.standing && (
              <Text variant="caption">
                {t('testResults.students.rank', { rank: formatRank(marks.standing) })}
              </Text>
            )}
          </Column>
        )}
      </StackingRow>
      {details !== '' && (
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      )}
    </Card>
  );
}
