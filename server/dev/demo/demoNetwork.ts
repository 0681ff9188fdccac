import type { Context, RequestContext } from '../../src/context.js';
import { addCalendarDays, getUnitDate, toInstant } from '../../src/values/dates.js';

export interface DemoPerson {
  id: string;
  fullName: string;
}

export interface DemoSchool {
  /** Acts as the school's admin, now. */
  context: RequestContext;
  teachers: DemoPerson[];
  /** Active students. */
  students: DemoPerson[];
}

/**
 * In `schools[0]`, the teacher login is `teachers[0]`, the student login is `students[0]`, and the
 * guardian login has `students[1]` and `students[2]`.
 */
export interface DemoNetwork {
  context: Context;
  franchisorContext: RequestContext;
  schools: DemoSchool[];
}

/** The same actor at an earlier local date and time, for writing history through the services. */
export function backdateContext(context: RequestContext, date: string, time = '10:00'): RequestContext {
  const instant = toInstant(date, time, context.unit.timeZone);
  const now = instant < context.now ? instant : context.now;
  return { ...context, now, today: getUnitDate(now, context.unit.timeZone) };
}

export function backdateByDays(context: RequestContext, daysAgo: number, time?: string): RequestContext {
  return backdateContext(context, addCalendarDays(context.today, -daysAgo), time);
}
