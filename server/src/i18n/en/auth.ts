export const auth = {
  mail: {
    greeting: 'Hello, {{name}}.',
    invitation: {
      subject: '{{unitName}} invited you to Cognate',
      introduction:
        '{{unitName}} has created a Cognate account for you. Choose a password, then sign in to the app with this email address.',
      action: 'Choose a password',
      footer: 'This link works once, for 7 days.',
    },
    membership: {
      subject: '{{unitName}} invited you to Cognate',
      introduction:
        '{{unitName}} invites you to join with the Cognate login that you already have. Open this link on your phone and accept in the app.',
      action: 'Open the invitation',
      footer: 'This link works once, for 7 days. If you do not know this school, ignore this email.',
    },
    reset: {
      subject: 'Reset your Cognate password',
      introduction: 'We received a request to reset the password of your account at {{unitName}}.',
      action: 'Choose a new password',
      footer: 'This link works once, for 1 hour. If you did not ask for it, ignore this email.',
    },
  },
  membershipMessage:
    '{{unitName}} invited {{email}}, which already has a Cognate login. Open this page on your phone, and accept while signed in with that email.',
  passwordPage: {
    membershipTitle: 'Accept in the app',
    invitationTitle: 'Choose your password',
    resetTitle: 'Choose a new password',
    email: 'Email',
    password: 'New password',
    hint: 'Use at least {{minLength}} characters.',
    reveal: 'Show password',
    submit: 'Save password',
    failure: 'We couldn’t save your password. Check your connection and try again.',
    successTitle: 'Your password is saved',
    successMessage: 'Open the Cognate app and sign in with your email and this password.',
    openApp: 'Open Cognate',
    expiredTitle: 'This link no longer works',
    expiredMessage:
      'It has expired or was already used. To get a new one, tap “Forgot password?” in the Cognate app, or ask your school.',
  },
};
