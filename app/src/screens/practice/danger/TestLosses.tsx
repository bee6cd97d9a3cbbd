import type { TestLoss } from '@ankpath/core/contract/stats';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpandableRow } from '../../../components/ExpandableRow';
import { ListRow } from '../../../components/ListRow';
import { formatDateTime } from '../../../utils/formatTime';
import { describeMarksLost, describeQuestionCount } from '../topicText';

function TestLossRow({ loss }: { loss: TestLoss }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { attemptId, questionIds, marksLost, testTitle } = loss;
  const marksText = describeMarksLost(marksLost);
  if (questionIds.length === 0) {
    const opensText = t('practice.danger.solutionsAt', { time: formatDateTime(loss.solutionsAt) });
    return <ListRow icon={Lock} title={testTitle} subtitle={`${marksText} · ${opensText}`} />;
  }
  return (
    <ListRow
      icon={ClipboardList}
      title={testTitle}
      subtitle={`${marksText} · ${describeQuestionCount(questionIds.length)}`}
      onPress={() => navigation.navigate('Review', { attemptId, selection: { questionIds } })}
    />
  );
}

export function TestLosses({ losses }: { losses: TestLoss[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ExpandableRow title={t('practice.danger.costlyQuestions')}>
      {losses.map(loss => (
        <TestLossRow key={loss.attemptId} loss={loss} />
      ))}
    </ExpandableRow>
  );
}
