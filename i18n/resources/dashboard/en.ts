export const dashboard = {
  allUnits: 'All units',
  studentCount_one: '{{count}} student',
  studentCount_other: '{{count}} students',
  lessons: {
    title: 'Today’s lessons',
    none: 'No lessons today',
  },
  revenue: {
    title: 'Revenue this month',
    above: '{{percent}}% above 1–{{day}} {{month}}',
    below: '{{percent}}% below 1–{{day}} {{month}}',
    unchanged: 'Same as 1–{{day}} {{month}}',
  },
  overdue: {
    title: 'Overdue',
    none: 'All on time',
  },
  students: {
    title: 'Students',
    new: '+{{number}} in {{month}}',
    active: 'Active now',
  },
  attendance: {
    title: 'Attendance',
    period: 'Last 30 days',
  },
  ranking: {
    metrics: {
      revenue: 'Revenue',
      overduePct: 'Overdue',
      activeStudentCount: 'Students',
      attendancePct: 'Attendance',
    },
    titles: {
      revenue: 'Units by revenue this month',
      overduePct: 'Units by share of students overdue',
      activeStudentCount: 'Units by active students',
      attendancePct: 'Units by attendance',
    },
    overdueAmount: '{{amount}} overdue',
  },
  firstSteps: {
    schoolTitle: 'Set up your school',
    networkTitle: 'Set up your network',
    message: 'Revenue and attendance appear here after the first enrolment or invoice.',
    done: 'Done',
    steps: {
      teacher: {
        title: 'Add your first teacher',
        hint: 'A name is enough to start',
      },
      class: {
        title: 'Create your first class',
        hint: 'Lessons are scheduled for you',
      },
      student: {
        title: 'Add your first student',
        hint: 'With a guardian, if they have one',
      },
      enrolment: {
        title: 'Make the first enrolment',
        hint: 'Give the student a seat in the class',
      },
      import: {
        title: 'Or import a spreadsheet',
        hint: 'Bring all your students at once',
      },
      unit: {
        title: 'Add your first unit',
        hint: 'With its currency and time zone',
      },
      admin: {
        title: 'Invite its admin',
        hint: 'They register students and classes',
      },
      catalogue: {
        title: 'Fill the book catalogue',
        hint: 'Units order from it',
      },
      billing: {
        title: 'Choose how you bill',
        hint: 'Invoice on enrolment, or by hand',
      },
      transferDetails: {
        title: 'Add your transfer details',
        hint: 'So students know how to pay',
      },
    },
    blocked: 'After the steps above',
  },
  requests: {
    title: 'Pending requests',
    kinds: {
      order: 'Orders',
      withdrawal: 'Books to hand over',
      payment: 'Reported payments',
    },
    order_one: 'Order {{number}} · {{count}} book',
    order_other: 'Order {{number}} · {{count}} books',
    shortfallReported: 'Missing books reported {{date}}',
    orderStatus: {
      submitted: 'Submitted {{date}}',
      grouped: 'Grouped {{date}}',
      priced: 'Priced {{date}}',
      confirmed: 'Confirmed {{date}}',
    },
    reserved: 'Reserved {{title}}',
    handOver: 'Hand over',
    raisesInvoice: 'Will invoice {{amount}}',
    handedOverWithInvoice: '{{name}} now has {{title}} and an invoice for {{amount}}',
    handedOver: '{{name}} now has {{title}}',
    emptyTitle: 'Nothing is waiting',
    emptyMessage:
      'Requests that need your answer, such as reserved books and reported payments, appear here.',
    reported: '{{amount}} to confirm',
  },
  activity: {
    title: 'Activity',
    recent: 'Recent activity',
    emptyTitle: 'No activity yet',
    emptyMessage: 'Enrolments, payments and other changes appear here as they happen.',
  },
  search: {
    placeholder: 'Name, phone or invoice',
    promptTitle: 'Find anything',
    promptMessage: 'Search people, classes, invoices and leads.',
    sections: {
      person: 'People',
      payer: 'Payers',
      class: 'Classes',
      invoice: 'Invoices',
      lead: 'Leads',
    },
  },
  tasks: {
    title: 'Tasks due',
    seeAll: 'See all tasks',
  },
  atRisk: {
    title: 'Students at risk',
    hint: 'Absences, low grades or debts',
  },
  selectedUnit: 'You’re working in {{name}}',
};
