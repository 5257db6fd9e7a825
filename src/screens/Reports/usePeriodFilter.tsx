import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet, useDisclosure, type HeaderAction } from '../../components';
import { useFormatters } from '../../hooks';
import type { Period } from '../../services/api/generated';
import { CustomPeriodSheet } from './CustomPeriodSheet';
import { formatPeriod, PERIOD_PRESETS, type PeriodPreset } from './periods';

const PRESETS = [
  'today',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
] satisfies PeriodPreset[];

interface PeriodFilter {
  /** Undefined stands for all dates. */
  period: Period | undefined;
  label: string | undefined;
  clearPeriod(): void;
  headerAction: HeaderAction;
  /** Render this on the screen. */
  periodSheets: ReactElement;
}

/** A date range that the user picks from a header button. */
export function usePeriodFilter(
  { from, to }: Partial<Period> = {},
  { isRequired = false } = {},
): PeriodFilter {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = formatters.getToday();
  const [period, setPeriod] = useState(from ? { from, to: to ?? today } : undefined);
  const presetSheet = useDisclosure();
  const customSheet = useDisclosure();

  const choices = [...(isRequired ? [] : ['all' as const]), ...PRESETS, 'custom' as const];
  const isCurrent = (candidate: Period): boolean =>
    candidate.from === period?.from && candidate.to === period.to;
  const currentPreset = PRESETS.find(preset => isCurrent(PERIOD_PRESETS[preset](today)));

  function selectChoice(choice: (typeof choices)[number]): void {
    if (choice === 'custom') customSheet.open();
    else setPeriod(choice === 'all' ? undefined : PERIOD_PRESETS[choice](today));
  }

  return {
    period,
    label: period && formatPeriod(period, formatters),
    clearPeriod: () => setPeriod(undefined),
    headerAction: {
      icon: 'calendar-outline',
      label: t('reports.customRange.title'),
      onPress: presetSheet.open,
    },
    periodSheets: (
      <>
        <PickerSheet
          {...presetSheet.sheetProps}
          title={t('reports.customRange.title')}
          options={choices.map(value => ({
            value,
            label: t(`reports.presets.${value}`),
          }))}
          value={period ? (currentPreset ?? 'custom') : 'all'}
          onSelect={selectChoice}
        />
        <CustomPeriodSheet
          {...customSheet.sheetProps}
          period={period ?? PERIOD_PRESETS.thisMonth(today)}
          onSelect={setPeriod}
        />
      </>
    ),
  };
}
