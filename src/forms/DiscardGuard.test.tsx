import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeDeviceServices } from '../../dev/testing/fakeDeviceServices';
import { Screen } from '../components';
import { DeviceServicesProvider } from '../device';
import { DiscardGuard } from './DiscardGuard';

const Stack = createNativeStackNavigator();

function renderEditor(isDirty) {
  render(
    <DeviceServicesProvider deviceServices={createFakeDeviceServices()}>
      <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}>
        <Stack.Navigator>
          <Stack.Screen name="List">{() => <Screen title="List" />}</Stack.Screen>
          <Stack.Screen name="Editor">
            {() => (
              <Screen testID="editor" title="Editor">
                <DiscardGuard isDirty={isDirty} />
              </Screen>
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </DeviceServicesProvider>,
  );
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('leaves an unchanged screen without asking', async () => {
  renderEditor(false);
  await pressButton('Back');
  expect(screen.queryByTestId('editor')).toBeNull();
});

it('stays on a changed screen when the user keeps editing', async () => {
  renderEditor(true);
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByTestId('editor')).toBeOnTheScreen();
});

it('leaves a changed screen when the user discards', async () => {
  renderEditor(true);
  await pressButton('Back');
  await pressButton('Discard');
  expect(screen.queryByTestId('editor')).toBeNull();
});
