import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { RepeatButton } from './RepeatButton';

jest.useFakeTimers();

function holdButton(durationMs: number) {
  const onStep = jest.fn();
  render(<RepeatButton icon="add" accessibilityLabel="Next frame" size={48} onStep={onStep} />);
  fireEvent(screen.getByRole('button'), 'longPress');
  act(() => jest.advanceTimersByTime(durationMs));
  return onStep;
}

test('repeats the step while it is held', () => {
  expect(holdButton(500)).toHaveBeenCalledTimes(5);
});

test('stops repeating when it is released', () => {
  const onStep = holdButton(500);
  onStep.mockClear();

  fireEvent(screen.getByRole('button'), 'pressOut');
  act(() => jest.advanceTimersByTime(500));

  expect(onStep).not.toHaveBeenCalled();
});
