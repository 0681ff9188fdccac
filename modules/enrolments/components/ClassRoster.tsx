import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { usePermissions } from '@/common/session/usePermissions';
import { SeatHoldSections } from '../holds/SeatHoldSections';
import { useSeatHolds } from '../holds/useSeatHolds';
import { useEnrolments } from '../hooks/useEnrolments';
import { EnrolmentList } from './EnrolmentList';

export function ClassRoster({
  schoolClass: { id, status },
}: {
  schoolClass: Schemas['Class'];
}): ReactElement {
  const { t } = useTranslation(['classes', 'enrolments']);
  const canEnrol = usePermissions().hasPermission('enrolments.manage') && status !== 'closed';
  const { items, query } = useEnrolments({ classId: id });
  const holds = useSeatHolds({ classId: id });
  const currentStatus = status === 'closed' ? 'finished' : 'active';
  const enrolAction = {
    label: t('enrolments:title'),
    onPress: () => router.push(`/enrolments/new?classId=${id}`),
  };

  return (
    <QueryView query={query}>
      {() => (
        <EnrolmentList
          subject="student"
          current={items.filter((enrolment) => enrolment.status === currentStatus)}
          pastTitle={t('detail.formerStudents')}
          past={items.filter((enrolment) => enrolment.status !== currentStatus)}
          seatHolds={<SeatHoldSections holds={holds} subject="student" />}
          empty={
            holds.items.length === 0 && (
              <EmptyState
                icon="people"
                title={t('detail.noStudentsTitle')}
                message={t('detail.noStudentsMessage')}
                action={canEnrol ? enrolAction : undefined}
              />
            )
          }
        />
      )}
    </QueryView>
  );
}
