import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTintStyle, radii, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/formatting';
import type { SkaterProfile } from '@/domain/records/log';
import { useLog } from '@/hooks/session/useLog';
import { selectActivitiesOfSkater } from '@/lib/log/selectors';

import { SkaterAvatar } from './SkaterAvatar';

interface SkaterRowProps {
  skater: SkaterProfile;
  isSelected: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

export function SkaterRow({ skater, isSelected, onSelect, onEdit }: SkaterRowProps): ReactElement {
  const activityCount = useLog((log) => selectActivitiesOfSkater(log, skater.id).length);
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        role="radio"
        accessibilityLabel={skater.name}
        aria-checked={isSelected}
        onPress={onSelect}
        style={styles.choice}
      >
        <SkaterAvatar name={skater.name} size={40} isSelected={isSelected} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {skater.name}
          </AppText>
          <AppText variant="secondary" color={colors.textSecondary}>
            {formatCount(activityCount, 'session')}
          </AppText>
        </View>
        {isSelected && <Icon name="checkmark" color={colors.accent} />}
      </Touchable>
      <IconButton
        icon="pencil"
        variant="plain"
        color={colors.textSecondary}
        accessibilityLabel={`Edit ${skater.name}`}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: getTintStyle(colors.accent),
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
