import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import type { Segment } from '@/domain/records/log';
import { useSegmentActions } from '@/hooks/activity/useSegmentActions';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { setRangeEdge, type RangeEdge } from '@/lib/playback/rangeEditing';
import { buildLabelChanges, buildRangeChanges } from '@/lib/playback/segmentEdits';
import { formatRange, getSegmentTitle } from '@/lib/playback/segmentText';

import { ElementChips } from './ElementChips';
import { OutcomeOptions } from './OutcomeOptions';
import { SegmentEditorSheet } from './SegmentEditorSheet';

interface SegmentPanelProps {
  clip: Clip;
  segment: Segment;
  skaterId: string;
  /** How many other segments of the video have no label. */
  unlabelledCount: number;
  /** Selects the next unlabelled segment, or none. */
  onAdvance: () => void;
  onDelete: () => void;
}

/** Labels the selected segment. Every tap saves. */
export function SegmentPanel({
  clip,
  segment,
  skaterId,
  unlabelledCount,
  onAdvance,
  onDelete,
}: SegmentPanelProps): ReactElement {
  const navigation = useRootNavigation();
  const { updateSegment } = useSegmentActions();
  const element = useElementResolver()(segment.elementId);
  const [isEditing, setIsEditing] = useState(false);
  const { durationMs } = clip.timing;

  function setEdgeToPlayhead(edge: RangeEdge): void {
    const range = setRangeEdge(segment, edge, clip.controller.getPositionMs(), durationMs);
    updateSegment(segment, buildRangeChanges(segment, range));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong" role="heading">
            {getSegmentTitle(segment, element)}
          </AppText>
          <AppText variant="secondary" color={colors.textMuted} isTabular>
            {formatRange(segment) + (unlabelledCount > 0 ? ` · ${unlabelledCount} more to label` : '')}
          </AppText>
        </View>
        <Button
          label={unlabelledCount > 0 ? 'Next' : 'Done'}
          accessibilityLabel={unlabelledCount > 0 ? 'Next unlabelled segment' : 'Done'}
          variant="accent"
          shape="pill"
          onPress={onAdvance}
        />
      </View>
      <ElementChips
        skaterId={skaterId}
        pickerLabel="Element"
        selectedElementId={segment.elementId}
        detectedKind={segment.detectedKind}
        onSelect={(newElement) => updateSegment(segment, buildLabelChanges(segment, newElement))}
      />
      {element && (
        <OutcomeOptions
          category={element.category}
          value={segment.outcome}
          onChange={(outcome) => updateSegment(segment, { outcome })}
        />
      )}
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
        <Tool icon="create-outline" caption="Edit" label="Edit times and comment" onPress={() => setIsEditing(true)} />
        <Tool
          icon="speedometer-outline"
          caption="Analyze"
          label="Analyze in the player"
          onPress={() => navigation.navigate('ClipPlayer', { mediaId: segment.mediaId, segmentId: segment.id })}
        />
        <Tool icon="trash-outline" caption="Remove" label="Remove segment" color={colors.danger} onPress={onDelete} />
      </View>
      {segment.comment !== '' && (
        <AppText color={colors.textSecondary} style={styles.comment}>
          {segment.comment}
        </AppText>
      )}
      {isEditing && (
        <SegmentEditorSheet segment={segment} durationMs={durationMs} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

interface ToolProps {
  icon: IconName;
  caption: string;
  label: string;
  color?: string;
  onPress: () => void;
}

function Tool({ icon, caption, label, color = colors.textSecondary, onPress }: ToolProps): ReactElement {
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()} style={styles.tool}>
      <Icon name={icon} color={color} />
      <AppText variant="secondaryStrong" color={color} isCentered maxFontSizeMultiplier={1.3} style={styles.caption}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, overflow: 'hidden', paddingTop: spacing.md, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
  comment: { marginBottom: spacing.sm },
  tools: { flexDirection: 'row', marginHorizontal: -spacing.md, marginTop: spacing.xs },
  tool: { flex: 1, minHeight: sizes.touchTarget + 4, alignItems: 'center', justifyContent: 'center', gap: 2 },
  caption: { fontSize: 11 },
});
