import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { QueryView } from '@/common/feedback/QueryView';
import { StudentSeatHolds } from '@/modules/enrolments';
import { StudentPackages } from '@/modules/hourPackages';
import { LatestMove } from '@/modules/studentMoves';
import { FamilySection } from './FamilySection';
import { PendingActions } from './PendingActions';
import { StudentRecordTiles } from './StudentRecordTiles';

export function StudentOverview({ student }: { student: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('people');
  const overviewQuery = useApiQuery('/students/{id}/overview', { path: { id: student.id } });
  return (
    <QueryView query={overviewQuery} skeleton={[1, 'tiles', 3]}>
      {(overview) => (
        <>
          <LatestMove student={student} />
          <PendingActions overview={overview} />
          <StudentRecordTiles student={student} />
          <StudentSeatHolds studentId={student.id} />
          <StudentPackages student={student} />
          {!student.anonymizedAt && <FamilySection student={student} overview={overview} />}
          {student.careNote ? (
            <Notice icon="medkit-outline" message={t('overview.careNote', { note: student.careNote })} />
          ) : null}
        </>
      )}
    </QueryView>
  );
}
