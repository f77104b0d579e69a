import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAttempt, buildAttemptRecords } from '@/dev/testing/attemptFactories';
import { getNewestVideoPlayer, getVideoPlayers } from '@/dev/testing/fakeExpoVideo';
import { renderScreen } from '@/dev/testing/renderScreen';
import type { Attempt } from '@/lib/progress/attempts';

const renderElement = (elementId: string, attempts: Attempt[]) =>
  renderScreen({ name: 'ElementProgress', params: { elementId } }, { records: buildAttemptRecords(attempts) });

const matchClipOf = ({ media }: Attempt) => expect.stringContaining(media.id);

test("shows an attempt's date, outcome, air time and comment", async () => {
  await renderElement('1A', [
    buildAttempt({ outcome: 'stepOut', takeoffMs: 2_000, landingMs: 2_400, comment: 'Arms late' }),
  ]);

  expect(
    screen.getByRole('button', { name: 'Attempt on Oct 5, 2026, Step-out, 0.40 s in the air, Arms late' }),
  ).toBeOnTheScreen();
});

test('questions an implausible air time', async () => {
  await renderElement('1A', [buildAttempt({ takeoffMs: 1_000, landingMs: 3_000 })]);

  expect(screen.getByText('Check the air time')).toBeOnTheScreen();
});

test("opens an attempt's clip", async () => {
  const attempt = buildAttempt();
  await renderElement('1A', [attempt]);

  fireEvent.press(screen.getByRole('button', { name: /^Attempt on/ }));

  await waitFor(() => expect(JSON.stringify(getNewestVideoPlayer().source)).toEqual(matchClipOf(attempt)));
});

test('"First and latest" compares the oldest attempt with the newest', async () => {
  const attempts = ['2026-08-03', '2026-09-14', '2026-10-05'].map((date) => buildAttempt({ date }));
  await renderElement('1A', attempts);

  fireEvent.press(screen.getByRole('button', { name: 'First and latest' }));

  await waitFor(() =>
    expect(getVideoPlayers().map((player) => JSON.stringify(player.source))).toEqual([
      matchClipOf(attempts[0]!),
      matchClipOf(attempts[2]!),
    ]),
  );
});

test('offers no comparison for a single attempt', async () => {
  await renderElement('1A', [buildAttempt()]);

  expect(screen.queryByRole('button', { name: 'First and latest' })).toBeNull();
});

test('lists the combinations that contain the jump, and no others', async () => {
  await renderElement(
    '2T',
    ['2T', '2S+2T', '2S+2Lo'].map((elementId) => buildAttempt({ elementId })),
  );

  expect(screen.getByRole('button', { name: / \+ / })).toHaveTextContent(/2S\+2T/);
});

test('describes the landing rate chart in text', async () => {
  await renderElement('1A', [
    buildAttempt({ date: '2026-10-05', outcome: 'fall' }),
    buildAttempt({ date: '2026-10-07', outcome: 'clean' }),
  ]);

  expect(screen.getByRole('img', { name: 'Landing rate by day. October 5: 0%. October 7: 100%.' })).toBeOnTheScreen();
});

test('explains an element whose last attempt was relabelled', async () => {
  const attempt = buildAttempt();
  const { cloud } = await renderElement('1A', [attempt]);

  await act(async () => cloud.putRecords({ segments: [{ ...attempt.segment, elementId: '2A' }] }));

  expect(await screen.findByText('No attempts left')).toBeOnTheScreen();
});
