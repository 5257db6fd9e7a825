import type { ScreenRegistry } from '../../navigation/types';
import type { ListWorkOrdersApiArg } from '../../services/api/generated';
import { WorkOrderDetailScreen, type OrderTab } from './WorkOrderDetailScreen';
import { WorkOrdersScreen } from './WorkOrdersScreen';

export type WorkOrdersParamList = {
  WorkOrders:
    | (Pick<ListWorkOrdersApiArg, 'stage' | 'view' | 'customerId'> & { searchText?: string })
    | undefined;
  WorkOrderDetail: { workOrderId: string; tab?: OrderTab };
};

export const workOrdersScreens: ScreenRegistry<WorkOrdersParamList> = {
  WorkOrders: { component: WorkOrdersScreen, access: ['reception', 'accountant'] },
  WorkOrderDetail: {
    component: WorkOrderDetailScreen,
    access: ['reception', 'accountant', 'technician'],
  },
};
