import type { NotificationKind, RecordType } from './kinds.js';

export type NotificationParameters = Record<string, string | number>;

export interface Audience {
  /** Each guardian of these students, and each student who has a login, is an adult or has no guardian. */
  studentIds?: string[];
  /** Students, guardians or companies, by their own id. */
  payerIds?: string[];
  teacherIds?: string[];
  /** A lead has no app, so only an urgent kind reaches one, by WhatsApp. */
  leadIds?: string[];
}

export interface NotificationEvent {
  kind: NotificationKind;
  /** A recipient gets one notification per key, such as `lesson_cancelled:<lessonId>`. */
  eventKey: string;
  audience: Audience;
  /**
   * The values of the kind's texts. `date` and `…Date` (YYYY-MM-DD), `month` (YYYY-MM) and `amount` are formatted for the reader.
   * The texts also get `students`, the first names of the recipient's `audience.studentIds`.
   */
  parameters: NotificationParameters;
  /** Overrides values of `parameters` for single recipients. */
  parametersByRecipientId?: Record<string, NotificationParameters>;
  record: { type: RecordType; id: string };
  /** The start of the upcoming lesson. A copy does not wait for a morning that would be too late. */
  startsAt?: Date;
  /** False keeps an urgent kind in the app. */
  sendsCopies?: boolean;
}
