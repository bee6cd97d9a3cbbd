import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Renders nothing once the user has replaced the password that the office issued. */
export function PasswordReminder(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasIssuedPassword } = useCurrentUser();
  if (!hasIssuedPassword) {
    return null;
  }
  return (
    <Card compact>
      <ListRow
        leading={<IconDisc icon={KeyRound} tone="caution" />}
        title={t('profile.reminder.title')}
        subtitle={t('profile.reminder.message')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </Card>
  );
}
