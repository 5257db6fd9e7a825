import type { ScreenRegistry } from '../../navigation/types';

export type ReportsParamList = {
  Reports: { from?: string; to?: string } | undefined;
};

export const reportsScreens: ScreenRegistry<ReportsParamList> = {};
