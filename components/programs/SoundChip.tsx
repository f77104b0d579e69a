import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';

export type AudioSide = 'first' | 'second';

interface SoundChipProps {
  audioSide: AudioSide;
  firstLabel: string;
  onChange: (audioSide: AudioSide) => void;
}

/** Switches the one audio track between the compared video and the rehearsal. */
export function SoundChip({ audioSide, firstLabel, onChange }: SoundChipProps): ReactElement {
  return (
    <Chip
      label={`Sound: ${audioSide === 'first' ? firstLabel : 'Rehearsal'}`}
      icon="volume-high"
      onPress={() => onChange(audioSide === 'first' ? 'second' : 'first')}
    />
  );
}
