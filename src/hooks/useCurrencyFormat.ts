import type { CurrencyFormat } from '../utils';
import { useWorkshop } from './session';

/** The current workshop's currency, to spread onto `FormMoneyField` or `HeroAmount`. */
export function useCurrencyFormat(): CurrencyFormat {
  const { currency, minor_units: minorUnits } = useWorkshop();
  return { currency, minorUnits };
}
