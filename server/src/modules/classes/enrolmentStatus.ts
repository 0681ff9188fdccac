import { sql, type RawBuilder } from 'kysely';
import type { EnrolmentStatus } from '../../database/schema.generated.js';

// These functions read the rows `enrolments` and `classes` of the enclosing query.

/** The scheduled last day has passed. A student who stayed to the class's end still waits for a result. */
export function matchElapsedEnrolment(today: string): RawBuilder<boolean> {
  return sql<boolean>`(enrolments.status = 'active' and enrolments.end_date < least(${today}, classes.end_date))`;
}

/** The status on `today`, whether or not the job that stores it has run. */
export function selectEnrolmentStatus(today: string): RawBuilder<EnrolmentStatus> {
  return sql<EnrolmentStatus>`(case when ${matchElapsedEnrolment(today)} then 'cancelled' else enrolments.status end)`;
}

/** An enrolment that stayed finished in a reopened class is not current. */
export function matchCurrentEnrolment(today: string): RawBuilder<boolean> {
  return sql<boolean>`(${selectEnrolmentStatus(today)} = 'active'
    or (enrolments.status = 'finished' and classes.closed_at is not null))`;
}
