import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRehearsal, buildSegment, TEST_PROGRAM_ID } from '@/dev/testing/factories';
import type { RecordLists } from '@/dev/testing/memory/memoryCloud';
import { buildProgramRecords, REHEARSAL_MEDIA_ID } from '@/dev/testing/programRecords';
import { renderScreen } from '@/dev/testing/renderScreen';
import { loadVideos, pauseVideoAt, pressButton, typeText } from '@/dev/testing/reviewActions';
import { autoSegmentContract, getAutoSegmentDeadlineContract } from '@/domain/api/segmentation';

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
  return screen.getByRole('button', { name: 'PPC sheet' }).props.accessibilityValue.text;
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

  test('gives the segment its label too', async () => {
    const { cloud } = await renderProgram([], { segments: [buildSegment()] });
    await pressButton(/^Unlabelled, 0:01/);

    await pressButton('Choose element');
    await pickElement('Double Axel');

    await waitFor(() => expect(cloud.listRecords('segments')).toMatchObject([{ elementId: '2A' }]));
  });

  test('Skip goes on to the next unlabelled segment', async () => {
    await renderProgram([], { segments: [buildSegment(), buildSegment({ startMs: 9_000, endMs: 12_000 })] });
    await pressButton(/^Unlabelled, 0:01/);

    await pressButton('Skip');

    expect(screen.getByRole('button', { name: /^Unlabelled, 0:09/ })).toBeSelected();
  });

  test('keeps typed times when auto-segment finishes meanwhile', async () => {
    const { cloud } = await renderProgram(['2A']);
    const segment = buildSegment({ startMs: 20_000, endMs: 23_000, source: 'auto', detectedKind: 'jump' });
    let finishRun = (): void => undefined;
    cloud.handleFunction(getAutoSegmentDeadlineContract, () => ({ deadline: '2026-10-01T10:00:56.000Z' }));
    cloud.handleFunction(autoSegmentContract, async () => {
      await new Promise<void>((resolve) => (finishRun = resolve));
      cloud.putRecords({ segments: [segment] });
      return { segmentIds: [segment.id], detectedCount: 1 };
    });
    await pressButton('Auto-segment');
    await pressButton(/^1, /);
    await pressButton('Edit times');
    typeText('End', '9.5');

    await act(async () => finishRun());

    await screen.findByText('Found 1 jump');
    expect(screen.getByLabelText('End')).toHaveDisplayValue('9.5');
  });

  test('End here moves the end of the selected element to the playhead', async () => {
    await renderProgram(['StSq']);
    await loadVideos();
    await pressButton(/^1, /);
    await pauseVideoAt(35);

    await pressButton('End here');

    expect(listItemLabels()).toEqual(['1, Step sequence, StSq, 0:05.0 – 0:35.0']);
  });

  test('sets the start of the skating to the paused position', async () => {
    await renderProgram(['2A']);
    await loadVideos();
    await pauseVideoAt(3);

    await pressButton('Start at 0:03.0');

    expect(screen.getByText('Skating starts at 0:03.0')).toBeOnTheScreen();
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

    await act(async () => fireEvent.press(screen.getByRole('switch', { name: 'Planned' })));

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

  test('refuses a shift that would lose the time of an element', async () => {
    await renderProgram(['2A']);
    await chooseFromMenu('Shift all elements');

    typeText('Shift in seconds', '-200');
    await pressButton('Save');

    expect(screen.getByText(/^That would put 1 element before the start of the video/)).toBeOnTheScreen();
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
