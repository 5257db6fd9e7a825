import type { StoreErrorCode } from '../../../services/api/generated';

export const storeErrors = {
  insufficient_stock: "There isn't enough in stock.",
} satisfies Record<StoreErrorCode, string>;
