import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  FilterChips,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Summary,
  type IconName,
} from '../../components';
import type { Tone } from '../../constants';
import { useFormatters, useHasRole } from '../../hooks';
import { PERIOD_PRESETS } from '../Reports/periods';
import { useShareExport, type ExportName } from './useShareExport';

type SheetName = Exclude<ExportName, 'archive' | 'import-template'>;

const PERIODS = ['thisMonth', 'lastMonth', 'lastQuarter', 'thisYear', 'lastYear'] as const;
const APPEARANCES: Record<SheetName, { icon: IconName; tone: Tone }> = {
  customers: { icon: 'people-outline', tone: 'blue' },
  parts: { icon: 'cube-outline', tone: 'violet' },
  invoices: { icon: 'receipt-outline', tone: 'amber' },
  payments: { icon: 'cash-outline', tone: 'green' },
  report: { icon: 'bar-chart-outline', tone: 'teal' },
};

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const hasRole = useHasRole();
  const { getToday } = useFormatters();
  const { shareExport, pendingName } = useShareExport();
  const [preset, setPreset] = useState<(typeof PERIODS)[number]>('thisMonth');

  function renderRow(name: SheetName, params?: Record<string, string>): ReactElement {
    const title = t(`dataTransfer.names.${name}`);
    return (
      <ListRow
        key={name}
        {...APPEARANCES[name]}
        title={title}
        subtitle={t(`dataTransfer.export.contents.${name}`)}
        trailing={
          <Button
            isCompact
            variant="tinted"
            label={t('dataTransfer.export.action')}
            accessibilityLabel={t('dataTransfer.export.actionFor', { name: title })}
            isLoading={pendingName === name}
            onPress={() => shareExport(name, params)}
          />
        }
      />
    );
  }

  return (
    <Screen title={t('dataTransfer.export.title')} subtitle={t('dataTransfer.export.subtitle')}>
      {hasRole('reception', 'storekeeper') && (
        <Section title={t('dataTransfer.export.lists')}>
          <RowGroup>
            {hasRole('reception') && renderRow('customers')}
            {hasRole('storekeeper') && renderRow('parts')}
          </RowGroup>
        </Section>
      )}
      {hasRole('accountant') && (
        <Section title={t('dataTransfer.export.accounts')}>
          <FilterChips
            options={PERIODS.map(value => ({ value, label: t(`reports.presets.${value}`) }))}
            value={preset}
            onChange={setPreset}
          />
          <RowGroup>
            {(['invoices', 'payments', 'report'] as const).map(name =>
              renderRow(name, PERIOD_PRESETS[preset](getToday())),
            )}
          </RowGroup>
        </Section>
      )}
      {hasRole('owner') && (
        <Section title={t('dataTransfer.export.everything')}>
          <Card>
            <Summary
              icon="archive-outline"
              tone="accent"
              title={t('dataTransfer.export.archive')}
              subtitle={t('dataTransfer.export.archiveContents')}
            />
            <Button
              icon="download-outline"
              label={t('dataTransfer.export.downloadArchive')}
              isLoading={pendingName === 'archive'}
              onPress={() => shareExport('archive')}
            />
          </Card>
        </Section>
      )}
    </Screen>
  );
}
