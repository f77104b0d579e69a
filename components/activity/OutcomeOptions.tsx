import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getOutcomeStyle } from '@/components/elements/OutcomeChip';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTintStyle, radii, sizes, spacing } from '@/constants/theme';
import type { ElementCategory, Outcome } from '@/domain/records/log';
import { listOutcomes, OUTCOME_LABELS } from '@/lib/playback/outcomes';

const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

interface OutcomeOptionsProps {
  category: ElementCategory;
  value: Outcome | null;
  /** Receives null when the selected outcome is tapped again. */
  onChange: (outcome: Outcome | null) => void;
}

export const OutcomeOptions = memo(function OutcomeOptions({
  category,
  value,
  onChange,
}: OutcomeOptionsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%';
  return (
    <View style={styles.grid}>
      {listOutcomes(category).map((outcome) => {
        const { color, icon } = getOutcomeStyle(outcome);
        const isSelected = outcome === value;
        return (
          <Touchable
            key={outcome}
            accessibilityLabel={OUTCOME_LABELS[outcome]}
            aria-selected={isSelected}
            onPress={() => onChange(isSelected ? null : outcome)}
            style={[styles.option, { flexBasis }, isSelected && getTintStyle(color)]}
          >
            {isSelected && <Icon name={icon} size={14} color={color} />}
            <AppText variant="secondaryStrong" color={isSelected ? color : colors.text} isCentered style={styles.label}>
              {OUTCOME_LABELS[outcome]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.surfaceRaised,
  },
  label: { flexShrink: 1 },
});
