import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { colors, spacing } from '@/constants/theme';
import type { SkatingElement } from '@/domain/elements/element';
import type { Outcome } from '@/domain/records/log';
import { useSegmentActions } from '@/hooks/activity/useSegmentActions';
import { listOtherUnlabelledSegments, type SegmentSelection } from '@/hooks/activity/useSegmentSelection';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { useLog } from '@/hooks/session/useLog';
import { selectSegmentsOfMedia } from '@/lib/log/selectors';
import { buildLabelChanges } from '@/lib/playback/segmentEdits';
import { formatRange, getSegmentTitle } from '@/lib/playback/segmentText';

import { ElementChips } from './ElementChips';
import { OutcomeOptions } from './OutcomeOptions';
import { SegmentEditorSheet } from './SegmentEditorSheet';
import { SegmentTools, type EditedField } from './SegmentTools';

interface SegmentPanelProps {
  clip: Clip;
  skaterId: string;
  selection: SegmentSelection;
  onShowNextClip?: () => void;
}

/** Labels the selected segment, if there is one. Every tap saves. Give it `key={selection.selectedId}`. */
export function SegmentPanel({ clip, skaterId, selection, onShowNextClip }: SegmentPanelProps): ReactNode {
  const segmentId = selection.selectedId ?? '';
  const segment = useLog((log) => log.segments.get(segmentId));
  const unlabelledCount = useLog(
    (log) => listOtherUnlabelledSegments(selectSegmentsOfMedia(log, clip.media.id), segmentId).length,
  );
  const element = useElementResolver()(segment?.elementId);
  const { updateSegment } = useSegmentActions();
  const [editedField, setEditedField] = useState<EditedField | null>(null);

  const saveLabel = useCallback(
    (newElement: SkatingElement) => updateSegment(segmentId, (current) => buildLabelChanges(current, newElement)),
    [segmentId, updateSegment],
  );
  const saveOutcome = useCallback(
    (outcome: Outcome | null) => updateSegment(segmentId, () => ({ outcome })),
    [segmentId, updateSegment],
  );

  if (!segment) return null;
  // Segments that are added one by one may be followed by more in the same video.
  const isClipComplete = segment.source === 'auto' || segment.endMs - segment.startMs === clip.timing.durationMs;

  function getNextStep(): { label: string; accessibilityLabel?: string; onPress: () => void } {
    if (unlabelledCount > 0) {
      return { label: 'Next', accessibilityLabel: 'Next unlabelled segment', onPress: selection.reviewNextSegment };
    }
    if (isClipComplete && onShowNextClip) return { label: 'Next clip', onPress: onShowNextClip };
    return { label: 'Done', onPress: selection.reviewNextSegment };
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong" role="heading" numberOfLines={2}>
            {getSegmentTitle(segment, element)}
          </AppText>
          <AppText variant="secondary" color={colors.textMuted} isTabular>
            {formatRange(segment) + (unlabelledCount > 0 ? ` · ${unlabelledCount} more to label` : '')}
          </AppText>
        </View>
        <Button {...getNextStep()} variant="accent" shape="pill" />
      </View>
      <ElementChips
        skaterId={skaterId}
        pickerLabel="Element"
        selectedElementId={segment.elementId}
        detectedKind={segment.detectedKind}
        onSelect={saveLabel}
      />
      {element && <OutcomeOptions category={element.category} value={segment.outcome} onChange={saveOutcome} />}
      <SegmentTools
        clip={clip}
        segmentId={segmentId}
        comment={segment.comment}
        onEdit={setEditedField}
        onDelete={selection.deleteSelectedSegment}
      />
      {editedField && (
        <SegmentEditorSheet
          segment={segment}
          durationMs={clip.timing.durationMs}
          shouldFocusComment={editedField === 'comment'}
          onClose={() => setEditedField(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, overflow: 'hidden', paddingTop: spacing.md, paddingBottom: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
});
