import { hasPermission, type RoleHolder } from '../../access/roles.js';
import type { Course } from './schemas.js';

export function listCourseActions(
  actor: RoleHolder,
  { isOwn, isAvailable, published }: Pick<Course, 'isOwn' | 'isAvailable' | 'published'>,
): Course['allowedActions'] {
  const actions: Course['allowedActions'] = isAvailable ? ['createClass'] : [];
  if (!hasPermission(actor, 'courses.manage')) return actions;
  actions.push('setPrice', 'copy');
  const canPublish = hasPermission(actor, 'courses.publish');
  if (!isOwn || (published && !canPublish)) return actions;
  actions.push('edit', isAvailable ? 'archive' : 'restore');
  if (canPublish && isAvailable) actions.push(published ? 'unpublish' : 'publish');
  return actions;
}
