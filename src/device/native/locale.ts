import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection, LocaleService } from '../types';

/** Holds the direction for which the app last restarted, until that direction takes effect. */
const PENDING_DIRECTION_KEY = 'device:pendingDirection';

function getLayoutDirection(): LayoutDirection {
  return I18nManager.isRTL ? 'rtl' : 'ltr';
}

export const locale: LocaleService = {
  getDeviceLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,
  getLayoutDirection,

  async applyLayoutDirection(direction) {
    // Without allowRTL(false), a phone set to Arabic would lay out English right-to-left.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');

    if (direction === getLayoutDirection()) {
      await AsyncStorage.removeItem(PENDING_DIRECTION_KEY);
    } else if ((await AsyncStorage.getItem(PENDING_DIRECTION_KEY)) !== direction) {
      await AsyncStorage.setItem(PENDING_DIRECTION_KEY, direction);
      await reloadAppAsync('layout direction changed');
    }
  },
};
