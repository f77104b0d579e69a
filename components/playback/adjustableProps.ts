import type { ViewProps } from 'react-native';

/** Returns the props with which a screen reader adjusts a dragged value. `onAdjust` receives 1 or -1. */
export function getAdjustableProps(label: string, valueText: string, onAdjust: (direction: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
