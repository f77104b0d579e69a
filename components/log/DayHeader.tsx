import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, spacing } from '@/constants/theme';
import { useLog } from '@/hooks/session/useLog';
import { formatMediaCount } from '@/lib/activities/activityText';
import { formatDayTitle } from '@/lib/activities/logItems';
import { selectMediaOfActivity } from '@/lib/log/selectors';

interface DayHeaderProps {
  date: string;
  today: string;
  activityIds: readonly string[];
}

export function DayHeader({ date, today, activityIds }: DayHeaderProps): ReactElement {
  const mediaCountText = useLog((log) => formatMediaCount(activityIds.flatMap((id) => selectMediaOfActivity(log, id))));
  return (
    <View style={styles.header}>
      <View style={[styles.bar, date === today && styles.todayBar]} />
      <AppText variant="heading" role="heading" style={styles.title}>
        {formatDayTitle(date, today)}
      </AppText>
      <AppText variant="secondary" color={colors.textMuted}>
        {mediaCountText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  bar: { width: 4, height: 18, borderRadius: radii.pill, backgroundColor: colors.accent },
  todayBar: { backgroundColor: colors.action },
  title: { flex: 1 },
});
