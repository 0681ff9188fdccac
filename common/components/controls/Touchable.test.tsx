import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['the same point after 300 ms is ignored', 100, 105, 300, 0],
  ['the same point after 700 ms acts', 300, 305, 700, 1],
  ['another row after 300 ms acts', 500, 560, 300, 1],
])(
  'after a press with ignoresDoubleTap, a tap on %s',
  (_label, firstY, secondY, delayMs, expectedCallCount) => {
    const onNextPress = jest.fn();
    render(
      <>
        <Touchable aria-label="First" ignoresDoubleTap onPress={jest.fn()} />
        <Touchable aria-label="Next" onPress={onNextPress} />
      </>,
    );
    fireEvent.press(screen.getByLabelText('First'), { nativeEvent: { pageX: 40, pageY: firstY } });
    jest.advanceTimersByTime(delayMs);
    fireEvent.press(screen.getByLabelText('Next'), { nativeEvent: { pageX: 40, pageY: secondY } });
    expect(onNextPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);
