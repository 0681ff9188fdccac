import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { renderComponent } from '@/test/renderScreen';
import { Sheet } from './Sheet';

const listHiddenFlags = () => screen.UNSAFE_getAllByType(Modal).map((modal) => modal.props['aria-hidden']);

async function pressBackButton() {
  await act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
}

test('the back button closes a sheet', async () => {
  const onClose = jest.fn();
  renderComponent(<Sheet title="Form" onClose={onClose} />);
  await pressBackButton();
  expect(onClose).toHaveBeenCalled();
});

test('the back button leaves a sheet open when confirmClose resolves to false', async () => {
  const onClose = jest.fn();
  renderComponent(<Sheet title="Form" onClose={onClose} confirmClose={async () => false} />);
  await pressBackButton();
  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet is hidden from screen readers while another is open above it', async () => {
  renderComponent(
    <Sheet title="Form">
      <Sheet title="Picker" />
    </Sheet>,
  );
  await act(async () => undefined);
  expect(listHiddenFlags()).toEqual([true, false]);
});

test('a sheet waits for an open keyboard to close', async () => {
  KeyboardController.isVisible.mockReturnValueOnce(true);
  renderComponent(<Sheet title="Picker" />);
  expect(screen.queryByText('Picker')).toBeNull();
  expect(await screen.findByText('Picker')).toBeOnTheScreen();
});
