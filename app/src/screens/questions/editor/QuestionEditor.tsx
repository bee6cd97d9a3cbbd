import { parseAnswerKey } from '@ankpath/core/rules/answerKeyText';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { QuestionView } from '../../../components/QuestionView';
import { useQuestionPreview, useSaveQuestion } from '../../../hooks/queries/useQuestions';
import { useFormDraft } from '../../../hooks/useFormDraft';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { showSuccessNotice } from '../../../services/notices';
import { spacing, WIDE_MAX_WIDTH } from '../../../theme';
import { PreviewCard } from '../PreviewCard';
import { EditorPanes, type Pane } from './EditorPanes';
import { QuestionFields } from './QuestionFields';
import {
  BLANK_CONTENT,
  getVisibleOptions,
  questionFormSchema,
  toQuestionInput,
  type QuestionFormValues,
} from './questionForm';

interface QuestionEditorProps {
  /** Undefined for a new question. */
  questionId?: string;
  draftId: string;
  initialValues: QuestionFormValues;
  notices?: ReactNode;
}

export function QuestionEditor({
  questionId,
  draftId,
  initialValues,
  notices,
}: QuestionEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveQuestion = useSaveQuestion(questionId);
  const [activePane, setActivePane] = useState<Pane>('write');
  const scrollRef = useRef<ScrollView>(null);
  const nextStep = useRef<'close' | 'addAnother'>('close');

  const form = useSchemaForm<QuestionFormValues>({
    schema: questionFormSchema,
    defaultValues: initialValues,
    async onSubmit(submitted) {
      await saveQuestion.mutateAsync(toQuestionInput(submitted));
      showSuccessNotice(t('questions.editor.saved'));
      if (nextStep.current === 'close') {
        draft.resetForm(submitted);
        navigation.goBack();
      } else {
        draft.resetForm({ ...submitted, ...BLANK_CONTENT });
        scrollRef.current?.scrollTo({ y: 0 });
      }
    },
  });
  const draft = useFormDraft(form, `question.${draftId}`);
  const values = form.watch();
  const preview = useQuestionPreview({
    stem: values.stem,
    options: getVisibleOptions(values),
    solution: values.solution,
  });
  const answerKey = parseAnswerKey(values.answer, values.type);

  function submitForm(step: typeof nextStep.current): void {
    nextStep.current = step;
    setActivePane('write');
    form.submitForm();
  }

  const footer = (
    <>
      <ErrorText message={form.submitError} />
      <Row align="stretch" wrap style={styles.actions}>
        {questionId === undefined && (
          <Button
            grow
            variant="outline"
            label={t('questions.editor.saveAndNext')}
            disabled={form.isSubmitting}
            onPress={() => submitForm('addAnother')}
          />
        )}
        <Button
          grow
          label={t('common.save')}
          loading={form.isSubmitting}
          onPress={() => submitForm('close')}
        />
      </Row>
    </>
  );
  return (
    <Page
      title={t(questionId ? 'questions.editor.editTitle' : 'questions.editor.newTitle')}
      background="plain"
      width="wide"
      scroll={false}
      footer={footer}
    >
      <EditorPanes
        activePane={activePane}
        onChangePane={setActivePane}
        writeScrollRef={scrollRef}
        write={
          <>
            {notices}
            {draft.isRestored && (
              <Notice
                message={t('questions.draft.restored')}
                action={{ label: t('questions.draft.discard'), onPress: () => draft.resetForm() }}
              />
            )}
            <QuestionFields form={form} problems={preview.data?.problems ?? []} />
          </>
        }
        preview={
          <PreviewCard query={preview}>
            {({ documents: { stem, options, solution }, glyphs }) => (
              <QuestionView
                question={{ id: draftId, type: values.type, stem, options }}
                glyphs={glyphs}
                feedback={{ accepted: answerKey === null ? [] : [answerKey], solution }}
              />
            )}
          </PreviewCard>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ actions: { maxWidth: WIDE_MAX_WIDTH / 2 - spacing.lg } });
