import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useSegmentActions } from '@/hooks/activity/useSegmentActions';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { setRangeEdge, type RangeEdge } from '@/lib/playback/rangeEditing';
import { buildRangeChanges } from '@/lib/playback/segmentEdits';

import { CommentButton } from './CommentButton';

/** Fits the longest caption at the default text size. */
const MIN_TOOL_WIDTH = 52;

export type EditedField = 'times' | 'comment';

interface SegmentToolsProps {
  clip: Clip;
  segmentId: string;
  comment: string;
  onEdit: (field: EditedField) => void;
  onDelete: () => void;
}

export const SegmentTools = memo(function SegmentTools({
  clip,
  segmentId,
  comment,
  onEdit,
  onDelete,
}: SegmentToolsProps): ReactElement {
  const navigation = useRootNavigation();
  const { updateSegment } = useSegmentActions();

  function setEdgeToPlayhead(edge: RangeEdge): void {
    updateSegment(segmentId, (segment) =>
      buildRangeChanges(segment, setRangeEdge(segment, edge, clip.controller.getPositionMs(), clip.timing.durationMs)),
    );
  }

  return (
    <>
      <View style={styles.tools}>
        <Tool
          icon="log-in-outline"
          caption="Set start"
          label="Set start to playhead"
          onPress={() => setEdgeToPlayhead('startMs')}
        />
        <Tool
          icon="log-out-outline"
          caption="Set end"
          label="Set end to playhead"
          onPress={() => setEdgeToPlayhead('endMs')}
        />
        <Tool icon="create-outline" caption="Edit" label="Edit times and comment" onPress={() => onEdit('times')} />
        <Tool
          icon="speedometer-outline"
          caption="Analyze"
          label="Analyze in the player"
          onPress={() => navigation.navigate('ClipPlayer', { mediaId: clip.media.id, segmentId })}
        />
        <Tool icon="trash-outline" caption="Remove" label="Remove segment" color={colors.danger} onPress={onDelete} />
      </View>
      <CommentButton comment={comment} onPress={() => onEdit('comment')} style={styles.comment} />
    </>
  );
});

interface ToolProps {
  icon: IconName;
  caption: string;
  label: string;
  color?: string;
  onPress: () => void;
}

function Tool({ icon, caption, label, color = colors.textSecondary, onPress }: ToolProps): ReactElement {
  const flexBasis = MIN_TOOL_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()} style={[styles.tool, { flexBasis }]}>
      <Icon name={icon} color={color} />
      <AppText variant="secondaryStrong" color={color} style={styles.caption}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md, marginTop: spacing.xs },
  tool: {
    flexGrow: 1,
    minHeight: sizes.touchTarget + 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
  },
  caption: { fontSize: 11 },
  comment: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
});
