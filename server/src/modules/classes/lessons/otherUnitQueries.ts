import { sql } from 'kysely';
import { needsTwoFactorSetup } from '../../../access/twoFactorRequirement.js';
import type { UnitContext } from '../../../context.js';
import { lessonRoomName } from '../rooms/roomQueries.js';

/** The lessons that the login of the unit's teacher `teacherId` gives through its memberships in other units. */
export function findOtherUnitLessons(
  { database, unit }: UnitContext,
  teacherId: string,
  { from, to }: { from: string; to: string },
) {
  return database
    .selectFrom('users as teacherUsers')
    .innerJoin('users', 'users.loginId', 'teacherUsers.loginId')
    .innerJoin('units', 'units.id', 'users.unitId')
    .innerJoin('lessons', 'lessons.teacherId', 'users.personId')
    .innerJoin('classes', 'classes.id', 'lessons.classId')
    .selectAll('lessons')
    .select([
      'users.id as userId',
      'users.displayName as teacherName',
      'units.name as unitName',
      'units.timeZone',
      needsTwoFactorSetup.as('needsTwoFactorSetup'),
    ])
    .select([
      'classes.name as className',
      'classes.level',
      'classes.isPrivate',
      'classes.meetingUrl',
      lessonRoomName.as('room'),
      sql<boolean>`lessons.teacher_id <> classes.teacher_id`.as('hasSubstitute'),
      sql<boolean>`classes.closed_at is not null`.as('isClassClosed'),
    ])
    .where('teacherUsers.unitId', '=', unit.id)
    .where('teacherUsers.personId', '=', teacherId)
    .where('teacherUsers.active', '=', true)
    .where('users.unitId', '<>', unit.id)
    .where('users.active', '=', true)
    .where('lessons.date', '>=', from)
    .where('lessons.date', '<=', to)
    .orderBy('lessons.date')
    .orderBy('lessons.start')
    .execute();
}
