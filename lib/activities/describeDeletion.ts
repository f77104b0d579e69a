import { formatCount } from '@/domain/formatting';
import type { Media } from '@/domain/records/log';
import type { LogCollections } from '@/lib/log/logState';
import {
  selectActivitiesOfSkater,
  selectMediaOfActivity,
  selectProgramsOfSkater,
  selectSegmentsOfMedia,
} from '@/lib/log/selectors';

import { formatMediaCount } from './activityText';

const PERMANENCE_WARNING = "This can't be undone.";

function describeProgramUse(log: LogCollections, mediaList: readonly Media[]): string[] {
  const mediaIds = new Set(mediaList.map((media) => media.id));
  const rehearsals = [...log.rehearsals.values()].filter((rehearsal) => mediaIds.has(rehearsal.mediaId));
  return [...log.programs.values()].flatMap((program) => {
    if (mediaIds.has(program.referenceMediaId)) {
      return [`The program “${program.name}” loses its video and keeps its elements.`];
    }
    const losesRehearsal = rehearsals.some((rehearsal) => rehearsal.programId === program.id);
    return losesRehearsal ? [`The program “${program.name}” loses a rehearsal.`] : [];
  });
}

/** Returns the confirmation text for deleting `mediaList`: what goes with it, and which programs use it. */
export function describeMediaDeletion(log: LogCollections, mediaList: readonly Media[]): string {
  const segmentCount = mediaList.reduce((count, media) => count + selectSegmentsOfMedia(log, media.id).length, 0);
  const segmentText = segmentCount > 0 ? ` and ${formatCount(segmentCount, 'segment')}` : '';
  return [
    `This deletes ${formatMediaCount(mediaList)}${segmentText} from this phone and the cloud.`,
    ...describeProgramUse(log, mediaList),
    PERMANENCE_WARNING,
  ].join(' ');
}

export function describeSkaterDeletion(log: LogCollections, skaterId: string): string {
  const activities = selectActivitiesOfSkater(log, skaterId);
  const mediaList = activities.flatMap((activity) => selectMediaOfActivity(log, activity.id));
  const sessionText = formatCount(activities.length, 'session');
  const programText = formatCount(selectProgramsOfSkater(log, skaterId).length, 'program');
  return `This deletes their ${sessionText} with ${formatMediaCount(mediaList)}, their ${programText} and their highlights, from this phone and the cloud. ${PERMANENCE_WARNING}`;
}
