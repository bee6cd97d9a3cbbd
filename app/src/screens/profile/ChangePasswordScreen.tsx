import { passwordChangeSchema, type PasswordChange } from '@ankpath/core/contract/users';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormFields';
import { Page } from '../../components/Page';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useChangePassword } from '../../hooks/queries/useProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccessNotice } from '../../services/notices';
import type { ScreenProps } from '../../types/navigation';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const form = useSchemaForm<PasswordChange & { repeatedPassword: string }>({
    schema: passwordChangeSchema
      .fork('newPassword', field =>
        field.empty('').messages({ 'any.invalid': t('profile.password.unchanged') }),
      )
      .append({
        repeatedPassword: Joi.valid(Joi.ref('newPassword'))
          .empty('')
          .required()
          .messages({
            'any.only': t('profile.password.mismatch'),
          }),
      }),
    defaultValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
    async onSubmit({ currentPassword, newPassword }) {
      await changePassword.mutateAsync({ currentPassword, newPassword });
      showSuccessNotice(t('profile.password.changed'));
      // The user may have left this screen during a slow request.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  return (
    <Page title={t('profile.password.title')} footer={<SubmitButton form={form} />}>
      <Card>
        <FormTextField
          control={form.control}
          name="currentPassword"
          label={t('profile.password.current')}
          password
          autoComplete="current-password"
        />
        <FormTextField
          control={form.control}
          name="newPassword"
          label={t('profile.password.new')}
          hint={t('profile.password.hint')}
          password
          autoComplete="new-password"
        />
        <FormTextField
          control={form.control}
          name="repeatedPassword"
          label={t('profile.password.repeat')}
          password
          autoComplete="new-password"
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <Text color="textMuted">{t('profile.password.otherDevices')}</Text>
    </Page>
  );
}
