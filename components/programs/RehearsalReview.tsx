import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ComparisonPlayer } from '@/components/playback/ComparisonPlayer';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useBottomInset } from '@/components/ui/Screen';
import { colors, spacing } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import type { Program, Rehearsal } from '@/domain/records/programs';
import { useRehearsalReport } from '@/hooks/programs/useRehearsalReport';
import { useLog } from '@/hooks/session/useLog';
import {
  computePartnerOffsetMs,
  hasFootage,
  listComparisonPartners,
  type ComparisonPartner,
} from '@/lib/programs/comparisonPartners';
import { createConstantMapping, mapRange, type MusicMapping } from '@/lib/programs/musicMapping';
import { getItemRange } from '@/lib/programs/programItems';

import { RehearsalReport } from './RehearsalReport';
import { SoundChip, type AudioSide } from './SoundChip';

const MIN_PLAYER_HEIGHT_FRACTION = 0.42;
/** What the header and the list keep on a tall screen, where the player takes the rest. */
const RESERVED_HEIGHT = 430;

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
  const rows = useRehearsalReport(program, video, mapping);
  const activities = useLog((log) => log.activities);
  const media = useLog((log) => log.media);
  const rehearsals = useLog((log) => log.rehearsals);
  const windowHeight = useWindowDimensions().height;
  const paddingBottom = useBottomInset() + spacing.xl;
  const [selectedRowId, setSelectedRowId] = useState<string | null>(null);
  const [partnerMediaId, setPartnerMediaId] = useState<string | null>(null);
  const [audioSide, setAudioSide] = useState<AudioSide>('first');

  const selectedRow = rows.find((row) => row.id === selectedRowId);
  const range = selectedRow?.range ?? { startMs: 0, endMs: video.durationMs ?? 0 };
  const partners = listComparisonPartners({ activities, media, rehearsals }, program, rehearsal);
  const availablePartners = partners.filter((candidate) => hasFootage(candidate, mapping, range));
  const partner =
    availablePartners.find((candidate) => candidate.media.id === partnerMediaId) ?? availablePartners[0] ?? partners[0];

  function renderPlayer({ media: partnerMedia, mapping: partnerMapping, label }: ComparisonPartner): ReactElement {
    const height = Math.max(windowHeight * MIN_PLAYER_HEIGHT_FRACTION, windowHeight - RESERVED_HEIGHT);
    const offsetMs = computePartnerOffsetMs(mapping, partnerMapping, range);
    const partnerRange = selectedRow?.item
      ? mapRange(partnerMapping, getItemRange(selectedRow.item))
      : mapRange(createConstantMapping(-offsetMs), range);
    return (
      <ComparisonPlayer
        first={{ media: partnerMedia, range: partnerRange, label }}
        second={{ media: video, range, label: 'Rehearsal' }}
        offsetMs={offsetMs}
        audioSide={audioSide}
        shouldAutoPlay={selectedRow !== undefined}
        style={[styles.player, { height }]}
      />
    );
  }

  return (
    <>
      {partner && renderPlayer(partner)}
      <ScrollView style={styles.list} contentContainerStyle={[styles.content, { paddingBottom }]}>
        {statusNotice}
        {!partner && (
          <Notice tone="neutral" message="The reference video was deleted. Add a second rehearsal to compare with." />
        )}
        {partners.length > 1 && (
          <ChipGroup>
            {partners.map((candidate) => (
              <Chip
                key={candidate.media.id}
                label={candidate.label}
                accessibilityLabel={`Compare with ${candidate.label}`}
                icon="git-compare"
                isSelected={candidate === partner}
                isDisabled={!availablePartners.includes(candidate)}
                onPress={() => setPartnerMediaId(candidate.media.id)}
              />
            ))}
          </ChipGroup>
        )}
        <RehearsalReport
          video={video}
          rows={rows}
          selectedRow={selectedRow}
          headerAction={
            partner && <SoundChip audioSide={audioSide} firstLabel={partner.label} onChange={setAudioSide} />
          }
          onSelectRow={setSelectedRowId}
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  player: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
