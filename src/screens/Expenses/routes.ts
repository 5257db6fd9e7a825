import type { ScreenRegistry } from '../../navigation/types';

export type ExpensesParamList = {
  SupplierBills: { filter?: string; supplierId?: string } | undefined;
  Payroll: { month?: string } | undefined;
};

export const expensesScreens: ScreenRegistry<ExpensesParamList> = {};
