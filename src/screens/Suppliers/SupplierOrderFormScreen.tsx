import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/data';
import type { RouteProps } from '../../navigation';
import {
  useGetReorderSuggestionQuery,
  useGetSupplierOrderQuery,
} from '../../services/api/generated';
import { SupplierOrderForm } from './SupplierOrderForm';

export function SupplierOrderFormScreen({ route }: RouteProps<'SupplierOrderForm'>): ReactElement {
  const { t } = useTranslation();
  const { supplierOrderId, supplier, partId, fromLowStock } = route.params ?? {};
  const isSuggested = Boolean(partId ?? fromLowStock);
  const draftQuery = useGetSupplierOrderQuery(
    supplierOrderId ? { id: supplierOrderId } : skipToken,
  );
  const suggestionQuery = useGetReorderSuggestionQuery(isSuggested ? { partId } : skipToken);

  if (supplierOrderId) {
    return (
      <QueryScreen title={t('suppliers.orders.edit')} query={draftQuery} requiresFreshData>
        {draft => (
          <SupplierOrderForm
            draftId={draft.id}
            supplier={{ id: draft.supplier_id, name: draft.supplier_name }}
            lines={draft.lines}
          />
        )}
      </QueryScreen>
    );
  }
  if (!isSuggested) return <SupplierOrderForm supplier={supplier} lines={[]} />;
  return (
    <QueryScreen title={t('suppliers.orders.new')} query={suggestionQuery} requiresFreshData>
      {suggestion => (
        <SupplierOrderForm
          supplier={suggestion.supplier}
          lines={suggestion.lines}
          notice={t(
            suggestion.lines.length > 0
              ? 'suppliers.orders.suggested'
              : 'suppliers.orders.nothingToOrder',
          )}
        />
      )}
    </QueryScreen>
  );
}
