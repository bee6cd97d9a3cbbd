import type { Question } from '@ankpath/core/contract/questions';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { QuestionView } from '../../../components/QuestionView';
import { Text } from '../../../components/Text';
import { useQuestion } from '../../../hooks/queries/useQuestions';
import type { ScreenProps } from '../../../types/navigation';
import { QuestionBadges } from '../QuestionBadges';
import { QuestionEditor } from './QuestionEditor';
import { BLANK_VALUES, toFormValues } from './questionForm';

function QuestionNotices({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {question.needsEdit && question.canEdit && (
        <Notice tone="caution" message={t('questions.editor.needsEdit')} />
      )}
      {question.modelWritten && <Notice message={t('questions.modelWrittenNotice')} />}
    </>
  );
}

interface ExistingQuestionProps {
  questionId: string;
  isCopy: boolean;
  onCopy: () => void;
}

function ExistingQuestion({ questionId, isCopy, onCopy }: ExistingQuestionProps): ReactElement {
  const { t } = useTranslation();
  const query = useQuestion(questionId);
  const question = query.data;

  if (question && isCopy) {
    const initialValues = { ...toFormValues(question), openForPractice: false };
    return <QuestionEditor draftId={`copy.${questionId}`} initialValues={initialValues} />;
  }
  if (question?.canEdit) {
    return (
      <QuestionEditor
        questionId={questionId}
        draftId={questionId}
        initialValues={toFormValues(question)}
        notices={<QuestionNotices question={question} />}
      />
    );
  }
  return (
    <Page
      title={question?.topicName ?? t('questions.fields.stem')}
      subtitle={question?.chapterName}
      background="plain"
      footer={
        question && (
          <Button
            variant="outline"
            icon={Copy}
            label={t('questions.editor.copy')}
            onPress={onCopy}
          />
        )
      }
    >
      <QueryState query={query}>
        {loaded => (
          <>
            <QuestionBadges question={loaded} />
            <QuestionView
              question={{ id: loaded.id, type: loaded.type, ...loaded.documents }}
              glyphs={loaded.glyphs}
              feedback={{ accepted: [loaded.answer], solution: loaded.documents.solution }}
            />
            <QuestionNotices question={loaded} />
            <Text variant="caption" color="textMuted">
              {t(
                loaded.authorId ? 'questions.editor.readOnly' : 'questions.editor.readOnlyStarter',
              )}
            </Text>
          </>
        )}
      </QueryState>
    </Page>
  );
}

/** Writes a new question, edits one, or shows one that the user may not edit. */
export function QuestionEditorScreen({
  navigation,
  route,
}: ScreenProps<'QuestionEditor'>): ReactElement {
  const { questionId, isCopy = false } = route.params ?? {};
  return questionId === undefined ? (
    <QuestionEditor draftId="new" initialValues={BLANK_VALUES} />
  ) : (
    <ExistingQuestion
      key={questionId}
      questionId={questionId}
      isCopy={isCopy}
      onCopy={() => navigation.setParams({ isCopy: true })}
    />
  );
}
