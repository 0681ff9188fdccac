import { sql, type RawBuilder } from 'kysely';
import type { DemoNetwork } from '../demoNetwork.js';

const comments = [
  'now follows films without subtitles. Next we work on longer answers.',
  'speaks with much more confidence. Reading a little every day will widen the vocabulary.',
  'writes clear, well-organized texts. The next step is joining in more in discussions.',
];

/** Levels around the class's own. A current class is one level above the previous term in some skills. */
export async function seedSkills({ schools: [school] }: DemoNetwork): Promise<void> {
  if (!school) return;
  const { database, unit, today } = school.context;
  const selectLevel = (currentStep: number): RawBuilder<unknown> =>
    sql`levels[greatest(1, least(6, class_index + case when is_current then ${sql.lit(currentStep)} else -1 + variant / 2 end))]`;
  await sql`
    insert into skill_records (
      unit_id, class_id, student_id, listening, reading, speaking, writing, comment, recorded_on)
    select distinct on (class_id, student_id) classes.unit_id, class_id, student_id,
      ${selectLevel(1)}, ${selectLevel(1)}, ${selectLevel(0)}, ${selectLevel(0)},
      split_part(full_name, ' ', 1) || ' ' || (${comments}::text[])[(variant + is_current::int) % 3 + 1],
      least(classes.end_date, ${today}::date - 9)
    from enrolments
    join classes on classes.id = class_id
    join people on people.id = student_id,
    lateral (
      select enum_range(null::cefr_level) as levels, classes.end_date > ${today}::date - 30 as is_current,
        array_position(enum_range(null::cefr_level)::text[], classes.level) as class_index,
        length(full_name) % 3 as variant) as inputs
    where classes.unit_id = ${unit.id} and class_index is not null and classes.start_date < ${today}`.execute(
    database,
  );
}
