import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListRow,
  RowGroup,
  Sheet,
  StatusChip,
  useRecordDisclosure,
} from '../../../components';
import { useFormatters } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import type { Estimate, EstimateOverview } from '../../../services/api/generated';
import { getEstimateChip } from './describeEstimate';
import { EstimateCard } from './EstimateCard';

interface EarlierVersionsProps {
  workOrderId: string;
  overview: EstimateOverview;
  canCopy: boolean;
}

/** The replaced and withdrawn estimates. Each opens in a sheet. */
export function EarlierVersions({
  workOrderId,
  overview,
  canCopy,
}: EarlierVersionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const sheet = useRecordDisclosure<Estimate>();
  const versions = overview.items.filter(estimate => estimate.expiry_reason);
  if (versions.length === 0) return null;

  function copyLines(): void {
    sheet.close();
    navigation.navigate('EstimateEditor', { workOrderId, estimateId: sheet.record?.id });
  }

  return (
    <>
      <RowGroup>
        {versions.map(estimate => (
          <ListRow
            key={estimate.id}
            title={t('estimates.titles.version', { version: estimate.version })}
            subtitle={formatMoney(estimate.total)}
            trailing={<StatusChip {...getEstimateChip(estimate)} />}
            onPress={() => sheet.open(estimate)}
          />
        ))}
      </RowGroup>
      <Sheet
        {...sheet.sheetProps}
        title={t('estimates.order.earlierVersion')}
        footer={
          canCopy && (
            <Button
              variant="tinted"
              icon="copy-outline"
              label={t('estimates.order.copyLines')}
              onPress={copyLines}
            />
          )
        }
      >
        {sheet.record && <EstimateCard overview={overview} estimate={sheet.record} />}
      </Sheet>
    </>
  );
}
