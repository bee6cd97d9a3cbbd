import { userSchema, type User, type UserInput } from '@ankpath/core/contract/users';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { PendingPage } from '../../components/PendingPage';
import { SubmitButton } from '../../components/SubmitButton';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useUpdateUser, useUser } from '../../hooks/queries/useUsers';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccessNotice } from '../../services/notices';
import type { ScreenProps } from '../../types/navigation';
import { AccountActions } from './AccountActions';
import { clearHiddenValues, PersonFields } from './PersonFields';

function PersonEditor({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useCurrentUser();
  const updateUser = useUpdateUser(user.id);
  const { name, collegeId, role, stream, headOffice, campusId, batchIds } = user;
  const form = useSchemaForm<UserInput>({
    schema: userSchema,
    defaultValues: { name, collegeId, role, stream, headOffice, campusId, batchIds },
    async onSubmit(values) {
      await updateUser.mutateAsync(clearHiddenValues(values));
      showSuccessNotice(t('people.saved', { name: values.name }));
      navigation.goBack();
    },
  });
  return (
    <Page title={name} footer={<SubmitButton form={form} />}>
      {/* A reset of one's own password would sign one out before the new one could be read. */}
      {user.id !== viewer.id && <AccountActions user={user} />}
      <PersonFields form={form} />
      <UnsavedChangesGuard hasChanges={form.hasUnsavedChanges} />
    </Page>
  );
}

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser(route.params.userId);
  return user.data ? (
    <PersonEditor user={user.data} />
  ) : (
    <PendingPage title={t('people.editPerson')} query={user} />
  );
}
