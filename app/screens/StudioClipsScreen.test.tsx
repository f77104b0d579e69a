import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildActivity, buildSegment, buildVideo, TEST_ACTIVITY_ID, TEST_MEDIA_ID } from '@/dev/testing/factories';
import { renderApp, renderScreen } from '@/dev/testing/renderScreen';
import type { TestServices } from '@/dev/testing/testServices';
import { getToday } from '@/domain/calendarDates';
import type { Segment } from '@/domain/records/log';
import { MAX_CLIP_COUNT, TOTAL_DURATION_MESSAGE } from '@/domain/studio/limits';

const SEGMENTS: Partial<Segment>[] = [
  { elementId: '1A', outcome: 'clean' },
  { elementId: '2S', outcome: 'fall' },
];

/** Shows today's ten-minute video with `segments`, and a short unmarked video from 2020. */
function renderClips(segments = SEGMENTS): Promise<TestServices> {
  const oldActivity = buildActivity({ date: '2020-03-01' });
  return renderScreen(
    { name: 'StudioClips' },
    {
      records: {
        activities: [buildActivity({ id: TEST_ACTIVITY_ID, date: getToday() }), oldActivity],
        media: [buildVideo({ id: TEST_MEDIA_ID, durationMs: 600_000 }), buildVideo({ activityId: oldActivity.id })],
        segments: segments.map((fields) => buildSegment(fields)),
      },
    },
  );
}

const pressButton = (name: string | RegExp): void => fireEvent.press(screen.getByRole('button', { name }));
const listTileNames = (options = {}): string[] =>
  screen.queryAllByRole('checkbox', options).map((tile) => tile.props.accessibilityLabel.split(',')[0]);

test('offers the segments of the last 30 days, and not their long video', async () => {
  await renderClips();

  expect(listTileNames()).toEqual(['Double Salchow', 'Single Axel']);
});

test('a wider date range adds an older short video', async () => {
  await renderClips();

  pressButton(/^Dates:/);
  await act(async () => pressButton('All time'));
  pressButton('Done');

  expect(listTileNames()).toContain('Full video');
});

test.each([
  ['Element: Any', 'Double Salchow', 'Double Salchow'],
  ['Outcome: Any', 'Clean', 'Single Axel'],
])('the filter "%s" set to "%s" leaves only %s', async (filterName, choice, expectedName) => {
  await renderClips();

  pressButton(filterName);
  pressButton(choice);

  expect(listTileNames()).toEqual([expectedName]);
});

test('one tap selects the best attempts', async () => {
  await renderClips();

  pressButton(/^Best attempts/);

  expect(listTileNames({ checked: true })).toEqual(['Single Axel']);
});

test('Next needs a clip', async () => {
  await renderClips();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();

  fireEvent.press(screen.getByRole('checkbox', { name: /Axel/ }));

  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('refuses an eleventh clip', async () => {
  await renderClips(Array(MAX_CLIP_COUNT + 1).fill({}));

  for (let index = 0; index <= MAX_CLIP_COUNT; index++) fireEvent.press(screen.getAllByRole('checkbox')[index]!);

  expect(listTileNames({ checked: true })).toHaveLength(MAX_CLIP_COUNT);
  expect(screen.getByText(/holds up to 10 clips/)).toBeOnTheScreen();
});

test('states the duration limit once the clips exceed it', async () => {
  await renderClips([{ startMs: 0, endMs: 200_000 }]);

  fireEvent.press(screen.getByRole('checkbox'));

  expect(screen.getByText(TOTAL_DURATION_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('the selection survives a restart', async () => {
  const services = await renderClips();
  fireEvent.press(screen.getByRole('checkbox', { name: /Axel/ }));
  await screen.findByText('1 of 10 clips');
  screen.unmount();

  await renderApp(services, { name: 'Studio' });
  await act(async () => pressButton('Continue draft'));

  expect(screen.getByRole('checkbox', { name: /Axel/ })).toBeChecked();
});

test("a draft's clip that has left the last 30 days stays on offer when it is deselected", async () => {
  const services = await renderClips();
  fireEvent.press(screen.getByRole('checkbox', { name: /Axel/ }));
  const recentActivity = buildActivity({ date: getToday() });
  const activities = [buildActivity({ id: TEST_ACTIVITY_ID, date: '2021-03-01' }), recentActivity];
  await screen.findByText('1 of 10 clips');
  screen.unmount();
  services.cloud.putRecords({ activities, media: [buildVideo({ activityId: recentActivity.id })] });
  await renderApp(services, { name: 'Studio' });
  await act(async () => pressButton('Continue draft'));

  pressButton('Clear');

  expect(screen.getByRole('checkbox', { name: /Axel, Mar 1, 2021/ })).not.toBeChecked();
});
