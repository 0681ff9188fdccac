import { t } from 'i18next';
import type { Schemas } from '@/common/api/types';

/** A private lesson's class has the student's name, which tells the family nothing. */
export function getLessonName({ isPrivate, className }: Schemas['FamilyLesson']): string {
  return isPrivate ? t('booking.privateLesson', { ns: 'timetable' }) : className;
}
