import { createTask, updateTask } from '../../src/modules/tasks/service.js';
import { addCalendarDays } from '../../src/values/dates.js';
import type { DemoNetwork, DemoSchool } from './demoNetwork.js';

const demoTasks = [
  { title: 'Send last month’s receipts to the accountant', dayOffset: -9, time: '10:00', done: true },
  { title: 'Replace the projector lamp in room 2', dayOffset: -4, time: '15:00', done: true },
  { title: 'Collect the signed contract', dayOffset: -1, time: '17:00', studentIndex: 5 },
  { title: 'Call about the change of timetable', dayOffset: 0, time: '16:30', studentIndex: 8 },
  { title: 'Print the placement tests', note: 'Twelve copies, A2 to B2.', dayOffset: 2, time: '09:00' },
  { title: 'Plan the conversation club', note: 'Ask the teachers for topics.', dayOffset: 6, time: '14:00' },
];

async function seedSchoolTasks({ context, students }: DemoSchool): Promise<void> {
  for (const { title, note, dayOffset, time, studentIndex, done } of demoTasks) {
    const task = await createTask(context, {
      title,
      note,
      localDueAt: { date: addCalendarDays(context.today, dayOffset), time },
      assigneeId: context.actor.userId,
      studentId: studentIndex ? students[studentIndex]?.id : null,
    });
    if (done) await updateTask(context, task.id, { done });
  }
}

export async function seedTasks({ schools }: DemoNetwork): Promise<void> {
  for (const school of schools) await seedSchoolTasks(school);
}
