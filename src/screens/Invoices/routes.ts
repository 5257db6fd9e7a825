import type { ScreenRegistry } from '../../navigation/types';

export type InvoicesParamList = {
  Invoices: { filter?: string; customerId?: string; from?: string; to?: string } | undefined;
  InvoicePreview: { workOrderId: string };
  InvoiceDetail: { invoiceId: string };
  Payments: { method?: string; from?: string; to?: string } | undefined;
  CustomerStatement: { customerId: string };
};

export const invoicesScreens: ScreenRegistry<InvoicesParamList> = {};
