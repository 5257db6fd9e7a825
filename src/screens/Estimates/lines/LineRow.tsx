import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useFormatters, useWorkshop } from '../../../hooks';
import { formatNumber, calculateLineTotal } from '../../../utils';
import { parsePricedLine } from './lineForm';
import { describeLine, getLineTitle, hasArabicText, LINE_KIND_APPEARANCES } from './lineText';
import { useLineValues } from './useLineValues';

interface LineRowProps {
  index: number;
  onPress(): void;
}

/** The summary of one line. It subscribes to that line only. */
export function LineRow({ index, onPress }: LineRowProps): ReactElement {
  const { t } = useTranslation();
  const workshop = useWorkshop();
  const formatters = useFormatters();
  const line = useLineValues(index);
  const pricedLine = parsePricedLine(line, workshop.minor_units);
  const title = getLineTitle(line).trim();
  const isArabicMissing = workshop.country === 'SA' && title !== '' && !hasArabicText(line);

  const subtitle = pricedLine
    ? describeLine(
        { ...pricedLine, kind: line.kind },
        formatters,
        line.part_on_hand &&
          t('estimates.lines.inStock', { quantity: formatNumber(line.part_on_hand) }),
        isArabicMissing && t('estimates.lines.noArabicText'),
      )
    : t('estimates.lines.incomplete');

  return (
    <ListRow
      {...LINE_KIND_APPEARANCES[line.kind]}
      title={title || t(`estimates.lineKinds.${line.kind}`)}
      subtitle={subtitle}
      value={
        pricedLine
          ? formatters.formatAmount(calculateLineTotal(pricedLine, workshop.minor_units))
          : undefined
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
