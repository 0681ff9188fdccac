import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTestRoster } from '@/test/createTestRoster';
import { installFakeApi } from '@/test/fakeApi';
import storedOutboxes from '@/test/releases/0.1.0/attendance-outbox.json';
import { startTestSession } from '@/test/testSession';
import { applyOutbox } from './applyOutbox';
import { getOutbox, restoreOutboxes } from './outboxStore';
import { syncOutbox } from './syncOutbox';

const ROUTE = 'PUT /lessons/lesson-1/attendance';

describe('an outbox stored by release 0.1.0', () => {
  beforeEach(async () => {
    startTestSession();
    await AsyncStorage.setItem('attendance-outbox', JSON.stringify(storedOutboxes));
    await restoreOutboxes();
  });

  test('sends its marks with their times, then its notes', async () => {
    const requests = installFakeApi({ [ROUTE]: createTestRoster(['Ana', 'Bruno']) });
    await syncOutbox();
    expect(requests.map(({ body }) => body)).toEqual([
      {
        marks: [
          { studentId: 'Ana', mark: 'absent', updatedAt: '2027-01-10T15:16:08.220Z' },
          { studentId: 'Bruno', mark: 'present', updatedAt: '1970-01-01T00:00:00.000Z' },
        ],
      },
      { topic: 'At the airport' },
    ]);
  });

  test('has no batch left after a sync', async () => {
    installFakeApi({ [ROUTE]: createTestRoster(['Ana', 'Bruno']) });
    await syncOutbox();
    expect(getOutbox('user-1').batches).toEqual([]);
  });

  test('shows its draft marks on the roster', () => {
    const roster = applyOutbox(createTestRoster(['Ana'], { id: 'lesson-2' }), getOutbox('user-1'));
    expect(roster.students[0].mark).toBe('late');
  });
});
