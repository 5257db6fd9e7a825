import type { ReactElement } from 'react';
import { Avatar, ListRow, RowValue, StatusChip } from '../../components';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { PayrollEntry } from '../../services/api/generated';
import { formatRoles } from '../Team/formatRoles';
import { getPayrollChipProps } from './payrollStatus';

export function PayrollRow({ entry }: { entry: PayrollEntry }): ReactElement {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const net = formatters.formatAmount(entry.net);
  const chipProps = getPayrollChipProps(entry, formatters);
  return (
    <ListRow
      leading={<Avatar name={entry.display_name} />}
      title={entry.display_name}
      subtitle={formatRoles(entry.roles)}
      accessibilityLabel={[entry.display_name, net, chipProps.label].join(', ')}
      hasChevron={false}
      trailing={
        <RowValue value={net}>
          <StatusChip {...chipProps} />
        </RowValue>
      }
      onPress={() => navigation.navigate('PayrollEntry', { payrollEntryId: entry.id })}
    />
  );
}
