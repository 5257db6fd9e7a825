export const auth = {
  tagline: 'Your workshop, from check-in to paid.',
  approvalPrompt: 'Sign in or create an account to review your estimate.',
  yourName: 'Your name',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least 8 characters.',
  passwordChanged: 'Password saved',
  forgotPassword: 'Forgot password?',
  signIn: 'Sign in',
  or: 'or',
  newHere: 'New here?',
  startFree: 'Start free',
  privacyPolicy: 'Privacy policy',
  providers: {
    google: 'Google',
    apple: 'Apple',
  },
  continueWith: {
    google: 'Continue with Google',
    apple: 'Continue with Apple',
  },
  register: {
    subtitle: 'One account for owners, staff and customers.',
    submit: 'Create account',
    hasAccount: 'Have an account?',
  },
  code: {
    label: 'Code',
    send: 'Send code',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    invalidLength: 'Enter the 8 digits from the email.',
    emailTitle: "We'll email you a code",
    checkTitle: 'Check your email',
    sentTo: 'We sent an 8-digit code to {{email, isolate}}. It works for 15 minutes.',
  },
  reset: {
    title: 'Reset password',
    emailMessage: 'Enter the email you sign in with.',
    codeMessage:
      'If {{email, isolate}} has an account, we sent it an 8-digit code. It works for 15 minutes.',
    submit: 'Set password',
  },
  confirm: {
    title: 'Confirm your email',
    existingAccount:
      "This email already has a Miftah account. Confirm that it's yours to sign in to it.",
    noEmail: "Your sign-in didn't include an email. Enter the one you'd like to use with Miftah.",
  },
};
