import type { workOrders as english } from '../en/workOrders';
import type { Translation } from '../types';

export const workOrders: Translation<typeof english> = {};
