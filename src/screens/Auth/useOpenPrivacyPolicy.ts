import { useDeviceServices } from '../../device';
import { useServerFiles } from '../../hooks';
import { getLanguage } from '../../i18n';

export function useOpenPrivacyPolicy(): () => void {
  const { links } = useDeviceServices();
  const { resolveUrl } = useServerFiles();
  return () => links.openUrl(resolveUrl(`/privacy?lang=${getLanguage()}`));
}
