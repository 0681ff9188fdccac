import { describe, expect, test } from 'vitest';
import { enrolTestStudent } from '../factories/attendance.js';
import { createPdfFile, uploadTestFile } from '../factories/documents.js';
import {
  assignTestSubstitute,
  countStoredFiles,
  createClassWithHomework,
  setTestHomework,
} from '../factories/homework.js';
import { cancelTestLesson, listTestNotifications } from '../factories/notifications.js';
import { createTestTeacher } from '../factories/people.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function getRoster(user, lesson) {
  return readBody(user.get(`/lessons/${lesson.id}/attendance`));
}

function getHomework(user, { id }) {
  return readBody(user.get(`/homework/${id}`));
}

async function attachFile(teacher, lesson) {
  const upload = uploadTestFile(teacher, `/lessons/${lesson.id}/homework-files`, await createPdfFile());
  return (await readBody(upload)).homework.files.at(-1);
}

describe('the previous lesson', () => {
  test('a substitute reads its topic, note and homework in the offline schedule', async () => {
    const { admin, teacher, lesson, dueLesson } = await createClassWithHomework(server);
    await teacher.put(`/lessons/${lesson.id}/attendance`, { topic: 'At the airport', note: 'Revise tenses' });
    const substitute = await assignTestSubstitute(server, admin, dueLesson.id);
    expect((await readBody(substitute.get('/teacher-schedule'))).rosters).toMatchObject([
      {
        previousLesson: { date: '2027-03-10', topic: 'At the airport', note: 'Revise tenses' },
        earlierHomework: [{ text: 'Page 42' }],
      },
    ]);
  });

  test('skips a cancelled lesson', async () => {
    const { admin, lesson, dueLesson, laterLesson } = await createClassWithHomework(server);
    await cancelTestLesson(admin, dueLesson.id);
    expect((await getRoster(admin, laterLesson)).previousLesson.id).toBe(lesson.id);
  });

  test('omits homework that was due earlier', async () => {
    const { admin, laterLesson } = await createClassWithHomework(server);
    expect((await getRoster(admin, laterLesson)).earlierHomework).toEqual([]);
  });
});

describe('setting homework', () => {
  test("shows it on the family's Home for each child", async () => {
    const { guardian } = await createClassWithHomework(server);
    expect((await readBody(guardian.get('/portal/home'))).homework).toMatchObject([
      {
        text: 'Page 42',
        dueLesson: { date: '2027-03-15' },
        students: [{ status: 'pending' }, { status: 'pending' }],
      },
    ]);
  });

  test('does not hold the lesson', async () => {
    const { teacher, lesson } = await createClassWithHomework(server);
    expect((await getRoster(teacher, lesson)).status).toBe('scheduled');
  });

  test('an edit replaces the notification', async () => {
    const { teacher, guardian, lesson, homework } = await createClassWithHomework(server);
    await setTestHomework(teacher, lesson.id, { text: 'Page 43' });
    expect(await listTestNotifications(guardian)).toMatchObject([
      { title: 'Homework for Bruno and Clara', text: 'English B1 · Page 43', recordId: homework.id },
    ]);
  });

  test('saving the same homework again keeps its notification', async () => {
    const { teacher, guardian, lesson } = await createClassWithHomework(server);
    const notifications = await listTestNotifications(guardian);
    await setTestHomework(teacher, lesson.id);
    expect(await listTestNotifications(guardian)).toEqual(notifications);
  });

  test('null removes it with its files and its notification', async () => {
    const { unit, teacher, guardian, lesson } = await createClassWithHomework(server);
    await attachFile(teacher, lesson);
    await readBody(teacher.put(`/lessons/${lesson.id}/attendance`, { homework: null }));
    expect([await countStoredFiles(server, unit.id), await listTestNotifications(guardian)]).toEqual([0, []]);
  });

  test('removedFileIds removes only those files', async () => {
    const { teacher, lesson } = await createClassWithHomework(server);
    const [removedFile, keptFile] = [await attachFile(teacher, lesson), await attachFile(teacher, lesson)];
    const { files } = await setTestHomework(teacher, lesson.id, { removedFileIds: [removedFile.id] });
    expect(files).toEqual([keptFile]);
  });

  test('a repeated upload with the same key stores one file', async () => {
    const { teacher, lesson } = await createClassWithHomework(server);
    const file = await createPdfFile();
    const upload = () =>
      uploadTestFile(teacher, `/lessons/${lesson.id}/homework-files`, file).set('Idempotency-Key', lesson.id);
    await readBody(upload());
    await readBody(upload());
    expect((await getRoster(teacher, lesson)).homework.files).toHaveLength(1);
  });

  test('a link that is not https returns 400', async () => {
    const { teacher, lesson } = await createClassWithHomework(server);
    const homework = { text: 'Watch', links: ['javascript:alert(1)'] };
    expect((await teacher.put(`/lessons/${lesson.id}/attendance`, { homework })).status).toBe(400);
  });

  test('a replaced teacher cannot deliver it with their queued marks', async () => {
    const { admin, teacher, classId, bruno, lesson } = await createClassWithHomework(server);
    await readBody(admin.patch(`/classes/${classId}`, { teacherId: (await createTestTeacher(admin)).id }));
    const response = await teacher.put(`/lessons/${lesson.id}/attendance`, {
      marks: [{ studentId: bruno.id, mark: 'present', updatedAt: '2027-03-01T12:00:00Z' }],
      homework: null,
    });
    expect(response.body.code).toBe('teacher_replaced');
  });

  test('a student who joins before the due lesson has it', async () => {
    const { admin, classId, homework } = await createClassWithHomework(server);
    await enrolTestStudent(admin, classId, 'Ana Ribeiro', '2027-03-15');
    await enrolTestStudent(admin, classId, 'Zeca Lima', '2027-03-16');
    expect((await getHomework(admin, homework)).students.map(({ fullName }) => fullName)).toEqual([
      'Ana Ribeiro',
      'Bruno Carvalho',
      'Clara Carvalho',
    ]);
  });
});

