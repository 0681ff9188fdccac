import { fireEvent, screen } from '@testing-library/react-native';
import { invalidateAllQueries } from '@/common/api/queryClient';
import { installFakeApi } from '@/test/fakeApi';
import { renderScreen } from '@/test/renderScreen';
import { settleRequests } from '@/test/settleRequests';
import { EditTaskScreen } from './EditTaskScreen';

test('a task that was completed here and reopened by a colleague shows as open', async () => {
  const task = { id: '1', title: 'Call Ana', done: false, dueDate: '2027-03-01', dueTime: '10:00' };
  installFakeApi({
    'GET /tasks/1': () => task,
    'PATCH /tasks/1': ({ body }) => Object.assign(task, body),
  });
  renderScreen(EditTaskScreen, { params: { id: '1' } });
  await settleRequests();
  fireEvent.press(screen.getByRole('checkbox'));
  await settleRequests();

  task.done = false;
  invalidateAllQueries();
  await settleRequests();

  expect(screen.getByRole('checkbox', { checked: false })).toBeOnTheScreen();
});
