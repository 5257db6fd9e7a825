import type { ScreenRegistry } from '../../navigation/types';
import { SignInScreen } from './SignInScreen';

export type AuthParamList = {
  SignIn: undefined;
  Register: undefined;
  ResetPassword: { email?: string } | undefined;
};

export const authScreens: ScreenRegistry<AuthParamList> = {
  SignIn: { component: SignInScreen, access: 'signedOut' },
};
