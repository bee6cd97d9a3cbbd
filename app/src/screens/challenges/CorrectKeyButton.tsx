import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { useFetchTestPreview } from '../../hooks/queries/useStaffTests';
import { showErrorNotice } from '../../services/notices';
import { formatQuestionLabel } from '../../utils/formatResults';
import { CorrectionSheet } from './CorrectionSheet';

interface CorrectKeyButtonProps extends Pick<ButtonProps, 'variant' | 'compact' | 'grow'> {
  testId: string;
  questionId: string;
}

/** Fetches the paper on each press, so that a correction starts from the current key. */
export function CorrectKeyButton({
  testId,
  questionId,
  ...buttonProps
}: CorrectKeyButtonProps): ReactElement {
  const { t } = useTranslation();
  const fetchPaper = useFetchTestPreview(testId);
  const { questions = [], sections = [] } = fetchPaper.data ?? {};
  const question = questions.find(({ id }) => id === questionId);
  return (
    <>
      <Button
        {...buttonProps}
        label={t('challenges.correction.title')}
        loading={fetchPaper.isPending}
        onPress={() => fetchPaper.mutate(undefined, { onError: showErrorNotice })}
      />
      {question && (
        <CorrectionSheet
          testId={testId}
          question={question}
          questionLabel={formatQuestionLabel(sections, questions.indexOf(question))}
          onClose={fetchPaper.reset}
        />
      )}
    </>
  );
}
