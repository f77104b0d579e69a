import type { SampleClipName } from './sampleClips';

export interface DemoSession {
  daysAgo: number;
  title: string;
  notes?: string;
  clipNames: SampleClipName[];
  /** For the attempts of the first clip, in order. */
  comments?: string[];
}

/** The first skater has been working on her axel and her first doubles, and was away for one week. */
export const DEMO_SESSIONS_BY_SKATER: Record<string, DemoSession[]> = {
  Maya: [
    {
      daysAgo: 52,
      title: 'Axel lesson',
      clipNames: ['axelsEarly'],
      comments: ['Leaning into the circle on take-off.', 'Free foot touched.', 'First clean one!'],
    },
    { daysAgo: 47, title: 'Freestyle session', clipNames: ['axelsEarly', 'spins'] },
    {
      daysAgo: 44,
      title: 'First doubles',
      notes: 'Started double toe out of the harness.',
      clipNames: ['doublesEarly', 'axelsEarly'],
    },
    { daysAgo: 38, title: 'Morning practice', clipNames: ['axelsMiddle', 'doublesEarly'] },
    {
      daysAgo: 35,
      title: 'Spin class',
      clipNames: ['spins'],
      comments: ['', 'Free leg drops below the hip.', 'Nice and low.'],
    },
    { daysAgo: 21, title: 'Back after the break', clipNames: ['axelsMiddle'] },
    {
      daysAgo: 17,
      title: 'Lesson with Coach Dana',
      notes: 'Hold the landing for three counts. Arms in sooner on the doubles.',
      clipNames: ['axelsMiddle', 'doublesEarly'],
      comments: ['Better knee drive.', 'Rushed the take-off edge.'],
    },
    { daysAgo: 14, title: 'Jump drills', clipNames: ['doublesLate', 'axelsMiddle'] },
    { daysAgo: 10, title: 'Program run-through', clipNames: ['program'] },
    { daysAgo: 7, title: 'Club ice', clipNames: ['spins', 'axelsLate'] },
    { daysAgo: 3, title: 'Rehearsal with music', clipNames: ['rehearsal'] },
    {
      daysAgo: 1,
      title: 'Doubles and combinations',
      clipNames: ['doublesLate', 'spins'],
      comments: ['Good rhythm between the jumps.', '', '', 'So close. Check the shoulders.'],
    },
    {
      daysAgo: 0,
      title: 'Lesson with Coach Dana',
      notes: 'Axel is ready for the test. Next: double loop.',
      clipNames: ['axelsLate', 'doublesLate'],
      comments: ['Strong landing position.', 'Highest one yet.'],
    },
  ],
  Leo: [
    { daysAgo: 29, title: 'Group lesson', clipNames: ['beginnerEarly'] },
    { daysAgo: 15, title: 'Group lesson', clipNames: ['beginnerEarly'], comments: ['Big swing through!'] },
    { daysAgo: 8, title: 'Public session', clipNames: ['beginnerLate', 'beginnerEarly'] },
    { daysAgo: 1, title: 'Group lesson', notes: 'Passed the waltz jump.', clipNames: ['beginnerLate'] },
  ],
};
