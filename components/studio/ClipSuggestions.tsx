import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTintStyle, radii, spacing } from '@/constants/theme';
import type { SkatingElement } from '@/domain/elements/element';
import { formatCount } from '@/domain/formatting';
import type { StudioClip } from '@/domain/studio/studioClip';
import { suggestBestAttempts, suggestProgression } from '@/lib/studio/suggestions';

interface ClipSuggestionsProps {
  clips: readonly StudioClip[];
  /** The element whose progression is offered. */
  element: SkatingElement | undefined;
  selectedClips: readonly StudioClip[];
  onSelect: (clips: readonly StudioClip[]) => void;
}

export function ClipSuggestions({
  clips,
  element,
  selectedClips,
  onSelect,
}: ClipSuggestionsProps): ReactElement | null {
  const suggestions = useMemo(() => {
    const bestClips = suggestBestAttempts(clips);
    const progression = element ? suggestProgression(clips, element.id) : [];
    return [
      {
        icon: 'sparkles' as const,
        title: 'Best attempts',
        subtitle: formatCount(bestClips.length, 'clip'),
        clips: bestClips,
      },
      { icon: 'trending-up' as const, title: 'First to latest', subtitle: element?.name, clips: progression },
    ].filter((suggestion) => suggestion.clips.length > 0);
  }, [clips, element]);
  if (suggestions.length === 0) return null;

  const joinIds = (list: readonly StudioClip[]): string => list.map((clip) => clip.id).join();
  return (
    <View style={styles.row}>
      {suggestions.map((suggestion) => {
        const isSelected = joinIds(suggestion.clips) === joinIds(selectedClips);
        return (
          <Touchable
            key={suggestion.title}
            accessibilityLabel={`${suggestion.title}: ${suggestion.subtitle}`}
            aria-selected={isSelected}
            onPress={() => onSelect(suggestion.clips)}
            style={[styles.card, isSelected && styles.selected]}
          >
            <View style={styles.titleRow}>
              <Icon name={suggestion.icon} size={16} color={colors.accent} />
              <AppText variant="secondaryStrong" style={styles.title}>
                {suggestion.title}
              </AppText>
            </View>
            <AppText variant="secondary" color={colors.textSecondary} numberOfLines={1}>
              {suggestion.subtitle}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: {
    flex: 1,
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: getTintStyle(colors.accent),
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
});
