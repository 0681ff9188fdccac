import { t } from 'i18next';
import type { Schemas } from '@/common/api/types';

/** A private lesson's class has the student's name, which tells the family nothing. */
export function getLessonName({ isPrivate, isMakeUp, className }: Schemas['FamilyLesson']): string {
  if (isMakeUp) return t('agenda.makeUp', { ns: 'portal', className });
  return isPrivate ? t('booking.privateLesson', { ns: 'timetable' }) : className;
}
