import type { ScreenRegistry } from '../../navigation/types';
import type { PaymentMethod } from '../../services/api/generated';
import { CustomerStatementScreen } from './CustomerStatementScreen';
import { InvoiceDetailScreen } from './InvoiceDetailScreen';
import { InvoicePreviewScreen } from './InvoicePreviewScreen';
import { InvoicesScreen } from './InvoicesScreen';
import { PaymentsScreen } from './PaymentsScreen';

export type InvoiceListFilter = 'unpaid' | 'overdue' | 'paid' | 'void';

/** Dates are `YYYY-MM-DD` in the workshop's time zone, and both ends of a range are included. */
export type InvoicesParamList = {
  Invoices:
    | {
        filter?: InvoiceListFilter;
        customerId?: string;
        searchText?: string;
        from?: string;
        to?: string;
        dueFrom?: string;
        dueTo?: string;
      }
    | undefined;
  InvoicePreview: { workOrderId: string };
  InvoiceDetail: { invoiceId: string; opensPayment?: boolean };
  Payments: { method?: PaymentMethod; from?: string; to?: string } | undefined;
  CustomerStatement: { customerId: string };
};

export const invoicesScreens: ScreenRegistry<InvoicesParamList> = {
  Invoices: { component: InvoicesScreen, access: ['accountant'] },
  InvoicePreview: { component: InvoicePreviewScreen, access: ['accountant'] },
  InvoiceDetail: { component: InvoiceDetailScreen, access: ['accountant'] },
  Payments: { component: PaymentsScreen, access: ['accountant'] },
  CustomerStatement: { component: CustomerStatementScreen, access: ['accountant'] },
};
