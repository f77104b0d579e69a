import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 120;

interface RepeatButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  /** The value that a step changes, which a screen reader speaks. */
  valueText?: string;
  size: number;
  /** Called once for a tap, and repeatedly while the button is held. */
  onStep: () => void;
}

export function RepeatButton({ icon, accessibilityLabel, valueText, size, onStep }: RepeatButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isHeld) return;
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  function startHolding(): void {
    onStep();
    setIsHeld(true);
  }

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-valuetext={valueText}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => onStep()}
      onLongPress={startHolding}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, { minWidth: size, height: size }]}
    >
      <Icon name={icon} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
