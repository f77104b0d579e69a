import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Four options fit a sheet on a 320 dp screen. With larger text they wrap. */
const MIN_OPTION_WIDTH = 62;

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const minWidth = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, { minWidth }]}
          >
            <View style={[styles.option, isSelected && styles.selected]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? colors.textInverse : colors.textSecondary}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.sheet, backgroundColor: colors.surface },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  option: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.pill },
  selected: { backgroundColor: colors.text },
});
