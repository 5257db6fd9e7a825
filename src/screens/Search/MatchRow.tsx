import type { ReactElement } from 'react';
import {
  Avatar,
  LicensePlate,
  ListRow,
  STAGE_APPEARANCES,
  type SummaryProps,
} from '../../components';
import { createFormatters } from '../../hooks';
import { getLocalizedName, i18n } from '../../i18n';
import type { VehicleSummary } from '../../services/api/generated';
import {
  formatNumber,
  formatPhone,
  formatShortDate,
  formatVehicleTitle,
  joinDetails,
} from '../../utils';
import type { SearchMatch } from './matches';

interface MatchRowProps {
  match: SearchMatch;
  /** A recent item omits the stage and the stock level, which may have changed since. */
  isRecent?: boolean;
  onPress(): void;
}

function describeVehicle(vehicle: VehicleSummary): SummaryProps {
  return {
    title: formatVehicleTitle(vehicle),
    trailing: vehicle.plate && <LicensePlate plate={vehicle.plate} />,
  };
}

function describeMatch({ group, record }: SearchMatch, isRecent?: boolean): SummaryProps {
  switch (group) {
    case 'work_orders':
      return {
        ...describeVehicle(record.vehicle),
        ...(isRecent ? { icon: 'clipboard-outline' } : STAGE_APPEARANCES[record.stage]),
        subtitle: joinDetails(
          `#${record.number}`,
          !isRecent && i18n.t(`common.stages.${record.stage}`),
          (isRecent || ['delivered', 'cancelled'].includes(record.stage)) &&
            formatShortDate(record.created_at, record.time_zone),
        ),
      };
    case 'vehicles':
      return {
        ...describeVehicle(record.vehicle),
        icon: 'car-sport-outline',
        tone: 'accent',
        subtitle: joinDetails(record.customer_name, !record.vehicle.plate && record.vehicle.vin),
      };
    case 'customers':
      return {
        leading: <Avatar name={record.name} size={36} />,
        title: record.name,
        subtitle: formatPhone(record.phone),
      };
    case 'invoices':
      return {
        icon: 'receipt-outline',
        tone: 'green',
        title: record.number,
        subtitle: joinDetails(
          record.kind !== 'final' && i18n.t(`invoices.kinds.${record.kind}`),
          record.customer_name,
          formatShortDate(record.issued_at, record.time_zone),
        ),
        value: createFormatters(record).formatMoney(record.total),
      };
    case 'parts':
      return {
        icon: 'cube-outline',
        tone: 'violet',
        title: getLocalizedName(record),
        subtitle: joinDetails(
          record.sku,
          !isRecent && i18n.t('search.inStock', { quantity: formatNumber(record.on_hand) }),
        ),
      };
  }
}

export function MatchRow({ match, isRecent, onPress }: MatchRowProps): ReactElement {
  return <ListRow {...describeMatch(match, isRecent)} hasChevron={false} onPress={onPress} />;
}
