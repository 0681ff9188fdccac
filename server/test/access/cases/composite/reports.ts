import { createTestClass } from '../../../factories/classes.js';
import type { AccessCases } from '../../accessFixture.js';

const createUnitRequest: AccessCases[string] = ({ unit }) => ({ query: { unitId: unit.id } });

const createClassRequest: AccessCases[string] = async ({ admin, teacherPerson }) => ({
  query: { classId: (await createTestClass(admin, { teacherId: teacherPerson.id })).id },
});

export const accessCases: AccessCases = {
  getAttendanceReport: createClassRequest,
  listStudentAttendanceRows: createClassRequest,
  getGradeReport: createClassRequest,
  listStudentGradeRows: createClassRequest,
  exportAttendanceReportPdf: createClassRequest,
  exportAttendanceReportXlsx: createClassRequest,
  exportGradeReportPdf: createClassRequest,
  exportGradeReportXlsx: createClassRequest,
  getFinanceReport: createUnitRequest,
  getAgingReport: createUnitRequest,
  getLeadReport: createUnitRequest,
  getTeachingReport: createUnitRequest,
  exportFinanceReportPdf: createUnitRequest,
  exportFinanceReportXlsx: createUnitRequest,
  exportDelinquencyReportPdf: createUnitRequest,
  exportDelinquencyReportXlsx: createUnitRequest,
  exportLeadReportPdf: createUnitRequest,
  exportLeadReportXlsx: createUnitRequest,
  exportTeachingReportPdf: createUnitRequest,
  exportTeachingReportXlsx: createUnitRequest,
};
