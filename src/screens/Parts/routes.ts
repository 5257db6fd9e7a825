import type { ScreenRegistry } from '../../navigation/types';

export type PartsParamList = {
  Parts: { filter?: string } | undefined;
  PartDetail: { partId: string };
  PartForm: { partId?: string } | undefined;
  PartRequests: { filter?: string; workOrderId?: string } | undefined;
  MyPartRequests: undefined;
};

export const partsScreens: ScreenRegistry<PartsParamList> = {};
