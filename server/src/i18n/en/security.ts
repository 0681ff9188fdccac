export const security = {
  notices: {
    twoFactorEnabled: {
      subject: 'Two-factor sign-in is on',
      introduction:
        'An authenticator app was set up for your Cognate login. Signing in now takes a code from it.',
      footer: 'If you did not ask for this, change your password and tell your school now.',
    },
    twoFactorDisabled: {
      subject: 'Two-factor sign-in is off',
      introduction: 'The authenticator app and the recovery codes of your Cognate login were removed.',
      footer: 'If you did not ask for this, change your password and tell your school now.',
    },
    emailChanged: {
      subject: 'Your Cognate email was changed',
      introduction: 'You now sign in to Cognate with {{email}}, and no longer with this address.',
      footer: 'If you did not ask for this, tell your school now.',
    },
    paymentDetailsChanged: {
      subject: 'The payment details of {{unitName}} were changed',
      introduction:
        '{{name}} changed the details that families use to pay {{unitName}}. Check them in the app’s settings.',
      footer: 'If they are wrong, correct them now and disable that account.',
    },
  },
  paymentDetailsTask: 'Check the payment details: {{name}} changed them',
  confirmationMail: {
    subject: 'Confirm your new Cognate email',
    introduction:
      'Confirm that you want to sign in to {{unitName}} with this address. Until then, your current email keeps working.',
    action: 'Confirm this email',
    footer: 'This link works once, for 2 days. If you did not expect it, ignore this email.',
  },
  confirmationPage: {
    title: 'Confirm your new email',
    message: 'You will sign in to Cognate with this address.',
    email: 'New email',
    submit: 'Confirm this email',
    failure: 'We couldn’t confirm your email. Check your connection and try again.',
    successTitle: 'Your email is changed',
    successMessage: 'From now on, sign in with this email. Your password stays the same.',
    openApp: 'Open Cognate',
    expiredTitle: 'This link no longer works',
    expiredMessage:
      'It has expired or was already used. To get a new one, change your email again in the app, or ask your school.',
  },
};
