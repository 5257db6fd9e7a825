import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  EmptyState,
  ListRow,
  RowValue,
  Section,
  useRecordDisclosure,
} from '../../components';
import { PagedList } from '../../components/data';
import { useFormatters, usePagedQuery } from '../../hooks';
import { isolateText } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { api, type Part, type StockMovement } from '../../services/api/generated';
import { formatNumber, joinDetails } from '../../utils';
import { formatQuantity } from './quantities';
import { ReturnPartSheet, type ReturnableIssue } from './ReturnPartSheet';

const MOVEMENT_APPEARANCES = {
  opening: { icon: 'flag-outline', tone: 'gray' },
  issue: { icon: 'arrow-up-outline', tone: 'blue' },
  return: { icon: 'arrow-undo-outline', tone: 'teal' },
  receive: { icon: 'arrow-down-outline', tone: 'green' },
  adjust: { icon: 'options-outline', tone: 'amber' },
} as const;

interface StockMovementListProps {
  part: Part;
  header: ReactElement;
  /** Refetches what `header` shows. */
  onRefresh(): unknown;
}

/** A part's history. An issue opens its return, and a delivery opens its supplier order. */
export function StockMovementList({
  part,
  header,
  onRefresh,
}: StockMovementListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const movements = usePagedQuery(api.endpoints.listStockMovements, { id: part.id });
  const returnSheet = useRecordDisclosure<ReturnableIssue>();

  function getPressHandler(movement: StockMovement): (() => void) | undefined {
    const { part_request_id: requestId, returnable_qty: qty } = movement;
    const supplierOrderId = movement.supplier_order_id;
    if (requestId && qty && Number(qty) > 0)
      return () => returnSheet.open({ requestId, part, qty });
    if (!supplierOrderId) return undefined;
    return () => navigation.navigate('SupplierOrderDetail', { supplierOrderId });
  }

  function renderMovement(movement: StockMovement): ReactElement {
    const { kind, work_order_number: number } = movement;
    const isInbound = Number(movement.qty) > 0;
    const change = isolateText(`${isInbound ? '+' : ''}${formatNumber(movement.qty)}`);
    const title = joinDetails(
      t(`parts.movements.kinds.${kind}`),
      number ? t('parts.movements.workOrder', { number }) : movement.supplier_name,
    );
    const subtitle = joinDetails(
      movement.reason,
      movement.actor_name,
      formatDateTime(movement.occurred_at),
    );
    return (
      <ListRow
        {...MOVEMENT_APPEARANCES[kind]}
        title={title}
        subtitle={subtitle}
        accessibilityLabel={[title, change, subtitle].join(', ')}
        onPress={getPressHandler(movement)}
        hasChevron={false}
        trailing={
          <RowValue
            value={change}
            tone={isInbound ? 'green' : 'primary'}
            caption={t('parts.movements.balance', {
              qty: formatQuantity(movement.on_hand_after, part.unit),
            })}
          />
        }
      />
    );
  }

  return (
    <>
      <PagedList
        query={{ ...movements, refetch: () => Promise.all([movements.refetch(), onRefresh()]) }}
        variant="rows"
        renderItem={renderMovement}
        header={
          <>
            {header}
            <Section title={t('parts.movements.title')}>
              {movements.items?.some(item => Number(item.returnable_qty) > 0) && (
                <AppText variant="caption" tone="secondary">
                  {t('parts.movements.returnHint')}
                </AppText>
              )}
            </Section>
          </>
        }
        empty={
          <EmptyState
            isCompact
            icon="swap-vertical-outline"
            tone="gray"
            title={t('parts.movements.emptyTitle')}
            message={t('parts.movements.emptyMessage')}
          />
        }
      />
      {returnSheet.record && (
        <ReturnPartSheet {...returnSheet.sheetProps} issue={returnSheet.record} />
      )}
    </>
  );
}
