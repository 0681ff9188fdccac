import { hasPermission, type RoleHolder } from '../../access/roles.js';
import type { Lesson } from './lessons/lessonSchemas.js';
import type { Class } from './schemas.js';

export function listClassActions(
  actor: RoleHolder,
  { status, isPrivate }: Pick<Class, 'status' | 'isPrivate'>,
): Class['allowedActions'] {
  if (isPrivate || !hasPermission(actor, 'classes.manage')) return [];
  if (status === 'closed') return ['renew', 'reopen', 'delete'];
  const actions: Class['allowedActions'] = ['edit', 'renew', 'close', 'delete'];
  if (status !== 'ended' && hasPermission(actor, 'enrolments.manage')) actions.push('enrol');
  return actions;
}

export function listLessonActions(
  actor: RoleHolder,
  { status, isClassClosed }: Pick<Lesson, 'status' | 'isClassClosed'>,
): Lesson['allowedActions'] {
  if (isClassClosed || !hasPermission(actor, 'classes.manage')) return [];
  return status === 'cancelled' ? ['restore'] : ['move', 'substitute', 'cancel'];
}
