import type { ScreenRegistry } from '../../navigation/types';

export type PortalParamList = {
  CustomerHome: undefined;
  CustomerOrders: undefined;
  CustomerOrderDetail: { workOrderId: string };
  CustomerInvoices: undefined;
  CustomerInvoiceDetail: { invoiceId: string };
};

export const portalScreens: ScreenRegistry<PortalParamList> = {};
