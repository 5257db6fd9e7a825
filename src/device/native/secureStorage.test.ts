import AsyncStorage from '@react-native-async-storage/async-storage';
import { secureStorage } from './secureStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async key => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
  };
});

beforeEach(() => secureStorage.setItem('tokens', 'secret'));

it('returns the value that this installation stored', async () => {
  expect(await secureStorage.getItem('tokens')).toBe('secret');
});

it('ignores a value that the Keychain kept from an earlier installation', async () => {
  await AsyncStorage.clear();
  expect(await secureStorage.getItem('tokens')).toBeNull();
});
