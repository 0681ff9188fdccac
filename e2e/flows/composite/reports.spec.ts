import { expect, test } from '@playwright/test';
import { getSchoolDate } from '../../support/api';
import { findButton, openApp } from '../../support/app';
import { createClassroom } from '../../support/createClassroom';

test('one tap on a student at risk creates a task with the reason', async ({ page }) => {
  const { admin, classId, students } = await createClassroom();
  const { id } = await admin.post(`/classes/${classId}/assessments`, {
    title: 'Quiz',
    weight: 1,
    date: getSchoolDate(),
  });
  await admin.put(`/assessments/${id}/grades`, { grades: [{ studentId: students[0].id, score: 4 }] });
  await openApp(page, admin, '/at-risk');
  await findButton(page, 'Create a task for Ana Ribeiro').click();
  await expect(findButton(page, 'See the open task for Ana Ribeiro')).toBeVisible();
  expect((await admin.get('/tasks')).items).toMatchObject([
    { studentId: students[0].id, note: 'Low grade: 4.0 · English B1' },
  ]);
});
