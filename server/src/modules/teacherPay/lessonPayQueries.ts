import { sql } from 'kysely';
import { lessonUsesHours } from '../classes/index.js';

// These fragments read the rows `lessons` and `classes` of the enclosing query.

/** The lesson was given, or is a private lesson that was charged although missed. */
export const isLessonPayable = sql<boolean>`(lessons.status = 'held' or classes.is_private and ${lessonUsesHours})`;

/**
 * The hourly rate of the lesson's teacher, or null. A lesson that a statement has paid keeps that rate. Otherwise
 * a rate for the class precedes one for private lessons, which precedes the general one.
 */
export const lessonHourlyRate = sql<string | null>`coalesce(
  (select stated.rate from statement_lines as stated join statements on statements.id = stated.statement_id
    where stated.source_id = lessons.id and stated.date = lessons.date and statements.teacher_id = lessons.teacher_id
    group by stated.rate having sum(stated.quantity) > 0 limit 1),
  (select hourly_rate from pay_rates
    where pay_rates.teacher_id = lessons.teacher_id and pay_rates.start_date <= lessons.date
      and (pay_rates.class_id is null or pay_rates.class_id = lessons.class_id)
      and (not pay_rates.is_private or classes.is_private)
    order by pay_rates.class_id is null, not pay_rates.is_private, pay_rates.start_date desc limit 1))`;

/** What the lesson earns its teacher, not rounded: 0 unless it is payable, and null when it has no rate. */
export const lessonPay = sql<string | null>`
  (case when ${isLessonPayable} then lessons.minutes * ${lessonHourlyRate} / 60 else 0 end)`;
