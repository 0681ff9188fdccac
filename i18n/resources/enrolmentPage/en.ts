export const enrolmentPage = {
  title: 'Enrolment page',
  summary: 'A link and QR code that bring in leads',
  switch: 'Page is public',
  switchHint: 'It names no student or teacher.',
  qrCode: 'QR code of the enrolment page',
  classCount_one: 'The page lists {{count}} class with seats. Each request arrives in Leads.',
  classCount_other: 'The page lists {{count}} classes with seats. Each request arrives in Leads.',
  noClasses: 'No class has a free seat. Families can still leave their details.',
  share: 'Share the link',
  print: 'Print a poster',
  open: 'Open the page',
  off: {
    title: 'Let families ask for a seat',
    message:
      'Turn the page on to get a link and a QR code. It lists your classes with seats, and each request becomes a lead.',
    askAdmin: 'The page is off. An admin can turn it on here.',
  },
};
