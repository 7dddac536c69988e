import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppErrorBoundary} from './src/components/common/AppErrorBoundary';
import {OverlayHost} from './src/components/common/OverlayHost';
import {ThemeProvider} from './src/components/common/ThemeProvider';
import {useColorScheme} from './src/hooks/useColorScheme';
import {i18n} from './src/i18n';
import {Navigation} from './src/navigation/Navigation';
import {provideServices, type Services} from './src/services';
import {queryClient} from './src/store/queryClient';
import {startSession} from './src/store/sessionStore';

type Props = {
  services: Services;
  /** In a browser: the path under which the app is served. */
  basePath?: string;
};

export function App({services, basePath}: Props) {
  const scheme = useColorScheme();

  useEffect(() => {
    provideServices(services);
    return startSession();
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider scheme={scheme}>
              <AppErrorBoundary>
                <Navigation basePath={basePath} />
                <OverlayHost root />
              </AppErrorBoundary>
            </ThemeProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
