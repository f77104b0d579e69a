import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRehearsal, buildSegment, TEST_PROGRAM_ID } from '@/dev/testing/factories';
import type { RecordLists } from '@/dev/testing/memory/memoryCloud';
import { buildProgramRecords, REHEARSAL_MEDIA_ID } from '@/dev/testing/programRecords';
import { renderScreen } from '@/dev/testing/renderScreen';
import { loadVideos, pauseVideoAt, pressButton, typeText } from '@/dev/testing/reviewActions';

function renderProgram(elementIds: string[], records: RecordLists = {}, isOnline = true) {
  return renderScreen(
    { name: 'ProgramDetails', params: { programId: TEST_PROGRAM_ID } },
    { records: { ...buildProgramRecords(elementIds), ...records }, isOnline },
  );
}

function listItemLabels(): string[] {
  return screen.queryAllByRole('button', { name: /^\d+, / }).map((row) => row.props.accessibilityLabel);
}

function getSheetSummary(): string {
  return screen.getByRole('button', { name: 'PPC sheet' }).props.accessibilityHint;
}

async function pickElement(name: string): Promise<void> {
  typeText('Search elements', name);
  await pressButton(name);
}

async function chooseFromMenu(actionName: string): Promise<void> {
  await pressButton('Program menu');
  await pressButton(actionName);
}

describe('labelling', () => {
  test('adds an element around the playhead, in order of time', async () => {
    await renderProgram(['2A', '2F']);
    await loadVideos();
    await pauseVideoAt(11);

    await pressButton('Add element');
    await pickElement('Sit spin');

    expect(listItemLabels()[1]).toBe('2, Sit spin, SSp, 0:08.5 – 0:12.5');
  });

  test('labels a segment of the reference video while offline', async () => {
    await renderProgram([], { segments: [buildSegment({ detectedKind: 'jump' })] }, false);

    await pressButton(/^Unlabelled jump/);
    await pressButton('Choose element');
    await pickElement('Double Axel');

    expect(listItemLabels()).toEqual(['1, Double Axel, 2A, 0:01.0 – 0:04.0']);
  });

  test('goes on to the next unlabelled segment', async () => {
    await renderProgram([], { segments: [buildSegment(), buildSegment({ startMs: 9_000, endMs: 12_000 })] });
    await pressButton(/^Unlabelled, 0:01/);

    await pressButton('Choose element');
    await pickElement('Double Axel');

    expect(screen.getByRole('button', { name: /^Unlabelled, 0:09/ })).toBeSelected();
  });

  test('moves an element up', async () => {
    await renderProgram(['2A', '2F']);
    await pressButton(/^2, Double flip/);

    await pressButton('Move up');

    expect(listItemLabels()).toEqual([
      expect.stringMatching(/^1, Double flip/),
      expect.stringMatching(/^2, Double Axel/),
    ]);
  });

  test('saves typed times', async () => {
    await renderProgram(['2A']);
    await pressButton(/^1, /);
    await pressButton('Edit times');

    typeText('End', '9,5');
    await pressButton('Save');

    expect(listItemLabels()).toEqual(['1, Double Axel, 2A, 0:05.0 – 0:09.5']);
  });

  test('refuses an end before the start', async () => {
    await renderProgram(['2A']);
    await pressButton(/^1, /);
    await pressButton('Edit times');

    typeText('End', '4');
    await pressButton('Save');

    expect(screen.getByText('The end must come after the start.')).toBeOnTheScreen();
  });

  test('an element that is not planned leaves the sheet', async () => {
    await renderProgram(['2A', '2F']);
    await pressButton(/^1, /);

    await act(async () => fireEvent(screen.getByLabelText('Planned'), 'valueChange', false));

    expect(getSheetSummary()).toBe('1 jump · 0 spins, base value 1.80');
  });

  test("a spin's level changes the base value", async () => {
    await renderProgram(['CCoSp']);
    await pressButton(/^1, /);

    await pressButton('Level 4');

    expect(getSheetSummary()).toBe('0 jumps · 1 spin, base value 4.20');
  });

  test('Undo restores a removed element at its position', async () => {
    await renderProgram(['2A', '2F', '2Lz']);
    const expectedLabels = listItemLabels();
    await pressButton(/^2, /);
    await pressButton('Remove element');
    expect(listItemLabels()).toHaveLength(2);

    await pressButton('Undo');

    expect(listItemLabels()).toEqual(expectedLabels);
  });
});

describe('the menu', () => {
  test('renames the program', async () => {
    await renderProgram([]);
    await chooseFromMenu('Rename or change type');

    typeText('Program name', 'Bolero');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Bolero' })).toBeOnTheScreen();
  });

  test('replaces the reference video', async () => {
    const { cloud } = await renderProgram([]);
    await chooseFromMenu('Replace reference video');

    await pressButton('From the log');
    await pressButton(/, 1:10$/);

    await waitFor(() =>
      expect(cloud.listRecords('programs')).toMatchObject([{ referenceMediaId: REHEARSAL_MEDIA_ID }]),
    );
  });

  test('shifts all elements', async () => {
    await renderProgram(['2A']);
    await chooseFromMenu('Shift all elements');

    typeText('Shift in seconds', '-2');
    await pressButton('Save');

    expect(listItemLabels()).toEqual(['1, Double Axel, 2A, 0:03.0 – 0:06.0']);
  });

  test('deletes the program after a confirmation, and keeps the videos', async () => {
    const { cloud } = await renderProgram([]);
    await chooseFromMenu('Delete program');

    await pressButton('Delete');

    await waitFor(() => expect(cloud.listRecords('programs')).toEqual([]));
    expect(cloud.listRecords('media')).toHaveLength(2);
  });
});

test('keeps the elements when the reference video was deleted', async () => {
  await renderProgram(['2A'], { media: [] });

  expect(screen.getByText('The reference video was deleted')).toBeOnTheScreen();
  expect(listItemLabels()).toHaveLength(1);
});

describe('rehearsals', () => {
  test('adds a queued rehearsal from the log', async () => {
    const { cloud } = await renderProgram([]);
    fireEvent.press(screen.getByRole('radio', { name: 'Rehearsals (0)' }));

    await pressButton('Add rehearsal');
    await pressButton('From the log');
    await pressButton(/, 1:10$/);

    await waitFor(() =>
      expect(cloud.listRecords('rehearsals')).toMatchObject([{ mediaId: REHEARSAL_MEDIA_ID, state: 'queued' }]),
    );
  });

  test('does not offer the reference or a video that is a rehearsal already', async () => {
    await renderProgram([], { rehearsals: [buildRehearsal({ mediaId: REHEARSAL_MEDIA_ID })] });
    fireEvent.press(screen.getByRole('radio', { name: 'Rehearsals (1)' }));

    await pressButton('Add rehearsal');
    await pressButton('From the log');

    expect(await screen.findByText('No videos to choose from')).toBeOnTheScreen();
  });
});
