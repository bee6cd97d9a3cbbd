import Plus from 'lucide-react-native/icons/plus';
import School from 'lucide-react-native/icons/school';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListPage } from '../../components/ListPage';
import { useCampusesWithBatches } from '../../hooks/queries/useCampuses';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { CampusCard } from './CampusCard';
import { CampusSheet } from './CampusSheet';

export function CampusesScreen(): ReactElement {
  const { t } = useTranslation();
  const { headOffice } = useCurrentUser();
  const campuses = useCampusesWithBatches();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <ListPage
        title={t('people.campuses.title')}
        footer={
          headOffice && (
            <Button
              icon={Plus}
              label={t('people.campuses.add')}
              onPress={() => setIsAdding(true)}
            />
          )
        }
        query={campuses}
        getKey={campus => campus.id}
        empty={{ icon: School, message: t('people.campuses.empty') }}
        renderItem={campus => <CampusCard campus={campus} canRename={headOffice} />}
      />
      {isAdding && <CampusSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
