import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';
import { installFakeApi } from '@/test/fakeApi';
import { renderScreen } from '@/test/renderScreen';
import { settleRequests } from '@/test/settleRequests';
import { useScoreEntry } from './useScoreEntry';

function ScoreInput() {
  const { editScore } = useScoreEntry('1');
  return <TextInput aria-label="Score" onChangeText={(text) => editScore('ana', { text })} />;
}

test('a typed score is saved when the app goes to the background', async () => {
  const requests = installFakeApi({ 'PUT /assessments/1/grades': {} });
  renderScreen(ScoreInput);
  fireEvent.changeText(screen.getByLabelText('Score'), '7,5');
  await settleRequests();

  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => handleAppStateChange('background'));
  await settleRequests();

  expect(requests).toMatchObject([{ body: { grades: [{ studentId: 'ana', score: 7.5 }] } }]);
});
