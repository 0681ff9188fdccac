import { z } from 'zod';

export const channelSchema = z.enum(['whatsapp', 'email', 'app']).meta({ id: 'NotificationChannel' });
/** `whatsapp` falls back to email, and `app` sends no copy. */
export type Channel = z.infer<typeof channelSchema>;

/** What a unit and a recipient turn on or off. Its name is `topics.<topic>` in i18n/<language>/notifications.ts. */
export const topicSchema = z
  .enum([
    'schedule',
    'substitute',
    'absence',
    'trial',
    'private_lessons',
    'seats',
    'contract',
    'announcement',
  ])
  .meta({ id: 'NotificationTopic' });
export type Topic = z.infer<typeof topicSchema>;

interface TopicDefinition {
  defaultChannel: Channel;
  recipients: ('family' | 'teacher' | 'lead')[];
}

export const definitionByTopic: Record<Topic, TopicDefinition> = {
  schedule: { defaultChannel: 'whatsapp', recipients: ['family', 'teacher'] },
  substitute: { defaultChannel: 'email', recipients: ['family', 'teacher'] },
  absence: { defaultChannel: 'whatsapp', recipients: ['family'] },
  trial: { defaultChannel: 'whatsapp', recipients: ['lead'] },
  private_lessons: { defaultChannel: 'email', recipients: ['family', 'teacher'] },
  seats: { defaultChannel: 'whatsapp', recipients: ['family'] },
  contract: { defaultChannel: 'whatsapp', recipients: ['family'] },
  announcement: { defaultChannel: 'email', recipients: ['family'] },
};

/** Its texts are `kinds.<kind>` in i18n/<language>/notifications.ts. */
export const kindSchema = z
  .enum([
    'absence',
    'announcement',
    'certificate',
    'class_teacher_changed',
    'class_transferred',
    'contract_reminder',
    'contract_to_accept',
    'grade',
    'holiday',
    'holiday_removed',
    'homework',
    'homework_comment',
    'lesson_added',
    'lesson_assigned',
    'lesson_cancelled',
    'lesson_moved',
    'lesson_replaced',
    'lesson_restored',
    'pay_approved',
    'pay_query_answered',
    'book_requested',
    'cancel_requested',
    'move_requested',
    'private_lesson_booked',
    'private_lessons_booked',
    'private_lessons_cancelled',
    'request_declined',
    'make_up_booked',
    'make_up_cancelled',
    'make_up_moved',
    'progress_report',
    'payment_declined',
    'receipt',
    'renewal_offered',
    'room_changed',
    'schedule_changed',
    'seat_held',
    'seat_withdrawn',
    'student_moved',
    'substitute',
    'trial_cancelled',
    'trial_moved',
    'trial_reminder',
  ])
  .meta({ id: 'NotificationKind' });
export type NotificationKind = z.infer<typeof kindSchema>;

/** A kind with a topic is urgent: it also has a WhatsApp or email copy. The others appear only in the app. */
export const topicByKind: Record<NotificationKind, Topic | null> = {
  absence: 'absence',
  announcement: 'announcement',
  certificate: null,
  class_teacher_changed: null,
  class_transferred: null,
  contract_reminder: 'contract',
  contract_to_accept: null,
  grade: null,
  holiday: 'schedule',
  holiday_removed: 'schedule',
  homework: null,
  homework_comment: null,
  lesson_added: 'schedule',
  lesson_assigned: 'substitute',
  lesson_cancelled: 'schedule',
  lesson_moved: 'schedule',
  lesson_replaced: 'schedule',
  lesson_restored: 'schedule',
  pay_approved: null,
  pay_query_answered: null,
  book_requested: 'private_lessons',
  cancel_requested: 'private_lessons',
  move_requested: 'private_lessons',
  private_lesson_booked: 'private_lessons',
  private_lessons_booked: 'private_lessons',
  private_lessons_cancelled: 'schedule',
  request_declined: 'private_lessons',
  make_up_booked: null,
  make_up_cancelled: 'schedule',
  make_up_moved: 'schedule',
  progress_report: null,
  payment_declined: null,
  receipt: null,
  renewal_offered: 'seats',
  room_changed: null,
  schedule_changed: 'schedule',
  seat_held: 'seats',
  seat_withdrawn: 'seats',
  student_moved: null,
  substitute: 'substitute',
  trial_cancelled: 'trial',
  trial_moved: 'trial',
  trial_reminder: 'trial',
};

/** What a notification opens. */
export const recordTypeSchema = z
  .enum([
    'announcement',
    'assessment',
    'attendance',
    'class',
    'document',
    'holiday',
    'homework',
    'hour_package',
    'lesson',
    'pay',
    'make_up',
    'payment_notice',
    'receipt',
    'seat_hold',
    'student_move',
  ])
  .meta({ id: 'NotificationRecordType' });
export type RecordType = z.infer<typeof recordTypeSchema>;
