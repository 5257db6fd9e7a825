import type { PayrollEntry } from '../../services/api/generated';
import type { ServerDocument } from '../Invoices/pdfCache';

export function describePayslipDocument(entry: PayrollEntry): ServerDocument {
  return {
    url: `/payroll/${entry.id}/document`,
    name: `Payslip-${entry.month}.pdf`,
    cacheKey: `payslip-${entry.id}-${entry.additions}-${entry.deductions}-${entry.paid_at ?? 'unpaid'}`,
  };
}
