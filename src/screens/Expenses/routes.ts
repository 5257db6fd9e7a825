import type { ScreenRegistry } from '../../navigation/types';
import type { SupplierBillStatus, SupplierOrder } from '../../services/api/generated';
import type { SupplierChoice } from '../Suppliers/SupplierField';
import { PayrollEntryScreen } from './PayrollEntryScreen';
import { PayrollScreen } from './PayrollScreen';
import { SupplierBillFormScreen } from './SupplierBillFormScreen';
import { SupplierBillsScreen } from './SupplierBillsScreen';

export type ExpensesParamList = {
  SupplierBills: { filter?: SupplierBillStatus; supplier?: SupplierChoice } | undefined;
  /** Edits a bill, or starts one for a supplier or for an order. */
  SupplierBillForm:
    { supplierBillId?: string; supplier?: SupplierChoice; order?: SupplierOrder } | undefined;
  /** `month` is `YYYY-MM`. */
  Payroll: { month?: string; filter?: 'unpaid' } | undefined;
  PayrollEntry: { payrollEntryId: string };
};

export const expensesScreens: ScreenRegistry<ExpensesParamList> = {
  SupplierBills: { component: SupplierBillsScreen, access: ['accountant'] },
  SupplierBillForm: { component: SupplierBillFormScreen, access: ['accountant'] },
  Payroll: { component: PayrollScreen, access: ['accountant'] },
  PayrollEntry: { component: PayrollEntryScreen, access: ['accountant'] },
};
