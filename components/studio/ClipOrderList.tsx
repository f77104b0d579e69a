import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListRow';
import { colors, radii, spacing } from '@/constants/theme';
import { formatDate } from '@/domain/calendarDates';
import type { StudioClip } from '@/domain/studio/studioClip';
import { formatSeconds } from '@/lib/playback/timeText';
import { getPosterTimeMs } from '@/lib/studio/clipLibrary';
import { moveItem } from '@/lib/studio/studioDraft';

import { SkaterThumbnail } from './SkaterThumbnail';

const MIN_TEXT_WIDTH = 74;

interface ClipOrderListProps {
  clips: readonly StudioClip[];
  onChange: (clips: readonly StudioClip[]) => void;
}

export function ClipOrderList({ clips, onChange }: ClipOrderListProps): ReactElement {
  // With large text, the buttons wrap to a line of their own.
  const minTextWidth = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;

  function moveClip(fromIndex: number, toIndex: number): void {
    onChange(moveItem(clips, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(`Now clip ${toIndex + 1} of ${clips.length}`);
  }

  return (
    <ListGroup>
      {clips.map((clip, index) => (
        <View key={clip.id} style={styles.row}>
          <SkaterThumbnail aspectRatio={0.85} media={clip.media} timeMs={getPosterTimeMs(clip)} style={styles.picture}>
            <View style={styles.position}>
              <OverlayText color={colors.textInverse}>{index + 1}</OverlayText>
            </View>
          </SkaterThumbnail>
          <View style={[styles.text, { minWidth: minTextWidth }]}>
            <AppText variant="secondaryStrong">{clip.name}</AppText>
            <AppText variant="secondary" color={colors.textMuted}>
              {formatDate(clip.date, 'MMM d')} · {formatSeconds(clip.endMs - clip.startMs, 0).replace(' ', '\u00A0')}
            </AppText>
          </View>
          <View style={styles.actions}>
            <IconButton
              icon="arrow-up"
              variant="plain"
              accessibilityLabel={`Move clip ${index + 1} earlier`}
              isDisabled={index === 0}
              onPress={() => moveClip(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              variant="plain"
              accessibilityLabel={`Move clip ${index + 1} later`}
              isDisabled={index === clips.length - 1}
              onPress={() => moveClip(index, index + 1)}
            />
            <IconButton
              icon="close"
              variant="plain"
              color={colors.textSecondary}
              accessibilityLabel={`Remove clip ${index + 1}`}
              onPress={() => onChange(clips.filter((candidate) => candidate !== clip))}
            />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: spacing.sm, paddingLeft: 10 },
  picture: { width: 48, borderRadius: radii.thumbnail },
  position: {
    position: 'absolute',
    left: 0,
    top: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingVertical: 1,
    borderBottomRightRadius: radii.thumbnail,
    backgroundColor: colors.accent,
  },
  text: { flex: 1, gap: 2, marginLeft: 10 },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});
