import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { FONT_FILES } from 'app/assets/fonts/fontFiles';
import { ReduceMotionProvider } from 'app/components/ReduceMotionProvider';
import { createLogger } from 'app/logger';
import { AppNavigation } from 'app/navigation/AppNavigation';
import { DatabaseErrorScreen } from 'app/screens/error/DatabaseErrorScreen';
import { RenderErrorScreen } from 'app/screens/error/RenderErrorScreen';
import type { Services } from 'app/services/services';
import type { AppRuntime } from 'app/stores/appRuntime';
import { LocaleContext, RuntimeContext } from 'app/stores/hooks';
import { getLaunchStore } from 'app/stores/launchStore';
import { sharedStyles } from 'app/theme/sharedStyles';

const logger = createLogger('App');

logger.logRejection('preventAutoHideAsync failed', SplashScreen.preventAutoHideAsync());

export function App({ services }: { services: Services }): ReactElement {
  const { localeStore, runtime, hasFailed, retryLaunch, eraseDatabase } = useStore(
    getLaunchStore(services),
  );
  const [hasLoadedFonts, fontError] = useFonts(FONT_FILES);
  // Without its fonts the app still works, in the system font.
  const isReady = (hasLoadedFonts || fontError !== null) && (runtime !== null || hasFailed);

  useEffect(() => {
    if (fontError) logger.logError('Loading the fonts failed', fontError);
  }, [fontError]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  const content = runtime ? (
    <RunningApp runtime={runtime} />
  ) : (
    <DatabaseErrorScreen onRetry={() => void retryLaunch()} onErase={() => void eraseDatabase()} />
  );
  return (
    <GestureHandlerRootView style={sharedStyles.screen}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <LocaleContext value={localeStore}>
          <I18nextProvider i18n={localeStore.getState().translator}>
            <ReduceMotionProvider>{isReady && content}</ReduceMotionProvider>
          </I18nextProvider>
        </LocaleContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RunningApp({ runtime }: { runtime: AppRuntime }): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <AppNavigation />
        </ErrorBoundary>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
