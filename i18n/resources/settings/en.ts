export const settings = {
  school: {
    title: 'School',
    profile: 'School profile',
  },
  network: {
    title: 'Network',
    profile: 'Head office profile',
  },
  preferences: 'Preferences',
  account: 'Account',
  appearance: {
    title: 'Appearance',
    system: 'Same as the phone',
    light: 'Light',
    dark: 'Dark',
  },
  integrations: {
    title: 'Integrations',
    hint: 'Whoever runs your school’s server turns these on.',
    on: 'On',
    off: 'Off',
    mail: {
      title: 'Email',
      on: 'Sends invitations and reset links',
      off: 'Share invitation and reset links yourself',
    },
    whatsApp: {
      title: 'WhatsApp',
      on: 'Sends reminders and lead replies',
      off: 'No reminders are sent',
      needsNumber: 'Add the school’s number under WhatsApp, above',
    },
    languageModel: {
      title: 'AI assistant',
      on: 'Answers leads from your FAQ',
      off: 'Each lead’s message becomes a task',
    },
    payments: {
      title: 'Online payments',
      on: 'Students pay in the app',
      off: 'Students see your transfer details',
    },
  },
};
