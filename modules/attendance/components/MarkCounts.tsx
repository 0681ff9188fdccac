import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/Badge';
import { Row } from '@/common/components/Layout';
import { markAppearances, marks } from '../marks';

interface MarkCountsProps {
  students: Schemas['RosterStudent'][];
  unmarkedCount: number;
}

/** Every count is always shown, so that the rows under them do not move during marking. */
export function MarkCounts({ students, unmarkedCount }: MarkCountsProps): ReactElement {
  const { t } = useTranslation('attendance');
  return (
    <Row gap="xs" wraps>
      {marks.map((mark) => (
        <Badge
          key={mark}
          tone={markAppearances[mark].tone}
          label={t(`counts.${mark}`, { count: students.filter((student) => student.mark === mark).length })}
        />
      ))}
      <Badge label={t('counts.unmarked', { count: unmarkedCount })} />
    </Row>
  );
}
