import type { User } from '@ankpath/core/contract/users';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import { ListRow } from '../../components/ListRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { joinDetails } from '../../utils/joinDetails';

interface PersonRowProps {
  user: User;
  /** Undefined outside selection mode, where a press opens the user. */
  isSelected: boolean | undefined;
  onSelect: (user: User, isSelected: boolean) => void;
}

export const PersonRow = memo(({ user, isSelected, onSelect }: PersonRowProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useCurrentUser();
  const details = joinDetails(
    user.collegeId,
    t(`common.roles.${user.role}`),
    user.batchNames.join(', '),
    viewer.headOffice && (user.campusName ?? t('people.headOffice')),
  );
  const badge = !user.active && <Badge tone="caution" label={t('people.deactivated')} />;
  return (
    <Card compact>
      {isSelected === undefined ? (
        <ListRow
          leading={
            <Avatar
              name={user.name}
              size={40}
              background={user.role === 'student' ? 'field' : 'gold'}
            />
          }
          title={user.name}
          subtitle={details}
          badge={badge}
          onPress={() => navigation.navigate('Person', { userId: user.id })}
        />
      ) : (
        <CheckboxRow
          label={user.name}
          description={details}
          trailing={badge}
          value={isSelected}
          onChange={value => onSelect(user, value)}
        />
      )}
    </Card>
  );
});
