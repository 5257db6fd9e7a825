import type { ScreenRegistry } from '../../navigation/types';

export type WorkOrdersParamList = {
  WorkOrders:
    { stage?: string; filter?: string; customerId?: string; vehicleId?: string } | undefined;
  WorkOrderDetail: { workOrderId: string };
};

export const workOrdersScreens: ScreenRegistry<WorkOrdersParamList> = {};
