export const auth = {
  tagline: 'Your workshop, from check-in to paid.',
  password: 'Password',
  forgotPassword: 'Forgot password?',
  signIn: 'Sign in',
  startFree: 'New here? Start free',
};
