import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createSampleClip } from '@/dev/seed/sampleClips';
import { createTestDirectory, generateMedia, measurePeakAmplitude } from '@/dev/testing/generatedMedia';
import { getToday } from '@/domain/calendarDates';
import { createSkaterAccount } from '@/e2e/support/accounts';
import { openPhone } from '@/e2e/support/phone';
import { probeMedia } from '@/functions/src/ffmpeg/probeMedia';

const RENDER_TIMEOUT_MS = 240_000;
const directory = createTestDirectory();

test(
  'a highlight video with music finishes across a restart and saves to Photos',
  async () => {
    const account = await createSkaterAccount();
    const activity = await account.writer.addActivity(account.skater, { date: getToday() });
    const video = await account.writer.addVideo(activity, await createSampleClip('axel'));
    await account.writer.addSegment(video, { startMs: 1500, endMs: 2500, elementId: '1A', outcome: 'clean' });
    const musicPath = await generateMedia(join(directory, 'Bolero.wav'), ['sine=duration=3']);
    const phone = await openPhone({ account, screen: { name: 'Studio' } });

    await phone.tapButton('New video');
    await phone.tapButton(/^Best attempts/);
    await phone.tapButton('Next');
    await phone.fillField('Title', 'First Axel');
    await phone.pickFiles([musicPath], () => phone.tapButton('Add music'));
    await phone.waitForText('Starts at');
    await phone.tapButton('Export video');
    await phone.getByRole('button', 'Delete video').waitFor();
    await phone.launch({ screen: { name: 'Studio' } });
    await phone.getByRole('button', /^First Axel, Ready until/).click({ timeout: RENDER_TIMEOUT_MS });
    const savedPath = join(directory, 'saved.mp4');
    await writeFile(savedPath, await phone.readSavedFile(() => phone.tapButton('Save to Photos')));

    expect((await probeMedia(savedPath)).video).toMatchObject({ width: 1080, height: 1920, durationMs: 5000 });
    expect(await measurePeakAmplitude(savedPath, 1000, 1900)).toBeGreaterThan(0.05);
  },
  2 * RENDER_TIMEOUT_MS,
);
