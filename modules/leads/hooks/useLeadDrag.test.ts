import { act, renderHook } from '@testing-library/react-native';
import { useLeadDrag } from './useLeadDrag';

const lead = { id: '1', stage: 'new' };
const cardFrame = { x: 30, y: 300, width: 260, height: 90 };
const trialTile = { measureInWindow: (callback) => callback(260, 100, 110, 44) };

/** Presses the card at (100, 320) on the screen, then ends the gesture at `point`. */
async function dragCardTo(point: { x: number; y: number }, isReleased = true) {
  const onDrop = jest.fn();
  const drag = renderHook(() => useLeadDrag(onDrop)).result.current;
  drag.createTargetRef('trial')(trialTile);
  const { onStart, onEnd } = drag.createCardGesture(lead, async () => cardFrame).handlers;
  await act(async () => onStart({ x: 70, y: 20 }));
  await act(async () => onEnd({ translationX: point.x - 100, translationY: point.y - 320 }, isReleased));
  return onDrop;
}

test('a release over a target drops the lead on its stage', async () => {
  expect(await dragCardTo({ x: 261, y: 143 })).toHaveBeenCalledWith(lead, 'trial');
});

test('a release outside every target drops nothing', async () => {
  expect(await dragCardTo({ x: 259, y: 143 })).not.toHaveBeenCalled();
});

test('a gesture that the system cancels drops nothing', async () => {
  expect(await dragCardTo({ x: 261, y: 143 }, false)).not.toHaveBeenCalled();
});
