import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { TabStrip } from '@/common/components/controls/TabStrip';
import { AbsencesButton } from '@/modules/absences';
import { StudentAttendance } from '@/modules/attendance';
import { StudentDocumentsTab } from '@/modules/documents';
import { StudentEnrolments } from '@/modules/enrolments';
import { StudentFinanceTab } from '@/modules/finance';
import { StudentScores, StudentTranscript } from '@/modules/grades';
import { StudentMaterialsTab } from '@/modules/inventory';
import { PersonProfile } from './PersonProfile';
import { StudentOverview } from './StudentOverview';

const tabs = [
  'overview',
  'enrolment',
  'finance',
  'attendance',
  'grades',
  'transcript',
  'materials',
  'documents',
  'profile',
] as const;

/** The `tab` parameter of the route selects the section. */
export function StudentSections({ student }: { student: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('people');
  const { tab = 'overview' } = useLocalSearchParams<{ tab?: (typeof tabs)[number] }>();

  return (
    <>
      <TabStrip
        options={tabs.map((value) => ({ value, label: t(`sections.${value}`) }))}
        value={tab}
        onChange={(selectedTab) => router.setParams({ tab: selectedTab })}
      />
      {tab === 'overview' && <StudentOverview student={student} />}
      {tab === 'enrolment' && <StudentEnrolments student={student} />}
      {tab === 'attendance' && (
        <>
          <AbsencesButton studentId={student.id} />
          <StudentAttendance studentId={student.id} />
        </>
      )}
      {tab === 'grades' && <StudentScores studentId={student.id} />}
      {tab === 'transcript' && <StudentTranscript studentId={student.id} />}
      {tab === 'finance' && <StudentFinanceTab student={student} />}
      {tab === 'materials' && <StudentMaterialsTab student={student} />}
      {tab === 'documents' && <StudentDocumentsTab student={student} />}
      {tab === 'profile' && <PersonProfile person={student} />}
    </>
  );
}
