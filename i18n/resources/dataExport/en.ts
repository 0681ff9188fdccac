export const dataExport = {
  title: 'Export data',
  summary: 'Lists for Excel, or everything in one file',
  everything: {
    title: 'Your data is yours',
    message:
      'Get one ZIP file with a CSV of every table, and all documents and photos. It holds no passwords. Each export is logged.',
    start: 'Export everything',
    failed: 'The last export didn’t finish. Try again.',
  },
  running: {
    title: 'Preparing your file',
    message: 'You can leave this screen. The file will be here when it’s ready.',
    progress: 'Progress',
  },
  ready: {
    title: 'Your file is ready',
    message: 'It holds personal data of students and families, so keep it somewhere safe.',
    createdAt: 'Requested',
    expiresAt: 'Available until',
    download: 'Download ({{size}} MB)',
    startAgain: 'Export again',
  },
  lists: {
    title: 'Lists for Excel',
    export: 'Export',
    exportToExcel: 'Export to Excel',
    exportClassList: 'Export class list',
    people: 'People',
    peopleSummary: 'Students, guardians and teachers',
    classLists: 'Class lists',
    classListsSummary: 'Every open class, with contacts',
    delinquency: 'Overdue payments',
    delinquencySummary: 'Who owes what, and since when',
  },
};
