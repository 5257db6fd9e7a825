import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { locale } from './locale';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  I18nManager.isRTL = false;
  jest.spyOn(I18nManager, 'allowRTL');
  jest.spyOn(I18nManager, 'forceRTL');
});

it('forces right-to-left layout and restarts', async () => {
  await locale.applyLayoutDirection('rtl');
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('disallows right-to-left layout for English on an Arabic phone', async () => {
  I18nManager.isRTL = true;
  await locale.applyLayoutDirection('ltr');
  expect(I18nManager.allowRTL).toHaveBeenCalledWith(false);
});

it('does not restart when the direction already matches', async () => {
  await locale.applyLayoutDirection('ltr');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('does not repeat a restart that had no effect', async () => {
  await locale.applyLayoutDirection('rtl');
  await locale.applyLayoutDirection('rtl');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('restarts for each successive change', async () => {
  for (const direction of ['rtl', 'ltr', 'rtl']) {
    await locale.applyLayoutDirection(direction);
    I18nManager.isRTL = direction === 'rtl';
  }
  expect(reloadAppAsync).toHaveBeenCalledTimes(3);
});
