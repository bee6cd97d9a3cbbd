import { DELETION_STATUSES, type DeletionStatus } from '@ankpath/core/contract/deletion';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage } from '../../components/ListPage';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useDeletionRequests } from '../../hooks/queries/useDeletionRequests';
import { RequestCard } from './RequestCard';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<DeletionStatus>('pending');
  const requests = useDeletionRequests(status);
  const tabs = DELETION_STATUSES.map(value => ({ value, label: t(`requests.statuses.${value}`) }));
  return (
    <ListPage
      title={t('requests.title')}
      toolbar={<SegmentedTabs options={tabs} value={status} onChange={setStatus} />}
      query={requests}
      getKey={request => request.id}
      empty={{ message: t(`requests.empty.${status}`) }}
      renderItem={request => <RequestCard request={request} />}
    />
  );
}
