import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { useFormatter } from '@/common/format/useFormatter';

function getClashKind({
  classId,
  sharesTeacher,
  sharesRoom,
}: Schemas['Clash']): 'otherUnit' | 'both' | 'teacher' | 'room' {
  if (classId === null) return 'otherUnit';
  if (sharesTeacher && sharesRoom) return 'both';
  return sharesTeacher ? 'teacher' : 'room';
}

export function ClashNotices({ clashes }: { clashes: Schemas['Clash'][] }): ReactElement[] {
  const { t } = useTranslation('classes');
  const { formatDate } = useFormatter();
  return clashes.map((clash) => {
    const conflict = t(`calendar.clash.${getClashKind(clash)}`, { className: clash.className });
    const extent = t('calendar.clash.extent', {
      count: clash.lessonCount,
      date: formatDate(clash.firstDate),
    });
    return <Notice key={clash.classId ?? 'otherUnit'} tone="warning" message={`${conflict} ${extent}`} />;
  });
}
