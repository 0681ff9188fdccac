import { requestMove } from '../../src/workflows/studentMoves/service.js';
import { backdateByDays, type DemoNetwork } from './demoNetwork.js';

/** The second school asks the first to take a student. */
export async function seedStudentMoves({ schools: [receiver, sender] }: DemoNetwork): Promise<void> {
  const student = sender?.students[3];
  if (!receiver || !sender || !student) return;
  await requestMove(backdateByDays(sender.context, 1, '15:20'), student.id, {
    toUnitId: receiver.context.unit.id,
    note: 'The family moves house next week. Prefers late afternoons.',
  });
}
