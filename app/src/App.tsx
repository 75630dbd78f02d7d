import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashReports } from './components/CrashReports';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/Toast';
import { Theme } from './components/Theme';
import { RootNavigator } from './navigation/RootNavigator';
import { loadFonts } from './platform/fonts';
import { keepOfflineCopy } from './platform/offline-copy';
import { ConnectionProvider } from './services/ConnectionProvider';
import { adoptArrival } from './services/visit';
import { persistence, store } from './store/app-store';

const started = Promise.allSettled([
  persistence.reload(),
  loadFonts(),
  adoptArrival(),
]);
keepOfflineCopy();

export function App() {
  const [ready, setReady] = useState(false);
  useEffect(() => void started.then(() => setReady(true)), []);
  if (!ready) return null;

  return (
    <SafeAreaProvider>
      <StoreProvider store={store}>
        <Theme>
          <StatusBar style="dark" />
          <ErrorBoundary>
            <ConnectionProvider>
              <CrashReports />
              <RootNavigator />
            </ConnectionProvider>
          </ErrorBoundary>
          <ToastHost />
        </Theme>
      </StoreProvider>
    </SafeAreaProvider>
  );
}
