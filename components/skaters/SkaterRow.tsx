import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTintStyle, radii, spacing } from '@/constants/theme';
import { formatDate } from '@/domain/calendarDates';
import { formatCount } from '@/domain/formatting';
import type { Activity, SkaterProfile } from '@/domain/records/log';
import { useLog } from '@/hooks/session/useLog';
import { selectActivitiesOfSkater } from '@/lib/log/selectors';

import { SkaterAvatar } from './SkaterAvatar';

interface SkaterRowProps {
  skater: SkaterProfile;
  isSelected: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

function describeActivities(activities: readonly Activity[]): string {
  const [latestActivity] = activities;
  if (!latestActivity) return 'No sessions yet';
  return `${formatCount(activities.length, 'session')} · ${formatDate(latestActivity.date, 'MMM d')}`;
}

export function SkaterRow({ skater, isSelected, onSelect, onEdit }: SkaterRowProps): ReactElement {
  const summary = useLog((log) => describeActivities(selectActivitiesOfSkater(log, skater.id)));
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        role="radio"
        accessibilityLabel={skater.name}
        accessibilityHint={summary}
        aria-checked={isSelected}
        onPress={onSelect}
        style={styles.choice}
      >
        <View>
          <SkaterAvatar name={skater.name} size={40} isSelected={isSelected} />
          {isSelected && (
            <View style={styles.checkmark}>
              <Icon name="checkmark-circle" size={18} />
            </View>
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {skater.name}
          </AppText>
          <AppText variant="secondary" color={colors.textSecondary}>
            {summary}
          </AppText>
        </View>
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
  checkmark: { position: 'absolute', right: -4, bottom: -4, borderRadius: radii.pill, backgroundColor: colors.sheet },
  text: { flex: 1 },
});
