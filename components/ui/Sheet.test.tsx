import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { showToast } from '@/hooks/useToast';

import { Sheet } from './Sheet';
import { ToastHost } from './Toast';

function buildSheet(props = {}) {
  return (
    <>
      <Sheet isVisible title="Notes" onClose={() => undefined} {...props}>
        <Text>Content</Text>
      </Sheet>
      <ToastHost />
    </>
  );
}

function swipeDown(translationY) {
  act(() => fireGestureHandler(getByGestureTestId('sheet-swipe'), [{}, { state: State.END, translationY }]));
}

function queryTextInSheet(text) {
  return within(screen.UNSAFE_getByType(Modal)).queryByText(text);
}

describe('closing', () => {
  test.each([
    [120, 1],
    [20, 0],
  ])('a downward swipe of %d dp calls onClose %d times', (distance, expectedCallCount) => {
    const onClose = jest.fn();
    render(buildSheet({ onClose }));

    swipeDown(distance);

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('asks instead of closing when there are changes', () => {
    const onClose = jest.fn();
    render(buildSheet({ onClose, hasChanges: true }));

    swipeDown(120);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('closes after Discard', () => {
    const onClose = jest.fn();
    render(buildSheet({ onClose, hasChanges: true }));

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('toasts', () => {
  beforeEach(() => {
    render(buildSheet({ isVisible: false }));
  });

  test('a toast requested while the sheet is open appears above it', () => {
    screen.rerender(buildSheet());

    act(() => showToast({ message: 'Not saved' }));

    expect(queryTextInSheet('Not saved')).toBeOnTheScreen();
  });

  test('that toast stays after the sheet closes', () => {
    screen.rerender(buildSheet());
    act(() => showToast({ message: 'Saved' }));

    screen.rerender(buildSheet({ isVisible: false }));

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('an earlier toast does not cover a sheet that opens', () => {
    act(() => showToast({ message: 'Imported' }));

    screen.rerender(buildSheet());

    expect(queryTextInSheet('Imported')).toBeNull();
  });
});
