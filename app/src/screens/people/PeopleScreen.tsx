import type { User, UserFilters } from '@ankpath/core/contract/users';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { useCampuses } from '../../hooks/queries/useCampuses';
import { useUsers } from '../../hooks/queries/useUsers';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { PeopleFilters } from './PeopleFilters';
import { PersonRow } from './PersonRow';
import { SelectionBar } from './SelectionBar';

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [chipFilters, setChipFilters] = useState<UserFilters>({});
  // Null outside selection mode.
  const [selectedUsers, setSelectedUsers] = useState<User[] | null>(null);
  const filters = { ...chipFilters, search: useDebouncedValue(search) };
  const users = useUsers(filters);
  const campuses = useCampuses();
  const selectedIds = selectedUsers && new Set(selectedUsers.map(user => user.id));
  const openCampuses = (): void => navigation.navigate('Campuses');

  const setUserSelected = useCallback((user: User, isSelected: boolean) => {
    setSelectedUsers(current => {
      const otherUsers = (current ?? []).filter(other => other.id !== user.id);
      return isSelected ? [...otherUsers, user] : otherUsers;
    });
  }, []);

  const actions = !selectedUsers && (
    <>
      <IconButton
        icon={ListChecks}
        label={t('people.select')}
        onPress={() => setSelectedUsers([])}
      />
      <Button
        compact
        icon={Plus}
        label={t('common.add')}
        accessibilityLabel={t('people.addPerson')}
        onPress={() => navigation.navigate('NewPerson')}
      />
    </>
  );
  const setupNotice = (
    <Notice
      title={t('people.setup.title')}
      message={t('people.setup.message')}
      action={{ label: t('people.setup.action'), onPress: openCampuses }}
    />
  );
  const listControls = (
    <>
      {!selectedUsers && (
        <Row wrap>
          <Button
            grow
            compact
            variant="outline"
            label={t('people.campuses.title')}
            onPress={openCampuses}
          />
          <Button
            grow
            compact
            variant="outline"
            icon={Upload}
            label={t('people.import')}
            onPress={() => navigation.navigate('Import', { kind: 'users' })}
          />
        </Row>
      )}
      <PeopleFilters filters={chipFilters} onChange={setChipFilters} />
    </>
  );
  return (
    <ListPage
      title={t('common.tabs.people')}
      width="wide"
      actions={actions}
      toolbar={<SearchField label={t('people.search')} value={search} onChange={setSearch} />}
      listHeader={campuses.data?.length === 0 ? setupNotice : listControls}
      footer={
        selectedUsers && (
          <SelectionBar
            selectedUsers={selectedUsers}
            filters={filters}
            onChange={setSelectedUsers}
          />
        )
      }
      query={users}
      getKey={user => user.id}
      empty={{ icon: Users, message: t('people.empty') }}
      renderItem={user => (
        <PersonRow user={user} isSelected={selectedIds?.has(user.id)} onSelect={setUserSelected} />
      )}
    />
  );
}
