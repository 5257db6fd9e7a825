import { appointmentsScreens, type AppointmentsParamList } from '../screens/Appointments/routes';
import { authScreens, type AuthParamList } from '../screens/Auth/routes';
import { checkInScreens, type CheckInParamList } from '../screens/CheckIn/routes';
import { customersScreens, type CustomersParamList } from '../screens/Customers/routes';
import { dataTransferScreens, type DataTransferParamList } from '../screens/DataTransfer/routes';
import { estimatesScreens, type EstimatesParamList } from '../screens/Estimates/routes';
import { expensesScreens, type ExpensesParamList } from '../screens/Expenses/routes';
import { homeScreens, type HomeParamList } from '../screens/Home/routes';
import { inboxScreens, type InboxParamList } from '../screens/Inbox/routes';
import { inspectionScreens, type InspectionParamList } from '../screens/Inspection/routes';
import { invoicesScreens, type InvoicesParamList } from '../screens/Invoices/routes';
import { onboardingScreens, type OnboardingParamList } from '../screens/Onboarding/routes';
import { partsScreens, type PartsParamList } from '../screens/Parts/routes';
import { portalScreens, type PortalParamList } from '../screens/Portal/routes';
import { reportsScreens, type ReportsParamList } from '../screens/Reports/routes';
import { searchScreens, type SearchParamList } from '../screens/Search/routes';
import { settingsScreens, type SettingsParamList } from '../screens/Settings/routes';
import { suppliersScreens, type SuppliersParamList } from '../screens/Suppliers/routes';
import { tasksScreens, type TasksParamList } from '../screens/Tasks/routes';
import { teamScreens, type TeamParamList } from '../screens/Team/routes';
import { workOrdersScreens, type WorkOrdersParamList } from '../screens/WorkOrders/routes';
import type { ScreenRegistry } from './types';

export type AreaParamList = AppointmentsParamList &
  AuthParamList &
  CheckInParamList &
  CustomersParamList &
  DataTransferParamList &
  EstimatesParamList &
  ExpensesParamList &
  HomeParamList &
  InboxParamList &
  InspectionParamList &
  InvoicesParamList &
  OnboardingParamList &
  PartsParamList &
  PortalParamList &
  ReportsParamList &
  SearchParamList &
  SettingsParamList &
  SuppliersParamList &
  TasksParamList &
  TeamParamList &
  WorkOrdersParamList;

export const screens: ScreenRegistry<AreaParamList> = {
  ...appointmentsScreens,
  ...authScreens,
  ...checkInScreens,
  ...customersScreens,
  ...dataTransferScreens,
  ...estimatesScreens,
  ...expensesScreens,
  ...homeScreens,
  ...inboxScreens,
  ...inspectionScreens,
  ...invoicesScreens,
  ...onboardingScreens,
  ...partsScreens,
  ...portalScreens,
  ...reportsScreens,
  ...searchScreens,
  ...settingsScreens,
  ...suppliersScreens,
  ...tasksScreens,
  ...teamScreens,
  ...workOrdersScreens,
};
