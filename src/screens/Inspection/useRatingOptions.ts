import { useTranslation } from 'react-i18next';
import { RATING_APPEARANCES, type Option } from '../../components';
import type { InspectionRating } from '../../services/api/generated';
import { RATINGS } from './inspectionRows';

/** Only the `selected` rating gets its filled icon. */
export function useRatingOptions(selected?: InspectionRating | null): Option<InspectionRating>[] {
  const { t } = useTranslation();
  const outlineIcons = {
    ok: 'checkmark-circle-outline',
    attention: 'warning-outline',
    urgent: 'alert-circle-outline',
  } as const;
  return RATINGS.map(value => ({
    value,
    label: t(`common.ratings.${value}`),
    tone: RATING_APPEARANCES[value].tone,
    icon: value === selected ? RATING_APPEARANCES[value].icon : outlineIcons[value],
  }));
}
