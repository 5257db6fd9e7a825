import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, RowGroup, Section, StatusChip } from '../../components';
import { useFormatters } from '../../hooks';
import { getLocalizedName } from '../../i18n';
import { useListDeclinedLinesQuery } from '../../services/api/generated';
import { joinDetails } from '../../utils';

interface DeclinedWorkProps {
  vehicleId: string;
  complaint: string;
  onAdd: (description: string) => void;
}

/** Offers the work that the customer declined at earlier visits. */
export function DeclinedWork({
  vehicleId,
  complaint,
  onAdd,
}: DeclinedWorkProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormatters();
  const lines = useListDeclinedLinesQuery({ id: vehicleId }).currentData?.items;
  if (!lines?.length) return null;

  return (
    <Section title={t('checkIn.declined.title')} detail={t('checkIn.declined.hint')}>
      <RowGroup>
        {lines.map(line => {
          const description = getLocalizedName({
            name: line.description,
            name_ar: line.description_ar,
          });
          return (
            <ListRow
              key={line.id}
              icon="refresh-outline"
              tone="amber"
              title={description}
              subtitle={joinDetails(
                formatMoney(line.line_total),
                formatShortDate(line.declined_at),
              )}
              action={
                complaint.includes(description) ? (
                  <StatusChip tone="green" icon="checkmark" label={t('checkIn.declined.added')} />
                ) : (
                  <Button
                    variant="tinted"
                    isCompact
                    icon="add"
                    label={t('common.actions.add')}
                    accessibilityLabel={t('checkIn.declined.add', { description })}
                    onPress={() => onAdd(description)}
                  />
                )
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
