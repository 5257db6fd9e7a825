import { useDeviceServices } from '../../device';

export function useIsRtl(): boolean {
  return useDeviceServices().locale.getLayoutDirection() === 'rtl';
}
