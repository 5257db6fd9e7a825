import type { ScreenRegistry } from '../../navigation/types';
import { CustomerDetailScreen } from './CustomerDetailScreen';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomersScreen } from './CustomersScreen';
import { VehicleDetailScreen } from './VehicleDetailScreen';
import { VehicleFormScreen } from './VehicleFormScreen';

export type CustomersParamList = {
  Customers: { searchText?: string } | undefined;
  CustomerDetail: { customerId: string };
  /** `searchText` is a search that found nobody. It fills the matching field of a new customer. */
  CustomerForm: { customerId?: string; searchText?: string } | undefined;
  VehicleDetail: { vehicleId: string };
  VehicleForm: { customerId: string; vehicleId?: string };
};

export const customersScreens: ScreenRegistry<CustomersParamList> = {
  Customers: { component: CustomersScreen, access: ['reception', 'accountant'] },
  CustomerDetail: { component: CustomerDetailScreen, access: ['reception', 'accountant'] },
  CustomerForm: { component: CustomerFormScreen, access: ['reception'] },
  VehicleDetail: { component: VehicleDetailScreen, access: ['reception', 'accountant'] },
  VehicleForm: { component: VehicleFormScreen, access: ['reception'] },
};
