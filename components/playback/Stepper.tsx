import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { OverlayText } from './OverlayText';
import { RepeatButton } from './RepeatButton';

interface StepperProps {
  valueText: string;
  caption?: string;
  decrementLabel: string;
  incrementLabel: string;
  onStep: (direction: 1 | -1) => void;
}

export function Stepper({ valueText, caption, decrementLabel, incrementLabel, onStep }: StepperProps): ReactElement {
  const size = caption === undefined ? sizes.touchTarget : sizes.touchTargetOverVideo;
  return (
    <View style={styles.capsule}>
      <RepeatButton
        icon="remove"
        accessibilityLabel={decrementLabel}
        valueText={valueText}
        size={size}
        onStep={() => onStep(-1)}
      />
      <View style={styles.value}>
        <OverlayText variant="bodyStrong" isCentered>
          {valueText}
        </OverlayText>
        {caption !== undefined && (
          <OverlayText variant="secondary" color={colors.textMuted} isCentered isTabular={false}>
            {caption}
          </OverlayText>
        )}
      </View>
      <RepeatButton
        icon="add"
        accessibilityLabel={incrementLabel}
        valueText={valueText}
        size={size}
        onStep={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
