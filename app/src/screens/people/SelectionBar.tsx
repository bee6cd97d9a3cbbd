import type { User, UserFilters } from '@ankpath/core/contract/users';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFetchAllUsers } from '../../hooks/queries/useUsers';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { showErrorNotice, showInfoNotice } from '../../services/notices';
import { formatNumber } from '../../utils/formatNumber';
import { AssignBatchesSheet } from './AssignBatchesSheet';

interface SelectionBarProps {
  selectedUsers: User[];
  /** What "Select all" selects. */
  filters: UserFilters;
  /** Null ends selection mode. */
  onChange: (users: User[] | null) => void;
}

export function SelectionBar({
  selectedUsers,
  filters,
  onChange,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const [isAssigning, setIsAssigning] = useState(false);
  const fetchAllUsers = useFetchAllUsers();
  useHardwareBack(() => onChange(null));

  function selectAllUsers(): void {
    fetchAllUsers.mutate(filters, {
      onError: showErrorNotice,
      onSuccess({ users, isTruncated }) {
        onChange(users);
        if (isTruncated) {
          showInfoNotice(t('people.assign.limit', { limit: formatNumber(users.length) }));
        }
      },
    });
  }

  return (
    <>
      <Row>
        <IconButton icon={X} label={t('common.cancel')} onPress={() => onChange(null)} />
        <Text variant="label" aria-live="polite" grow>
          {t('people.assign.selected', { total: formatNumber(selectedUsers.length) })}
        </Text>
        <Button
          compact
          variant="outline"
          label={t('people.assign.selectAll')}
          loading={fetchAllUsers.isPending}
          onPress={selectAllUsers}
        />
      </Row>
      <Button
        label={t('people.assign.title')}
        disabled={selectedUsers.length === 0}
        onPress={() => setIsAssigning(true)}
      />
      {isAssigning && (
        <AssignBatchesSheet
          users={selectedUsers}
          onClose={() => setIsAssigning(false)}
          onAssigned={() => onChange(null)}
        />
      )}
    </>
  );
}
