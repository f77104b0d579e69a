import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOutcomeStyle } from '@/components/elements/OutcomeChip';
import { OverlayText } from '@/components/playback/OverlayText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { formatDate } from '@/domain/calendarDates';
import { formatCount } from '@/domain/formatting';
import type { StudioClip } from '@/domain/studio/studioClip';
import { OUTCOME_LABELS } from '@/lib/playback/outcomes';
import { formatTime } from '@/lib/playback/timeText';
import { getPosterTimeMs } from '@/lib/studio/clipLibrary';

import { SkaterThumbnail } from './SkaterThumbnail';

export const TILE_GAP = spacing.sm;

interface ClipTileProps {
  clip: StudioClip;
  /** The clip's one-based position in the video, or null when it is not selected. */
  position: number | null;
  onPress: () => void;
}

export function ClipTile({ clip, position, onPress }: ClipTileProps): ReactElement {
  const outcome = clip.segment?.outcome;
  const outcomeStyle = outcome && getOutcomeStyle(outcome);
  const isUploaded = clip.media.uploadState === 'uploaded';
  const name = clip.element?.name ?? (clip.segment ? 'Unlabelled' : 'Full video');
  const durationMs = 1000 * Math.max(1, Math.round((clip.endMs - clip.startMs) / 1000));
  const spokenDuration = formatCount(durationMs / 1000, 'second');
  const details = [
    name,
    formatDate(clip.date),
    spokenDuration,
    outcome && OUTCOME_LABELS[outcome],
    !isUploaded && 'not backed up',
  ];

  return (
    <Touchable
      role="checkbox"
      aria-checked={position !== null}
      accessibilityLabel={details.filter(Boolean).join(', ')}
      accessibilityHint={position === null ? undefined : `Clip ${position} of your video`}
      onPress={onPress}
      style={styles.tile}
    >
      <SkaterThumbnail aspectRatio={0.8} media={clip.media} timeMs={getPosterTimeMs(clip)} style={styles.picture}>
        <LinearGradient
          colors={[colors.transparent, colors.overlayPanel, colors.background]}
          locations={[0, 0.35, 1]}
          style={styles.caption}
        >
          <View style={styles.nameRow}>
            {outcomeStyle && <Icon name={outcomeStyle.icon} size={14} color={outcomeStyle.color} />}
            <OverlayText style={styles.name}>{clip.element?.hasIsuCode ? clip.element.code : name}</OverlayText>
          </View>
          <OverlayText variant="secondary" color={colors.textSecondary} style={styles.details}>
            {formatDate(clip.date, 'MMM d')} · {formatTime(durationMs, 0)}
          </OverlayText>
        </LinearGradient>
        <View style={[styles.outline, position !== null && styles.selectedOutline]} />
        {!isUploaded && (
          <View style={[styles.badge, styles.uploadBadge]}>
            <Icon name="cloud-upload" size={14} color={colors.warning} />
          </View>
        )}
        <View style={[styles.badge, styles.positionBadge, position !== null && styles.selectedBadge]}>
          {position !== null && <OverlayText color={colors.textInverse}>{position}</OverlayText>}
        </View>
      </SkaterThumbnail>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: TILE_GAP / 2 },
  picture: { borderRadius: radii.row },
  caption: { position: 'absolute', left: 0, right: 0, bottom: 0, padding: spacing.sm, paddingTop: spacing.lg },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  details: { fontSize: 11, lineHeight: 15 },
  outline: { ...StyleSheet.absoluteFill, borderRadius: radii.row, borderWidth: 1, borderColor: colors.border },
  selectedOutline: { borderWidth: 3, borderColor: colors.accent },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.overlayPill,
  },
  uploadBadge: { left: spacing.sm },
  positionBadge: { right: spacing.sm, borderWidth: 2, borderColor: colors.text },
  selectedBadge: { borderColor: colors.accent, backgroundColor: colors.accent },
});
