import { fireEvent, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { installFakeApi } from '@/test/fakeApi';
import { renderScreen } from '@/test/renderScreen';
import { startTestSession } from '@/test/testSession';
import { ReportsScreen } from './ReportsScreen';

const attendanceStubs = {
  'GET /reports/attendance': {
    attendedCount: 10,
    heldCount: 12,
    attendancePct: 83.3,
    months: [{ month: '2027-02-01', attendedCount: 8, heldCount: 10, attendancePct: 80 }],
    groupedBy: 'class',
    groups: [],
  },
  'GET /reports/attendance/students': { items: [], nextCursor: null },
};

function renderAttendanceReport(routeStubs = {}) {
  installFakeApi({ ...attendanceStubs, ...routeStubs });
  return renderScreen(ReportsScreen, { params: { report: 'attendance' } });
}

async function exportPdf() {
  fireEvent.press(await screen.findByRole('button', { name: 'Export' }));
  fireEvent.press(await screen.findByText('PDF'));
}

test("touching a bar shows that month's figure", async () => {
  renderAttendanceReport();
  fireEvent.press(await screen.findByRole('checkbox', { name: /February 2027/ }));
  expect(screen.getByText('80.0%')).toBeOnTheScreen();
});

test('a teacher is offered only attendance and grades', async () => {
  startTestSession({ role: 'teacher' });
  installFakeApi(attendanceStubs);
  renderScreen(ReportsScreen, { params: { report: 'finance' } });
  await screen.findByText('83.3%');
  expect(screen.getAllByRole('tab')).toHaveLength(2);
});

test('an empty report offers all dates', async () => {
  renderAttendanceReport({ 'GET /reports/attendance': { heldCount: 0, months: [], groups: [] } });
  expect(await screen.findByRole('button', { name: 'Show all dates' })).toBeOnTheScreen();
});

test('an export opens the share sheet with the file', async () => {
  const response = new Response('%PDF', { headers: { 'Content-Type': 'application/pdf' } });
  const { device } = renderAttendanceReport({ 'GET /reports/attendance/pdf': response });
  await exportPdf();
  await waitFor(() =>
    expect(device.shareFile).toHaveBeenCalledWith(expect.objectContaining({ mimeType: 'application/pdf' })),
  );
});

test('an export shows progress until the server answers', async () => {
  let sendResponse;
  const promise = new Promise((resolve) => (sendResponse = resolve));
  renderAttendanceReport({ 'GET /reports/attendance/pdf': () => promise });
  await exportPdf();
  expect(await screen.findByText(/Preparing your file/)).toBeOnTheScreen();
  sendResponse(new Response('%PDF'));
  await waitForElementToBeRemoved(() => screen.queryByText(/Preparing your file/));
});
