import { format } from 'date-fns/format';

import { formatDate } from '@/domain/calendarDates';
import type { Media } from '@/domain/records/log';
import type { Program, Rehearsal } from '@/domain/records/programs';
import type { TimeRange } from '@/domain/segments';
import { computeOverlapMs } from '@/domain/timeRanges';
import type { LogCollections } from '@/lib/log/logState';
import { selectRehearsalsOfProgram } from '@/lib/log/selectors';

import {
  createConstantMapping,
  getMusicMapping,
  invertMapping,
  mapRange,
  mapTime,
  type MusicMapping,
} from './musicMapping';

/** A video that a rehearsal can be reviewed beside. */
export interface ComparisonPartner {
  media: Media;
  label: string;
  mapping: MusicMapping;
}

/** Returns, for example, "Oct 5, 4:20 PM". The date is the Activity's, which the user can edit. */
export function formatFilmingTime(log: Pick<LogCollections, 'activities'>, { activityId, capturedAt }: Media): string {
  const date = log.activities.get(activityId)?.date;
  return [date && formatDate(date, 'MMM d'), format(capturedAt, 'h:mm a')].filter(Boolean).join(', ');
}

/** Returns the reference video, if it exists, and then the program's other aligned rehearsals. */
export function listComparisonPartners(
  log: Pick<LogCollections, 'activities' | 'media' | 'rehearsals'>,
  program: Program,
  rehearsal: Rehearsal,
): ComparisonPartner[] {
  const reference = log.media.get(program.referenceMediaId);
  const otherRehearsals = selectRehearsalsOfProgram(log, program.id).flatMap((other) => {
    const media = log.media.get(other.mediaId);
    const mapping = getMusicMapping(other);
    if (other.id === rehearsal.id || !media || !mapping) return [];
    return [{ media, mapping, label: formatFilmingTime(log, media) }];
  });
  if (!reference) return otherRehearsals;
  return [{ media: reference, label: 'Reference', mapping: createConstantMapping(0) }, ...otherRehearsals];
}

/** Returns whether the video of `partner` has any of the music that plays in `rehearsalRange`. */
export function hasFootage(
  partner: ComparisonPartner,
  rehearsalMapping: MusicMapping,
  rehearsalRange: TimeRange,
): boolean {
  const partnerRange = mapRange(partner.mapping, mapRange(invertMapping(rehearsalMapping), rehearsalRange));
  return computeOverlapMs(partnerRange, { startMs: 0, endMs: partner.media.durationMs ?? 0 }) > 0;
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
