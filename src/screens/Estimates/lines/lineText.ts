import type { IconName } from '../../../components';
import type { Tone } from '../../../constants';
import type { Formatters } from '../../../hooks';
import { getLocalizedName, i18n } from '../../../i18n';
import type { LineKind } from '../../../services/api/generated';
import { formatNumber, hasArabicLetters, joinDetails, type PricedLine } from '../../../utils';

export interface DescribedLine {
  description: string;
  description_ar?: string | null;
}

export const LINE_KIND_APPEARANCES: Record<LineKind, { icon: IconName; tone: Tone }> = {
  labour: { icon: 'construct-outline', tone: 'teal' },
  part: { icon: 'cube-outline', tone: 'violet' },
};

export function getLineTitle(line: DescribedLine): string {
  return getLocalizedName({ name: line.description, name_ar: line.description_ar });
}

export function hasArabicText(line: DescribedLine): boolean {
  return hasArabicLetters(`${line.description}${line.description_ar ?? ''}`);
}

/** `Labour · 1.5 × 120.00`, followed by `extraDetails`. */
export function describeLine(
  line: PricedLine & { kind: LineKind },
  { formatAmount }: Formatters,
  ...extraDetails: (string | false | null | undefined)[]
): string {
  return joinDetails(
    i18n.t(`estimates.lineKinds.${line.kind}`),
    `${formatNumber(line.qty)} × ${formatAmount(line.unit_price)}`,
    !line.taxable && i18n.t('estimates.lines.notTaxed'),
    ...extraDetails,
  );
}
