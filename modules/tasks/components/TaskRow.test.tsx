import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, installFakeApi } from '@/test/fakeApi';
import { renderComponent } from '@/test/renderScreen';
import { TaskRow } from './TaskRow';

const task = {
  id: '1',
  title: 'Call Ana',
  done: false,
  isOverdue: true,
  dueDate: '2020-03-01',
  dueTime: '10:00',
};

test('the checkbox completes the task', async () => {
  const requests = installFakeApi({ 'PATCH /tasks/1': { ...task, done: true } });
  renderComponent(<TaskRow task={task} />);
  fireEvent.press(screen.getByRole('checkbox'));
  await waitFor(() => expect(requests).toMatchObject([{ route: 'PATCH /tasks/1', body: { done: true } }]));
});

test('the checkbox is checked during the request and cleared when it fails', async () => {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  installFakeApi({ 'PATCH /tasks/1': () => response });
  renderComponent(<TaskRow task={task} />);
  fireEvent.press(screen.getByRole('checkbox'));
  await screen.findByRole('checkbox', { checked: true });
  resolveResponse(createErrorResponse(500, 'internal_error'));
  expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
});

test('a task due before today is marked overdue', () => {
  renderComponent(<TaskRow task={task} />);
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('a task due before today shows its due date', () => {
  renderComponent(<TaskRow task={task} />);
  expect(screen.getByText(/Mar.*2020/)).toBeOnTheScreen();
});
