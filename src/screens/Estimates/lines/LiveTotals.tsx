import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useWorkshop } from '../../../hooks';
import { calculateTotals } from '../../../utils';
import { TotalsSummary } from '../TotalsSummary';
import { parsePricedLine, type LinesFormValues } from './lineForm';

/** The totals of the surrounding form's lines. A line with an unfinished number counts as zero. */
export function LiveTotals(): ReactElement {
  const workshop = useWorkshop();
  // The footer rides above the keyboard, where the open line needs the space.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const lines = useWatch<LinesFormValues, 'lines'>({ name: 'lines' });
  const pricedLines = lines.flatMap(line => parsePricedLine(line, workshop.minor_units) ?? []);
  const totals = calculateTotals(pricedLines, workshop.tax_rate, workshop.minor_units);
  return (
    <TotalsSummary
      totals={totals}
      workshop={workshop}
      taxRate={workshop.tax_rate}
      isTotalOnly={isKeyboardVisible}
    />
  );
}
