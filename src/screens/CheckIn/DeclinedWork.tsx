import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section, StatusChip } from '../../components';
import { useListDeclinedLinesQuery } from '../../services/api/generated';
import { getLineTitle } from '../Estimates/lines/lineText';
import { DeclinedLineRow } from '../Estimates/SuggestionRow';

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
  const lines = useListDeclinedLinesQuery({ id: vehicleId }).currentData?.items;
  if (!lines?.length) return null;

  const addedChip = (
    <StatusChip tone="green" icon="checkmark" label={t('checkIn.declined.added')} />
  );
  return (
    <Section title={t('estimates.editor.declinedEarlier')} detail={t('checkIn.declined.hint')}>
      <RowGroup>
        {lines.map(line => (
          <DeclinedLineRow
            key={line.id}
            line={line}
            status={complaint.includes(getLineTitle(line)) ? addedChip : undefined}
            onAdd={() => onAdd(getLineTitle(line))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
