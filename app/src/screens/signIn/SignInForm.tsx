import { credentialsSchema, type Credentials } from '@ankpath/core/contract/auth';
import { SECOND_MS } from '@ankpath/core/rules/time';
import { joiResolver } from '@hookform/resolvers/joi';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Column } from '../../components/Layout';
import { TextField } from '../../components/TextField';
import { ApiError } from '../../services/api/apiError';
import { signIn } from '../../store/sessionStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatDuration } from '../../utils/formatTime';

function getFailureMessage(error: unknown, t: TFunction): string {
  if (error instanceof ApiError && error.code === 'login_throttled') {
    const duration = formatDuration((error.retryAfterMs ?? 0) / SECOND_MS);
    return `${t('signIn.failed')} ${t('signIn.throttled', { duration })}`;
  }
  return error instanceof ApiError && error.kind === 'refused'
    ? t('signIn.failed')
    : getErrorMessage(error);
}

/** Malformed and wrong credentials get the same message, so no field shows an error of its own. */
export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const [failureMessage, setFailureMessage] = useState<string>();
  const { control, handleSubmit, setFocus, formState } = useForm<Credentials>({
    defaultValues: { collegeId: '', password: '' },
    resolver: joiResolver(credentialsSchema),
  });

  function submitCredentials(): void {
    if (!formState.isSubmitting) {
      setFailureMessage(undefined);
      const submitForm = handleSubmit(signIn, () => setFailureMessage(t('signIn.failed')));
      submitForm().catch(error => setFailureMessage(getFailureMessage(error, t)));
    }
  }

  return (
    <Column gap="gap">
      <Controller
        control={control}
        name="collegeId"
        render={({ field }) => (
          <TextField
            {...field}
            label={t('signIn.collegeId')}
            autoCapitalize="characters"
            autoComplete="username"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
        )}
      />
      <Controller
        control={control}
        name="password"
        render={({ field }) => (
          <TextField
            {...field}
            label={t('signIn.password')}
            password
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submitCredentials}
          />
        )}
      />
      <ErrorText message={failureMessage} />
      <Button
        label={t('signIn.submit')}
        trailingIcon={ChevronRight}
        loading={formState.isSubmitting}
        onPress={submitCredentials}
      />
    </Column>
  );
}
