import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRehearsal, buildSegment, buildVideo, TEST_MEDIA_ID } from '@/dev/testing/factories';
import { getVideoPlayers } from '@/dev/testing/fakeExpoVideo';
import type { RecordLists } from '@/dev/testing/memory/memoryCloud';
import { buildProgramRecords, REHEARSAL_MEDIA_ID } from '@/dev/testing/programRecords';
import { renderScreen } from '@/dev/testing/renderScreen';
import { loadVideos, pressButton, typeText } from '@/dev/testing/reviewActions';
import { matchRehearsalContract } from '@/domain/api/programs';
import { FREE_QUOTA_BYTES } from '@/domain/limits';
import type { Segment } from '@/domain/records/log';
import type { Rehearsal } from '@/domain/records/programs';

const REHEARSAL_ID = 'rehearsal-1';
const REHEARSAL_SCREEN = { name: 'Rehearsal', params: { rehearsalId: REHEARSAL_ID } } as const;
/** With this match, the program's 2A is due from 7 s to 10 s, and its 2F from 17 s to 20 s. */
const MATCHED = { state: 'matched', offsetMs: 2_000 } as const;
const MATCHED_TEXT = 'The music comes 2.0 s later than in the reference video.';

const buildTestRehearsal = (overrides: Partial<Rehearsal>) =>
  buildRehearsal({ id: REHEARSAL_ID, mediaId: REHEARSAL_MEDIA_ID, ...overrides });

const buildRehearsalSegment = (startMs: number, overrides: Partial<Segment> = {}) =>
  buildSegment({ mediaId: REHEARSAL_MEDIA_ID, startMs, endMs: startMs + 3_000, ...overrides });

function renderRehearsal(rehearsal: Partial<Rehearsal>, records: RecordLists = {}, isOnline = true) {
  return renderScreen(REHEARSAL_SCREEN, {
    records: { ...buildProgramRecords(['2A', '2F']), rehearsals: [buildTestRehearsal(rehearsal)], ...records },
    isOnline,
  });
}

