import type { ScreenRegistry } from '../../navigation/types';

export type TeamParamList = {
  Team: undefined;
  TeamMember: { membershipId: string };
};

export const teamScreens: ScreenRegistry<TeamParamList> = {};
