import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { FlashNotices } from './components/FlashNotices';
import { OfflineBanner } from './components/OfflineBanner';
import { RootNavigator } from './navigation/RootNavigator';
import { queryClient } from './services/queryClient';
import { startServices } from './startServices';
import { useConnectionStore } from './store/connectionStore';
import { usePreferencesStore } from './store/preferencesStore';
import { darkTheme, lightTheme, ThemeContext, type Theme } from './theme';
import type { Adapters } from './types/adapters';

function usePreferredTheme(): Theme {
  const appearance = usePreferencesStore(state => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? darkTheme : lightTheme;
}

/** Returns the root component. Each entry point calls this once, with its platform's adapters. */
export function createApp(adapters: Adapters): ComponentType {
  const startup = startServices(adapters);

  return function App(): ReactElement {
    const theme = usePreferredTheme();
    const isOnline = useConnectionStore(state => state.isOnline);
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
      void startup.then(() => setIsReady(true));
    }, []);

    return (
      <ThemeContext value={theme}>
        <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.washTop }]}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
              <ErrorBoundary>
                <QueryClientProvider client={queryClient}>
                  {isReady && <RootNavigator />}
                </QueryClientProvider>
              </ErrorBoundary>
              {!isOnline && <OfflineBanner />}
              <FlashNotices />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1 } });
