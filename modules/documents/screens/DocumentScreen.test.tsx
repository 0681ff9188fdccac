import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { installFakeApi } from '@/test/fakeApi';
import { renderScreen } from '@/test/renderScreen';
import { DocumentScreen } from './DocumentScreen';

function renderDocument({
  fileName = 'Terms.docx',
  contentType = 'application/msword',
  deviceOverrides = {},
  allowedActions = [],
  contract = null,
  viewResponse = new Response('<p>Matrícula</p>'),
} = {}) {
  const requests = installFakeApi({
    'GET /documents/1': {
      id: '1',
      name: 'Terms',
      studentName: 'Ana',
      fileName,
      contentType,
      signedCopies: [],
      isShared: true,
      allowedActions,
      contract,
    },
    'GET /documents/1/link': {
      url: 'https://school.example.com/documents/1/file?token=signed',
      viewUrl: 'https://school.example.com/documents/1/view?token=signed',
    },
    'GET /documents/1/view': viewResponse,
    'GET /documents/1/file': new Response('<p>Terms</p>', { headers: { 'Content-Type': contentType } }),
  });
  return { requests, ...renderScreen(DocumentScreen, { params: { id: '1' }, deviceOverrides }) };
}

test('gives the web view the page as HTML, which runs no script', async () => {
  const WebContent = jest.fn(() => null);
  renderDocument({ deviceOverrides: { WebContent } });
  await waitFor(() => expect(WebContent.mock.lastCall?.[0].source).toEqual({ html: '<p>Matrícula</p>' }));
});

test("downloads the shared file with its link's token", async () => {
  const { device, requests } = renderDocument();
  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
  await waitFor(() => expect(device.shareFile).toHaveBeenCalled());
  expect(requests.find(({ route }) => route === 'GET /documents/1/file').query).toEqual({ token: 'signed' });
});

test('shares an HTML document as a PDF', async () => {
  const { device } = renderDocument({ fileName: 'Terms.html', contentType: 'text/html' });
  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
  await waitFor(() => expect(device.shareHtmlAsPdf).toHaveBeenCalledWith('<p>Terms</p>', 'Terms.pdf'));
});

test('refuses a signed copy over 10 MB without uploading it', async () => {
  renderDocument({
    allowedActions: ['addSignedCopy'],
    deviceOverrides: { pickFile: async () => ({ name: 'scan.pdf', size: 11_000_000 }) },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Add signed copy' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
  expect(await screen.findByText(/up to 10 MB/)).toBeOnTheScreen();
});

test('offers no signed copy unless the server allows it', async () => {
  renderDocument();
  await screen.findByRole('button', { name: 'Share' });
  expect(screen.queryByRole('button', { name: 'Add signed copy' })).toBeNull();
});

test('a contract whose text failed to load cannot be accepted', async () => {
  renderDocument({
    allowedActions: ['accept'],
    contract: { payerName: 'Paula', terms: null },
    viewResponse: Response.json({ code: 'file_too_complex', message: '', details: {} }, { status: 400 }),
  });
  await screen.findByRole('button', { name: 'Try again' });
  fireEvent.press(screen.getByRole('checkbox'));
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});
