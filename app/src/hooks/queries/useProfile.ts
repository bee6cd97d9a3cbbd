import {
  userRoutes,
  type PasswordChange,
  type Preferences,
  type User,
} from '@ankpath/core/contract/users';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '../../services/api';
import { updateSessionUser } from '../../store/sessionStore';

export function useUpdatePreferences(): UseMutationResult<User, Error, Preferences> {
  return useMutation({
    mutationFn: input => api.call(userRoutes.updatePreferences, { input }),
    onSuccess: updateSessionUser,
  });
}

export function useChangePassword(): UseMutationResult<User, Error, PasswordChange> {
  return useMutation({
    mutationFn: input => api.call(userRoutes.changePassword, { input }),
    onSuccess: updateSessionUser,
  });
}
