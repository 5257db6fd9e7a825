import type { ScreenRegistry } from '../../navigation/types';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomersScreen } from './CustomersScreen';

export type CustomersParamList = {
  Customers: undefined;
  CustomerDetail: { customerId: string };
  CustomerForm: { customerId?: string } | undefined;
  VehicleDetail: { vehicleId: string };
  VehicleForm: { customerId: string; vehicleId?: string };
};

export const customersScreens: ScreenRegistry<CustomersParamList> = {
  Customers: { component: CustomersScreen, access: ['reception', 'accountant'] },
  CustomerForm: { component: CustomerFormScreen, access: ['reception'] },
};
