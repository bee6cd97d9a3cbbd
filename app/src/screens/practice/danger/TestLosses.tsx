import type { TestLoss } from '@ankpath/core/contract/stats';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { formatNumber } from '../../../utils/formatNumber';
import { formatDateTime } from '../../../utils/formatTime';
import { describeQuestionCount } from '../topicText';

function TestLossRow({ loss }: { loss: TestLoss }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { attemptId, questionIds, marksLost, testTitle } = loss;
  const marksText = t('practice.topic.marksLost', {
    count: marksLost,
    number: formatNumber(marksLost),
  });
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
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column gap="none">
      <ListRow
        title={t('practice.danger.costlyQuestions')}
        aria-expanded={isExpanded}
        showChevron={false}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textMuted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && losses.map(loss => <TestLossRow key={loss.attemptId} loss={loss} />)}
    </Column>
  );
}
