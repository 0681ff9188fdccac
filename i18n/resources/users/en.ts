export const users = {
  password: {
    title: 'Change password',
    current: 'Current password',
    new: 'New password',
    hint: 'Use at least 8 characters.',
    otherPhones: 'You stay signed in here. Every other phone is signed out.',
    changed: 'Password changed',
  },
  account: 'Account',
  appAccess: 'App access',
  invite: 'Invite',
  inviteSomeone: 'Invite someone',
  inviteNamed: 'Invite {{name}}',
  send: 'Send invitation',
  enable: 'Enable account',
  rename: 'Change name',
  openPerson: 'Open their record',
  noAccount: 'No account yet',
  noAdmin: 'Nobody runs this unit yet. Invite its admin.',
  searchPlaceholder: 'Name or email',
  emailHint: 'They sign in with it. If they already use Cognate, enter that same email.',
  shareText: '{{unitName}} invited you to Cognate. Open this link to join as {{email}}: {{url}}',
  fields: {
    name: 'Name',
    email: 'Email',
    role: 'Role',
    school: 'School',
  },
  status: {
    active: 'Active',
    invited: 'Invited',
    disabled: 'Disabled',
    undelivered: 'Email failed',
    expired: 'Expired',
    declined: 'Declined',
  },
  statusHint: {
    declined: 'They declined the invitation. Check the address before you send it again.',
    invited: 'They haven’t accepted yet. An invitation lasts 7 days.',
    undelivered:
      'The invitation email couldn’t be sent. Share the link yourself, or check the address and resend it.',
    disabled: 'They can’t sign in. Their records are kept.',
    expired: 'Their invitation ran out before they accepted it. Send it again.',
  },
  filters: {
    franchisor: 'Franchisors',
    admin: 'Admins',
    secretary: 'Secretaries',
    teacher: 'Teachers',
    student: 'Students',
    guardian: 'Guardians',
  },
  access: {
    franchisor: 'Manages every unit, with its orders and credit.',
    admin: 'Runs the whole school, including its finances.',
    secretary: 'Runs the front desk and takes payments. Sees no revenue, expenses or settings.',
    teacher: 'Takes attendance and grades in their own classes.',
    student: 'Sees their own grades, invoices and books.',
    guardian: 'Sees their children’s grades, invoices and books.',
  },
  inviteTitle: {
    franchisor: 'Invite a franchisor',
    admin: 'Invite an admin',
    secretary: 'Invite a secretary',
    teacher: 'Invite a teacher',
    student: 'Invite a student',
    guardian: 'Invite a guardian',
  },
  pick: {
    role: 'Who are you inviting?',
    networkHint: 'To invite a teacher or a student, work in their unit.',
    unit: 'Admin of which unit?',
    teacher: 'Which teacher?',
    student: 'Which student?',
    guardian: 'Which guardian?',
  },
  empty: {
    title: 'No accounts here yet',
    message: 'Invite people so they can sign in on their own phone.',
  },
  result: {
    share: 'Share the link',
    validity: 'The link works once, for 7 days. It gives access to the account, so send it only to {{name}}.',
    undelivered: {
      title: 'The email couldn’t be sent',
      message: 'We couldn’t email {{email}}. Send the link to {{name}} yourself.',
    },
    emailed: {
      title: 'Invitation on its way',
      message: 'We’re emailing it to {{email}}. You can also share the link yourself.',
    },
    linkOnly: {
      title: 'Now share the link',
      message: 'Your school’s server doesn’t send email, so send the link to {{name}} yourself.',
    },
  },
  resend: {
    title: 'Resend invitation',
    notice: 'This makes a new link. The earlier one stops working.',
  },
  disabling: {
    action: 'Disable account',
    title: 'Disable {{name}}’s account?',
    message:
      'They are signed out at once and can’t sign in until you enable it again. Their records are kept.',
    ownMessage:
      'This is your own account. You are signed out at once, and only a colleague can enable it again.',
    confirm: 'Disable',
  },
  toasts: {
    enabled: '{{name}} can sign in again',
    disabled: '{{name}}’s account is disabled',
  },
  reset: {
    title: 'Reset your password',
    subtitle: 'We’ll email you a link to choose a new one.',
    submit: 'Send the link',
    back: 'Back to sign in',
    sent: {
      title: 'Check your email',
      message: 'If {{email}} has an account, a link is on its way. It works for 1 hour. Look in spam too.',
    },
    noMail: {
      title: 'Ask your school',
      message:
        'Your school doesn’t send email from Cognate. Ask its office for a link to choose a new password.',
    },
  },
  email: {
    title: 'Change email',
    new: 'New email',
    effect: 'They are signed out, and sign in with this email and the same password.',
    changed: 'Email changed',
  },
  resetLink: {
    title: 'Reset password',
    explanation:
      'Create a link that lets them choose a new password. The current one works until the link is used.',
    create: 'Create a link',
    ready: 'The link is ready. It works once, for 1 hour, so send it now and only to {{name}}.',
    shareText:
      '{{unitName}} sent you a link to choose a new Cognate password for {{email}}. It works for 1 hour: {{url}}',
  },
};
