import type { ClearedTopic } from '@ankpath/core/contract/stats';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { formatShortDate } from '../../../utils/formatTime';
import { TopicSection } from './TopicSection';

export function ClearedTopics({ topics }: { topics: ClearedTopic[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <TopicSection
      title={t('practice.cleared.title')}
      introduction={t('practice.cleared.introduction')}
      topics={topics}
      describeTopic={({ testQuestionCount, testCorrectCount }) =>
        testQuestionCount === 0
          ? t('practice.cleared.notTested')
          : t('practice.cleared.testsSince', { testCorrectCount, testQuestionCount })
      }
      renderBadge={topic => (
        <Badge tone="right" icon={Check} label={formatShortDate(topic.clearedAt)} />
      )}
    />
  );
}
