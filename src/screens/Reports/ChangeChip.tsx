import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components';
import { formatPercent } from '../../utils';

interface ChangeChipProps {
  current: string;
  previous: string;
  /** For a figure whose growth is neither good nor bad, such as tax. */
  isNeutral?: boolean;
}

/** The change in percent. Renders nothing unless `previous` is positive. */
export function ChangeChip({ current, previous, isNeutral }: ChangeChipProps): ReactElement | null {
  const { t } = useTranslation();
  if (new Big(previous).lte(0)) return null;

  const change = new Big(current).minus(previous).div(previous).times(100).round();
  if (change.eq(0)) return <StatusChip icon="remove" label={t('reports.comparison.unchanged')} />;
  const direction = change.gt(0) ? 'up' : 'down';
  const directionTone = direction === 'up' ? 'green' : 'red';
  return (
    <StatusChip
      icon={`arrow-${direction}`}
      tone={isNeutral ? 'gray' : directionTone}
      label={t(`reports.comparison.${direction}`, { percent: formatPercent(change.abs()) })}
    />
  );
}
