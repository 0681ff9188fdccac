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
  memberships: {
    switchHint: 'Switches to this school and role',
    switched: 'You’re now in {{unitName}}',
    unsent_one: '{{count}} lesson not sent yet',
    unsent_other: '{{count}} lessons not sent yet',
  },
  invitations: {
    title: 'Invitations',
    empty: {
      title: 'No invitations',
      message: 'When a school invites your email, the invitation shows here.',
    },
    needsLink: {
      title: 'Open your invitation’s link',
      message:
        'The link shows that the invitation is meant for you. Look for it in {{email}}, or ask the school that invited you.',
    },
  },
  invitation: {
    title: 'Invitation',
    effect:
      'You keep one email and password, and switch between your schools and roles in the menu. Accepting signs your other devices out.',
    accept: 'Accept invitation',
    accepted: 'You joined {{unitName}}',
    signIn: 'Sign in and accept',
    signedOut:
      'Sign in as {{email}} to accept. If you don’t know the password, reset it from the sign-in screen.',
    otherLogin: 'This invitation is for {{email}}. Sign out, then open the link again.',
    decline: 'Decline',
    declineTitle: 'Decline this invitation?',
    declineMessage: 'The school will see that you declined, and can invite you again.',
    declined: 'Invitation declined',
    expired: {
      title: 'This link no longer works',
      message: 'The invitation has expired or was already accepted. Ask the school to send it again.',
    },
  },
  newPassword: {
    title: 'Choose a new password',
    message:
      'Someone at a school may have chosen your current password. Pick one that only you know, since it will open this school too.',
    submit: 'Save and accept',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your school’s data will be removed from this phone.',
    confirm: 'Sign out',
  },
};
