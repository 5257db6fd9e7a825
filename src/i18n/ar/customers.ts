import type { customers as english } from '../en/customers';
import type { Translation } from '../types';

export const customers: Translation<typeof english> = {};
