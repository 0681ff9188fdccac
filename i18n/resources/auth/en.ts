export const auth = {
  tagline: 'Your language school, in one app.',
  email: 'Email',
  password: 'Password',
  signIn: {
    title: 'Sign in',
    subtitle: 'Use the email your school invited.',
    submit: 'Sign in',
    forgotPassword: 'Forgot password?',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your school’s data will be removed from this phone.',
    confirm: 'Sign out',
  },
};
