import type { ScreenRegistry } from '../../navigation/types';
import type { SupplierOrderStatus } from '../../services/api/generated';
import { SupplierOrderDetailScreen } from './SupplierOrderDetailScreen';
import { SupplierOrderFormScreen } from './SupplierOrderFormScreen';
import { SupplierOrdersScreen } from './SupplierOrdersScreen';
import { SuppliersScreen } from './SuppliersScreen';
import type { SupplierChoice } from './SupplierField';

export type SuppliersParamList = {
  Suppliers: undefined;
  SupplierOrders: { status?: SupplierOrderStatus; supplier?: SupplierChoice } | undefined;
  SupplierOrderDetail: { supplierOrderId: string };
  /** Edits a draft, or starts one for a supplier, for a part or for all low-stock parts. */
  SupplierOrderForm:
    | {
        supplierOrderId?: string;
        supplier?: SupplierChoice;
        partId?: string;
        fromLowStock?: boolean;
      }
    | undefined;
};

export const suppliersScreens: ScreenRegistry<SuppliersParamList> = {
  Suppliers: { component: SuppliersScreen, access: ['storekeeper'] },
  SupplierOrders: { component: SupplierOrdersScreen, access: ['storekeeper'] },
  SupplierOrderDetail: { component: SupplierOrderDetailScreen, access: ['storekeeper'] },
  SupplierOrderForm: { component: SupplierOrderFormScreen, access: ['storekeeper'] },
};
