import type { ScreenRegistry } from '../../navigation/types';

export type OnboardingParamList = {
  Welcome: undefined;
  CreateWorkshop: undefined;
  JoinWorkshop: undefined;
  PendingMembership: undefined;
};

export const onboardingScreens: ScreenRegistry<OnboardingParamList> = {};
