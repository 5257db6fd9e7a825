import type { ScreenRegistry } from '../../navigation/types';

export type SettingsParamList = {
  More: undefined;
  WorkshopSettings: undefined;
  TaxSettings: undefined;
  Profile: undefined;
};

export const settingsScreens: ScreenRegistry<SettingsParamList> = {};
