export const branding = {
  page: {
    openApp: 'Open Cognate',
    appStore: 'Get it on the App Store',
    playStore: 'Get it on Google Play',
    address: 'If the app asks for your school’s address, enter',
    privacyPolicy: 'Privacy policy',
  },
  join: {
    title: 'Get the school’s app',
    message:
      '{{name}} uses Cognate for lessons, grades and payments. Install it, open it from here, and sign in with the account that the school gave you.',
  },
  poster: {
    title: 'Our school on your phone',
    scan: 'Point your phone’s camera at this code to see lessons, grades and payments in the Cognate app.',
    address: 'Or install Cognate and enter this address:',
  },
  privacy: {
    title: 'Privacy notice',
    sections: [
      {
        heading: 'Who holds your data',
        body: '{{name}} runs this server and is responsible for the data on it. The app talks only to this server, and has no advertising or tracking.',
      },
      {
        heading: 'What is stored',
        body: 'Names, contact details, identity documents and photos of students, guardians and teachers; enrolments, attendance, grades and care notes; invoices and payments; contracts, messages and sign-in records.',
      },
      {
        heading: 'Why',
        body: 'To teach, to bill, to keep the records that the law requires, and to contact you about lessons and payments.',
      },
      {
        heading: 'Who can see it',
        body: 'The school’s staff and its franchisor, if it has one. Teachers see only what they need to teach. When the school uses them, its email, WhatsApp and payment providers handle messages and payments, and an AI provider handles the messages of prospective students.',
      },
      {
        heading: 'Your choices',
        body: 'In the app, open Settings and then “Your data” to ask for a copy of your data or for its deletion. You can also ask at the front desk. Financial and academic records may be kept without your name.',
      },
    ],
  },
};
