import type { ScreenRegistry } from '../../navigation/types';

export type EstimatesParamList = {
  EstimateEditor: { workOrderId: string; estimateId?: string };
  QuickJob: { workOrderId?: string; vehicleId?: string } | undefined;
  ServicePackages: undefined;
  Approval: { token: string };
};

export const estimatesScreens: ScreenRegistry<EstimatesParamList> = {};
