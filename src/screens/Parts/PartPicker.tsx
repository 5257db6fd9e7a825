import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PickerSheet, type Disclosure } from '../../components';
import { QueryError } from '../../components/data';
import { useFormatters, usePagedQuery, useSearchText } from '../../hooks';
import { getLocalizedName } from '../../i18n';
import { useAppNavigation, useCanOpen } from '../../navigation';
import { api, type Part } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { StockChip } from './StockChip';

type PartPickerProps = Disclosure['sheetProps'] & {
  /** `part.price` is absent for technicians, and `part.cost` for all but storekeepers. */
  onSelect(part: Part): void;
  /** The amount to show beside each part, if the caller's role receives it. */
  amountField?: 'price' | 'cost';
};

/** A searchable sheet of the workshop's active parts, with their stock. */
export function PartPicker({
  onSelect,
  amountField = 'price',
  ...sheetProps
}: PartPickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const { formatMoney } = useFormatters();
  const search = useSearchText();
  const [hasOpened, setHasOpened] = useState(false);
  if (sheetProps.isVisible && !hasOpened) setHasOpened(true);
  const parts = usePagedQuery(api.endpoints.listParts, hasOpened ? { q: search.q } : skipToken);
  const items = parts.items ?? [];

  function selectPart(partId: string): void {
    const part = items.find(item => item.id === partId);
    if (part) onSelect(part);
  }

  function openPartForm(): void {
    sheetProps.onClose();
    navigation.navigate('PartForm');
  }

  function renderEmpty(): ReactElement | undefined {
    if (!parts.items) return <QueryError isCompact error={parts.error} onRetry={parts.refetch} />;
    if (search.q) return undefined;
    const message = t(canOpen('PartForm') ? 'parts.empty.all.message' : 'parts.pickerEmptyMessage');
    return (
      <EmptyState
        isCompact
        icon="cube-outline"
        title={t('parts.empty.all.title')}
        message={message}
      />
    );
  }

  return (
    <PickerSheet
      {...sheetProps}
      title={t('parts.choose')}
      search={{ ...search.field, placeholder: t('parts.searchPlaceholder') }}
      options={items.map(part => {
        const amount = part[amountField];
        return {
          value: part.id,
          label: getLocalizedName(part),
          description: joinDetails(part.sku, amount && formatMoney(amount)),
          trailing: <StockChip part={part} />,
        };
      })}
      onSelect={selectPart}
      onClosed={() => search.field.onChangeText('')}
      isLoading={!parts.items && !parts.error}
      empty={renderEmpty()}
      action={
        parts.items?.length === 0 && canOpen('PartForm')
          ? { icon: 'add', label: t('parts.add'), onPress: openPartForm }
          : undefined
      }
      onEndReached={parts.fetchNextPage}
      isLoadingMore={parts.isFetchingNextPage}
    />
  );
}
