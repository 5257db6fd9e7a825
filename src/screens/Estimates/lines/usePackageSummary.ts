import { useFormatters, useWorkshop } from '../../../hooks';
import { getLocalizedName } from '../../../i18n';
import type { ServicePackage } from '../../../services/api/generated';
import { joinDetails, calculateTotals } from '../../../utils';
import { getLineTitle } from './lineText';

interface PackageSummary {
  title: string;
  subtitle: string;
  /** The price with tax. */
  value: string;
}

/** Returns a function that gives the `ListRow` texts of a package. */
export function usePackageSummary(): (servicePackage: ServicePackage) => PackageSummary {
  const workshop = useWorkshop();
  const { formatAmount } = useFormatters();
  return ({ lines, ...names }) => ({
    title: getLocalizedName(names),
    subtitle: joinDetails(...lines.map(getLineTitle)),
    value: formatAmount(calculateTotals(lines, workshop.tax_rate, workshop.minor_units).total),
  });
}
