import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/common/components/content/Notice';
import { listSeatClassNames, useEnrolments } from '@/modules/enrolments';

/** Names the enrolments that saving the status `left` will cancel. */
export function DepartureNotice({ studentId }: { studentId: string }): ReactElement | null {
  const { t } = useTranslation('people');
  const classNames = listSeatClassNames(useEnrolments({ studentId }).items);
  if (classNames.length === 0) return null;
  const message = t('departure.student', { count: classNames.length, classNames: classNames.join(', ') });
  return <Notice tone="warning" message={message} />;
}
