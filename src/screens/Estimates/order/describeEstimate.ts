import type { IconName } from '../../../components';
import type { Tone } from '../../../constants';
import type { Formatters } from '../../../hooks';
import { i18n } from '../../../i18n';
import type { Estimate, EstimateOverview } from '../../../services/api/generated';
import { formatVehicleTitle, joinDetails } from '../../../utils';
import { hasApprovedLine, isSupplementary } from '../estimateStatus';

const STATE_APPEARANCES = {
  draft: { icon: 'create-outline', tone: 'gray' },
  sent: { icon: 'paper-plane-outline', tone: 'amber' },
  viewed: { icon: 'eye-outline', tone: 'amber' },
  approved: { icon: 'checkmark-circle-outline', tone: 'green' },
  partlyApproved: { icon: 'checkmark-circle-outline', tone: 'green' },
  declined: { icon: 'close-circle-outline', tone: 'red' },
  expired: { icon: 'time-outline', tone: 'red' },
  replaced: { icon: 'swap-horizontal', tone: 'gray' },
  withdrawn: { icon: 'remove-circle-outline', tone: 'gray' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function getEstimateState(estimate: Estimate): keyof typeof STATE_APPEARANCES {
  switch (estimate.status) {
    case 'draft':
      return 'draft';
    case 'sent':
      return estimate.viewed_at ? 'viewed' : 'sent';
    case 'responded':
      if (!hasApprovedLine(estimate)) return 'declined';
      return estimate.lines.some(line => line.decision === 'declined')
        ? 'partlyApproved'
        : 'approved';
    case 'expired':
      if (!estimate.expiry_reason) return 'expired';
      return estimate.expiry_reason === 'replaced' ? 'replaced' : 'withdrawn';
  }
}

export function getEstimateChip(estimate: Estimate): { label: string; icon: IconName; tone: Tone } {
  const state = getEstimateState(estimate);
  return { ...STATE_APPEARANCES[state], label: i18n.t(`estimates.states.${state}`) };
}

/** `#1042 · Toyota Camry 2021` */
export function describeEstimateOrder({ work_order_number, vehicle }: EstimateOverview): string {
  return joinDetails(`#${work_order_number}`, formatVehicleTitle(vehicle));
}

export function getEstimateTitle(overview: EstimateOverview, estimate: Estimate): string {
  if (estimate.correction_reason) return i18n.t('estimates.titles.correction');
  if (isSupplementary(overview, estimate.version)) return i18n.t('estimates.titles.supplementary');
  if (estimate.version === 1) return i18n.t('estimates.titles.estimate');
  return i18n.t('estimates.titles.version', { version: estimate.version });
}

/** Says when the estimate was sent and viewed, or who answered it and how. */
export function describeEstimate(estimate: Estimate, { formatDateTime }: Formatters): string {
  const { sent_at, viewed_at, responded_at, response_channel, recorded_by_name } = estimate;
  if (responded_at) {
    return joinDetails(
      response_channel
        ? i18n.t(`estimates.order.answeredBy.${response_channel}`, { name: estimate.signer_name })
        : estimate.correction_reason,
      formatDateTime(responded_at),
      recorded_by_name && i18n.t('estimates.order.recordedBy', { name: recorded_by_name }),
    );
  }
  if (!sent_at) return i18n.t('estimates.order.notSent');
  return joinDetails(
    i18n.t('estimates.order.sentAt', { time: formatDateTime(sent_at) }),
    viewed_at
      ? i18n.t('estimates.order.viewedAt', { time: formatDateTime(viewed_at) })
      : i18n.t('estimates.order.notViewed'),
  );
}
