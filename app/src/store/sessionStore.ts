import { authRoutes, type Credentials } from '@ankpath/core/contract/auth';
import type { User } from '@ankpath/core/contract/users';
import { create } from 'zustand';
import { getAdapters } from '../services/adapters';
import { api } from '../services/api';
import { reportError } from '../services/crashReports';
import { queryClient } from '../services/queryClient';
import { cacheStorage, durableStorage } from '../services/storage';

const SESSION_KEY = 'session';
const DEVICE_TOKEN_KEY = 'deviceToken';

export interface Session {
  token: string;
  user: User;
}

interface SessionState {
  session: Session | null;
  /** Whether the server, and not the user, ended the last session. */
  wasRevoked: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, wasRevoked: false }));

function getSession(): Session | null {
  return useSessionStore.getState().session;
}

async function readStoredSession(): Promise<Session | null> {
  const json = await durableStorage.getItem(SESSION_KEY);
  return json === null ? null : (JSON.parse(json) as Session);
}

async function clearCachedData(): Promise<void> {
  queryClient.clear();
  await Promise.all([cacheStorage.clear(), getAdapters().fileCache.clearFiles()]).catch(
    reportError,
  );
}

/** The only path out of a session. Unsent answers are in durableStorage, and stay there. */
async function endSession(wasRevoked: boolean): Promise<void> {
  const endedToken = getSession()?.token;
  useSessionStore.setState({ session: null, wasRevoked });
  queryClient.clear();
  // Browser tabs share storage, and another tab may have signed in since this one did.
  if ((await readStoredSession())?.token === endedToken) {
    await durableStorage.removeItem(SESSION_KEY);
    await clearCachedData();
  }
}

export async function restoreSession(): Promise<void> {
  useSessionStore.setState({ session: await readStoredSession() });
}

export async function signIn(credentials: Credentials): Promise<void> {
  const knownDeviceToken = (await durableStorage.getItem(DEVICE_TOKEN_KEY)) ?? undefined;
  const { deviceToken, ...session } = await api.call(authRoutes.login, {
    input: { ...credentials, deviceToken: knownDeviceToken },
  });
  // A request of the previous user may have completed after their sign-out.
  await clearCachedData();
  await durableStorage.setMany({
    [DEVICE_TOKEN_KEY]: deviceToken,
    [SESSION_KEY]: JSON.stringify(session),
  });
  useSessionStore.setState({ session, wasRevoked: false });
}

export async function signOut(): Promise<void> {
  // Sign-out must work offline. The server expires a session that it was not told to end.
  api.call(authRoutes.logout).catch(() => {});
  await endSession(false);
}

/** Ignores a late refusal of a `token` that an earlier session used. */
export function handleRefusedToken(token: string): void {
  if (getSession()?.token === token) {
    void endSession(true);
  }
}

/** Replaces the stored copy of the signed-in user. Ignores any other `user`. */
export function updateSessionUser(user: User): void {
  const currentSession = getSession();
  if (currentSession?.user.id === user.id) {
    const session = { ...currentSession, user };
    useSessionStore.setState({ session });
    durableStorage.setItem(SESSION_KEY, JSON.stringify(session)).catch(reportError);
  }
}
