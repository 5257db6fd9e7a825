import type { ScreenRegistry } from '../../navigation/types';

export type InboxParamList = {
  Notifications: undefined;
  Uploads: undefined;
};

export const inboxScreens: ScreenRegistry<InboxParamList> = {};
