import { newUserSchema, type UserInput } from '@ankpath/core/contract/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormFields';
import { Page } from '../../components/Page';
import { SubmitButton } from '../../components/SubmitButton';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useCreateUser } from '../../hooks/queries/useUsers';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccessNotice } from '../../services/notices';
import type { ScreenProps } from '../../types/navigation';
import { clearHiddenValues, PersonFields } from './PersonFields';

export function NewPersonScreen({ navigation }: ScreenProps<'NewPerson'>): ReactElement {
  const { t } = useTranslation();
  const { campusId } = useCurrentUser();
  const createUser = useCreateUser();
  const form = useSchemaForm<UserInput>({
    schema: newUserSchema,
    defaultValues: {
      name: '',
      collegeId: '',
      role: 'student',
      stream: null,
      headOffice: false,
      campusId,
      batchIds: [],
      password: '',
    },
    async onSubmit(values) {
      const { name } = await createUser.mutateAsync(clearHiddenValues(values));
      showSuccessNotice(t('people.saved', { name }));
      navigation.goBack();
    },
  });
  return (
    <Page title={t('people.addPerson')} footer={<SubmitButton form={form} />}>
      <PersonFields form={form} />
      <Card>
        <FormTextField
          control={form.control}
          name="password"
          label={t('people.fields.password')}
          hint={t('people.fields.passwordHint')}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      <UnsavedChangesGuard hasChanges={form.hasUnsavedChanges} />
    </Page>
  );
}
