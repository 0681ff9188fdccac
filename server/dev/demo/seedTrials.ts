import { sql } from 'kysely';
import type { RequestContext } from '../../src/context.js';
import { listGuestLessons } from '../../src/modules/guests/index.js';
import { createLead } from '../../src/modules/leads/service.js';
import { bookTrial } from '../../src/workflows/trials/bookingService.js';
import type { DemoNetwork } from './demoNetwork.js';

const family = {
  name: 'Helena Tanaka',
  phone: '+5511991230456',
  source: 'referral',
  learners: [
    { name: 'Kenji Tanaka', age: 16, level: 'B1' },
    { name: 'Mei Tanaka', age: 9, level: 'A1' },
  ],
};

/** Gives a reason to most lost leads, and a past trial to about half of the closed ones. */
async function seedTrialHistory({ database, today }: RequestContext): Promise<void> {
  await sql`
    update leads set lost_reason = (array[
      'price', 'schedule', 'no_response', 'price', 'other_school', 'schedule', 'not_now', 'price', 'location', null
    ]::lost_reason[])[abs(hashtext(name)) % 10 + 1]
    where stage = 'lost'`.execute(database);
  await sql`
    with learners as (
      insert into lead_learners (unit_id, lead_id, name, student_id)
      select unit_id, id, name, student_id from leads
      where abs(hashtext(name)) % 12 < case stage when 'won' then 9 when 'lost' then 4 else 0 end
      returning id, unit_id, lead_id, name, student_id)
    insert into lesson_guests (unit_id, lesson_id, learner_id, mark, marked_at, known_starts_at, is_followed_up, created_at)
    select learners.unit_id, lesson.id, learners.id,
      case when leads.stage = 'lost' and length(learners.name) % 3 = 0 then 'absent' else 'present' end::attendance_mark,
      lesson.held_at, lesson.held_at, true, leads.created_at
    from learners
    join leads on leads.id = learners.lead_id
    cross join lateral (
      select id, held_at from lessons
      where unit_id = learners.unit_id and status = 'held' and date > leads.created_at::date and date < ${today}
        and not exists (select from enrolments where class_id = lessons.class_id and student_id = learners.student_id)
      order by date, start limit 1) as lesson`.execute(database);
}

export async function seedTrials({ schools: [school] }: DemoNetwork): Promise<void> {
  if (!school) return;
  const { context } = school;
  await seedTrialHistory(context);
  const lead = await createLead(context, family);
  for (const { id: learnerId, level } of lead.learners) {
    const { items } = await listGuestLessons(context, { level: level ?? undefined, limit: 20 });
    const lesson = items.find(({ date }) => date > context.today);
    if (lesson) await bookTrial(context, lesson.id, { leadId: lead.id, learnerId });
  }
}
