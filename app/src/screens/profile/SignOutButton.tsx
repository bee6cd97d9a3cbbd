import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { useUnsentAnswerCount } from '../../store/attemptStore';
import { signOut } from '../../store/sessionStore';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const unsentAnswerCount = useUnsentAnswerCount();
  const label = t('profile.signOut.button');
  if (unsentAnswerCount === 0) {
    return <Button icon={LogOut} label={label} onPress={signOut} />;
  }
  const dialog = {
    title: t('profile.signOut.title'),
    message: t('profile.signOut.message', { count: unsentAnswerCount }),
    confirmLabel: t('profile.signOut.confirm'),
    destructive: true,
  };
  return <ConfirmButton icon={LogOut} label={label} dialog={dialog} onConfirm={signOut} />;
}
