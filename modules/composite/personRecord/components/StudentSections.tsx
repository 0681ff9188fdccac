import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { TabStrip } from '@/common/components/controls/TabStrip';
import { Row } from '@/common/components/layout/Layout';
import { StudentAttendance } from '@/modules/attendance';
import { ContractAction, StudentDocumentsTab } from '@/modules/documents';
import { EnrolButton, StudentEnrolments } from '@/modules/enrolments';
import { StudentFinanceTab, StudentOverdueTile } from '@/modules/finance';
import { StudentScores, StudentTranscript } from '@/modules/grades';
import { IssueMaterialsButton, StudentMaterialsTab } from '@/modules/inventory';
import { PersonProfile } from './PersonProfile';
import { StudentRecordTiles } from './StudentRecordTiles';

const tabs = [
  'enrolment',
  'attendance',
  'grades',
  'transcript',
  'finance',
  'materials',
  'documents',
  'profile',
] as const;

/** The `tab` parameter of the route selects the section. */
export function StudentSections({ student }: { student: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('people');
  const { tab = 'enrolment' } = useLocalSearchParams<{ tab?: (typeof tabs)[number] }>();

  return (
    <>
      <Row gap="sm" align="stretch" wraps>
        <StudentRecordTiles student={student} />
        <StudentOverdueTile student={student} />
      </Row>
      {!student.archivedAt && (
        <Row gap="sm" align="stretch" wraps>
          <EnrolButton student={student} />
          <ContractAction student={student} />
          <IssueMaterialsButton student={student} />
        </Row>
      )}
      <TabStrip
        options={tabs.map((value) => ({ value, label: t(`sections.${value}`) }))}
        value={tab}
        onChange={(selectedTab) => router.setParams({ tab: selectedTab })}
      />
      {tab === 'enrolment' && <StudentEnrolments student={student} />}
      {tab === 'attendance' && <StudentAttendance studentId={student.id} />}
      {tab === 'grades' && <StudentScores studentId={student.id} />}
      {tab === 'transcript' && <StudentTranscript studentId={student.id} />}
      {tab === 'finance' && <StudentFinanceTab student={student} />}
      {tab === 'materials' && <StudentMaterialsTab student={student} />}
      {tab === 'documents' && <StudentDocumentsTab student={student} />}
      {tab === 'profile' && <PersonProfile person={student} />}
    </>
  );
}
