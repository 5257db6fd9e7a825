import type { IconName } from '../../components';
import type { Tone } from '../../constants';
import { useMode } from '../../hooks';
import type { settings } from '../../i18n/en/settings';
import { useCanOpen } from '../../navigation';
import { TABS_BY_MODE } from '../../navigation/tabs';

export interface MoreLink {
  screen: keyof typeof settings.links;
  icon: IconName;
  tone: Tone;
}

export const SHORTCUT_LINKS: MoreLink[] = [
  { screen: 'WorkOrders', icon: 'car-sport-outline', tone: 'blue' },
  { screen: 'Customers', icon: 'people-outline', tone: 'blue' },
  { screen: 'Appointments', icon: 'calendar-outline', tone: 'blue' },
  { screen: 'Inspections', icon: 'clipboard-outline', tone: 'teal' },
  { screen: 'Tasks', icon: 'construct-outline', tone: 'teal' },
  { screen: 'Parts', icon: 'cube-outline', tone: 'violet' },
  { screen: 'PartRequests', icon: 'file-tray-full-outline', tone: 'violet' },
  { screen: 'SupplierOrders', icon: 'cart-outline', tone: 'violet' },
  { screen: 'Suppliers', icon: 'business-outline', tone: 'violet' },
  { screen: 'Invoices', icon: 'receipt-outline', tone: 'green' },
  { screen: 'Payments', icon: 'cash-outline', tone: 'green' },
  { screen: 'SupplierBills', icon: 'document-text-outline', tone: 'amber' },
  { screen: 'Payroll', icon: 'wallet-outline', tone: 'amber' },
  { screen: 'Reports', icon: 'bar-chart-outline', tone: 'accent' },
];

export const SETTINGS_LINKS: MoreLink[] = [
  { screen: 'Team', icon: 'people-outline', tone: 'blue' },
  { screen: 'WorkshopSettings', icon: 'storefront-outline', tone: 'accent' },
  { screen: 'TaxSettings', icon: 'calculator-outline', tone: 'green' },
  { screen: 'ServicePackages', icon: 'pricetags-outline', tone: 'amber' },
  { screen: 'ChecklistSettings', icon: 'checkbox-outline', tone: 'violet' },
  { screen: 'Import', icon: 'push-outline', tone: 'teal' },
  { screen: 'Export', icon: 'download-outline', tone: 'teal' },
];

/** Returns the links that the user may open and that are not tabs already. */
export function useOfferedLinks(links: MoreLink[]): MoreLink[] {
  const canOpen = useCanOpen();
  const tabs = TABS_BY_MODE[useMode()];
  return links.filter(({ screen }) => canOpen(screen) && !tabs.some(tab => tab.screen === screen));
}
