import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, installFakeApi } from '@/test/fakeApi';
import { renderScreen } from '@/test/renderScreen';
import { settleRequests } from '@/test/settleRequests';
import { LeadsScreen } from './LeadsScreen';

const lead = {
  id: '1',
  name: 'Lucas Prado',
  stage: 'new',
  source: 'whatsapp',
  needsReply: true,
  lastActivityAt: '2027-03-10T15:00:00Z',
};

/** Returns the recorded requests. */
async function moveLeadToTrial(moveResponse: unknown) {
  const requests = installFakeApi({
    'GET /leads/counts': { stages: [{ stage: 'new', leadCount: 1 }], wonThisMonthPct: null },
    'GET /leads': ({ query }) => ({ items: query.stage === 'new' ? [lead] : [], nextCursor: null }),
    'PATCH /leads/1': moveResponse,
  });
  renderScreen(LeadsScreen);
  await settleRequests();
  fireEvent.press(await screen.findByRole('button', { name: 'Move Lucas Prado' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Trial' }));
  return requests;
}

test('Move to saves the chosen stage', async () => {
  const requests = await moveLeadToTrial(lead);
  await settleRequests();
  expect(requests).toContainEqual(
    expect.objectContaining({ route: 'PATCH /leads/1', body: { stage: 'trial' } }),
  );
});

test('a move shows before the server responds', async () => {
  let resolveMove;
  const response = new Promise((resolve) => (resolveMove = resolve));
  await moveLeadToTrial(() => response);
  expect(await screen.findByRole('tab', { name: 'Trial 1' })).toBeOnTheScreen();
  resolveMove({});
  await settleRequests();
});

test('a move is undone when the server fails to save it', async () => {
  let resolveMove;
  const response = new Promise((resolve) => (resolveMove = resolve));
  await moveLeadToTrial(() => response);
  await screen.findByRole('tab', { name: 'Trial 1' });
  resolveMove(createErrorResponse(500, 'internal_error'));
  await settleRequests();
  expect(screen.getByRole('tab', { name: 'New 1' })).toBeOnTheScreen();
});
