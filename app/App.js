import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '../components/ui/index.js';
import { PERSISTED_QUERY_NAMES } from '../hooks/queryKeys.js';
import { FONT_SOURCES } from '../lib/design/fonts.js';
import { cachePersister } from '../lib/services/cachePersister.js';
import { AppearanceProvider } from '../providers/AppearanceProvider.js';
import { LanguageProvider } from '../providers/LanguageProvider.js';
import { LinkProvider } from '../providers/LinkProvider.js';
import { QueryProvider } from '../providers/QueryProvider.js';
import { ServicesProvider } from '../providers/ServicesProvider.js';
import { SessionProvider } from '../providers/SessionProvider.js';
import { CrashScreen } from './CrashScreen.js';
import { AccountGuard } from './navigation/AccountGuard.js';

// Hidden by whichever screen shows first, once the session is known.
SplashScreen.preventAutoHideAsync();

/** A crash discards the stored cache, because damaged data in it would crash every later start too. */
function AppContent() {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={cachePersister.removeClient}>
      <SessionProvider>
        <QueryProvider persistedNames={PERSISTED_QUERY_NAMES}>
          <AccountGuard />
        </QueryProvider>
      </SessionProvider>
    </ErrorBoundary>
  );
}

export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Feather.font });

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <AppearanceProvider>
              <LanguageProvider>
                <LinkProvider>{(areFontsLoaded || fontError) && <AppContent />}</LinkProvider>
                <ToastHost />
              </LanguageProvider>
            </AppearanceProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
