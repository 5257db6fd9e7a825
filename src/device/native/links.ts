import { Linking } from 'react-native';

import type { LinkService } from '../types';

/** Skips `canOpenURL`, which needs each scheme declared in the native projects. */
async function openUrl(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

export const links: LinkService = {
  openUrl,
  dialPhoneNumber: phoneNumber => openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  openAppSettings: () => Linking.openSettings(),
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
