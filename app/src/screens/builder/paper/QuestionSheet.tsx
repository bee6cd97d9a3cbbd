import type { SelectedQuestion } from '@ankpath/core/contract/papers';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { BankQuestion } from '../../challenges/KeyedQuestion';

export interface OpenQuestion {
  question: SelectedQuestion;
  title: string;
}

export function QuestionSheet({
  question,
  title,
  onClose,
}: OpenQuestion & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openEditor(): void {
    onClose();
    navigation.navigate('QuestionEditor', { questionId: question.id });
  }

  const footer = question.canEdit && (
    <Button
      variant="outline"
      icon={Pencil}
      label={t('challenges.editInBank')}
      onPress={openEditor}
    />
  );
  return (
    <Sheet visible title={title} footer={footer} onClose={onClose}>
      <BankQuestion questionId={question.id} />
    </Sheet>
  );
}
