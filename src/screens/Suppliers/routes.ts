import type { ScreenRegistry } from '../../navigation/types';

export type SuppliersParamList = {
  Suppliers: undefined;
  SupplierOrders: { status?: string; supplierId?: string } | undefined;
  SupplierOrderDetail: { supplierOrderId: string };
  SupplierOrderForm:
    | { supplierOrderId?: string; supplierId?: string; partId?: string; fromLowStock?: boolean }
    | undefined;
};

export const suppliersScreens: ScreenRegistry<SuppliersParamList> = {};
