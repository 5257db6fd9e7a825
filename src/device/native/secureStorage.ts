import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { KeyValueStorage } from '../types';

// A token refresh can finish after the screen locks, and a backup must not carry a session.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS Keychain outlives an uninstall. This marker does not, so a reinstall starts signed out. */
const INSTALLATION_MARKER_KEY = 'device:hasSecureItems';

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const isSameInstallation = (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) !== null;
    return isSameInstallation ? getItemAsync(key, OPTIONS) : null;
  },
  async setItem(key, value) {
    await setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  removeItem: key => deleteItemAsync(key, OPTIONS),
};
