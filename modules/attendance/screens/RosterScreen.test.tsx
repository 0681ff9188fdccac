import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createQueryOptions } from '@/common/api/hooks/useApiQuery';
import { queryClient } from '@/common/api/queryClient';
import { Avatar } from '@/common/components/content/Avatar';
import { getSession } from '@/common/session/sessionStore';
import { createTestRoster } from '@/test/createTestRoster';
import { createErrorResponse, installFakeApi } from '@/test/fakeApi';
import { renderScreen } from '@/test/renderScreen';
import { settleRequests } from '@/test/settleRequests';
import { startTestSession } from '@/test/testSession';
import { enqueueAttendance, saveDraftMark } from '../offline/outboxActions';
import { getOutbox, restoreOutboxes } from '../offline/outboxStore';
import { syncOutbox } from '../offline/syncOutbox';
import { RosterScreen } from './RosterScreen';

// Each row renders one Avatar, so its calls count the rows' renders.
jest.mock('@/common/components/content/Avatar', () => ({ Avatar: jest.fn(() => null) }));
jest.mock('@/common/feedback/toastStore');

const PATH = '/lessons/lesson-1/attendance';

function renderRoster(roster, deviceOverrides = {}) {
  const requests = installFakeApi({ [`GET ${PATH}`]: roster, [`PUT ${PATH}`]: roster });
  const { device } = renderScreen(RosterScreen, { params: { id: roster.id }, deviceOverrides });
  const findSubmission = () => requests.find(({ route }) => route.startsWith('PUT'))?.body;
  return { device, findSubmission };
}

async function pressAndSettle(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await settleRequests();
}

beforeEach(async () => {
  startTestSession({ role: 'teacher' });
  await restoreOutboxes();
});

test('toggling one student on a roster of 40 renders one row again', async () => {
  renderRoster(createTestRoster(Array.from({ length: 40 }, (_value, index) => `Student ${index}`)));
  const toggle = await screen.findByLabelText('Student 17: Absent');
  Avatar.mockClear();
  fireEvent.press(toggle);
  await screen.findByText('1 absent');
  expect(Avatar.mock.calls.map(([props]) => props.name)).toEqual(['Student 17']);
});

test('the main button marks the rest present, except stored marks and students who joined later', async () => {
  const roster = createTestRoster(['Ana', 'Bruno', 'Camila', 'Diego']);
  Object.assign(roster.students[2], { mark: 'late', updatedAt: roster.startsAt });
  roster.students[3].joinedOn = '2024-02-01';
  const { findSubmission } = renderRoster(roster);
  fireEvent.press(await screen.findByLabelText('Ana: Absent'));
  await pressAndSettle('Mark 1 present and save');
  await waitFor(() =>
    expect(findSubmission()?.marks).toMatchObject([
      { studentId: 'Ana', mark: 'absent' },
      { studentId: 'Bruno', mark: 'present' },
    ]),
  );
});

test('the main button marks an excused student absent', async () => {
  const roster = createTestRoster(['Ana', 'Bruno']);
  roster.students[0].reportedAbsence = { reason: 'sick', reportedAt: roster.startsAt };
  const { findSubmission } = renderRoster(roster);
  await screen.findByText('Excused: sick');
  await pressAndSettle('Mark 1 present and save');
  await waitFor(() =>
    expect(findSubmission()?.marks).toMatchObject([
      { studentId: 'Ana', mark: 'absent' },
      { studentId: 'Bruno', mark: 'present' },
    ]),
  );
});

test('a future lesson submits only the marks that were tapped', async () => {
  const { findSubmission } = renderRoster(createTestRoster(['Ana', 'Bruno'], { date: '2199-01-01' }));
  fireEvent.press(await screen.findByLabelText('Ana: Absent'));
  await pressAndSettle('Save attendance');
  await waitFor(() => expect(findSubmission()?.marks).toMatchObject([{ studentId: 'Ana', mark: 'absent' }]));
});

test('tapping the selected mark submits a null mark', async () => {
  const { findSubmission } = renderRoster(createTestRoster(['Ana']));
  fireEvent.press(await screen.findByLabelText('Ana: Absent'));
  await pressAndSettle('Ana: Absent');
  await pressAndSettle('Save with 1 unmarked');
  await waitFor(() => expect(findSubmission()?.marks).toMatchObject([{ studentId: 'Ana', mark: null }]));
});

test('saving with an unmarked student says that it counts as not attending', async () => {
  const { device, findSubmission } = renderRoster(createTestRoster(['Ana', 'Bruno']));
  fireEvent.press(await screen.findByLabelText('Ana: Present'));
  await pressAndSettle('Save with 1 unmarked');
  await waitFor(() => expect(findSubmission()?.marks).toHaveLength(1));
  expect(device.confirm.mock.calls[0][0].message).toBe('1 unmarked student counts as not attending.');
});

test("offline, a roster that was never opened comes from the teacher's schedule", async () => {
  const roster = createTestRoster(['Ana']);
  queryClient.setQueryData(createQueryOptions('/teacher-schedule', {}).queryKey, { rosters: [roster] });
  onlineManager.setOnline(false);
  renderScreen(RosterScreen, { params: { id: roster.id } });
  expect(await screen.findByLabelText('Ana: Present')).toBeOnTheScreen();
});

test('offline, the roster of a closed class does not promise to sync marks', async () => {
  renderRoster({ ...createTestRoster(['Ana']), isClassClosed: true });
  await screen.findByText('Ana');
  act(() => onlineManager.setOnline(false));
  expect(screen.getByText(/^Offline\. Showing data/)).toBeOnTheScreen();
});

test('a refused batch is shown with its reason and marks', async () => {
  const roster = createTestRoster(['Ana']);
  installFakeApi({ [`PUT ${PATH}`]: createErrorResponse(409, 'class_closed') });
  await enqueueAttendance(getSession().user, roster, roster.students);
  await syncOutbox();
  renderRoster(roster);
  await screen.findByLabelText('Ana: Present');
  expect(screen.getByText(/This class is closed/)).toBeOnTheScreen();
  expect(screen.getByText('Present: Ana')).toBeOnTheScreen();
});

describe("a replaced teacher's roster", () => {
  const roster = createTestRoster(['Ana', 'Bruno'], { isTeacherReplaced: true });

  test('is read-only, and says why', async () => {
    renderRoster(roster);
    expect(await screen.findByLabelText('Ana: Absent')).toBeDisabled();
    expect(screen.getByText(/Another teacher has taken over/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/present and save/)).toBeNull();
  });

  test('sends an earlier draft without marking the rest present', async () => {
    await saveDraftMark(getSession().user, roster, roster.students[0], 'late');
    const { findSubmission } = renderRoster(roster);
    await screen.findByText('Ana');
    await pressAndSettle('Send the marks you had taken');
    await waitFor(() => expect(findSubmission()?.marks).toMatchObject([{ studentId: 'Ana', mark: 'late' }]));
  });
});

describe('the draft of a deleted lesson', () => {
  beforeEach(async () => {
    const roster = createTestRoster(['Ana']);
    await saveDraftMark(getSession().user, roster, roster.students[0], 'absent');
    installFakeApi({ [`GET ${PATH}`]: createErrorResponse(404, 'not_found') });
    renderScreen(RosterScreen, { params: { id: roster.id } });
  });

  test('lists its marks', async () => {
    expect(await screen.findByText(/Absent: Ana/)).toBeOnTheScreen();
  });

  test('can be discarded', async () => {
    await screen.findByLabelText('Discard');
    await pressAndSettle('Discard');
    expect(getOutbox('user-1').draftByLessonId).toEqual({});
  });
});
