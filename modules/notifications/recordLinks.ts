import type { IconName } from '@/common/components/content/Icon';
import type { Schemas } from '@/common/api/types';
import type { Tone } from '@/common/theme';

type Notification = Schemas['Notification'];

interface RecordLink {
  icon: IconName;
  tone: Tone;
  getHref(notification: Notification, isFamily: boolean): string;
}

function getTranscriptHref({ students: [student] }: Notification): string {
  return student ? `/transcript?studentId=${student.id}` : '/transcript';
}

const linkByRecordType: Record<Schemas['NotificationRecordType'], RecordLink> = {
  announcement: {
    icon: 'megaphone-outline',
    tone: 'info',
    getHref: ({ recordId }) => `/announcements/${recordId}`,
  },
  assessment: { icon: 'ribbon-outline', tone: 'primary', getHref: getTranscriptHref },
  attendance: { icon: 'person-remove-outline', tone: 'error', getHref: getTranscriptHref },
  class: {
    icon: 'school-outline',
    tone: 'warning',
    getHref: ({ recordId }, isFamily) => (isFamily ? '/agenda' : `/classes/${recordId}`),
  },
  document: {
    icon: 'document-text-outline',
    tone: 'accent',
    getHref: ({ recordId }) => `/documents/${recordId}`,
  },
  holiday: {
    icon: 'sunny-outline',
    tone: 'warning',
    getHref: (_notification, isFamily) => (isFamily ? '/agenda' : '/classes?view=agenda'),
  },
  homework: {
    icon: 'document-text-outline',
    tone: 'info',
    getHref: ({ recordId }) => `/homework/${recordId}`,
  },
  hour_package: {
    icon: 'time-outline',
    tone: 'accent',
    getHref: ({ recordId }) => `/hour-packages/${recordId}`,
  },
  lesson: {
    icon: 'calendar-outline',
    tone: 'warning',
    getHref: ({ recordId, kind }, isFamily) => {
      if (isFamily) return `/my-lessons/${recordId}`;
      // The teacher who was replaced may no longer be able to open the lesson.
      return kind === 'substitute' ? '/classes?view=agenda' : `/lessons/${recordId}`;
    },
  },
  pay: { icon: 'cash-outline', tone: 'success', getHref: () => '/my-pay' },
  make_up: { icon: 'swap-horizontal', tone: 'info', getHref: () => '/absences?view=makeUps' },
  payment_notice: { icon: 'alert-circle-outline', tone: 'error', getHref: () => '/invoices' },
  receipt: { icon: 'receipt-outline', tone: 'success', getHref: ({ recordId }) => `/receipts/${recordId}` },
  seat_hold: {
    icon: 'ticket-outline',
    tone: 'accent',
    getHref: ({ recordId }) => `/seat-holds/${recordId}`,
  },
  student_move: { icon: 'business-outline', tone: 'info', getHref: getTranscriptHref },
};

/** A newer server can name a record that this version has no screen for. */
const unknownRecordLink: RecordLink = {
  icon: 'notifications-outline',
  tone: 'neutral',
  getHref: () => '/notifications',
};

export function getRecordLink({ recordType }: Notification): RecordLink {
  return linkByRecordType[recordType] ?? unknownRecordLink;
}