describe('the state', () => {
  test('changes from matching to matched without a tap', async () => {
    const { cloud } = await renderRehearsal({});
    await screen.findByText('Matching…');

    await act(async () => cloud.putRecords({ rehearsals: [buildTestRehearsal(MATCHED)] }));

    expect(await screen.findByText(MATCHED_TEXT)).toBeOnTheScreen();
  });

  test('waits for the upload of the reference', async () => {
    const media = [buildVideo({ id: TEST_MEDIA_ID, uploadState: 'pending' }), buildVideo({ id: REHEARSAL_MEDIA_ID })];

    await renderRehearsal({}, { media });

    expect(screen.getByText('Waiting for upload')).toBeOnTheScreen();
  });

  test('leads to the ways to get space when the quota refused the video', async () => {
    const video = buildVideo({ id: REHEARSAL_MEDIA_ID, uploadState: 'pending' });
    const records = { ...buildProgramRecords(), media: [video], rehearsals: [buildTestRehearsal({})] };
    await renderScreen(REHEARSAL_SCREEN, { records, localMedia: [video], account: { usedBytes: FREE_QUOTA_BYTES } });

    await pressButton('See what to do');

    expect(await screen.findByRole('button', { name: 'Free cloud space' })).toBeOnTheScreen();
  });

  test('says Offline while a match cannot start', async () => {
    await renderRehearsal({}, {}, false);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test.each([
    ['silence', /is silent/],
    ['noAudioTrack', /without sound/],
    ['otherMusic', /doesn’t sound like the program’s music/],
  ] as const)('explains the unmatched reason %s', async (unmatchedReason, expectedText) => {
    await renderRehearsal({ state: 'unmatched', unmatchedReason });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a failed match can be retried', async () => {
    const { cloud } = await renderRehearsal({ state: 'unmatched', unmatchedReason: 'analysisFailed' });
    cloud.handleFunction(matchRehearsalContract, () => {
      cloud.putRecords({ rehearsals: [buildTestRehearsal(MATCHED)] });
      return { ...MATCHED, matchConfidence: 0.9 };
    });

    await pressButton('Match again');

    expect(await screen.findByText(MATCHED_TEXT)).toBeOnTheScreen();
  });
});

describe('the manual offset', () => {
  async function openOffsetField(): Promise<void> {
    await pressButton('Set the offset by hand');
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Fine-tune' })));
  }

  async function pauseSideAt(label: 'Reference' | 'Rehearsal', seconds: number): Promise<void> {
    await pressButton(`Play ${label}`);
    act(() =>
      getVideoPlayers()
        .find((player) => player.playing)!
        .emitTimeUpdate(seconds),
    );
    await pressButton(`Pause ${label}`);
  }

  test('is the difference between the moments that are picked in the two videos', async () => {
    const { cloud } = await renderRehearsal({ state: 'unmatched', unmatchedReason: 'otherMusic' });
    await pressButton('Set the offset by hand');
    await loadVideos();
    await pauseSideAt('Reference', 25);
    await pauseSideAt('Rehearsal', 8);

    await pressButton('Line them up');
    await pressButton('Save');

    await waitFor(() => expect(cloud.listRecords('rehearsals')).toMatchObject([{ manualOffsetMs: -17_000 }]));
  });

  test("is stepped from the server's guess", async () => {
    await renderRehearsal({ state: 'unmatched', unmatchedReason: 'repeatedMusic', offsetMs: 4_000 });
    await pressButton('Set the offset by hand');

    await pressButton('0.1 s later');

    expect(screen.getByLabelText('Offset in seconds')).toHaveDisplayValue('4.10');
  });

  test('is not discarded without a question', async () => {
    await renderRehearsal(MATCHED);
    await pressButton(/^Matched/);
    typeText('Offset in seconds', '3');

    await pressButton('Back');

    expect(screen.getByText('Discard this offset?')).toBeOnTheScreen();
  });

  test('is saved as typed', async () => {
    const { cloud } = await renderRehearsal({ state: 'unmatched', unmatchedReason: 'silence' });
    await openOffsetField();

    typeText('Offset in seconds', '-3,5');
    await pressButton('Save');

    await waitFor(() => expect(cloud.listRecords('rehearsals')).toMatchObject([{ manualOffsetMs: -3_500 }]));
  });

  test('cannot be saved while the text is not a time', async () => {
    await renderRehearsal({ state: 'unmatched', unmatchedReason: 'silence' });
    await openOffsetField();

    typeText('Offset in seconds', 'abc');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('stays in use when a match arrives later', async () => {
    const { cloud } = await renderRehearsal({ manualOffsetMs: 5_000 });

    await act(async () =>
      cloud.putRecords({ rehearsals: [buildTestRehearsal({ ...MATCHED, manualOffsetMs: 5_000 })] }),
    );

    expect(screen.getByText(/^The music comes 5.0 s later/)).toBeOnTheScreen();
  });

  test('can be replaced by the automatic match', async () => {
    await renderRehearsal({ ...MATCHED, manualOffsetMs: 5_000 });
    await pressButton(/^Set by hand/);

    await pressButton('Use the automatic match');

    expect(await screen.findByText(MATCHED_TEXT)).toBeOnTheScreen();
  });

  test('cannot be replaced while there is no automatic match', async () => {
    await renderRehearsal({ state: 'unmatched', unmatchedReason: 'silence', manualOffsetMs: 5_000 });

    await pressButton(/^Set by hand/);

    expect(screen.queryByRole('button', { name: 'Use the automatic match' })).toBeNull();
  });
});

describe('the elements', () => {
  test('are listed as late, missing and extra', async () => {
    await renderRehearsal(MATCHED, {
      segments: [buildRehearsalSegment(7_600), buildRehearsalSegment(30_000, { elementId: '1S' })],
    });

    const rows = screen.getAllByRole('button', { name: /^(Double|Single)/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Double Axel, 2A, 0:07.6, 0.6 s late',
      'Double flip, 2F, 0:17.0, Missing',
      'Single Salchow, 1S, 0:30.0, Extra',
    ]);
  });

  test("one tap gives unlabelled segments the program's labels, and keeps the user's own", async () => {
    const segments = [
      buildRehearsalSegment(7_000, { id: 'a' }),
      buildRehearsalSegment(17_000, { id: 'b', elementId: '1F' }),
    ];
    const { cloud } = await renderRehearsal(MATCHED, { segments });

    await pressButton('Label 1 segment from the program');

    const getLabels = () =>
      Object.fromEntries(cloud.listRecords('segments').map(({ id, elementId }) => [id, elementId]));
    await waitFor(() => expect(getLabels()).toEqual({ a: '2A', b: '1F' }));
  });

  test('a missing element can be marked as skated', async () => {
    await renderRehearsal(MATCHED, { segments: [buildRehearsalSegment(7_000)] });
    await pressButton(/Missing$/);

    await pressButton('Mark as skated');

    expect(screen.getByRole('heading', { name: '2 skated' })).toBeOnTheScreen();
  });

  test("a rehearsal without segments gets them from the program's times", async () => {
    const { cloud } = await renderRehearsal(MATCHED);

    await pressButton('Create 2 segments');

    await waitFor(() =>
      expect(cloud.listRecords('segments')).toMatchObject([
        { mediaId: REHEARSAL_MEDIA_ID, elementId: '2A', startMs: 7_000 },
        { mediaId: REHEARSAL_MEDIA_ID, elementId: '2F', startMs: 17_000 },
      ]),
    );
  });
});

describe('side by side', () => {
  const getPlayerTimes = () =>
    getVideoPlayers()
      .slice(-2)
      .map((player) => Math.round(player.currentTime));
  const getMutedStates = () =>
    getVideoPlayers()
      .slice(-2)
      .map((player) => player.muted);

  test('opens an element at the same moment of the music in both videos', async () => {
    await renderRehearsal(MATCHED);

    await pressButton(/^Double flip/);
    await loadVideos();

    expect(getPlayerTimes()).toEqual([15, 17]);
  });

  test('plays an element when it is tapped', async () => {
    await renderRehearsal(MATCHED);

    await pressButton(/^Double flip/);
    await loadVideos();

    expect(getVideoPlayers().map((player) => player.playing)).toEqual([true, true]);
  });

  function renderWithOtherRehearsal(offsetMs: number) {
    const otherVideo = buildVideo({ durationMs: 70_000 });
    const media = [...buildProgramRecords().media!, otherVideo];
    const otherRehearsal = buildRehearsal({ mediaId: otherVideo.id, state: 'matched', offsetMs });
    return renderRehearsal(MATCHED, { media, rehearsals: [buildTestRehearsal(MATCHED), otherRehearsal] });
  }

  test('compares with another rehearsal', async () => {
    await renderWithOtherRehearsal(9_000);

    await pressButton(/^Double flip/);
    await pressButton(/^Compare with Oct/);
    await loadVideos();

    expect(getPlayerTimes()).toEqual([24, 17]);
  });

  test('does not offer a partial rehearsal for an element that it lacks', async () => {
    await renderWithOtherRehearsal(-30_000);

    await pressButton(/^Double flip/);

    expect(screen.getByRole('button', { name: /^Compare with Oct/ })).toBeDisabled();
  });

  test('plays the sound of one video at a time', async () => {
    await renderRehearsal(MATCHED);
    await loadVideos();
    expect(getMutedStates()).toEqual([false, true]);

    await pressButton('Sound: Reference');

    expect(getMutedStates()).toEqual([true, false]);
  });
});

test('removing the rehearsal keeps its video', async () => {
  const { cloud } = await renderRehearsal({});

  await pressButton('Remove rehearsal');
  await pressButton('Remove');

  await waitFor(() => expect(cloud.listRecords('rehearsals')).toEqual([]));
  expect(cloud.listRecords('media')).toHaveLength(2);
});
