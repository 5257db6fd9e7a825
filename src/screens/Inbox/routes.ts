import type { ScreenRegistry } from '../../navigation/types';
import { NotificationsScreen } from './NotificationsScreen';
import { UploadsScreen } from './UploadsScreen';

export type InboxParamList = {
  Notifications: undefined;
  Uploads: undefined;
};

export const inboxScreens: ScreenRegistry<InboxParamList> = {
  Notifications: { component: NotificationsScreen, access: 'signedIn' },
  Uploads: { component: UploadsScreen, access: 'signedIn' },
};
