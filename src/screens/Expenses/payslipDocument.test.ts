import { describePayslipDocument } from './payslipDocument';

const entry = { id: 'entry-1', month: '2027-01', additions: '0.00', deductions: '0.00' };

it.each([{ additions: '250.00' }, { deductions: '50.00' }, { paid_at: '2027-01-28T09:00:00Z' }])(
  'changes the cache key after %j',
  changes => {
    expect(describePayslipDocument({ ...entry, ...changes }).cacheKey).not.toBe(
      describePayslipDocument(entry).cacheKey,
    );
  },
);
