export const notifications = {
  topics: {
    schedule: 'Cancelled and moved lessons',
    substitute: 'Substitute teachers',
    absence: 'Absences',
    private_lessons: 'Private lesson bookings and requests',
    seats: 'Free seats and renewals',
    trial: 'Trial lessons',
    contract: 'Contract reminders',
    announcement: 'Announcements',
  },
  kinds: {
    absence: {
      title: 'Absence: {{students}}',
      body: 'We missed {{students}} in the {{lessonQualifier}} lesson on {{date}} at {{start}}.',
    },
    announcement: {
      title: '{{title}}',
      body: '{{text}}',
      copyBody: 'We have a new announcement, “{{title}}”, which says:\n\n{{text}}',
    },
    certificate: {
      title: 'A certificate for {{students}}',
      body: '{{documentName}}',
    },
    class_teacher_changed: {
      title: 'New teacher for {{className}}',
      body: '{{teacherName}} now teaches {{className}}.',
    },
    class_transferred: {
      title: 'New class for {{students}}',
      body: 'The move from {{previousClassName}} to {{className}} takes effect on {{date}}.',
    },
    contract_reminder: {
      title: 'Your contract is waiting',
      body: 'The contract for {{studentName}} has not been accepted yet.',
      copyBody:
        'The contract for {{studentName}} has not been accepted yet. You can read and accept it at {{url}} during the next week.',
    },
    contract_to_accept: {
      title: 'A contract to accept',
      body: '{{documentName}} · {{studentName}}',
    },
    grade: {
      title: 'New grade for {{students}}',
      body: '{{title}} · {{className}}',
    },
    holiday: {
      title: 'No lessons: {{holidayName}}',
      body: 'There are no lessons on {{period}} because of {{holidayName}}.',
    },
    holiday_removed: {
      title: 'Lessons are back on',
      body: 'Lessons will take place as usual on {{period}} after all.',
    },
    homework: {
      title: 'Homework for {{students}}',
      body: '{{className}} · {{text}}',
    },
    homework_comment: {
      title: 'A comment for {{students}}',
      body: 'The teacher commented on the {{className}} homework.',
    },
    lesson_added: {
      title: 'Extra lesson for {{className}}',
      body: 'There is an extra {{lessonQualifier}} lesson on {{date}} at {{start}}.',
    },
    lesson_assigned: {
      title: 'You are covering {{className}}',
      body: 'You are teaching the {{lessonQualifier}} lesson on {{date}} at {{start}}.',
    },
    lesson_cancelled: {
      title: 'Lesson cancelled',
      body: 'The {{lessonQualifier}} lesson on {{date}} at {{start}} is cancelled.',
    },
    lesson_moved: {
      title: 'Lesson moved',
      body: 'The {{lessonQualifier}} lesson of {{previousDate}} has a new time: {{date}}, from {{start}} to {{end}}.',
    },
    lesson_replaced: {
      title: 'Lesson cancelled',
      body: 'The {{lessonQualifier}} lesson on {{date}} at {{start}} is cancelled. The make-up is on {{replacementDate}} at {{replacementStart}}.',
    },
    room_changed: {
      title: 'Change of room',
      body: 'The {{lessonQualifier}} lesson on {{date}} at {{start}} is in another room: {{room}}.',
    },
    lesson_restored: {
      title: 'Lesson is back on',
      body: 'The {{lessonQualifier}} lesson on {{date}} at {{start}} will take place after all.',
    },
    pay_approved: { title: 'Your pay statement is ready', body: '{{amount}} was approved for {{month}}.' },
    pay_query_answered: {
      title: 'Your question was answered',
      body: 'The school answered your question about your pay for {{month}}.',
    },
    book_requested: {
      title: '{{className}} asks for a lesson',
      body: '{{className}} would like a private lesson on {{date}} at {{start}}. Confirm or decline it in the app.',
    },
    cancel_requested: {
      title: '{{className}} asks to cancel',
      body: '{{className}} asks to cancel the private lesson on {{date}} at {{start}}. Confirm it in the app.',
    },
    move_requested: {
      title: '{{className}} asks to move a lesson',
      body: '{{className}} would like to move the private lesson of {{previousDate}} to {{date}} at {{start}}. Confirm or decline it in the app.',
    },
    private_lesson_booked: {
      title: 'Private lesson booked',
      body: 'The private lesson for {{className}} with {{teacherName}} is booked for {{date}} at {{start}}.',
    },
    private_lessons_booked: {
      title: 'Weekly lessons booked',
      body: 'Private lessons for {{className}} with {{teacherName}} are booked every week at {{start}}, from {{date}} to {{lastDate}}.',
    },
    private_lessons_cancelled: {
      title: 'Private lessons cancelled',
      body: 'The private lessons booked for {{className}} are cancelled from {{date}} on.',
    },
    request_declined: {
      title: 'Request declined',
      body: 'We could not accept your request about the private lesson for {{className}} on {{date}} at {{start}}. Choose another time in the app, or message the school.',
    },
    make_up_booked: {
      title: 'Make-up booked',
      body: 'The make-up for {{students}} is in {{className}} on {{date}} at {{start}}.',
    },
    make_up_cancelled: {
      title: 'Make-up lesson cancelled',
      body: 'The lesson on {{date}} at {{start}}, booked as a make-up for {{students}}, is cancelled. Choose another in the app, or ask the school.',
    },
    make_up_moved: {
      title: 'Make-up lesson updated',
      body: 'The make-up lesson for {{students}} is now on {{date}} at {{start}}.',
    },
    progress_report: {
      title: 'Progress report for {{students}}',
      body: 'See how the term went in {{className}}.',
    },
    payment_declined: {
      title: 'We couldn’t find your payment',
      body: 'The transfer of {{amount}} that you reported has not reached us. Check it with your bank, or write to us.',
    },
    receipt: {
      title: 'Payment received',
      body: 'We received {{amount}}. Your receipt is no. {{number}}.',
    },
    renewal_offered: {
      title: 'Next term for {{students}}',
      body: 'We are holding a seat for {{students}} in {{className}} until {{date}}. See the price and answer in the app, or tell the school.',
    },
    schedule_changed: {
      title: 'New timetable for {{className}}',
      body: 'The days or times of {{className}} have changed. The next lesson is on {{date}} at {{start}}.',
    },
    seat_held: {
      title: 'A seat is free in {{className}}',
      body: 'We are holding a seat for {{students}} in {{className}} until {{date}} at {{time}}. Answer in the app, or tell the school.',
    },
    seat_withdrawn: {
      title: 'Seat no longer held',
      body: 'The seat that we were holding in {{className}} is no longer available. We are sorry for the change.',
    },
    student_moved: {
      title: '{{students}} moved to {{toUnitName}}',
      body: '{{toUnitName}} accepted the move and has the profile and transcript. Earlier invoices and receipts stay with this school.',
    },
    trial_cancelled: {
      title: 'Trial lesson cancelled',
      body: 'The lesson on {{date}} at {{start}}, booked as a trial for {{name}}, is cancelled. We will be in touch to find another day.',
    },
    trial_moved: {
      title: 'Trial lesson updated',
      body: 'The trial lesson for {{name}} is now on {{date}} at {{start}}.',
    },
    trial_reminder: {
      title: 'Your trial lesson',
      body: 'We look forward to seeing {{name}} at the trial lesson on {{date}} at {{start}}.',
    },
    substitute: {
      title: 'Change of teacher',
      body: '{{teacherName}} will teach the {{lessonQualifier}} lesson on {{date}} at {{start}}.',
    },
  },
  lessonQualifier: { class: '{{className}}', private: 'private' },
  scoreTitle: '{{students}} scored {{score}}',
  copy: {
    greeting: 'Hello {{recipientName}},',
    // Meta refuses a template that starts or ends with a parameter, or has too few words for its parameters.
    whatsAppIntroduction: 'Hello {{recipientName}}, this is an update from your school, {{unitName}}.',
    whatsAppFooter: 'If you have a question, just reply here.',
    attachment: 'The attachment is in the app.',
    mailFooter: 'To stop these emails, open Notifications in the app’s settings, or tell the school.',
  },
};
