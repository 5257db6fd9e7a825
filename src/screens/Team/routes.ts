import type { ScreenRegistry } from '../../navigation/types';
import { TeamMemberScreen } from './TeamMemberScreen';
import { TeamScreen } from './TeamScreen';

export type TeamParamList = {
  Team: { status?: 'pending' } | undefined;
  TeamMember: { membershipId: string };
};

export const teamScreens: ScreenRegistry<TeamParamList> = {
  Team: { component: TeamScreen, access: ['owner'] },
  TeamMember: { component: TeamMemberScreen, access: ['owner'] },
};
