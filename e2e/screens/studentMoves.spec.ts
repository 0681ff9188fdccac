import { createEmptySchool } from '../support/api';
import { createClassroom } from '../support/createClassroom';
import { findButton, findText, openTab } from '../support/app';
import { defineScreens } from '../support/defineScreens';

async function getIncomingMovePath(account) {
  return `/student-moves/${(await account.get('/student-moves/incoming')).items[0].id}`;
}

async function getRequestPath(account) {
  return `/people/${(await account.get('/people?kind=student&status=active')).items[0].id}/move`;
}

/** Another school asks `receiver` to take a student who has attended one lesson. */
async function requestMove(receiver) {
  const { admin, students, lessons } = await createClassroom();
  const studentId = students[0].id;
  await admin.patch(`/people/${studentId}`, { birthDate: '2004-05-04' });
  const marks = [{ studentId, mark: 'present', updatedAt: new Date().toISOString() }];
  await admin.put(`/lessons/${lessons[0].id}/attendance`, { marks });
  return admin.post(`/students/${studentId}/move`, { toUnitId: receiver.unitId });
}

async function getKnownStudentMovePath(account) {
  await account.post('/people', { kind: 'student', fullName: 'Ana Ribeiro', birthDate: '2004-05-04' });
  return `/student-moves/${(await requestMove(account)).id}`;
}

async function getMovedStudentPath(account) {
  const { id } = await requestMove(account);
  return `/people/${(await account.post(`/student-moves/${id}/accept`, {})).studentId}`;
}

defineScreens([
  { name: 'move-request', path: getRequestPath },
  {
    name: 'move-destinations',
    path: getRequestPath,
    prepare: (page) => findButton(page, /New unit/).click(),
  },
  {
    name: 'move-incoming',
    path: '/',
    prepare: (page) => findText(page, 'Students moving here').scrollIntoViewIfNeeded(),
  },
  { name: 'move-review', path: getIncomingMovePath },
  { name: 'move-review-existing', createAccount: createEmptySchool, path: getKnownStudentMovePath },
  {
    name: 'move-carried-transcript',
    createAccount: createEmptySchool,
    path: getMovedStudentPath,
    prepare: (page) => openTab(page, 'Transcript'),
  },
  { name: 'move-decline', path: getIncomingMovePath, prepare: (page) => findButton(page, 'Decline').click() },
]);
