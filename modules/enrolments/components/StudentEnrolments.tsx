import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { EmptyState } from '@/common/feedback/EmptyState';
import { QueryView } from '@/common/feedback/QueryView';
import { SeatHoldSections } from '../holds/SeatHoldSections';
import { useSeatHolds } from '../holds/useSeatHolds';
import { useEnrolments } from '../hooks/useEnrolments';
import { EnrolmentList } from './EnrolmentList';

interface StudentProps {
  student: Schemas['Person'];
}

function openEnrolmentForm(studentId: string): void {
  router.push(`/enrolments/new?studentId=${studentId}`);
}

export function EnrolButton({ student }: StudentProps): ReactElement {
  const { t } = useTranslation('enrolments');
  return (
    <Button
      label={t('enrol')}
      variant="tonal"
      size="small"
      grows
      onPress={() => openEnrolmentForm(student.id)}
    />
  );
}

export function StudentEnrolments({ student }: StudentProps): ReactElement {
  const { t } = useTranslation('enrolments');
  const { items, query } = useEnrolments({ studentId: student.id });
  const holds = useSeatHolds({ studentId: student.id });
  const enrolments = [...items].sort((first, second) => second.startDate.localeCompare(first.startDate));
  const enrolAction = { label: t('empty.action'), onPress: () => openEnrolmentForm(student.id) };

  return (
    <QueryView query={query} skeleton={[2]}>
      {() => (
        <EnrolmentList
          subject="class"
          current={enrolments.filter((enrolment) => enrolment.status === 'active')}
          pastTitle={t('history')}
          past={enrolments.filter((enrolment) => enrolment.status !== 'active')}
          seatHolds={<SeatHoldSections holds={holds} subject="class" />}
          empty={
            holds.items.length === 0 && (
              <EmptyState
                icon="school"
                title={t('empty.title')}
                message={t('empty.message')}
                action={student.archivedAt ? undefined : enrolAction}
              />
            )
          }
        />
      )}
    </QueryView>
  );
}
