import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, DashedRule, KeyValueRow, Row, Stack, StatusChip } from '../../components';
import { useFormatters } from '../../hooks';
import type { Part } from '../../services/api/generated';
import { formatQuantity } from './quantities';
import { StockChip } from './StockChip';

function StockLevelChip({ part }: { part: Part }): ReactElement {
  const { t } = useTranslation();
  if (part.is_archived || Number(part.on_hand) === 0) return <StockChip part={part} />;
  return part.is_low_stock ? (
    <StatusChip tone="amber" icon="trending-down-outline" label={t('parts.filters.low_stock')} />
  ) : (
    <StatusChip tone="green" icon="checkmark-circle-outline" label={t('parts.detail.healthy')} />
  );
}

export function PartStockCard({ part }: { part: Part }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Stack gap="none">
          <AppText variant="caption" tone="secondary">
            {t('parts.detail.inStock')}
          </AppText>
          <AppText variant="display" testID="part-on-hand">
            {formatQuantity(part.on_hand, part.unit)}
          </AppText>
        </Stack>
        <StockLevelChip part={part} />
      </Row>
      <DashedRule />
      <KeyValueRow
        label={t('parts.fields.minLevel')}
        value={formatQuantity(part.min_level, part.unit)}
      />
      {Number(part.on_order) > 0 && (
        <KeyValueRow
          label={t('parts.detail.onOrder')}
          value={formatQuantity(part.on_order, part.unit)}
        />
      )}
      {part.cost && part.price ? (
        <>
          <KeyValueRow label={t('parts.fields.cost')} value={formatMoney(part.cost)} />
          <KeyValueRow label={t('parts.fields.price')} value={formatMoney(part.price)} />
          <KeyValueRow
            emphasis="strong"
            label={t('parts.detail.stockValue')}
            value={formatMoney(new Big(part.on_hand).times(part.cost))}
          />
        </>
      ) : null}
    </Card>
  );
}
