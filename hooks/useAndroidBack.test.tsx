import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { useAndroidBack } from './useAndroidBack';

function pressBack(): void {
  DeviceEventEmitter.emit('hardwareBackPress');
}

test('calls onBack for the Back button, which only Android has', () => {
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(true, onBack));

  pressBack();

  expect(onBack).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('does not call onBack after it was disabled', () => {
  const onBack = jest.fn();
  const { rerender } = renderHook((isEnabled: boolean) => useAndroidBack(isEnabled, onBack), { initialProps: true });
  rerender(false);

  pressBack();

  expect(onBack).not.toHaveBeenCalled();
});
