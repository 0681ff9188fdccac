import { findButton } from '../../support/app';
import { createClassroom } from '../../support/createClassroom';
import { createHomework } from '../../support/createHomework';
import { defineScreens } from '../../support/defineScreens';

async function findDemoHomework(account) {
  return (await account.get('/homework')).items[0];
}

const getHomeworkPath = async (account) => `/homework/${(await findDemoHomework(account)).id}`;
const getDueRosterPath = async (account) => `/lessons/${(await findDemoHomework(account)).dueLesson.id}`;
const getMaterialsPath = async (account) =>
  `/classes/${(await findDemoHomework(account)).classId}?tab=materials`;

async function getStudentPath(account) {
  const { classId, students } = await findDemoHomework(account);
  return `/classes/${classId}/students/${students[0].studentId}`;
}

async function getAudioPath(account) {
  const { items } = await account.get('/class-materials');
  return `/class-materials/${items.find(({ kind }) => kind === 'audio').id}`;
}

async function createAdminWithBook() {
  const { admin } = await createHomework();
  await admin.post('/materials', { title: 'Our reader', format: 'digital', price: '0', quantity: 1 });
  return admin;
}

const getBookPath = async (admin) => `/inventory/${(await admin.get('/materials')).items[0].id}`;

defineScreens([
  { name: 'homework-last-time', role: 'teacher', path: getDueRosterPath },
  {
    name: 'homework-form',
    role: 'teacher',
    path: getDueRosterPath,
    prepare: async (page) => {
      await findButton(page, 'Homework').click();
      await findButton(page, 'Add a link').click();
    },
  },
  { name: 'homework-review', role: 'teacher', path: getHomeworkPath },
  {
    name: 'homework-review-sheet',
    role: 'teacher',
    path: getHomeworkPath,
    prepare: (page) =>
      findButton(page, /Handed in/)
        .first()
        .click(),
  },
  { name: 'homework-family', role: 'student', path: getHomeworkPath },
  {
    name: 'homework-hand-in',
    role: 'student',
    path: getHomeworkPath,
    prepare: (page) => findButton(page, /Hand in|Change the answer/).click(),
  },
  { name: 'class-student', role: 'teacher', path: getStudentPath },
  { name: 'class-materials', role: 'teacher', path: getMaterialsPath },
  {
    name: 'class-materials-none',
    createAccount: async () => (await createClassroom()).teacher,
    path: async (teacher) => `/classes/${(await teacher.get('/classes')).items[0].id}?tab=materials`,
  },
  {
    name: 'class-materials-link',
    role: 'teacher',
    path: getMaterialsPath,
    prepare: async (page) => {
      await findButton(page, 'Add').click();
      await findButton(page, 'Share a link').click();
    },
  },
  { name: 'class-material-audio', role: 'student', path: getAudioPath },
  { name: 'digital-book', createAccount: createAdminWithBook, path: getBookPath },
  {
    name: 'digital-book-issue',
    createAccount: createAdminWithBook,
    path: getBookPath,
    prepare: async (page) => {
      await findButton(page, /Issue to a class/).click();
      await findButton(page, /English B1/).click();
      await findButton(page, 'Add copies and issue').waitFor();
    },
  },
]);
