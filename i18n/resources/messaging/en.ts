export const messaging = {
  title: 'Sent messages',
  status: 'Status',
  phone: 'Phone',
  attempts: 'Attempts',
  errorCode: 'Code for Meta’s support',
  failed: {
    filter: 'Needs attention',
    resend: 'Send again',
    resendAll: 'Send all again',
    confirmTitle: 'Send these messages again?',
    confirmMessage:
      'Each goes to the current phone, and a reminder shows today’s amount. Anyone who opted out is left out.',
    queued_one: 'Sending the message again',
    queued_other: 'Sending {{count}} messages again',
    noneQueued: 'None of these can be sent again',
    dismiss: 'Mark as handled',
    dismissed: 'Marked as handled',
    emptyTitle: 'Nothing needs attention',
    emptyMessage: 'A message that can’t be sent stays here until you handle it.',
  },
  openConversation: 'Open conversation',
  willRetry: 'WhatsApp didn’t answer. We’ll try again shortly.',
  copy: 'Copy',
  copied: 'Copied',
  empty: {
    title: 'No messages yet',
    message: 'Payment reminders and replies to leads appear here, with their delivery status.',
    action: 'Set up reminders',
  },
  kinds: {
    due_reminder: 'Due date reminder',
    overdue_reminder: 'Overdue reminder',
    manual_reminder: 'Manual reminder',
    ai_reply: 'AI reply',
    auto_reply: 'Automatic reply',
    notification: 'Notification',
    staff_reply: 'Staff reply',
  },
  statuses: {
    queued: 'Sending',
    opened_on_phone: 'From phone',
    sent: 'Sent',
    delivered: 'Delivered',
    read: 'Read',
    not_sent: 'Not sent',
  },
  reasons: {
    missing_phone: {
      title: 'No phone',
      help: 'There is no phone for the payer. Add one in the student’s profile.',
    },
    invalid_phone: {
      title: 'Invalid phone',
      help: 'The payer’s phone is not a valid number. Correct it in the student’s profile.',
    },
    opted_out: {
      title: 'Opted out',
      help: 'They asked not to get WhatsApp messages. Call or email instead.',
    },
    payment_reported: {
      title: 'Transfer reported',
      help: 'The payer reported a transfer before the reminder went out.',
    },
    nothing_due: {
      title: 'No longer due',
      help: 'It was paid, postponed or cancelled before the reminder went out.',
    },
    not_configured: {
      title: 'WhatsApp not connected',
      help: 'The school’s WhatsApp was not connected. Check it in Settings.',
    },
    window_closed: {
      title: 'Reply window closed',
      help: 'More than 24 hours had passed since their last message. Call, or write from your own phone.',
    },
    undeliverable: {
      title: 'Cannot be delivered',
      help: 'WhatsApp could not deliver it. Check that this number uses WhatsApp.',
    },
    rejected: {
      title: 'Refused',
      help: 'WhatsApp refused this message. Contact them another way.',
    },
    template_fault: {
      title: 'Template problem',
      help: 'Check that Meta approved the template, with the name and wording shown in Settings.',
    },
    account_fault: {
      title: 'Account problem',
      help: 'The WhatsApp business account needs attention. Tell whoever runs your server.',
    },
    superseded: {
      title: 'No longer needed',
      help: 'Before it went out, someone from the school answered, or what it said changed.',
    },
    service_unavailable: {
      title: 'WhatsApp unavailable',
      help: 'WhatsApp didn’t take the message after four attempts. Send it again later.',
    },
  },
  templates: {
    title: 'Message templates',
    allApproved: 'Meta has approved every template.',
    unapproved_one: '{{count}} template is not approved, so its messages cannot be sent.',
    unapproved_other: '{{count}} templates are not approved, so their messages cannot be sent.',
    name: 'Name',
    nameHint: 'Category: Utility. Language: {{languageCode}}.',
    text: 'Text to register',
    textHint: 'Cognate fills in the numbered fields.',
    marketing: 'Classed as marketing',
    marketingHelp: 'Meta classed it as marketing, which costs more. Ask for a review in WhatsApp Manager.',
    purposes: {
      due_reminder: 'Due date reminder',
      overdue_reminder: 'Overdue reminder',
      staff_reply: 'Reply after 24 hours',
      notification: 'Notification',
    },
    statuses: {
      approved: {
        title: 'Approved',
        help: 'Its messages can be sent.',
      },
      pending: {
        title: 'In review',
        help: 'Meta usually decides within a day.',
      },
      rejected: {
        title: 'Rejected',
        help: 'See Meta’s reason in WhatsApp Manager, then edit it or ask for a review.',
      },
      paused: {
        title: 'Paused',
        help: 'Meta paused it after recipients complained. Check it in WhatsApp Manager.',
      },
      disabled: {
        title: 'Disabled',
        help: 'Meta no longer sends it. Check it in WhatsApp Manager.',
      },
      missing: {
        title: 'Not registered',
        help: 'Create it in WhatsApp Manager, with this name and text.',
      },
      unknown: {
        title: 'Not checked',
        help: 'WhatsApp Manager needs a template with this name and text.',
      },
    },
    failures: {
      not_configured: 'Approvals show here once sending is on.',
      missing_account_id: 'Approvals show here once the business account ID is set.',
      account_fault:
        'Meta refused to list the templates. Check the business account ID, or tell whoever runs your server.',
      service_unavailable: 'Meta didn’t answer. Try again in a few minutes.',
    },
  },
  selfService: {
    title: 'Self-service',
    hint: 'Share this with families. Any other message goes to your inbox.',
    invitation:
      'Send MENU to our WhatsApp to see what you have to pay, the next lessons and your last receipt, or to report an absence.',
  },
  connection: {
    title: 'WhatsApp',
    on: 'On',
    off: 'Off',
    setUp: 'Set up',
    onNotice: 'Reminders and replies go out from the school’s number.',
    offNotice: 'WhatsApp is not connected, so daily reminders are off.',
    offExplanation:
      'Not connected. Daily reminders are off, and “Send reminder” opens WhatsApp on your phone.',
    numberTitle: 'School’s number',
    phoneNumberId: 'Phone number ID',
    phoneNumberIdHint:
      'The ID that Meta shows for the number, not the number itself. Leave it blank to disconnect.',
    businessAccountId: 'Business account ID',
    businessAccountIdHint:
      'Meta shows it beside the phone number ID. Cognate uses it to check your templates.',
    notSet: 'Not set',
    setByFranchisor: 'Your franchisor sets this.',
    serverTitle: 'Server',
    sending: 'Sending',
    receiving: 'Receiving',
    askOperator: 'Ask whoever runs your Cognate server to turn this on.',
    webhookTitle: 'Webhook address',
    webhookHint: 'Meta sends messages and delivery updates to this address.',
    summary: 'The school’s number',
  },
};
