import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { createTestStudent } from '../factories/people.js';
import { createWhatsAppSchool, SENDER_PHONE } from '../factories/whatsApp.js';
import type { TestServer } from '../support/testServer.js';

/** Bruno has lessons on Mondays and Wednesdays at 18:00. His mother pays, and has the sender's number. */
export async function createSenderFamily(server: TestServer, unitOverrides = {}) {
  const school = await createWhatsAppSchool(server, unitOverrides);
  const student = await createTestStudent(school.admin, {
    fullName: 'Bruno Carvalho',
    guardian: { fullName: 'Paula Carvalho', phone: SENDER_PHONE },
  });
  const { id: classId } = await createTestClass(school.admin);
  await createTestEnrolment(school.admin, { classId, studentId: student.id });

  const createSibling = (overrides = {}) =>
    createTestStudent(school.admin, { fullName: 'Clara Carvalho', siblingId: student.id, ...overrides });
  const listSentContents = () =>
    server.adapters.whatsAppSender.acceptedMessages.map(({ content }) => content);

  async function countUnansweredMessages() {
    const { rowCount } = await server.pool.query(
      'SELECT FROM conversation_messages WHERE unit_id = $1 AND is_unanswered',
      [school.unit.id],
    );
    return rowCount;
  }

  return {
    ...school,
    student,
    classId,
    createSibling,
    countUnansweredMessages,
    listSentTexts: () => listSentContents().map(({ body }) => body),
    /** Selects a row of the latest list that the school sent. */
    selectRow: (title: string, overrides = {}) =>
      school.receiveSelection(
        listSentContents()
          .findLast(({ type }) => type === 'list')
          .rows.find((row) => row.title === title),
        overrides,
      ),
  };
}
