import { getAdapters } from '../adapters';
import { serverClock } from '../serverClock';
import { createApiClient, type ApiClient } from './apiClient';

/** What the stores give to the API client, which cannot import them. */
interface SessionBinding {
  getToken(): string | null;
  onUnauthorized(token: string): void;
  onReachability(isReachable: boolean): void;
}

let sessionBinding: SessionBinding | undefined;

export function bindApiToSession(binding: SessionBinding): void {
  sessionBinding = binding;
}

export function getSessionToken(): string | null {
  return sessionBinding?.getToken() ?? null;
}

export function reportUnauthorized(token: string): void {
  sessionBinding?.onUnauthorized(token);
}

/** Creates a client that corrects the server clock and signs out when its token is refused. */
export function createAppApiClient(getToken: () => string | null): ApiClient {
  return createApiClient({
    getBaseUrl: () => getAdapters().settings.apiUrl,
    getToken,
    prepareClockCorrection: serverClock.prepareCorrection,
    onUnauthorized: reportUnauthorized,
    onReachability: isReachable => sessionBinding?.onReachability(isReachable),
  });
}

/** Calls the server as whoever is signed in. */
export const api = createAppApiClient(getSessionToken);
