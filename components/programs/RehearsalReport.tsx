import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AutoSegmentPanel } from '@/components/segmentation/AutoSegmentPanel';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/formatting';
import type { Media } from '@/domain/records/log';
import { useLog } from '@/hooks/session/useLog';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { selectSegmentsOfMedia } from '@/lib/log/selectors';
import { isSegmentMissing, summarizeReport, type ReportRow } from '@/lib/programs/rehearsalReport';

import { CopyLabelsOffer, CreateSegmentsOffer } from './ReportActions';
import { ReportLine } from './ReportLine';

interface RehearsalReportProps {
  video: Media;
  rows: readonly ReportRow[];
  selectedRow: ReportRow | undefined;
  /** Stands beside the summary. */
  headerAction: ReactNode;
  /** Receives null when the selected row is tapped again. */
  onSelectRow: (rowId: string | null) => void;
}

/** How each element of the program went in `video`, and the ways to give `video` its segments. */
export function RehearsalReport({
  video,
  rows,
  selectedRow,
  headerAction,
  onSelectRow,
}: RehearsalReportProps): ReactElement {
  const navigation = useRootNavigation();
  const hasSegments = useLog((log) => selectSegmentsOfMedia(log, video.id).length > 0);

  function renderRow(row: ReportRow): ReactElement {
    const isSelected = row === selectedRow;
    return (
      <View key={row.id}>
        <ReportLine
          row={row}
          hasSegments={hasSegments}
          isSelected={isSelected}
          onPress={() => onSelectRow(isSelected ? null : row.id)}
        />
        {isSelected && hasSegments && isSegmentMissing(row) && (
          <View style={styles.rowAction}>
            <CreateSegmentsOffer video={video} rows={[row]} formatLabel={() => 'Mark as skated'} />
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <AppText variant="label" color={colors.textMuted} role="heading" style={styles.summary}>
          {hasSegments ? summarizeReport(rows) : 'Elements'}
        </AppText>
        {headerAction}
      </View>
      {!rows.some((row) => row.item) && (
        <Notice message="Label the program’s elements to see how each one went here." />
      )}
      <CopyLabelsOffer rows={rows} />
      {rows.length > 0 && <ListGroup>{rows.map(renderRow)}</ListGroup>}

      <SectionHeader title={hasSegments ? 'Segments' : 'This video has no segments'} />
      {!hasSegments && (
        <AppText variant="secondary" color={colors.textSecondary}>
          Auto-segment shows which jumps and spins came early or late. Or create segments at the program’s times.
        </AppText>
      )}
      <AutoSegmentPanel mediaId={video.id} />
      {!hasSegments && (
        <CreateSegmentsOffer
          video={video}
          rows={rows}
          formatLabel={(segmentCount) => `Create ${formatCount(segmentCount, 'segment')}`}
        />
      )}
      <Button
        label="Edit this video’s segments"
        icon="cut-outline"
        variant="secondary"
        shape="pill"
        onPress={() => navigation.navigate('ActivityDetails', { activityId: video.activityId, mediaId: video.id })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  summary: { flexGrow: 1, flexBasis: 110 },
  rowAction: { gap: spacing.sm, padding: spacing.sm },
});
