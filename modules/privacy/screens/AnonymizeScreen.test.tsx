import { fireEvent, screen } from '@testing-library/react-native';
import { installFakeApi } from '@/test/fakeApi';
import { renderScreen } from '@/test/renderScreen';
import { settleRequests } from '@/test/settleRequests';
import { startTestSession } from '@/test/testSession';
import { AnonymizePersonScreen } from './AnonymizeScreen';

jest.mock('@/common/feedback/toastStore');

function createMention(id: string, prefix: string) {
  const segments = [
    { text: prefix, isName: false },
    { text: 'Maria Silva', isName: true },
  ];
  return { id, source: 'person', ownerName: 'Ana Ribeiro', recordCount: 1, segments };
}

async function selectNote() {
  startTestSession();
  const mentions = [createMention('address', 'Rua '), createMention('note', 'Cousin of ')];
  const requests = installFakeApi({
    'GET /people/maria/anonymization-preview': {
      fullName: 'Maria Silva',
      pseudonym: 'Anonymous 1',
      guardianNames: [],
      mentions,
    },
    'POST /people/maria/anonymize': {},
  });
  const { device } = renderScreen(AnonymizePersonScreen, { params: { id: 'maria' } });
  fireEvent.press(await screen.findByText('Cousin of Maria Silva'));
  return { requests, device };
}

async function submitAnonymization() {
  fireEvent.press(screen.getByLabelText('Erase personal data'));
  await settleRequests();
}

test('a selected mention shows the pseudonym', async () => {
  await selectNote();
  expect(screen.getByText('Cousin of Anonymous 1')).toBeOnTheScreen();
});

test('only the selected mentions are sent', async () => {
  const { requests } = await selectNote();
  await submitAnonymization();
  expect(requests.find(({ route }) => route.startsWith('POST')).body).toEqual({ mentionIds: ['note'] });
});

test('the confirmation counts the mentions that stay', async () => {
  const { device } = await selectNote();
  await submitAnonymization();
  expect(device.confirm.mock.calls[0][0].message).toContain('The name stays in 1 text');
});
