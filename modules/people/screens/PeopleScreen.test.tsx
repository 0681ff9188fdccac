import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, installFakeApi } from '@/test/fakeApi';
import { renderScreen } from '@/test/renderScreen';
import { PeopleScreen } from './PeopleScreen';

const student = { id: '1', kind: 'student', fullName: 'Ana Ribeiro', status: 'active', classes: [] };
const createPage = (items) => ({ items, nextCursor: null });

test('marks a student who has an overdue installment', async () => {
  installFakeApi({ 'GET /people': createPage([{ ...student, isDelinquent: true }]) });
  renderScreen(PeopleScreen);
  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

test('offers the create action when there are no students', async () => {
  installFakeApi({ 'GET /people': createPage([]) });
  renderScreen(PeopleScreen);
  expect(await screen.findByRole('button', { name: 'Add a student' })).toBeOnTheScreen();
});

test('loads the list when the user retries after a failure', async () => {
  const createResponse = jest.fn(() => createPage([student]));
  createResponse.mockReturnValueOnce(createErrorResponse(500, 'internal_error'));
  installFakeApi({ 'GET /people': createResponse });
  renderScreen(PeopleScreen);
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Ana Ribeiro')).toBeOnTheScreen();
});

test('shows the offline state instead of an empty list', async () => {
  onlineManager.setOnline(false);
  renderScreen(PeopleScreen);
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('opens on the count of active students, as the dashboard has it', async () => {
  installFakeApi({
    'GET /people': createPage([student]),
    'GET /people/counts': ({ query }) => ({
      studentCount: query.status === 'active' ? 210 : 211,
      teacherCount: 9,
    }),
  });
  renderScreen(PeopleScreen);
  expect(await screen.findByText(/Students\s·\s210/)).toBeOnTheScreen();
});
