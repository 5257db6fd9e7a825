import type { ScreenRegistry } from '../../navigation/types';
import { CreateWorkshopScreen } from './CreateWorkshopScreen';
import { JoinWorkshopScreen } from './JoinWorkshopScreen';
import { PendingMembershipScreen } from './PendingMembershipScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type OnboardingParamList = {
  Welcome: undefined;
  CreateWorkshop: undefined;
  JoinWorkshop: undefined;
  PendingMembership: undefined;
};

export const onboardingScreens: ScreenRegistry<OnboardingParamList> = {
  Welcome: { component: WelcomeScreen, access: 'signedIn' },
  CreateWorkshop: { component: CreateWorkshopScreen, access: 'signedIn' },
  JoinWorkshop: { component: JoinWorkshopScreen, access: 'signedIn' },
  PendingMembership: { component: PendingMembershipScreen, access: 'signedIn' },
};
