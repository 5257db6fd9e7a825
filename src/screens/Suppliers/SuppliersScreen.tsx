import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  EmptyState,
  FilterChips,
  ListRow,
  Screen,
  StatusChip,
  useDisclosure,
  useRecordDisclosure,
  type Action,
} from '../../components';
import { PagedList } from '../../components/data';
import { usePagedQuery, useSearchText } from '../../hooks';
import { api, type Supplier } from '../../services/api/generated';
import { formatPhone } from '../../utils';
import { SupplierMenu } from './SupplierMenu';
import { SupplierSheet } from './SupplierSheet';

const FILTERS = ['active', 'archived'] as const;

export function SuppliersScreen(): ReactElement {
  const { t } = useTranslation();
  const search = useSearchText();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('active');
  const archived = filter === 'archived';
  const suppliers = usePagedQuery(api.endpoints.listSuppliers, { q: search.q, archived });
  const newSupplierSheet = useDisclosure();
  const menu = useRecordDisclosure<Supplier>();

  const addAction: Action | undefined = archived
    ? undefined
    : { icon: 'add', label: t('suppliers.add'), onPress: newSupplierSheet.open };
  const isEmpty = suppliers.items?.length === 0 && !search.q;

  return (
    <Screen
      title={t('suppliers.title')}
      search={{ ...search.field, placeholder: t('suppliers.searchPlaceholder') }}
      toolbar={
        <FilterChips
          value={filter}
          onChange={setFilter}
          options={FILTERS.map(value => ({ value, label: t(`suppliers.filters.${value}`) }))}
        />
      }
      floatingAction={isEmpty ? undefined : addAction}
      isScrollable={false}
    >
      <PagedList
        query={suppliers}
        variant="rows"
        searchText={search.q}
        renderItem={supplier => (
          <ListRow
            leading={<Avatar name={supplier.name} />}
            title={supplier.name}
            subtitle={formatPhone(supplier.phone)}
            trailing={
              supplier.open_order_count > 0 && (
                <StatusChip
                  tone="blue"
                  icon="cart-outline"
                  label={t('suppliers.openOrders', { count: supplier.open_order_count })}
                />
              )
            }
            onPress={() => menu.open(supplier)}
          />
        )}
        empty={
          <EmptyState
            icon={archived ? 'archive-outline' : 'business-outline'}
            title={t(`suppliers.empty.${filter}.title`)}
            message={t(`suppliers.empty.${filter}.message`)}
            action={addAction}
          />
        }
      />
      <SupplierSheet {...newSupplierSheet.sheetProps} />
      {menu.record && <SupplierMenu {...menu.sheetProps} supplier={menu.record} />}
    </Screen>
  );
}
