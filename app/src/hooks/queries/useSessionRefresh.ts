import { authRoutes } from '@ankpath/core/contract/auth';
import { SECOND_MS } from '@ankpath/core/rules/time';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { useConnectionStore } from '../../store/connectionStore';
import { updateSessionUser } from '../../store/sessionStore';

const OFFLINE_PROBE_INTERVAL_MS = 10 * SECOND_MS;

/** Keeps the stored user current. While offline, its requests also detect that the server is back. */
export function useSessionRefresh(): void {
  const isOnline = useConnectionStore(state => state.isOnline);
  useQuery({
    queryKey: ['currentUser'],
    async queryFn() {
      const user = await api.call(authRoutes.getCurrentUser);
      updateSessionUser(user);
      return user;
    },
    refetchInterval: isOnline ? false : OFFLINE_PROBE_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}
