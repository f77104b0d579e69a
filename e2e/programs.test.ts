import { join } from 'node:path';

import { createTestDirectory } from '@/dev/testing/generatedMedia';
import { generateMelody, writeVideoWithSound } from '@/dev/testing/generatedMusic';

import { createSkaterAccount } from './support/accounts';
import { openPhone, type Phone } from './support/phone';

const directory = createTestDirectory();

function writeRunThrough(name: string, leadInSeconds: number): Promise<string> {
  const samples = generateMelody({ startSeconds: -leadInSeconds, durationSeconds: 15, noiseAmplitude: 0.1 });
  return writeVideoWithSound(join(directory, name), samples);
}

async function createProgramFromFile(phone: Phone, filePath: string): Promise<void> {
  await phone.tapButton('New program');
  await phone.fillField('Program name', 'Firebird');
  await phone.tapButton('Choose a video');
  await phone.pickFiles([filePath], () => phone.tapButton('Import'));
  await phone.getByRole('button', /0:15$/).waitFor();
  await phone.tapButton('Create program');
}

test('an imported rehearsal is uploaded and matched to the music without another tap', async () => {
  const phone = await openPhone({ account: await createSkaterAccount(), screen: { name: 'Programs' } });
  await createProgramFromFile(phone, await writeRunThrough('reference.mp4', 1));

  await phone.getByRole('radio', 'Rehearsals (0)').click();
  await phone.tapButton('Add rehearsal');
  await phone.pickFiles([await writeRunThrough('rehearsal.mp4', 3.5)], () => phone.tapButton('Import'));

  const offsetText = await phone.getByText(/^The music comes/).textContent();
  expect(offsetText).toBe('The music comes 2.5 s later than in the reference video.');
});

test('a clip that is recorded from the New program screen becomes the reference', async () => {
  const phone = await openPhone({ account: await createSkaterAccount(), screen: { name: 'NewProgram' } });
  await phone.tapButton('Choose a video');
  await phone.tapButton('Record');
  await phone.tapButton('Start recording');
  await phone.waitForText(/^0?0:0[2-9]$/);

  await phone.tapButton('Stop recording');
  await phone.tapButton('Close camera');

  expect(await phone.getByRole('button', /^Practice, /).getAttribute('aria-label')).toMatch(/, 0:\d\d$/);
});
