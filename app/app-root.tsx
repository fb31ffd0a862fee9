import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from '@/components/shell/crash-screen';
import { ToastHost } from '@/components/shell/toast-host';
import { useColors } from '@/hooks/use-colors';
import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/services/create-services';

import { NavigationRoot } from './navigation-root';

type AppRootProps = {
  services: Services;
  /** What an entry draws above the screens. */
  children?: ReactNode;
};

export function AppRoot({ services, children }: AppRootProps): ReactElement {
  const backgroundColor = useColors().background;
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.locale.i18n}>
        <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
          <SafeAreaProvider>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <NavigationRoot />
              {children}
            </ErrorBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
