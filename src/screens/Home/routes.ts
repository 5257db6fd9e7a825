import type { ScreenRegistry } from '../../navigation/types';

export type HomeParamList = {
  OwnerHome: undefined;
  ReceptionHome: undefined;
  AccountantHome: undefined;
  StorekeeperHome: undefined;
  Money: undefined;
};

export const homeScreens: ScreenRegistry<HomeParamList> = {};
