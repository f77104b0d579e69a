import { fireEvent, screen } from '@testing-library/react-native';

import { buildProgram, buildSegment, TEST_MEDIA_ID } from '@/dev/testing/factories';
import { buildProgramRecords } from '@/dev/testing/programRecords';
import { renderScreen } from '@/dev/testing/renderScreen';
import { pressButton, typeText } from '@/dev/testing/reviewActions';
import type { TestServices } from '@/dev/testing/testServices';
import { createProgramContract } from '@/domain/api/programs';
import { AppError, type ErrorCode } from '@/domain/errors';
import type { Segment } from '@/domain/records/log';

async function renderNewProgram(segments: Segment[] = []): Promise<TestServices> {
  const records = { ...buildProgramRecords(), programs: [], segments };
  const services = await renderScreen({ name: 'NewProgram' }, { records });
  services.cloud.handleFunction(createProgramContract, (request) => {
    const program = buildProgram(request);
    services.cloud.putRecords({ programs: [program] });
    return { program };
  });
  return services;
}

function refuseCreation({ cloud }: TestServices, code: ErrorCode): void {
  cloud.handleFunction(createProgramContract, () => Promise.reject(new AppError(code, 'refused by the test')));
}

async function submitForm(): Promise<void> {
  typeText('Program name', ' Firebird ');
  await pressButton('Choose a video');
  await pressButton('From the log');
  await pressButton(/, 1:00(,|$)/);
  await pressButton('Create program');
}

test('creates a program with the name, type and video that were chosen', async () => {
  const { cloud } = await renderNewProgram();
  fireEvent.press(screen.getByRole('radio', { name: 'Short program' }));

  await submitForm();

  await screen.findByRole('button', { name: 'Program menu' });
  expect(cloud.listRecords('programs')).toMatchObject([
    { name: 'Firebird', type: 'short', referenceMediaId: TEST_MEDIA_ID },
  ]);
});

test("starts the program with the video's labelled segments", async () => {
  await renderNewProgram([buildSegment({ elementId: '2A' }), buildSegment({ startMs: 9_000, endMs: 12_000 })]);

  await submitForm();

  expect(await screen.findByRole('button', { name: '1, Double Axel, 2A, 0:01.0 – 0:04.0' })).toBeOnTheScreen();
});

test('names what is missing instead of creating a program', async () => {
  const { cloud } = await renderNewProgram();

  await pressButton('Create program');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a reference video.')).toBeOnTheScreen();
  expect(cloud.listRecords('programs')).toEqual([]);
});

test('shows the limit note when another device has used the one program meanwhile', async () => {
  refuseCreation(await renderNewProgram(), 'programLimitReached');

  await submitForm();

  expect(await screen.findByText('The free plan includes one program.')).toBeOnTheScreen();
});

test('a retry after a failure sends the same id', async () => {
  const services = await renderNewProgram();
  refuseCreation(services, 'timeout');
  await submitForm();
  await screen.findByText('That took too long. Try again.');

  await pressButton('Create program');

  const [firstCall, secondCall] = services.cloud.calls.filter(({ name }) => name === createProgramContract.name);
  expect(secondCall?.request).toEqual(firstCall?.request);
});

test('a retry after a lost response keeps a name that was edited meanwhile', async () => {
  const services = await renderNewProgram();
  refuseCreation(services, 'timeout');
  await submitForm();
  await screen.findByText('That took too long. Try again.');
  services.cloud.handleFunction(createProgramContract, (request) => {
    const program = buildProgram({ ...request, name: 'Firebird' });
    services.cloud.putRecords({ programs: [program] });
    return { program };
  });

  typeText('Program name', 'Bolero');
  await pressButton('Create program');

  expect(await screen.findByRole('heading', { name: 'Bolero' })).toBeOnTheScreen();
});

test('asks before it discards a typed name', async () => {
  await renderNewProgram();
  typeText('Program name', 'Firebird');

  await pressButton('Back');

  expect(screen.getByText('Discard this program?')).toBeOnTheScreen();
});