describe('the due lesson', () => {
  test('when it is cancelled, the homework is due at the next one', async () => {
    const { admin, guardian, dueLesson, homework } = await createClassWithHomework(server);
    await cancelTestLesson(admin, dueLesson.id);
    expect(await getHomework(guardian, homework)).toMatchObject({
      dueLesson: { date: '2027-03-17' },
      previousDueDate: '2027-03-15',
    });
  });

  test('lists the homework, and a later lesson does not', async () => {
    const { guardian, dueLesson, laterLesson } = await createClassWithHomework(server);
    const countHomework = async ({ id }) =>
      (await readBody(guardian.get('/homework').query({ lessonId: id }))).items.length;
    expect([await countHomework(dueLesson), await countHomework(laterLesson)]).toEqual([1, 0]);
  });

  test('when it is restored, the homework is due at it again', async () => {
    const { admin, dueLesson, homework } = await createClassWithHomework(server);
    await cancelTestLesson(admin, dueLesson.id);
    await readBody(admin.post(`/lessons/${dueLesson.id}/restore`));
    expect((await getHomework(admin, homework)).dueLesson.id).toBe(dueLesson.id);
  });

  test('when it is moved, the homework moves with it', async () => {
    const { admin, dueLesson, homework } = await createClassWithHomework(server);
    await readBody(admin.patch(`/lessons/${dueLesson.id}`, { date: '2027-03-19' }));
    expect((await getHomework(admin, homework)).dueLesson.date).toBe('2027-03-19');
  });

  test('when it is moved before the lesson that set the homework, the next one takes over', async () => {
    const { admin, dueLesson, homework } = await createClassWithHomework(server);
    await readBody(admin.patch(`/lessons/${dueLesson.id}`, { date: '2027-03-09' }));
    expect((await getHomework(admin, homework)).dueLesson.date).toBe('2027-03-17');
  });

  test('when a new timetable deletes it, the homework is due at the first lesson after its date', async () => {
    const { admin, classId, homework } = await createClassWithHomework(server);
    const { slots } = await readBody(admin.get(`/classes/${classId}`));
    await readBody(
      admin.patch(`/classes/${classId}`, { slots: slots.filter(({ weekday }) => weekday !== 1) }),
    );
    expect((await getHomework(admin, homework)).dueLesson.date).toBe('2027-03-17');
  });
});
