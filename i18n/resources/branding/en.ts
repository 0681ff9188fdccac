export const branding = {
  title: 'Logo and privacy policy',
  about: 'App and privacy',
  logo: {
    hint: 'Your logo appears in the app, in emails and on every PDF. A square image looks best.',
    inherited: 'This is your network’s logo. Choose another to use in this unit.',
    fromPhotos: 'From photos',
    fromFiles: 'From files',
    remove: 'Remove logo',
    saved: 'Logo saved',
  },
  policy: {
    title: 'Privacy policy',
    standard: 'The standard notice',
    link: 'Link to your own policy',
    hint: 'Leave it blank to use the standard notice.',
  },
  appCode: {
    title: 'QR code for the app',
    message: 'Families point their phone’s camera here to get the app and find your school.',
    print: 'Print a poster',
    share: 'Share the link',
  },
  connect: {
    title: 'Find your school',
    subtitle: 'Enter its address, or paste the link from your invitation.',
    address: 'School address',
    hint: 'You can also point your phone’s camera at the school’s QR code.',
    submit: 'Find school',
    confirmTitle: 'Is this your school?',
    confirmMessage:
      'Your password will be sent to {{address}}. Continue only if your school gave you this address.',
    confirm: 'Yes, continue',
    otherAddress: 'Use another address',
    otherSchoolTitle: 'This link is for another school',
    otherSchoolMessage:
      'This app works only with your school. Ask the school that sent the link which app to use.',
    signsOut:
      'You will be signed out of {{name}}. Unsent attendance stays on this phone until you sign in there again.',
    change: 'Change school',
  },
  update: {
    title: 'Update Cognate',
    message: 'This version of the app is too old for your school. Update it to continue.',
    attendanceKept: 'Your unsent attendance is kept on this phone, and is sent after the update.',
    openStore: 'Update in the store',
    noStoreLink: 'Update it from where you installed it. Don’t uninstall it first.',
  },
};
