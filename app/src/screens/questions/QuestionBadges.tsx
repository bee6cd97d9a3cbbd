import type { QuestionMetadata } from '@ankpath/core/contract/questions';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';

export function QuestionBadges({ question }: { question: QuestionMetadata }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wrap>
      <Badge label={t(`questions.types.${question.type}`)} />
      <Badge label={t('questions.difficultyLevel', { level: question.difficulty })} />
      {question.mode !== 'standard' && (
        <Badge tone="teal" label={t(`questions.modes.${question.mode}`)} />
      )}
      {!question.openForPractice && (
        <Badge tone="marked" icon={Lock} label={t('questions.statuses.kept')} />
      )}
      {question.modelWritten && <Badge tone="info" label={t('questions.modelWritten')} />}
      {!question.hasSolution && <Badge tone="caution" label={t('questions.statuses.noSolution')} />}
      {question.needsEdit && <Badge tone="wrong" label={t('questions.statuses.needsEdit')} />}
    </Row>
  );
}
