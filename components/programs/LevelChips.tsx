import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { colors, spacing } from '@/constants/theme';
import { ELEMENT_LEVELS, type ElementLevel } from '@/domain/records/programs';

interface LevelChipsProps {
  selectedLevel: ElementLevel | null;
  /** Receives null when the selected level is tapped again. */
  onChange: (level: ElementLevel | null) => void;
}

export function LevelChips({ selectedLevel, onChange }: LevelChipsProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="label" color={colors.textMuted} aria-hidden>
        Level
      </AppText>
      <View style={styles.chips}>
        {ELEMENT_LEVELS.map((level) => (
          <Chip
            key={level}
            label={level}
            accessibilityLabel={level === 'B' ? 'Base level' : `Level ${level}`}
            isSelected={level === selectedLevel}
            onPress={() => onChange(level === selectedLevel ? null : level)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  chips: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
});
