import type { invoices as english } from '../en/invoices';
import type { Translation } from '../types';

export const invoices: Translation<typeof english> = {};
