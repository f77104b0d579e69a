import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CATEGORY_STYLES } from '@/constants/categoryStyles';
import { colors, getTintStyle, radii, spacing } from '@/constants/theme';
import { BUILT_IN_ELEMENTS } from '@/domain/elements/catalog';
import { createCombination, MAX_COMBINATION_PART_COUNT } from '@/domain/elements/combinations';
import type { SkatingElement } from '@/domain/elements/element';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { PickerPageActions } from './PickerPageActions';

const ROTATION_OPTIONS = [
  { value: 1, label: 'Single' },
  { value: 2, label: 'Double' },
  { value: 3, label: 'Triple' },
  { value: 4, label: 'Quad' },
];

const JUMPS = BUILT_IN_ELEMENTS.filter((element) => element.category === 'jump');
const UNLISTED_JUMPS = JUMPS.filter((jump) => !jump.listedJump);

interface CombinationBuilderProps {
  onSelect: (combination: SkatingElement) => void;
  onCancel: () => void;
}

export function CombinationBuilder({ onSelect, onCancel }: CombinationBuilderProps): ReactElement {
  const [parts, setParts] = useState<SkatingElement[]>([]);
  const [rotationCount, setRotationCount] = useState(1);
  const combination = parts.length > 0 ? createCombination(parts) : undefined;
  const isFull = parts.length === MAX_COMBINATION_PART_COUNT;
  const listedJumps = JUMPS.filter((jump) => jump.listedJump?.rotationCount === rotationCount);
  useAnnouncement(combination?.name);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <View style={styles.fill}>
            <AppText variant="title" color={CATEGORY_STYLES.jump.color} numberOfLines={2}>
              {combination?.code || combination?.name || 'First jump'}
            </AppText>
            <AppText variant="secondary" color={colors.textSecondary}>
              {parts.length < 2 ? 'Tap the jumps in the order they are skated.' : combination?.name}
            </AppText>
          </View>
          <IconButton
            icon="backspace"
            variant="plain"
            accessibilityLabel="Remove the last jump"
            isDisabled={parts.length === 0}
            onPress={() => setParts(parts.slice(0, -1))}
          />
        </View>
        <SegmentedControl
          accessibilityLabel="Rotations"
          options={ROTATION_OPTIONS}
          value={rotationCount}
          onChange={setRotationCount}
        />
        <View style={styles.keypad}>
          {listedJumps.map((jump) => (
            <Button
              key={jump.id}
              label={jump.code}
              accessibilityLabel={jump.name}
              variant="secondary"
              isDisabled={isFull}
              onPress={() => setParts([...parts, jump])}
              style={styles.key}
            />
          ))}
        </View>
        <ChipGroup layout="wrap">
          {UNLISTED_JUMPS.map((jump) => (
            <Chip key={jump.id} label={jump.name} isDisabled={isFull} onPress={() => setParts([...parts, jump])} />
          ))}
        </ChipGroup>
      </ScrollView>
      <PickerPageActions
        submitLabel="Use combination"
        isSubmitDisabled={parts.length < 2}
        onSubmit={() => combination && onSelect(combination)}
        onBack={onCancel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    ...getTintStyle(CATEGORY_STYLES.jump.color),
  },
  content: { gap: spacing.md },
  keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  key: { flexGrow: 1, flexBasis: '30%' },
});
