import type { ScreenRegistry } from '../../navigation/types';
import { CustomerHomeScreen } from './CustomerHomeScreen';
import { CustomerInvoiceDetailScreen } from './CustomerInvoiceDetailScreen';
import { CustomerInvoicesScreen } from './CustomerInvoicesScreen';
import { CustomerOrderDetailScreen } from './CustomerOrderDetailScreen';
import { CustomerOrdersScreen } from './CustomerOrdersScreen';

export type PortalParamList = {
  CustomerHome: undefined;
  CustomerOrders: { vehicleId?: string } | undefined;
  CustomerOrderDetail: { workOrderId: string };
  CustomerInvoices: undefined;
  CustomerInvoiceDetail: { invoiceId: string };
};

export const portalScreens: ScreenRegistry<PortalParamList> = {
  CustomerHome: { component: CustomerHomeScreen, access: 'signedIn' },
  CustomerOrders: { component: CustomerOrdersScreen, access: 'signedIn' },
  CustomerOrderDetail: { component: CustomerOrderDetailScreen, access: 'signedIn' },
  CustomerInvoices: { component: CustomerInvoicesScreen, access: 'signedIn' },
  CustomerInvoiceDetail: { component: CustomerInvoiceDetailScreen, access: 'signedIn' },
};
