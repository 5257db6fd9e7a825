import type { ScreenRegistry } from '../../navigation/types';
import { MyPartRequestsScreen } from './MyPartRequestsScreen';
import { PartDetailScreen } from './PartDetailScreen';
import { PartFormScreen } from './PartFormScreen';
import { PartRequestsScreen, type RequestListFilter } from './PartRequestsScreen';
import { PartsScreen, type PartListFilter } from './PartsScreen';

export type PartsParamList = {
  Parts: { filter?: PartListFilter; searchText?: string } | undefined;
  PartDetail: { partId: string };
  PartForm: { partId?: string } | undefined;
  PartRequests: { filter?: RequestListFilter } | undefined;
  MyPartRequests: undefined;
};

export const partsScreens: ScreenRegistry<PartsParamList> = {
  Parts: { component: PartsScreen, access: ['storekeeper'] },
  PartDetail: { component: PartDetailScreen, access: ['storekeeper'] },
  PartForm: { component: PartFormScreen, access: ['storekeeper'] },
  PartRequests: { component: PartRequestsScreen, access: ['storekeeper'] },
  MyPartRequests: { component: MyPartRequestsScreen, access: ['technician'] },
};
