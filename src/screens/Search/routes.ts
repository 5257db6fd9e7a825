import type { ScreenRegistry } from '../../navigation/types';

export type SearchParamList = {
  Search: undefined;
};

export const searchScreens: ScreenRegistry<SearchParamList> = {};
