import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ComparisonPlayer, type ComparisonSide } from '@/components/playback/ComparisonPlayer';
import { ChipGroup } from '@/components/ui/Chip';
import type { Media } from '@/domain/records/log';
import { clampRange } from '@/domain/timeRanges';
import { createConstantMapping, mapRange } from '@/lib/programs/musicMapping';

import { SoundChip, type AudioSide } from './SoundChip';

const PLAYER_HEIGHT_FRACTION = 0.44;

interface OffsetPreviewProps {
  reference: Media;
  video: Media;
  offsetMs: number;
  /** Defaults to the middle of the shared footage. At its start, a smaller offset would not change either picture. */
  initialReferenceMs: number | undefined;
  /** The controls that change `offsetMs`. */
  children: ReactNode;
}

function createWholeSide(media: Media, label: string): ComparisonSide {
  return { media, label, range: { startMs: 0, endMs: media.durationMs ?? 0 } };
}

/** Plays the reference and the rehearsal on one clock. */
export function OffsetPreview({
  reference,
  video,
  offsetMs,
  initialReferenceMs,
  children,
}: OffsetPreviewProps): ReactElement {
  const height = useWindowDimensions().height * PLAYER_HEIGHT_FRACTION;
  const [audioSide, setAudioSide] = useState<AudioSide>('first');
  const first = createWholeSide(reference, 'Reference');
  const second = createWholeSide(video, 'Rehearsal');
  const sharedRange = clampRange(mapRange(createConstantMapping(-offsetMs), second.range), first.range.endMs);

  return (
    <>
      <ComparisonPlayer
        first={first}
        second={second}
        offsetMs={offsetMs}
        initialPositionMs={initialReferenceMs ?? (sharedRange.startMs + sharedRange.endMs) / 2}
        audioSide={audioSide}
        style={{ height }}
      />
      {children}
      <ChipGroup layout="wrap">
        <SoundChip audioSide={audioSide} firstLabel={first.label} onChange={setAudioSide} />
      </ChipGroup>
    </>
  );
}
