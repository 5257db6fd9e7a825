import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressSegments } from './ProgressSegments';
import {
  INVOICE_STATUS_APPEARANCES,
  RATING_APPEARANCES,
  STAGE_APPEARANCES,
  STAGE_SEQUENCE,
} from './statusAppearances';
import { StatusChip } from './StatusChip';

type Stage = keyof typeof STAGE_APPEARANCES;

export function StageChip({ stage, label }: { stage: Stage; label?: string }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip {...STAGE_APPEARANCES[stage]} label={label ?? t(`common.stages.${stage}`)} />;
}

/** A cancelled order fills no segment. */
export function StageBar({ stage }: { stage: Stage }): ReactElement {
  const current = stage === 'cancelled' ? 0 : STAGE_SEQUENCE.indexOf(stage) + 1;
  return <ProgressSegments current={current} total={STAGE_SEQUENCE.length} />;
}

export function RatingChip({ rating }: { rating: keyof typeof RATING_APPEARANCES }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip {...RATING_APPEARANCES[rating]} label={t(`common.ratings.${rating}`)} />;
}

export function InvoiceStatusChip({
  status,
}: {
  status: keyof typeof INVOICE_STATUS_APPEARANCES;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusChip
      {...INVOICE_STATUS_APPEARANCES[status]}
      label={t(`common.invoiceStatuses.${status}`)}
    />
  );
}

export function PendingUploadChip(): ReactElement {
  const { t } = useTranslation();
  return <StatusChip icon="cloud-upload-outline" label={t('common.states.uploadsWhenOnline')} />;
}
