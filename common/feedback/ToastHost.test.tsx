import { fireEvent, render, screen } from '@testing-library/react-native';
import { ApiError } from '../api/ApiError';
import { getErrorMessage } from './getErrorMessage';
import { ToastHost } from './ToastHost';
import { showUndoToast } from './toastStore';

function pressUndo(undo) {
  showUndoToast('Task done', undo);
  render(<ToastHost />);
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
}

test('a successful undo is confirmed', async () => {
  pressUndo(async () => undefined);
  expect(await screen.findByText('Undone')).toBeOnTheScreen();
});

test('a failed undo shows its error', async () => {
  const error = new ApiError('timeout', '/tasks/1 exceeded 15000 ms');
  pressUndo(() => Promise.reject(error));
  expect(await screen.findByText(getErrorMessage(error))).toBeOnTheScreen();
});
