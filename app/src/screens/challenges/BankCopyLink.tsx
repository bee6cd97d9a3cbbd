import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useQuestion } from '../../hooks/queries/useQuestions';

/** Leads to the editor, for those who may edit the question. */
export function BankCopyLink({ questionId }: { questionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const question = useQuestion(questionId).data;
  if (!question?.canEdit) {
    return null;
  }
  const action = {
    icon: Pencil,
    label: t('challenges.editInBank'),
    onPress: () => navigation.navigate('QuestionEditor', { questionId }),
  };
  return question.needsEdit ? (
    <Notice tone="caution" message={t('challenges.needsEdit')} action={action} />
  ) : (
    <Button variant="outline" {...action} />
  );
}
