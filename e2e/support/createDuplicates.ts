import { getSchoolDate, type Account } from './api';
import { findPersonId } from './demoRecords';

export const DUPLICATE_PHONE = '11988880001';

/** Registers the Ana Ribeiro of `createClassroom` a second time, with a seat, an invoice and another phone. */
export async function createDuplicateStudent(admin: Account) {
  const keptId = await findPersonId(admin, 'Ana Ribeiro');
  const guardianName = 'Paula Ribeiro';
  await admin.patch(`/people/${keptId}`, { phone: DUPLICATE_PHONE, birthDate: '2012-04-02', guardianName });
  const duplicate = { kind: 'student', fullName: 'Ana C. Ribeiro', phone: '11977770002', guardianName };
  const { id: studentId } = await admin.post('/people', duplicate);
  const [{ id: classId }] = (await admin.get('/classes')).items;
  await admin.post('/enrolments', { classId, studentId });
  const items = [{ description: 'Tuition', quantity: 1, unitPrice: '1800.00' }];
  await admin.post('/invoices', {
    studentId,
    kind: 'tuition',
    items,
    installmentCount: 6,
    firstDueDate: getSchoolDate(),
  });
  return { keptId, duplicateId: studentId };
}

export async function createDuplicateLeads(admin: Account) {
  const kept = await admin.post('/leads', { name: 'Ana Ribeiro', phone: DUPLICATE_PHONE });
  const duplicate = await admin.post('/leads', {
    name: 'Aninha',
    phone: DUPLICATE_PHONE,
    allowDuplicate: true,
  });
  await admin.post(`/leads/${duplicate.id}/interactions`, { channel: 'call', text: 'Asked for prices' });
  return { keptId: kept.id, duplicateId: duplicate.id };
}
