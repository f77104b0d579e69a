import { act, screen, waitFor } from '@testing-library/react-native';

import { buildRehearsal, buildSegment, buildVideo, TEST_MEDIA_ID } from '@/dev/testing/factories';
import { getVideoPlayers } from '@/dev/testing/fakeExpoVideo';
import type { RecordLists } from '@/dev/testing/memory/memoryCloud';
import { buildProgramRecords, REHEARSAL_MEDIA_ID } from '@/dev/testing/programRecords';
import { renderScreen } from '@/dev/testing/renderScreen';
import { loadVideos, pressButton, typeText } from '@/dev/testing/reviewActions';
import { matchRehearsalContract } from '@/domain/api/programs';
import type { Segment } from '@/domain/records/log';
import type { Rehearsal } from '@/domain/records/programs';

const REHEARSAL_ID = 'rehearsal-1';
/** With this match, the program's 2A is due from 7 s to 10 s, and its 2F from 17 s to 20 s. */
const MATCHED = { state: 'matched', offsetMs: 2_000 } as const;
const MATCHED_TEXT = 'The music comes 2.0 s later than in the reference video.';

const buildRun = (overrides: Partial<Rehearsal>) =>
  buildRehearsal({ id: REHEARSAL_ID, mediaId: REHEARSAL_MEDIA_ID, ...overrides });

const buildRunSegment = (startMs: number, overrides: Partial<Segment> = {}) =>
  buildSegment({ mediaId: REHEARSAL_MEDIA_ID, startMs, endMs: startMs + 3_000, ...overrides });

function renderRehearsal(rehearsal: Partial<Rehearsal>, records: RecordLists = {}, isOnline = true) {
  return renderScreen(
    { name: 'Rehearsal', params: { rehearsalId: REHEARSAL_ID } },
    { records: { ...buildProgramRecords(['2A', '2F']), rehearsals: [buildRun(rehearsal)], ...records }, isOnline },
  );
}

describe('the state', () => {
  test('changes from matching to matched without a tap', async () => {
    const { cloud } = await renderRehearsal({});
    await screen.findByText('Matching…');

    await act(async () => cloud.putRecords({ rehearsals: [buildRun(MATCHED)] }));

    expect(await screen.findByText(MATCHED_TEXT)).toBeOnTheScreen();
  });

  test('waits for the upload of the reference', async () => {
    const media = [buildVideo({ id: TEST_MEDIA_ID, uploadState: 'pending' }), buildVideo({ id: REHEARSAL_MEDIA_ID })];

    await renderRehearsal({}, { media });

    expect(screen.getByText('Waiting for upload')).toBeOnTheScreen();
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
      cloud.putRecords({ rehearsals: [buildRun(MATCHED)] });
      return { ...MATCHED, matchConfidence: 0.9 };
    });

    await pressButton('Match again');

    expect(await screen.findByText(MATCHED_TEXT)).toBeOnTheScreen();
  });
});

describe('the manual offset', () => {
  test('is saved as typed', async () => {
    const { cloud } = await renderRehearsal({ state: 'unmatched', unmatchedReason: 'silence' });
    await pressButton('Set the offset by hand');

    typeText('Offset in seconds', '-3,5');
    await pressButton('Save');

    await waitFor(() => expect(cloud.listRecords('rehearsals')).toMatchObject([{ manualOffsetMs: -3_500 }]));
  });

  test('cannot be saved while the text is not a time', async () => {
    await renderRehearsal({ state: 'unmatched', unmatchedReason: 'silence' });
    await pressButton('Set the offset by hand');

    typeText('Offset in seconds', 'abc');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('stays in use when a match arrives later', async () => {
    const { cloud } = await renderRehearsal({ manualOffsetMs: 5_000 });

    await act(async () => cloud.putRecords({ rehearsals: [buildRun({ ...MATCHED, manualOffsetMs: 5_000 })] }));

    expect(screen.getByText(/^The music comes 5.0 s later/)).toBeOnTheScreen();
  });

  test('can be given up for the automatic match', async () => {
    await renderRehearsal({ ...MATCHED, manualOffsetMs: 5_000 });
    await pressButton(/^Set by hand/);

    await pressButton('Use the automatic match');

    expect(await screen.findByText(MATCHED_TEXT)).toBeOnTheScreen();
  });
});

describe('the elements', () => {
  test('are listed as late, missing and extra', async () => {
    await renderRehearsal(MATCHED, {
      segments: [buildRunSegment(7_600), buildRunSegment(30_000, { elementId: '1S' })],
    });

    const rows = screen.getAllByRole('button', { name: /^(Double|Single)/ });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Double Axel, 2A, 0:07.6, 0.6 s late',
      'Double flip, 2F, 0:17.0, Missing',
      'Single Salchow, 1S, 0:30.0, Extra',
    ]);
  });

  test("one tap gives unlabelled segments the program's labels, and keeps the user's own", async () => {
    const segments = [buildRunSegment(7_000, { id: 'a' }), buildRunSegment(17_000, { id: 'b', elementId: '1F' })];
    const { cloud } = await renderRehearsal(MATCHED, { segments });

    await pressButton('Label 1 segment from the program');

    const getLabels = () =>
      Object.fromEntries(cloud.listRecords('segments').map(({ id, elementId }) => [id, elementId]));
    await waitFor(() => expect(getLabels()).toEqual({ a: '2A', b: '1F' }));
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

  test('compares with another rehearsal', async () => {
    const otherVideo = buildVideo({ durationMs: 70_000 });
    const media = [...buildProgramRecords().media!, otherVideo];
    const otherRun = buildRehearsal({ mediaId: otherVideo.id, state: 'matched', offsetMs: 9_000 });
    await renderRehearsal(MATCHED, { media, rehearsals: [buildRun(MATCHED), otherRun] });

    await pressButton(/^Double flip/);
    await pressButton(/^Compare with Oct/);
    await loadVideos();

    expect(getPlayerTimes()).toEqual([24, 17]);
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
