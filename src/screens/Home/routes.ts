import type { ScreenRegistry } from '../../navigation/types';
import { AccountantHomeScreen } from './AccountantHomeScreen';
import { MoneyScreen } from './MoneyScreen';
import { OwnerHomeScreen } from './OwnerHomeScreen';
import { ReceptionHomeScreen } from './ReceptionHomeScreen';
import { StorekeeperHomeScreen } from './StorekeeperHomeScreen';

export type HomeParamList = {
  OwnerHome: undefined;
  ReceptionHome: undefined;
  AccountantHome: undefined;
  StorekeeperHome: undefined;
  Money: undefined;
};

export const homeScreens: ScreenRegistry<HomeParamList> = {
  OwnerHome: { component: OwnerHomeScreen, access: ['owner'] },
  ReceptionHome: { component: ReceptionHomeScreen, access: ['reception'] },
  AccountantHome: { component: AccountantHomeScreen, access: ['accountant'] },
  StorekeeperHome: { component: StorekeeperHomeScreen, access: ['storekeeper'] },
  Money: { component: MoneyScreen, access: ['owner'] },
};
