import type { ExpenseErrorCode } from '../../../services/api/generated';

export const expenseErrors = {
  supplier_bill_paid: 'This bill is already marked paid.',
  payroll_entry_paid: "This salary is paid, so it can't be changed.",
} satisfies Record<ExpenseErrorCode, string>;
