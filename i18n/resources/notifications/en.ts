export const notifications = {
  title: 'Notifications',
  unread: 'Unread',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  markAllRead: 'Mark all as read',
  quietHours: 'Nothing is sent from 21:00 to 08:00, unless the lesson is before then.',
  empty: {
    title: 'Nothing new',
    familyMessage: 'Changes to lessons, grades, receipts and the school’s announcements appear here.',
    teacherMessage: 'Changes to your lessons, and lessons you are asked to cover, appear here.',
  },
  channels: {
    whatsapp: 'WhatsApp, or else email',
    email: 'Email',
    app: 'Only in the app',
  },
  channelHints: {
    whatsapp:
      'WhatsApp charges for each message and requires prior consent, such as in the contract. On the record of anyone who hasn’t agreed, turn WhatsApp off.',
    email: 'Free. It reaches everyone who has an address.',
    app: 'People without the app are not told.',
  },
  preferences: {
    open: 'Notification settings',
    summary: 'What also comes by WhatsApp or email',
    introduction: 'Everything appears in the app. Choose what the school also sends you.',
    byWhatsApp: 'Also by WhatsApp',
    byEmail: 'Also by email',
    emptyMessage: 'The school sends you no notifications by WhatsApp or email.',
  },
  settings: {
    summary: 'What families and teachers get by WhatsApp or email',
    introduction:
      'Families and teachers see every notification in the app. Choose how the urgent ones also go out. Each person can turn theirs off.',
    noWhatsApp: 'WhatsApp isn’t connected, so these go by email.',
    noEmail: 'This server has no email set up, so no emails are sent.',
    templates: 'Each WhatsApp message needs an approved template. Until then it goes by email.',
    openWhatsApp: 'Set up',
    saved: 'Saved',
  },
};
