import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { i18n, LANGUAGES } from './i18n';
import { installAdapters } from './services/adapters';
import { bindApiToSession } from './services/api';
import { reportError } from './services/crashReports';
import { serverClock } from './services/serverClock';
import { bindAttemptsToSession } from './store/attemptStore';
import { setOnline, useConnectionStore } from './store/connectionStore';
import { bindPracticeAnswersToSession } from './store/practiceAnswerQueue';
import { usePreferencesStore } from './store/preferencesStore';
import { handleRefusedToken, restoreSession, useSessionStore } from './store/sessionStore';
import type { Adapters } from './types/adapters';

function subscribeToDeviceState(): void {
  // By default NetInfo probes a third-party host. The app's own requests measure reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => setOnline(state.isConnected !== false));
  onlineManager.setEventListener(setQueriesOnline =>
    useConnectionStore.subscribe(state => setQueriesOnline(state.isOnline)),
  );
  AppState.addEventListener('change', status => {
    serverClock.setForeground(status === 'active');
    focusManager.setFocused(status === 'active');
  });
}

function subscribeToLanguage(deviceLanguage: string): void {
  const defaultLanguage = LANGUAGES.find(language => language === deviceLanguage) ?? 'en';
  usePreferencesStore.subscribe(({ language }) => i18n.changeLanguage(language ?? defaultLanguage));
}

/** Connects the services to the stores and the device. Resolves once stored state is restored. */
export async function startServices(adapters: Adapters): Promise<void> {
  installAdapters(adapters);
  bindApiToSession({
    getToken: () => useSessionStore.getState().session?.token ?? null,
    onUnauthorized: handleRefusedToken,
    onReachability: setOnline,
  });
  useSessionStore.subscribe(({ session }) =>
    adapters.crashReporter.setUserId(session?.user.id ?? null),
  );
  subscribeToDeviceState();
  bindAttemptsToSession();
  bindPracticeAnswersToSession();
  subscribeToLanguage(adapters.settings.deviceLanguage);
  await Promise.all([
    usePreferencesStore.persist.rehydrate(),
    serverClock.restoreCheckpoint().catch(reportError),
    restoreSession().catch(reportError),
  ]);
}
