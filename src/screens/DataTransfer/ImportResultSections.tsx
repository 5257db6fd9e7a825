import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, CountTile, ListRow, RowGroup, Section, TileGrid } from '../../components';
import type { ImportResult } from '../../services/api/generated';
import { formatNumber, joinDetails } from '../../utils';
import type { ImportKind } from './useImport';

interface ResultProps {
  kind: ImportKind;
  result: ImportResult;
}

const ERROR_PAGE_SIZE = 20;
const KIND_ICONS = { customers: 'person-add-outline', parts: 'cube-outline' } as const;

export function ImportCounts({ kind, result }: ResultProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TileGrid columnCount={kind === 'customers' ? 2 : 1}>
        <CountTile
          icon={KIND_ICONS[kind]}
          tone="green"
          label={t(`dataTransfer.counts.${kind}`)}
          value={result.created_count}
        />
        {kind === 'customers' && (
          <CountTile
            icon="car-outline"
            tone="blue"
            label={t('dataTransfer.counts.vehicles')}
            value={result.created_vehicle_count}
          />
        )}
      </TileGrid>
      <TileGrid columnCount={2}>
        <CountTile
          icon="copy-outline"
          tone="gray"
          label={t('dataTransfer.counts.skipped')}
          value={result.skipped_count}
        />
        <CountTile
          icon="alert-circle-outline"
          tone={result.error_count > 0 ? 'red' : 'gray'}
          label={t('dataTransfer.counts.errors')}
          value={result.error_count}
        />
      </TileGrid>
    </>
  );
}

export function ImportExamples({ kind, result }: ResultProps): ReactElement | null {
  const { t } = useTranslation();
  if (result.examples.length === 0) return null;
  return (
    <Section title={t('dataTransfer.import.examples')}>
      <RowGroup>
        {result.examples.map(({ title, details }, index) => (
          <ListRow
            key={index}
            icon={KIND_ICONS[kind]}
            tone="green"
            title={title}
            subtitle={joinDetails(...details)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function RowErrors({ result }: Pick<ResultProps, 'result'>): ReactElement | null {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(ERROR_PAGE_SIZE);
  if (result.error_count === 0) return null;
  const errors = result.row_errors.slice(0, shownCount);
  return (
    <Section
      title={t('dataTransfer.import.errors')}
      detail={t('common.labels.progress', {
        current: formatNumber(errors.length),
        total: formatNumber(result.error_count),
      })}
    >
      <AppText variant="caption" tone="secondary">
        {t('dataTransfer.import.errorsHint')}
      </AppText>
      <RowGroup>
        {errors.map(({ row, field, code, value }) => (
          <ListRow
            key={row}
            icon="alert-circle-outline"
            tone="red"
            title={joinDetails(
              t('dataTransfer.import.rowNumber', { number: row }),
              field && t(`dataTransfer.fields.${field}`),
              value,
            )}
            subtitle={t(`dataTransfer.rowErrors.${code}`)}
          />
        ))}
      </RowGroup>
      {errors.length < result.row_errors.length && (
        <Button
          variant="text"
          label={t('dataTransfer.import.showMore')}
          onPress={() => setShownCount(shownCount + ERROR_PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
