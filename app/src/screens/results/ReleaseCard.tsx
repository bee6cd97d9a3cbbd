import type { Result } from '@ankpath/core/contract/results';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useClockValue } from '../../hooks/useClockValue';
import { formatDateTime } from '../../utils/formatTime';

/** Says when the missing parts of the result come. */
export function ReleaseCard({ result }: { result: Result }): ReactElement | null {
  const { t } = useTranslation();
  const { test, attempt, ranking, analysis } = result;
  const hasClosed = useClockValue(nowMs => nowMs >= Date.parse(test.endAt));
  if (ranking && analysis) {
    return null;
  }
  const ranksTime = hasClosed
    ? t('results.release.ranksSoon')
    : t('results.release.ranksAt', { time: formatDateTime(test.endAt) });
  return (
    <Card title={t('results.release.title')}>
      {!ranking && (
        <ListRow icon={Trophy} title={t('results.release.ranks')} subtitle={ranksTime} />
      )}
      {!analysis && (
        <ListRow
          icon={LockKeyhole}
          title={t('results.release.solutions')}
          subtitle={formatDateTime(attempt.solutionsAt)}
        />
      )}
    </Card>
  );
}
