import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import type { Schemas } from '@/common/api/types';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { usePermissions } from '@/common/session/usePermissions';
import { useEnrolmentActions } from '../hooks/useEnrolmentActions';
import { EnrolmentRow } from './EnrolmentRow';

type Enrolment = Schemas['Enrolment'];

interface EnrolmentListProps {
  subject: 'student' | 'class';
  current: Enrolment[];
  /** Shown in place of `current` when it is empty. */
  empty: ReactNode;
  /** Shown between the current and the past enrolments. */
  seatHolds: ReactNode;
  pastTitle: string;
  past: Enrolment[];
}

export function EnrolmentList({
  subject,
  current,
  empty,
  seatHolds,
  pastTitle,
  past,
}: EnrolmentListProps): ReactElement {
  const canManage = usePermissions().hasPermission('enrolments.manage');
  const { openActions, sheet } = useEnrolmentActions();

  function renderRow(enrolment: Enrolment): ReactElement {
    const href = subject === 'student' ? `/people/${enrolment.studentId}` : `/classes/${enrolment.classId}`;
    const staffProps = { onPress: () => router.push(href), onOpenActions: openActions };
    const teacherProps = {
      onPress: () => router.push(`/classes/${enrolment.classId}/students/${enrolment.studentId}`),
    };
    return (
      <EnrolmentRow
        key={enrolment.id}
        enrolment={enrolment}
        subject={subject}
        {...(canManage ? staffProps : teacherProps)}
      />
    );
  }

  return (
    <>
      {current.length > 0 ? <RowGroup>{current.map(renderRow)}</RowGroup> : empty}
      {seatHolds}
      {past.length > 0 && (
        <Section title={pastTitle}>
          <RowGroup>{past.map(renderRow)}</RowGroup>
        </Section>
      )}
      {sheet}
    </>
  );
}
