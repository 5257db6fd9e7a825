import { CommonActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppProviders } from '../../src/AppProviders';
import { navigationRef } from '../../src/navigation/navigationRef';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import type { AreaParamList } from '../../src/navigation/screens';
import type { ScreenName } from '../../src/navigation/types';
import { startTestApp, type TestAppOptions } from './startTestApp';

const Stack = createNativeStackNavigator();

/** Advances the fake clock, and lets requests and renders finish. */
export function advanceTime(milliseconds = 100) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function renderInApp(element: ReactElement, options?: TestAppOptions) {
  const app = await startTestApp(options);
  render(<AppProviders runtime={app.runtime}>{element}</AppProviders>);
  await advanceTime();
  return { ...app, getCurrentRoute: () => navigationRef.getCurrentRoute() };
}

/** Renders `element` as the only screen, signed in as an owner unless `options` say otherwise. */
export function renderWithProviders(element: ReactElement, options?: TestAppOptions) {
  return renderInApp(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Test">{() => element}</Stack.Screen>
    </Stack.Navigator>,
    options,
  );
}

/** Renders the whole app on its first screen. */
export function renderApp(options?: TestAppOptions) {
  return renderInApp(<RootNavigator />, options);
}

/** Renders the whole app, and opens a registered screen above the tabs. */
export async function renderScreen<Name extends ScreenName>(
  name: Name,
  params?: AreaParamList[Name],
  options?: TestAppOptions,
) {
  const app = await renderApp(options);
  act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
  await advanceTime();
  return app;
}
