import { screen } from '@testing-library/react-native';
import { createTestRoster } from '@/test/createTestRoster';
import { failNetwork, installFakeApi } from '@/test/fakeApi';
import { renderComponent } from '@/test/renderScreen';
import { createTestSession, startTestSession } from '@/test/testSession';
import { enqueueAttendance } from '../offline/outboxActions';
import { restoreOutboxes } from '../offline/outboxStore';
import { syncOutbox } from '../offline/syncOutbox';
import { OutboxStatus } from './OutboxStatus';

jest.mock('@/common/feedback/toastStore');

const ROUTE = 'PUT /lessons/lesson-1/attendance';

test('offline marks of a lesson that was cancelled meanwhile get a notice', async () => {
  const roster = createTestRoster(['Ana']);
  startTestSession();
  await restoreOutboxes();
  installFakeApi({ [ROUTE]: failNetwork });
  await enqueueAttendance(createTestSession().user, roster, roster.students);
  await syncOutbox();
  installFakeApi({ [ROUTE]: { ...roster, status: 'cancelled', refusedStudentIds: [] } });
  await syncOutbox();

  renderComponent(<OutboxStatus />);

  expect(await screen.findByText(`Not counted in ${roster.className}`)).toBeOnTheScreen();
  expect(screen.getByText(/This lesson was cancelled. The marks are kept/)).toBeOnTheScreen();
});
