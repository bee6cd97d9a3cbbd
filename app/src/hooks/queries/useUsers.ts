import { MAX_PAGE_SIZE } from '@ankpath/core/contract/common';
import {
  MAX_USERS_PER_ASSIGNMENT,
  userRoutes,
  type BatchAssignment,
  type User,
  type UserChanges,
  type UserFilters,
  type UserInput,
} from '@ankpath/core/contract/users';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api';
import { updateSessionUser } from '../../store/sessionStore';
import { collegeKeys, invalidateCollegeQueries } from './useCampuses';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useUsers(filters: UserFilters): PagedQuery<User> {
  return usePagedQuery({
    queryKey: [...collegeKeys.users, filters],
    fetchPage: (cursor, signal) =>
      api.call(userRoutes.listUsers, { input: { ...filters, cursor }, signal }),
  });
}

export function useUser(id: string): UseQueryResult<User> {
  return useQuery({
    queryKey: [...collegeKeys.users, id],
    queryFn: ({ signal }) => api.call(userRoutes.getUser, { params: { id }, signal }),
    // The editor copies its initial values once, so they must not come from a stale cache.
    gcTime: 0,
  });
}

/** Fetches every page of matches, up to as many users as one batch assignment accepts. */
export function useFetchAllUsers(): UseMutationResult<
  { users: User[]; isTruncated: boolean },
  Error,
  UserFilters
> {
  return useMutation({
    async mutationFn(filters) {
      const users: User[] = [];
      let cursor: string | undefined;
      do {
        const input = { ...filters, cursor, limit: MAX_PAGE_SIZE };
        const page = await api.call(userRoutes.listUsers, { input });
        users.push(...page.items);
        cursor = page.next ?? undefined;
      } while (cursor && users.length < MAX_USERS_PER_ASSIGNMENT);
      return { users, isTruncated: cursor !== undefined };
    },
  });
}

export function useCreateUser(): UseMutationResult<User, Error, UserInput> {
  return useMutation({
    mutationFn: input => api.call(userRoutes.createUser, { input }),
    onSuccess: invalidateCollegeQueries,
  });
}

export function useUpdateUser(id: string): UseMutationResult<User, Error, UserChanges> {
  return useMutation({
    mutationFn: input => api.call(userRoutes.updateUser, { params: { id }, input }),
    onSuccess(user) {
      updateSessionUser(user);
      return invalidateCollegeQueries();
    },
  });
}

export function useResetPassword(id: string): UseMutationResult<{ password: string }, Error, void> {
  return useMutation({ mutationFn: () => api.call(userRoutes.resetPassword, { params: { id } }) });
}

export function useAssignBatches(): UseMutationResult<unknown, Error, BatchAssignment> {
  return useMutation({
    mutationFn: input => api.call(userRoutes.assignBatches, { input }),
    onSuccess: invalidateCollegeQueries,
  });
}
