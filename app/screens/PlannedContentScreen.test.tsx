import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProgram, buildProgramItem, TEST_PROGRAM_ID } from '@/dev/testing/factories';
import type { RecordLists } from '@/dev/testing/memory/memoryCloud';
import { buildProgramRecords } from '@/dev/testing/programRecords';
import { renderScreen } from '@/dev/testing/renderScreen';
import { pressButton } from '@/dev/testing/reviewActions';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///cache/sheet.jpg' }));

const params = { programId: TEST_PROGRAM_ID };

/** Every sheet is rendered offline. */
function renderSheet(elementIds: string[], records: RecordLists = {}) {
  return renderScreen(
    { name: 'PlannedContent', params },
    { records: { ...buildProgramRecords(elementIds), ...records }, isOnline: false },
  );
}

function listLineLabels(): string[] {
  return screen.getAllByLabelText(/^\d+, /).map((line) => line.props.accessibilityLabel);
}

test('acceptance 9: the PPC sheet of 3Lz, 3Lz, 3Lz shows a repeat warning', async () => {
  await renderScreen({ name: 'ProgramDetails', params }, { records: buildProgramRecords(['3Lz', '3Lz', '3Lz']) });

  await pressButton('PPC sheet');

  expect(await screen.findByText(/^3Lz appears 3 times/)).toBeOnTheScreen();
});

test('shows no repeat warning for 3Lz, 3Lz', async () => {
  await renderSheet(['3Lz', '3Lz']);

  expect(screen.queryByText(/^3Lz appears/)).toBeNull();
});

test('groups the elements by category, with names, codes and values', async () => {
  await renderSheet(['CCoSp', '2A', 'spiral', '2F']);

  expect(listLineLabels()).toEqual([
    '2, Double Axel, 2A, 3.30 points',
    '4, Double flip, 2F, 1.80 points',
    '1, Change-foot combination spin, CCoSp, Counted at base level, 2.00 points',
    '3, Spiral',
  ]);
});

test('the skating order numbers only the elements that an entry form takes', async () => {
  await renderSheet(['SSp', 'spiral', '2A']);

  fireEvent.press(screen.getByRole('radio', { name: 'Skating order' }));

  expect(listLineLabels()).toEqual(['1, Sit spin, SSp', '2, Double Axel, 2A']);
});

test('measures half-time from the start of the skating', async () => {
  const programItems = [125_000, 135_000].map((musicStartMs, order) =>
    buildProgramItem({ elementId: '2A', order, musicStartMs, musicEndMs: musicStartMs + 3_000 }),
  );

  await renderSheet([], { programItems, programs: [buildProgram({ id: TEST_PROGRAM_ID, programStartMs: 10_000 })] });

  expect(listLineLabels()).toEqual([
    '1, Double Axel, 2A, 3.30 points',
    '2, Double Axel, 2A, Second-half bonus, 3.63 points',
  ]);
});

test('advises once a category is chosen', async () => {
  await renderSheet(['2F']);
  expect(screen.queryByText('The program needs an Axel.')).toBeNull();

  await pressButton('Junior women');

  expect(screen.getByText('The program needs an Axel.')).toBeOnTheScreen();
});

test('shares the sheet as text', async () => {
  const { shareSheet } = await renderSheet(['SSp', '2A']);

  await pressButton('Share');
  await pressButton('Share as text');

  expect(shareSheet.shareText).toHaveBeenCalledWith(
    [
      'Clair de Lune: planned content\nAnna · Free program',
      'Jumps\n2. 2A: Double Axel, 3.30',
      'Spins\n1. SSp: Sit spin, 1.30 (Counted at base level)',
      '1 jump · 1 spin\nBase value 4.60 (ISU 2026-27)',
    ].join('\n\n'),
  );
});

test('shares the sheet as a picture', async () => {
  const { shareSheet } = await renderSheet(['2A']);

  await pressButton('Share');
  await pressButton('Share as a picture');

  await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalledWith('file:///cache/sheet.jpg', 'image/jpeg'));
});

test('says what to do when nothing is planned', async () => {
  await renderSheet([]);

  expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
});
