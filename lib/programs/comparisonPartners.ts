import { format } from 'date-fns/format';

import type { Media } from '@/domain/records/log';
import type { Program, Rehearsal } from '@/domain/records/programs';
import type { TimeRange } from '@/domain/segments';
import type { LogCollections } from '@/lib/log/logState';
import { selectRehearsalsOfProgram } from '@/lib/log/selectors';

import { createConstantMapping, getMusicMapping, invertMapping, mapTime, type MusicMapping } from './musicMapping';

/** A video that a rehearsal can be reviewed beside. */
export interface ComparisonPartner {
  media: Media;
  label: string;
  mapping: MusicMapping;
}

/** Returns the reference video, if it exists, and then the program's other aligned rehearsals. */
export function listComparisonPartners(
  log: Pick<LogCollections, 'media' | 'rehearsals'>,
  program: Program,
  rehearsal: Rehearsal,
): ComparisonPartner[] {
  const reference = log.media.get(program.referenceMediaId);
  const otherRehearsals = selectRehearsalsOfProgram(log, program.id).flatMap((other) => {
    const media = log.media.get(other.mediaId);
    const mapping = getMusicMapping(other);
    if (other.id === rehearsal.id || !media || !mapping) return [];
    return [{ media, mapping, label: format(media.capturedAt, 'MMM d, h:mm a') }];
  });
  if (!reference) return otherRehearsals;
  return [{ media: reference, label: 'Reference', mapping: createConstantMapping(0) }, ...otherRehearsals];
}

/** Returns rehearsal time minus partner time at the middle of `rehearsalRange`. */
export function computePartnerOffsetMs(
  rehearsalMapping: MusicMapping,
  partnerMapping: MusicMapping,
  rehearsalRange: TimeRange,
): number {
  const rehearsalMs = Math.round((rehearsalRange.startMs + rehearsalRange.endMs) / 2);
  return rehearsalMs - mapTime(partnerMapping, mapTime(invertMapping(rehearsalMapping), rehearsalMs));
}
