import { act, fireEvent, screen } from '@testing-library/react-native';
import { installFakeApi } from '@/test/fakeApi';
import { renderComponent, renderScreen } from '@/test/renderScreen';
import { startTestSession } from '@/test/testSession';
import { TEXTBOOK_TIMEOUT_MS, TextbookViewer } from '../components/TextbookViewer';
import { TextbookScreen } from './TextbookScreen';

const TEXTBOOK_URL = 'https://example.com/b1';
const FAILURE_TITLE = 'The textbook didn’t open';

function renderTextbookScreen(textbookUrl: string | null) {
  startTestSession({ role: 'student', personId: 'ana' });
  installFakeApi({
    'GET /portal': { students: [{ id: 'ana', fullName: 'Ana Ribeiro' }] },
    'GET /students/ana/materials': {
      items: [{ id: '1', title: 'Horizons B1', textbookUrl }],
      nextCursor: null,
    },
  });
  const WebContent = jest.fn(() => null);
  renderScreen(TextbookScreen, { deviceOverrides: { WebContent } });
  return WebContent;
}

/** Returns the props of the web view. */
function renderViewer() {
  const WebContent = jest.fn(() => null);
  renderComponent(<TextbookViewer title="Horizons B1" url={TEXTBOOK_URL} />, { WebContent });
  return WebContent.mock.lastCall[0];
}

afterEach(() => jest.useRealTimers());

test('gives the web view only the textbook URL', async () => {
  const WebContent = renderTextbookScreen(TEXTBOOK_URL);
  await screen.findByRole('button', { name: 'Reload the textbook' });
  expect(WebContent.mock.lastCall[0].source).toEqual({ uri: TEXTBOOK_URL });
});

test.each([null, 'http://example.com/b1'])(
  'shows the empty state for textbookUrl %s',
  async (textbookUrl) => {
    renderTextbookScreen(textbookUrl);
    expect(await screen.findByText('No online textbook')).toBeOnTheScreen();
  },
);

test('hides the loading indicator once the page has loaded', () => {
  act(renderViewer().onLoad);
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test('keeps the failure when an error page finishes loading', () => {
  const { onError, onLoad } = renderViewer();
  act(onError);
  act(onLoad);
  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

test('shows the failure after the timeout', () => {
  jest.useFakeTimers();
  renderViewer();
  act(() => jest.advanceTimersByTime(TEXTBOOK_TIMEOUT_MS));
  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

test('offers the browser after a failure', () => {
  const WebContent = jest.fn(() => null);
  const { device } = renderComponent(<TextbookViewer title="Horizons B1" url={TEXTBOOK_URL} />, {
    WebContent,
  });
  act(WebContent.mock.lastCall[0].onError);
  fireEvent.press(screen.getByRole('button', { name: 'Open in browser' }));
  expect(device.openUrl).toHaveBeenCalledWith(TEXTBOOK_URL);
});

test('loads again when the user retries', () => {
  act(renderViewer().onError);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
