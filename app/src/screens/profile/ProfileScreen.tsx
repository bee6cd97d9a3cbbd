import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { InlineQueryState } from '../../components/InlineQueryState';
import { Column, Divider, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useOwnDeletionRequest } from '../../hooks/queries/useDeletionRequests';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../types/navigation';
import { joinDetails } from '../../utils/joinDetails';
import { NameSwitch } from '../series/NameSwitch';
import { DeletionCard } from './DeletionCard';
import { SignOutButton } from './SignOutButton';

function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Text color="onInkMuted">{label}</Text>
      <Text variant="label" color="onInk" align="right" grow>
        {value}
      </Text>
    </Row>
  );
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const deletionRequest = useOwnDeletionRequest();
  return (
    <Page title={t('profile.title')} onRefresh={deletionRequest.refetch}>
      <Card variant="ink">
        <Row gap="gap">
          <Avatar name={user.name} size={56} />
          <Column gap="none" grow>
            <Text variant="heading" color="onInk">
              {user.name}
            </Text>
            <Text color="onInkMuted">
              {joinDetails(user.collegeId, t(`common.roles.${user.role}`))}
            </Text>
          </Column>
        </Row>
        <DetailRow
          label={t('people.fields.campus')}
          value={user.campusName ?? t('people.headOffice')}
        />
        {user.role !== 'admin' && (
          <DetailRow
            label={t('people.fields.batch')}
            value={user.batchNames.join(', ') || t('profile.noBatch')}
          />
        )}
        {user.stream && (
          <DetailRow label={t('people.fields.stream')} value={t(`common.streams.${user.stream}`)} />
        )}
      </Card>
      <Card>
        <ListRow
          icon={KeyRound}
          title={t('profile.password.title')}
          subtitle={user.hasIssuedPassword ? t('profile.reminder.message') : undefined}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        {user.role === 'student' && (
          <>
            <Divider />
            <NameSwitch />
          </>
        )}
      </Card>
      <SignOutButton />
      <InlineQueryState label={t('profile.deletion.title')} query={deletionRequest}>
        {request => <DeletionCard request={request} />}
      </InlineQueryState>
    </Page>
  );
}
