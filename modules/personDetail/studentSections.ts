import type { ComponentType } from 'react';
import type { Schemas } from '@/common/api/types';
import { EnrolButton, StudentEnrolments } from '@/modules/enrolments/components/StudentEnrolments';
import type { people } from '@/i18n/en/people';
import { IssueMaterialsButton } from '@/modules/inventory/components/IssueMaterialsButton';
import { StudentMaterialsTab } from '@/modules/inventory/components/StudentMaterialsTab';
import { StudentFinanceTab } from '@/modules/finance/components/StudentFinanceTab';
import { StudentOverdueTile } from '@/modules/finance/components/StudentOverdueTile';
import {
  AttendanceTab,
  GradesTab,
  StudentRecordTiles,
  TranscriptTab,
} from '@/modules/transcript/components/StudentRecordSections';
import { ContractAction, StudentDocumentsTab } from '@/modules/documents/components/StudentDocuments';

// Each feature contributes its part of the student's detail screen here.

export type StudentSection = ComponentType<{ student: Schemas['Person'] }>;
export type StudentTab = keyof typeof people.sections;

/** StatTiles. */
export const studentStats: StudentSection[] = [
  // Attendance and grade
  StudentRecordTiles,

  StudentOverdueTile,
];

/** Small tonal Buttons that grow. They are hidden for an archived student. */
export const studentActions: StudentSection[] = [
  // Enrol
  EnrolButton,

  // Contract
  ContractAction,

  // Issue book
  IssueMaterialsButton,
];

export const studentTabs: Partial<Record<StudentTab, StudentSection>> = {
  // enrolment
  enrolment: StudentEnrolments,

  // attendance, grades, transcript
  attendance: AttendanceTab,
  grades: GradesTab,
  transcript: TranscriptTab,

  finance: StudentFinanceTab,

  // materials
  materials: StudentMaterialsTab,

  // documents
  documents: StudentDocumentsTab,
};
