import { waitFor } from '@testing-library/react-native';

import type { Segment } from '@/domain/records/log';

import { buildActivity, buildSegment, buildVideo, TEST_ACTIVITY_ID, TEST_MEDIA_ID } from './factories';
import { renderScreen, type RenderOptions } from './renderScreen';
import { loadVideos, pressButton } from './reviewActions';
import type { TestServices } from './testServices';

type Records = RenderOptions['records'];

/** 20 s at 30 fps. */
export const TEST_VIDEO = buildVideo({ id: TEST_MEDIA_ID });

/** Opens an Activity, which holds `TEST_VIDEO` unless `records` has `media`. */
export function renderActivityDetails(records: Records = {}, options: RenderOptions = {}): Promise<TestServices> {
  const activities = [buildActivity({ id: TEST_ACTIVITY_ID })];
  return renderScreen(
    { name: 'ActivityDetails', params: { activityId: TEST_ACTIVITY_ID } },
    { ...options, records: { activities, media: [TEST_VIDEO], ...records } },
  );
}

/** Opens an Activity with one segment from 1 s to 4 s, and selects the segment. */
export async function renderSelectedSegment(
  overrides: Partial<Segment> = {},
  records: Records = {},
): Promise<TestServices> {
  const services = await renderActivityDetails({ ...records, segments: [buildSegment(overrides)] });
  await loadVideos();
  await pressButton(/, 0:01.0 – 0:04.0/);
  return services;
}

/** Waits until the server's segments, in order of start time, match `expectedSegments`. */
export function expectSegments({ cloud }: TestServices, expectedSegments: Partial<Segment>[]): Promise<void> {
  return waitFor(() => {
    const segments = cloud.listRecords('segments').sort((first, second) => first.startMs - second.startMs);
    expect(segments).toMatchObject(expectedSegments);
  });
}
