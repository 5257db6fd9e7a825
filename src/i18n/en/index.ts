import { appointments } from './appointments';
import { auth } from './auth';
import { checkIn } from './checkIn';
import { common } from './common';
import { customers } from './customers';
import { dataTransfer } from './dataTransfer';
import { errors } from './errors';
import { estimates } from './estimates';
import { expenses } from './expenses';
import { home } from './home';
import { inbox } from './inbox';
import { inspection } from './inspection';
import { invoices } from './invoices';
import { onboarding } from './onboarding';
import { parts } from './parts';
import { portal } from './portal';
import { regions } from './regions';
import { reports } from './reports';
import { search } from './search';
import { settings } from './settings';
import { shell } from './shell';
import { suppliers } from './suppliers';
import { tasks } from './tasks';
import { team } from './team';
import { workOrders } from './workOrders';

export const english = {
  appointments,
  auth,
  checkIn,
  common,
  customers,
  dataTransfer,
  errors,
  estimates,
  expenses,
  home,
  inbox,
  inspection,
  invoices,
  onboarding,
  parts,
  portal,
  regions,
  reports,
  search,
  settings,
  shell,
  suppliers,
  tasks,
  team,
  workOrders,
};
