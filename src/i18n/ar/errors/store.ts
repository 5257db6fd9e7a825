import type { StoreErrorCode } from '../../../services/api/generated';

export const storeErrors = {
  insufficient_stock: 'الكمية في المستودع لا تكفي.',
} satisfies Record<StoreErrorCode, string>;
