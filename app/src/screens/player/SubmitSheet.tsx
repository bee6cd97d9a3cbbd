import type { Paper } from '@ankpath/core/contract/attempts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Divider, Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { LocalAttempt } from '../../services/attemptSync/localAttempt';
import { MAX_DENSE_FONT_SCALE } from '../../theme';
import { PaletteLegend } from './PaletteLegend';
import { getPaperSections } from './paperSections';
import {
  countStatus,
  getQuestionStatuses,
  QUESTION_STATUSES,
  type QuestionStatus,
} from './questionStatus';
import { LEGEND_SHAPE_SIZE, StatusShape } from './StatusShape';

interface SectionSummaryProps {
  name: string;
  statuses: QuestionStatus[];
}

function SectionSummary({ name, statuses }: SectionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const descriptions = QUESTION_STATUSES.filter(status => statuses.includes(status)).map(
    status => `${countStatus(statuses, status)} ${t(`player.status.${status}`)}`,
  );
  return (
    <Row accessible role="img" aria-label={`${name}: ${descriptions.join(', ')}`}>
      <Text variant="label" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE} grow>
        {name}
      </Text>
      {QUESTION_STATUSES.map(status =>
        statuses.includes(status) ? (
          <StatusShape key={status} status={status} number={countStatus(statuses, status)} />
        ) : (
          <Text key={status} color="textMuted" align="center" style={styles.zeroCount}>
            0
          </Text>
        ),
      )}
    </Row>
  );
}

interface SubmitSheetProps {
  attempt: LocalAttempt;
  paper: Paper;
  onClose: () => void;
}

export function SubmitSheet({ attempt, paper, onClose }: SubmitSheetProps): ReactElement {
  const { t } = useTranslation();
  const queue = useStore(attempt.store, state => state.queue);
  const statuses = getQuestionStatuses(queue, paper.questions);
  const answeredCount =
    countStatus(statuses, 'answered') + countStatus(statuses, 'answeredAndMarked');
  // The buttons that open this sheet are at the bottom, so a double tap lands on Keep answering.
  const footer = (
    <>
      <Button label={t('player.submit.confirm')} onPress={attempt.submitAttempt} />
      <Button label={t('player.submit.cancel')} variant="outline" onPress={onClose} />
    </>
  );
  return (
    <Sheet visible title={t('player.submit.title')} onClose={onClose} footer={footer}>
      <Text>{t('player.submit.summary', { answeredCount, questionCount: statuses.length })}</Text>
      {getPaperSections(paper).map(({ name, startIndex, questions }) => (
        <SectionSummary
          key={startIndex}
          name={name}
          statuses={getQuestionStatuses(queue, questions)}
        />
      ))}
      <Divider />
      <PaletteLegend />
    </Sheet>
  );
}

const styles = StyleSheet.create({ zeroCount: { minWidth: LEGEND_SHAPE_SIZE } });
