import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, installFakeApi } from '@/test/fakeApi';
import { renderScreen } from '@/test/renderScreen';
import { InviteScreen } from './InviteScreen';

const guardian = { id: '2', fullName: 'Paula Carvalho', email: 'paula@example.com' };
const invitedUser = {
  displayName: guardian.fullName,
  email: guardian.email,
  unitName: 'Pinheiros',
  language: 'pt-BR',
  invitationUrl: 'https://school.example/auth/password?token=abc',
  isEmailQueued: false,
};
const params = { role: 'guardian', guardianId: guardian.id };

async function sendInvitation(response) {
  const requests = installFakeApi({ 'GET /guardians/2': guardian, 'POST /users': response });
  const { device } = renderScreen(InviteScreen, { params });
  fireEvent.press(await screen.findByRole('button', { name: 'Send invitation' }));
  return { device, requests };
}

test("a guardian's invitation goes to the guardian's email", async () => {
  const { requests } = await sendInvitation(invitedUser);
  await screen.findByRole('button', { name: 'Share the link' });
  expect(requests.find(({ route }) => route === 'POST /users').body).toMatchObject({
    ...params,
    email: guardian.email,
  });
});

test('without mail configuration the screen asks to share the link', async () => {
  await sendInvitation(invitedUser);
  expect(await screen.findByText('Now share the link')).toBeOnTheScreen();
});

test("the shared text holds the link, in the invited user's language", async () => {
  const { device } = await sendInvitation(invitedUser);
  fireEvent.press(await screen.findByRole('button', { name: 'Share the link' }));
  expect(device.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Pinheiros convidou você.*\?token=abc$/),
  );
});

test('a refused mail is reported in place of the confirmation', async () => {
  installFakeApi({
    'GET /guardians/2': guardian,
    'POST /users': { ...invitedUser, id: '3', isEmailQueued: true },
    'GET /users/3': { hasInvitationMailFailed: true },
  });
  renderScreen(InviteScreen, { params });
  fireEvent.press(await screen.findByRole('button', { name: 'Send invitation' }));
  expect(await screen.findByText('The email couldn’t be sent')).toBeOnTheScreen();
});

test('a taken email is explained in the form', async () => {
  await sendInvitation(createErrorResponse(409, 'email_taken'));
  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});
