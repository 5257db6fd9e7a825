import { useTranslation } from 'react-i18next';
import type { Action } from '../../components';
import { useDeviceServices } from '../../device';

/** Returns the action that calls a workshop, or undefined if it has no phone number. */
export function useCallAction(phone: string | null | undefined): Required<Action> | undefined {
  const { t } = useTranslation();
  const { links } = useDeviceServices();
  if (!phone) return undefined;
  return {
    icon: 'call-outline',
    label: t('portal.callWorkshop'),
    onPress: () => links.dialPhoneNumber(phone),
  };
}
