import { t } from 'i18next';
import { marks } from './marks';
import type { Batch, LocalMark } from './offline/outboxStore';

/** One line per mark, such as "Absent: Ana, Bruno", so that unsaved marks can be passed on to the office. */
export function describeMarks(localMarks: LocalMark[]): string[] {
  return [...marks, null].flatMap((mark) => {
    const names = localMarks.filter((item) => item.mark === mark).map((item) => item.fullName);
    return names.length > 0 ? `${t(`attendance:marks.${mark ?? 'unmarked'}`)}: ${names.join(', ')}` : [];
  });
}

export function getRefusalTitle({ refusal, className }: Batch): string {
  return t(`attendance:refusal.${refusal === 'lesson_cancelled' ? 'cancelledTitle' : 'title'}`, {
    className,
  });
}
