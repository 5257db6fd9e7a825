import type { ExpenseErrorCode } from '../../../services/api/generated';

export const expenseErrors = {
  supplier_bill_paid: 'سبق تسجيل سداد هذه الفاتورة.',
  payroll_entry_paid: 'لا يمكن تعديل راتب تم صرفه.',
} satisfies Record<ExpenseErrorCode, string>;
