import type { IconName } from '../components';
import type { shell } from '../i18n/en/shell';
import type { AppMode } from '../redux/sessionSlice';
import type { ScreenName } from './types';

export interface TabDefinition {
  screen: ScreenName;
  label: keyof typeof shell.tabs;
  icon: IconName;
}

const createHomeTab = (screen: ScreenName): TabDefinition => ({
  screen,
  label: 'home',
  icon: 'home-outline',
});

const carsTab: TabDefinition = { screen: 'WorkOrders', label: 'cars', icon: 'car-sport-outline' };
const customersTab: TabDefinition = {
  screen: 'Customers',
  label: 'customers',
  icon: 'people-outline',
};
const moreTab: TabDefinition = { screen: 'More', label: 'more', icon: 'grid-outline' };

/** A mode with one tab shows that screen without a tab bar. */
export const TABS_BY_MODE: Record<AppMode, TabDefinition[]> = {
  owner: [
    createHomeTab('OwnerHome'),
    carsTab,
    customersTab,
    { screen: 'Money', label: 'money', icon: 'wallet-outline' },
    moreTab,
  ],
  reception: [
    createHomeTab('ReceptionHome'),
    carsTab,
    { screen: 'Appointments', label: 'bookings', icon: 'calendar-outline' },
    customersTab,
    moreTab,
  ],
  technician: [
    { screen: 'TechnicianHome', label: 'jobs', icon: 'construct-outline' },
    { screen: 'Inspections', label: 'inspections', icon: 'clipboard-outline' },
    { screen: 'MyPartRequests', label: 'myParts', icon: 'cube-outline' },
    moreTab,
  ],
  storekeeper: [
    createHomeTab('StorekeeperHome'),
    { screen: 'Parts', label: 'stock', icon: 'cube-outline' },
    { screen: 'SupplierOrders', label: 'supplierOrders', icon: 'cart-outline' },
    { screen: 'Suppliers', label: 'suppliers', icon: 'business-outline' },
    moreTab,
  ],
  accountant: [
    createHomeTab('AccountantHome'),
    { screen: 'Invoices', label: 'invoices', icon: 'receipt-outline' },
    { screen: 'SupplierBills', label: 'bills', icon: 'business-outline' },
    { screen: 'Reports', label: 'reports', icon: 'bar-chart-outline' },
    moreTab,
  ],
  customer: [
    createHomeTab('CustomerHome'),
    { screen: 'CustomerOrders', label: 'orders', icon: 'construct-outline' },
    { screen: 'CustomerInvoices', label: 'invoices', icon: 'receipt-outline' },
    { screen: 'More', label: 'account', icon: 'person-outline' },
  ],
  pending: [createHomeTab('PendingMembership')],
  newUser: [createHomeTab('Welcome')],
};
