import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, installFakeApi } from '@/test/fakeApi';
import { renderScreen } from '@/test/renderScreen';
import { settleRequests } from '@/test/settleRequests';
import { EditClassScreen } from './EditClassScreen';

const schoolClass = {
  id: '1',
  name: 'English B1',
  level: 'B1',
  teacherId: '2',
  teacherName: 'Marta Lopes',
  room: null,
  meetingUrl: null,
  capacity: 12,
  startDate: '2027-02-01',
  endDate: '2027-06-30',
  slots: [
    { weekday: 1, start: '18:00', minutes: 90 },
    { weekday: 3, start: '18:00', minutes: 90 },
    { weekday: 6, start: '09:00', minutes: 180 },
  ],
};
const preview = { lessonCount: 65, totalMinutes: 7740, holidayLessonCount: 0, clashes: [] };

async function renderForm(answers = {}) {
  const requests = installFakeApi({
    'GET /classes/1': schoolClass,
    'POST /classes/preview': preview,
    'PATCH /classes/1': createErrorResponse(409, 'capacity_below_enrolments', { studentCount: 9 }),
    ...answers,
  });
  renderScreen(EditClassScreen, { params: { id: '1' } });
  await screen.findByText('65 lessons · 129 h');
  await settleRequests();
  return requests;
}

async function pressControl(role, options) {
  fireEvent.press(screen.getByRole(role, options));
  await settleRequests();
}

test('omits the unchanged schedule from the request', async () => {
  const requests = await renderForm();
  fireEvent.changeText(screen.getByLabelText('Capacity'), '8');
  await pressControl('button', { name: 'Save' });
  expect(requests.find(({ route }) => route === 'PATCH /classes/1')?.body).toEqual({ capacity: 8 });
});

test('requires a weekday for each weekly time', async () => {
  await renderForm();
  await pressControl('checkbox', { name: 'Saturday', checked: true });
  await pressControl('button', { name: 'Save' });
  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
});

test('names the other class of a clash', async () => {
  const clash = {
    classId: '3',
    className: 'French A1',
    sharesTeacher: true,
    firstDate: '2027-03-15',
    lessonCount: 4,
  };
  await renderForm({ 'POST /classes/preview': { ...preview, clashes: [clash] } });
  expect(screen.getByText(/The teacher has French A1 at this time/)).toBeOnTheScreen();
});

test("shows the server's refusal of a capacity", async () => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Capacity'), '8');
  await pressControl('button', { name: 'Save' });
  expect(screen.getByText(/lower than the 9 students enrolled/)).toBeOnTheScreen();
});

test('offers no teacher who has left', async () => {
  const items = [
    { id: '3', kind: 'teacher', fullName: 'Tom Reed', status: 'active', classes: [] },
    { id: '4', kind: 'teacher', fullName: 'Rita Sousa', status: 'left', classes: [] },
  ];
  await renderForm({ 'GET /people': { items, nextCursor: null } });
  await pressControl('button', { name: /^Teacher/ });
  await screen.findByText('Tom Reed');
  expect(screen.queryByText('Rita Sousa')).toBeNull();
});
