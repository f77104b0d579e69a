import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayButton } from '@/components/playback/OverlayButton';
import { radii, spacing } from '@/constants/theme';
import type { Segment } from '@/domain/records/log';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { showToast } from '@/hooks/useToast';

const NO_PATH_MESSAGE = 'The skater wasn’t tracked in this video. Auto-segment finds them, and then you can follow.';
const NO_SEGMENT_MESSAGE = 'Comparing needs a segment. Mark the take-off under Air time to add one here.';

interface PlayerToolsProps {
  clip: Clip;
  segment: Segment | undefined;
  isFollowingSkater: boolean;
  onToggleFollow: () => void;
  onMeasure: () => void;
}

/** A tool that does not apply stays enabled, and says what it needs. */
export function PlayerTools({
  clip: { media, controller },
  segment,
  isFollowingSkater,
  onToggleFollow,
  onMeasure,
}: PlayerToolsProps): ReactElement {
  const navigation = useRootNavigation();

  function toggleFollow(): void {
    if (media.trackingPathRevision === null) showToast({ message: NO_PATH_MESSAGE, isError: true });
    else onToggleFollow();
  }

  function openSequencePicture(): void {
    const positionMs = controller.getPositionMs();
    navigation.push('SequencePicture', { mediaId: media.id, segmentId: segment?.id, positionMs });
  }

  function openComparison(): void {
    if (segment) navigation.push('Comparison', { firstSegmentId: segment.id });
    else showToast({ message: NO_SEGMENT_MESSAGE, isError: true });
  }

  return (
    <View style={styles.row}>
      <OverlayButton
        icon="locate"
        caption="Follow"
        accessibilityLabel="Follow skater"
        isSelected={isFollowingSkater}
        onPress={toggleFollow}
        style={styles.tool}
      />
      <OverlayButton
        icon="stopwatch"
        caption="Air time"
        accessibilityLabel="Air time"
        onPress={onMeasure}
        style={styles.tool}
      />
      <OverlayButton
        icon="grid"
        caption="Sequence"
        accessibilityLabel="Sequence picture"
        onPress={openSequencePicture}
        style={styles.tool}
      />
      <OverlayButton
        icon="git-compare"
        caption="Compare"
        accessibilityLabel="Compare"
        onPress={openComparison}
        style={styles.tool}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  tool: { flex: 1, borderRadius: radii.button },
});
