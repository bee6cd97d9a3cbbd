import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';

interface HomeErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** One message for all of Home's failed requests, with a link to what needs no server. */
export function HomeErrorState({ error, onRetry }: HomeErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ErrorState error={error} onRetry={onRetry} />
      <Card compact>
        <ListRow
          leading={<IconDisc icon={BookOpen} tone="teal" />}
          title={t('study.material.title')}
          subtitle={t('home.offlineMaterial')}
          onPress={() => navigation.navigate('StudyMaterial')}
        />
      </Card>
    </>
  );
}
