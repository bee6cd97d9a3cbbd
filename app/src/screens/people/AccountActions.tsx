import type { User } from '@ankpath/core/contract/users';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useResetPassword, useUpdateUser } from '../../hooks/queries/useUsers';
import { showErrorNotice } from '../../services/notices';
import { MAX_DENSE_FONT_SCALE } from '../../theme';

export function AccountActions({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { id, name, collegeId } = user;
  const resetPassword = useResetPassword(id);
  const updateUser = useUpdateUser(id);
  return (
    <>
      <Row wrap>
        <ConfirmButton
          grow
          variant="outline"
          label={t('people.account.reset')}
          dialog={{ message: t('people.account.resetMessage', { name }) }}
          onConfirm={resetPassword.mutateAsync}
        />
        {user.active ? (
          <ConfirmButton
            grow
            variant="outline"
            label={t('people.account.deactivate')}
            dialog={{ message: t('people.account.deactivateMessage', { name }), destructive: true }}
            onConfirm={() => updateUser.mutateAsync({ active: false })}
          />
        ) : (
          <Button
            grow
            variant="outline"
            label={t('people.account.reactivate')}
            loading={updateUser.isPending}
            onPress={() => updateUser.mutate({ active: true }, { onError: showErrorNotice })}
          />
        )}
      </Row>
      {!user.active && <Notice tone="caution" message={t('people.account.deactivatedNotice')} />}
      {resetPassword.data && (
        <Notice
          tone="right"
          icon={KeyRound}
          title={t('people.account.newPassword')}
          message={t('people.account.newPasswordMessage', { name, collegeId })}
        >
          <Text
            variant="title"
            selectable
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            testID="new-password"
          >
            {resetPassword.data.password}
          </Text>
        </Notice>
      )}
    </>
  );
}
