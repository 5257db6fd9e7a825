import type { ScreenRegistry } from '../../navigation/types';
import { ConfirmEmailScreen } from './ConfirmEmailScreen';
import type { ProviderCredential } from './providerCredentials';
import { RegisterScreen } from './RegisterScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

export type AuthParamList = {
  SignIn: undefined;
  Register: undefined;
  ResetPassword: { email?: string } | undefined;
  ConfirmEmail: { credential: ProviderCredential; email?: string };
};

export const authScreens: ScreenRegistry<AuthParamList> = {
  SignIn: { component: SignInScreen, access: 'signedOut' },
  Register: { component: RegisterScreen, access: 'signedOut' },
  ResetPassword: { component: ResetPasswordScreen, access: 'signedOut' },
  ConfirmEmail: { component: ConfirmEmailScreen, access: 'signedOut' },
};
