import type { InitialState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SignInScreen } from '@/app/auth/SignInScreen';
import { ErrorBoundary } from '@/components/crashReports/ErrorBoundary';
import { ToastHost } from '@/components/ui/Toast';
import { colors } from '@/constants/theme';
import { useAccountId } from '@/hooks/auth/useAccountId';
import { useEraseDeletedAccounts } from '@/hooks/session/useEraseDeletedAccounts';
import { useHideSplashScreen } from '@/hooks/session/useHideSplashScreen';
import { useCrashReporter } from '@/hooks/useCrashReporter';
import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/lib/services';

import { AccountRoot } from './AccountRoot';

interface AppProps {
  services: AppServices;
  /** The screens to open after sign-in; by default the Log. */
  initialNavigationState?: InitialState;
}

function AuthGate({ initialNavigationState }: Omit<AppProps, 'services'>): ReactNode {
  const accountId = useAccountId();
  useEraseDeletedAccounts(accountId ?? null);
  useHideSplashScreen(accountId === null);

  if (accountId === undefined) return null;
  if (accountId === null) return <SignInScreen />;
  return <AccountRoot key={accountId} accountId={accountId} initialNavigationState={initialNavigationState} />;
}

export function App({ services, initialNavigationState }: AppProps): ReactElement {
  const crashReporter = useCrashReporter(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StatusBar style="light" />
          <ErrorBoundary reporter={crashReporter}>
            <AuthGate initialNavigationState={initialNavigationState} />
          </ErrorBoundary>
          <ToastHost />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
