import { act, renderHook } from '@testing-library/react-native';
import { createStore, useStore } from 'zustand';

import { usePausableStore } from './usePausableStore';

function renderAfterChange(initialProps: { isPaused: boolean }) {
  const source = createStore(() => 'initial');
  const hook = renderHook(({ isPaused }) => useStore(usePausableStore(source, isPaused)), { initialProps });
  act(() => source.setState('changed'));
  return hook;
}

test('renders a change of the source', () => {
  expect(renderAfterChange({ isPaused: false }).result.current).toBe('changed');
});

test('does not render a change while paused', () => {
  expect(renderAfterChange({ isPaused: true }).result.current).toBe('initial');
});

test('renders a missed change when the pause ends', () => {
  const { result, rerender } = renderAfterChange({ isPaused: true });

  rerender({ isPaused: false });

  expect(result.current).toBe('changed');
});
