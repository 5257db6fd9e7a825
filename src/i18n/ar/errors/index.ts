import { accountErrors } from './account';
import { clientErrors } from './client';
import { commonErrors } from './common';
import { customerErrors } from './customer';
import { estimateErrors } from './estimate';
import { expenseErrors } from './expense';
import { invoiceErrors } from './invoice';
import { storeErrors } from './store';
import { transferErrors } from './transfer';
import { workOrderErrors } from './workOrder';
import { workshopErrors } from './workshop';

export const errors = {
  ...accountErrors,
  ...clientErrors,
  ...commonErrors,
  ...customerErrors,
  ...estimateErrors,
  ...expenseErrors,
  ...invoiceErrors,
  ...storeErrors,
  ...transferErrors,
  ...workOrderErrors,
  ...workshopErrors,
};
