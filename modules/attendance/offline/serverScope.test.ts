import { useServerStore } from '@/common/server/serverStore';
import { createTestRoster } from '@/test/createTestRoster';
import { createTestSession } from '@/test/testSession';
import { saveDraftMark } from './outboxActions';
import { getOutbox, restoreOutboxes } from './outboxStore';

const { user } = createTestSession();
const roster = createTestRoster(['Ana']);

function openServer(url: string) {
  useServerStore.setState({ isFixed: false, url });
  return restoreOutboxes();
}

beforeEach(async () => {
  await openServer('https://first.test');
  await saveDraftMark(user, roster, roster.students[0], 'late');
  await openServer('https://second.test');
});

test("another server's user with the same id has an empty outbox", () => {
  expect(getOutbox(user.id).draftByLessonId).toEqual({});
});

test('the outbox is back when its server is selected again', async () => {
  await openServer('https://first.test');
  expect(getOutbox(user.id).draftByLessonId[roster.id].marks).toMatchObject([{ mark: 'late' }]);
});
