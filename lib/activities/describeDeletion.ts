import { formatCount } from '@/domain/formatting';
import type { Media } from '@/domain/records/log';
import type { LogCollections } from '@/lib/log/logState';
import {
  selectActivitiesOfSkater,
  selectMediaOfActivity,
  selectProgramsOfSkater,
  selectSegmentsOfMedia,
  selectStudioExportsOfSkater,
} from '@/lib/log/selectors';

const PERMANENCE_WARNING = "This can't be undone.";

type NounCount = [count: number, noun: string];

function countMediaByKind(mediaList: readonly Media[]): NounCount[] {
  const photoCount = mediaList.filter(({ kind }) => kind === 'photo').length;
  return [
    [mediaList.length - photoCount, 'clip'],
    [photoCount, 'photo'],
  ];
}

/** Returns, for example, "2 sessions, 3 clips and 1 program". It leaves out each count of 0. */
function formatCounts(nounCounts: readonly NounCount[]): string {
  const texts = nounCounts.filter(([count]) => count > 0).map(([count, noun]) => formatCount(count, noun));
  return texts.length > 1 ? `${texts.slice(0, -1).join(', ')} and ${texts.at(-1)}` : texts.join('');
}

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
  const deletedText = formatCounts([...countMediaByKind(mediaList), [segmentCount, 'segment']]);
  if (deletedText === '') return `It has no clips. ${PERMANENCE_WARNING}`;
  return [
    `This deletes ${deletedText} from this phone and the cloud.`,
    ...describeProgramUse(log, mediaList),
    PERMANENCE_WARNING,
  ].join(' ');
}

export function describeSkaterDeletion(log: LogCollections, skaterId: string): string {
  const activities = selectActivitiesOfSkater(log, skaterId);
  const mediaList = activities.flatMap((activity) => selectMediaOfActivity(log, activity.id));
  const deletedText = formatCounts([
    [activities.length, 'session'],
    ...countMediaByKind(mediaList),
    [selectProgramsOfSkater(log, skaterId).length, 'program'],
    [selectStudioExportsOfSkater(log, skaterId).length, 'highlight'],
  ]);
  if (deletedText === '') return `Their log is empty. ${PERMANENCE_WARNING}`;
  return `This deletes their ${deletedText} from this phone and the cloud. ${PERMANENCE_WARNING}`;
}
