import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { describeDueMistakes } from './topicText';

export function MistakesRow({ dueCount }: { dueCount: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconDisc icon={RotateCcw} tone="wrong" />}
      title={t('practice.mistakes.title')}
      subtitle={dueCount === undefined ? undefined : describeDueMistakes(dueCount)}
      onPress={() => navigation.navigate('Mistakes')}
    />
  );
}
