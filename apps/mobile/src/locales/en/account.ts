/** Wording of Sign in and Sign up. */
export const account = {
  tagline: 'Ground handling, arranged before you land.',
  signIn: 'Sign in',
  signUp: 'Sign up',
  createAccount: 'Create account',
  email: 'E-mail',
  emailPlaceholder: 'you@company.com',
  password: 'Password',
  passwordHint: 'At least {{count}} characters.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  rememberMe: 'Remember me',
  newUser: 'New to Planeside?',
  existingUser: 'Already have an account?',
  sessionExpired: 'You were signed out. Sign in again; your drafts and unsent requests are kept.',
};
