import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ComparisonPlayer } from '@/components/playback/ComparisonPlayer';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useBottomInset } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { colors, spacing } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import type { Program, Rehearsal } from '@/domain/records/programs';
import { useLog } from '@/hooks/session/useLog';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { selectItemsOfProgram, selectSegmentsOfMedia } from '@/lib/log/selectors';
import { computePartnerOffsetMs, listComparisonPartners } from '@/lib/programs/comparisonPartners';
import { createConstantMapping, mapRange, type MusicMapping } from '@/lib/programs/musicMapping';
import { getItemRange } from '@/lib/programs/programItems';
import { createRehearsalReport, summarizeReport } from '@/lib/programs/rehearsalReport';

import { CopyLabelsOffer, CreateSegmentsOffer } from './ReportActions';
import { ReportLine } from './ReportLine';
import { SoundChip, type AudioSide } from './SoundChip';

const PLAYER_HEIGHT_FRACTION = 0.42;

interface RehearsalReviewProps {
  program: Program;
  rehearsal: Rehearsal;
  video: Media;
  mapping: MusicMapping;
  statusNotice: ReactNode;
}

/** An aligned rehearsal: both videos stay on top while the list of elements scrolls under them. */
export function RehearsalReview({
  program,
  rehearsal,
  video,
  mapping,
  statusNotice,
}: RehearsalReviewProps): ReactElement {
  const navigation = useRootNavigation();
  const items = useLog((log) => selectItemsOfProgram(log, program.id));
  const segments = useLog((log) => selectSegmentsOfMedia(log, video.id));
  const media = useLog((log) => log.media);
  const rehearsals = useLog((log) => log.rehearsals);
  const height = useWindowDimensions().height * PLAYER_HEIGHT_FRACTION;
  const paddingBottom = useBottomInset() + spacing.xl;
  const [selectedRowId, setSelectedRowId] = useState<string | null>(null);
  const [partnerMediaId, setPartnerMediaId] = useState<string | null>(null);
  const [audioSide, setAudioSide] = useState<AudioSide>('first');

  const rehearsalDurationMs = video.durationMs ?? 0;
  const referenceDurationMs =
    media.get(program.referenceMediaId)?.durationMs ?? Math.max(0, ...items.map((item) => item.musicEndMs));
  const rows = createRehearsalReport({ items, segments, mapping, rehearsalDurationMs, referenceDurationMs });
  const selectedRow = rows.find((row) => row.id === selectedRowId);
  const partners = listComparisonPartners({ media, rehearsals }, program, rehearsal);
  const partner = partners.find((candidate) => candidate.media.id === partnerMediaId) ?? partners[0];

  function renderPlayer(): ReactNode {
    if (!partner) return null;
    const range = selectedRow?.range ?? { startMs: 0, endMs: rehearsalDurationMs };
    const offsetMs = computePartnerOffsetMs(mapping, partner.mapping, range);
    const partnerRange = selectedRow?.item
      ? mapRange(partner.mapping, getItemRange(selectedRow.item))
      : mapRange(createConstantMapping(-offsetMs), range);
    return (
      <ComparisonPlayer
        first={{ media: partner.media, range: partnerRange, label: partner.label }}
        second={{ media: video, range, label: 'Rehearsal' }}
        offsetMs={offsetMs}
        audioSide={audioSide}
        style={[styles.player, { height }]}
      />
    );
  }

  return (
    <>
      {renderPlayer()}
      <ScrollView style={styles.list} contentContainerStyle={[styles.content, { paddingBottom }]}>
        {partner ? (
          <ChipGroup>
            {partners.map((candidate) => (
              <Chip
                key={candidate.media.id}
                label={candidate.label}
                accessibilityLabel={`Compare with ${candidate.label}`}
                icon="git-compare"
                isSelected={candidate === partner}
                onPress={() => setPartnerMediaId(candidate.media.id)}
              />
            ))}
            <SoundChip audioSide={audioSide} firstLabel={partner.label} onChange={setAudioSide} />
          </ChipGroup>
        ) : (
          <Notice tone="neutral" message="The reference video was deleted. Add a second rehearsal to compare with." />
        )}
        {statusNotice}
        {segments.length === 0 ? <CreateSegmentsOffer video={video} rows={rows} /> : <CopyLabelsOffer rows={rows} />}
        {items.length === 0 && <Notice message="Label the program’s elements to see how each one went here." />}
        {rows.length > 0 && (
          <>
            <SectionHeader title={segments.length > 0 ? summarizeReport(rows) : 'Where the elements are due'} />
            <ListGroup>
              {rows.map((row) => (
                <ReportLine
                  key={row.id}
                  row={row}
                  hasVerdict={segments.length > 0}
                  isSelected={row === selectedRow}
                  onPress={() => setSelectedRowId(row === selectedRow ? null : row.id)}
                />
              ))}
            </ListGroup>
          </>
        )}
        <Button
          label="Edit this video’s segments"
          icon="cut-outline"
          variant="secondary"
          onPress={() => navigation.navigate('ActivityDetails', { activityId: video.activityId, mediaId: video.id })}
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  player: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
