import { getFormHref } from './contractBlockers';

const student = { id: 's1', unitId: 'u1' };
const enrolled = { missingFields: [], unknownTags: [], enrolmentId: 'e1', classId: 'c1' };

test.each([
  ['student.docId', '/people/s1/edit'],
  ['student.guardianName', '/people/s1/add-guardian'],
  ['unit.taxId', '/units/u1/edit'],
  ['class.room', '/classes/c1/edit'],
  ['installments', '/invoices/new?studentId=s1&enrolmentId=e1'],
])('getFormHref fills %s at %s', (tag, expectedHref) => {
  expect(getFormHref(tag, student, enrolled)).toBe(expectedHref);
});

test('getFormHref opens the enrolment form for a class tag when there is no enrolment', () => {
  const notEnrolled = { ...enrolled, enrolmentId: null, classId: null };
  expect(getFormHref('class.name', student, notEnrolled)).toBe('/enrolments/new?studentId=s1');
});

test.each([
  ['guardian', '/guardians/p1/edit'],
  ['company', '/payers/p1'],
  ['student', '/people/s1/edit'],
])('getFormHref fills the payer.docId of a %s at %s', (kind, expectedHref) => {
  expect(getFormHref('payer.docId', student, { ...enrolled, payer: { id: 'p1', kind } })).toBe(expectedHref);
});
