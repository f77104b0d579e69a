import { screen } from '@testing-library/react-native';

import { buildProgram, buildSkater, TEST_SKATER_ID } from '@/dev/testing/factories';
import { buildProgramRecords } from '@/dev/testing/programRecords';
import { renderScreen, type RenderOptions } from '@/dev/testing/renderScreen';
import { pressButton } from '@/dev/testing/reviewActions';

const LIMIT_NOTE = 'The free plan includes one program.';

const renderPrograms = (options?: RenderOptions) => renderScreen({ name: 'Programs' }, options);

test('acceptance 7: a free account with one program is blocked from creating another by the limit note', async () => {
  await renderPrograms({ records: buildProgramRecords() });

  await pressButton('New program');

  expect(screen.getByText(LIMIT_NOTE)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Program name')).toBeNull();
});

test("the limit counts another skater's program", async () => {
  const skaterProfiles = [buildSkater({ id: TEST_SKATER_ID }), buildSkater({ id: 'ben', name: 'Ben' })];
  await renderPrograms({ records: { skaterProfiles, programs: [buildProgram({ skaterId: 'ben' })] } });

  await pressButton('New program');

  expect(screen.getByText(LIMIT_NOTE)).toBeOnTheScreen();
});

test('the limit note says that feedback adds storage and no programs', async () => {
  await renderPrograms({ records: buildProgramRecords() });

  await pressButton('New program');

  expect(screen.getByText(/feedback adds 1 GB of storage, but no programs/)).toBeOnTheScreen();
});

test('the limit note leads to the feedback form', async () => {
  await renderPrograms({ records: buildProgramRecords() });
  await pressButton('New program');

  await pressButton('Send feedback');

  expect(await screen.findByLabelText('Your feedback')).toBeOnTheScreen();
});

test('a Plus account can start a second program', async () => {
  await renderPrograms({ records: buildProgramRecords(), account: { plan: 'plus' } });

  await pressButton('New program');

  expect(await screen.findByLabelText('Program name')).toBeOnTheScreen();
});

test('offline, New program is disabled with the Offline note', async () => {
  await renderPrograms({ isOnline: false });

  expect(screen.getByRole('button', { name: 'New program' })).toBeDisabled();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('lists a program with its type and base value', async () => {
  await renderPrograms({ records: buildProgramRecords(['3Lz+3T', 'ChSq']) });

  expect(screen.getByRole('button', { name: 'Clair de Lune, Free program, base value 13.60' })).toBeOnTheScreen();
});
