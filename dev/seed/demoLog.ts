import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';

import { toCalendarDate } from '@/domain/calendarDates';
import type { Media, SkaterProfile } from '@/domain/records/log';
import { type Program, QUEUED_MATCH_RESULT } from '@/domain/records/programs';

import type { AccountWriter } from './accountWriter';
import type { Clip } from './clips';
import { DEMO_SESSIONS_BY_SKATER, type DemoSession } from './demoSessions';
import { createSampleClip, type SampleClipName } from './sampleClips';

const MINUTES_BETWEEN_CLIPS = 12;

export interface DemoLog {
  /** The skater with the program, who is selected at the first launch. */
  skater: SkaterProfile;
  /** The newest video of each sample clip. */
  videosByClipName: Partial<Record<SampleClipName, Media>>;
  program: Program;
}

/** Adds the session's activity, and for each of `clips` a video with its labelled attempts. */
export async function addSession(
  writer: AccountWriter,
  skater: SkaterProfile,
  { daysAgo, title, notes = '', comments = [] }: Omit<DemoSession, 'clipNames'>,
  clips: Clip[],
): Promise<Media[]> {
  const startTime = addMinutes(subDays(new Date(), daysAgo), -clips.length * MINUTES_BETWEEN_CLIPS);
  const date = toCalendarDate(subDays(new Date(), daysAgo));
  const activity = await writer.addActivity(skater, { date, title, notes, createdAt: startTime.toISOString() });
  const videos: Media[] = [];
  for (const [clipIndex, clip] of clips.entries()) {
    const capturedAt = addMinutes(startTime, clipIndex * MINUTES_BETWEEN_CLIPS).toISOString();
    const video = await writer.addVideo(activity, clip, { capturedAt, createdAt: capturedAt });
    const getComment = (labelIndex: number): string => (clipIndex === 0 && comments[labelIndex]) || '';
    await Promise.all(
      clip.labels.map((label, index) => writer.addSegment(video, { ...label, comment: getComment(index) })),
    );
    videos.push(video);
  }
  return videos;
}

/** The rehearsal is queued, and the server's trigger matches it to the music. */
async function addProgram(
  writer: AccountWriter,
  skater: SkaterProfile,
  reference: Media,
  rehearsal: Media,
): Promise<Program> {
  const program = await writer.addRecord('programs', {
    skaterId: skater.id,
    name: 'Winter Waltz',
    type: 'free',
    referenceMediaId: reference.id,
    category: null,
    programStartMs: 0,
  });
  for (const [order, { elementId, startMs, endMs }] of (await createSampleClip('program')).labels.entries()) {
    await writer.addRecord('programItems', {
      programId: program.id,
      order,
      elementId,
      musicStartMs: startMs,
      musicEndMs: endMs,
      planned: true,
      level: elementId.endsWith('Sp') ? '1' : null,
    });
  }
  await writer.addRecord('rehearsals', {
    ...QUEUED_MATCH_RESULT,
    programId: program.id,
    mediaId: rehearsal.id,
    manualOffsetMs: null,
  });
  return program;
}

/** Adds two skaters with eight weeks of labelled training that ends today, and one program with a rehearsal. */
export async function addDemoLog(writer: AccountWriter): Promise<DemoLog> {
  const skaters: SkaterProfile[] = [];
  const videosByClipName: DemoLog['videosByClipName'] = {};
  for (const [name, sessions] of Object.entries(DEMO_SESSIONS_BY_SKATER)) {
    const skater = await writer.addSkater(name);
    skaters.push(skater);
    for (const session of sessions) {
      const videos = await addSession(
        writer,
        skater,
        session,
        await Promise.all(session.clipNames.map(createSampleClip)),
      );
      session.clipNames.forEach((clipName, index) => (videosByClipName[clipName] = videos[index]));
    }
  }

  const [firstSkater] = skaters;
  const { program: reference, rehearsal } = videosByClipName;
  if (!firstSkater || !reference || !rehearsal)
    throw new Error('DEMO_SESSIONS_BY_SKATER must use the clips "program" and "rehearsal"');
  return {
    skater: firstSkater,
    videosByClipName,
    program: await addProgram(writer, firstSkater, reference, rehearsal),
  };
}
