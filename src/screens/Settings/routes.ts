import type { ScreenRegistry } from '../../navigation/types';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { MoreScreen } from './MoreScreen';
import { ProfileScreen } from './ProfileScreen';
import { TaxSettingsScreen } from './TaxSettingsScreen';
import { WorkshopSettingsScreen } from './WorkshopSettingsScreen';

export type SettingsParamList = {
  More: undefined;
  WorkshopSettings: undefined;
  TaxSettings: undefined;
  Profile: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens: ScreenRegistry<SettingsParamList> = {
  More: { component: MoreScreen, access: 'signedIn' },
  WorkshopSettings: { component: WorkshopSettingsScreen, access: ['owner'] },
  TaxSettings: { component: TaxSettingsScreen, access: ['owner'] },
  Profile: { component: ProfileScreen, access: 'signedIn' },
  DeleteAccount: { component: DeleteAccountScreen, access: 'signedIn' },
};
