import type { ScreenRegistry } from '../../navigation/types';
import { SearchScreen } from './SearchScreen';

export type SearchParamList = {
  Search: undefined;
};

export const searchScreens: ScreenRegistry<SearchParamList> = {
  Search: { component: SearchScreen, access: 'signedIn' },
};
