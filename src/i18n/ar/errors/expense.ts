import type { ExpenseErrorCode } from '../../../services/api/generated';

export const expenseErrors = {
  payroll_entry_paid: 'لا يمكن تعديل راتب تم صرفه.',
} satisfies Record<ExpenseErrorCode, string>;
