import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from './components';
import { useTheme } from './constants';
import { DeviceServicesProvider } from './device';
import { AppServicesContext } from './hooks/useAppServices';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { navigationRef } from './navigation/navigationRef';
import type { AppRuntime } from './redux/store';
import { clearCachedData } from './services/session/session';

function useNavigationTheme(): typeof DefaultTheme {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const theme = isDark ? DarkTheme : DefaultTheme;
    return { ...theme, colors: { ...theme.colors, background: colors.background } };
  }, [isDark, colors]);
}

interface AppProvidersProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  const { store, services } = runtime;
  const navigationTheme = useNavigationTheme();
  // A response that an earlier version of the app cached would crash its screen on every start.
  const recoverFromCrash = (): void => void store.dispatch(clearCachedData());
  return (
    <DeviceServicesProvider deviceServices={services.deviceServices}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ErrorBoundary onError={recoverFromCrash}>
              <Provider store={store}>
                <AppServicesContext value={services}>
                  <NavigationContainer
                    ref={navigationRef}
                    theme={navigationTheme}
                    direction={services.deviceServices.locale.getLayoutDirection()}
                    documentTitle={{ enabled: false }}
                  >
                    {children}
                  </NavigationContainer>
                </AppServicesContext>
              </Provider>
            </ErrorBoundary>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceServicesProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
