import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { addDays } from 'date-fns/addDays';

import { createSampleClip } from '@/dev/seed/sampleClips';
import { buildStudioExport, buildVideo } from '@/dev/testing/factories';
import { generateMedia } from '@/dev/testing/generatedMedia';
import { getToday } from '@/domain/calendarDates';
import { buildObjectKey } from '@/domain/objectKeys';
import type { StudioExport } from '@/domain/records/studio';
import { type ArrangedAccount, createDemoAccount, createSkaterAccount } from '@/e2e/support/accounts';
import { openPhone } from '@/e2e/support/phone';
import { withTemporaryDirectory } from '@/functions/src/ffmpeg/temporaryDirectory';

import type { Scenes } from './scene';

const RENDER_TIMEOUT_MS = 240_000;

async function addMusic({ writer }: ArrangedAccount): Promise<void> {
  const content = await withTemporaryDirectory(async (directory) =>
    readFile(await generateMedia(join(directory, 'music.wav'), ['sine=duration=90:sample_rate=8000'])),
  );
  await writer.storeObject(buildObjectKey('music', 'music-1'), content, 'audio/wav', 'Winter Waltz (short edit).wav');
}

async function createAccountWithAttempt(): Promise<ArrangedAccount & { segmentId: string }> {
  const account = await createSkaterAccount();
  const activity = await account.writer.addActivity(account.skater, { date: getToday() });
  const video = await account.writer.addVideo(activity, await createSampleClip('axel'));
  const segment = await account.writer.addSegment(video, { startMs: 1500, endMs: 3000, elementId: '1A' });
  return { ...account, segmentId: segment.id };
}

export const scenes: Scenes = {
  async empty(capture) {
    const phone = await openPhone({ account: await createSkaterAccount(), screen: { name: 'Studio' } });
    await phone.waitForText('Your highlights start here');
    await capture(phone, 'studio-empty');

    await phone.launch({ screen: { name: 'StudioClips' } });
    await phone.waitForText('No clips yet');
    await capture(phone, 'studio-clips-empty');
  },

  async limits(capture) {
    const account = await createSkaterAccount({}, 'Anastasia Alexandrovna Konstantinopolskaya');
    const { writer, skater } = account;
    const { id: activityId } = await writer.addActivity(skater, { date: getToday() });
    const video = await writer.addRecord(
      'media',
      buildVideo({ activityId, uploadState: 'pending', durationMs: 240_000 }),
    );
    await writer.addSegment(video, { startMs: 0, endMs: 3000, elementId: '1A' });
    await writer.addSegment(video, { startMs: 10_000, endMs: 200_000 });
    const phone = await openPhone({ account, screen: { name: 'StudioClips' } });
    await phone.getByRole('checkbox', /^Single Axel/).click();
    await phone.getByRole('checkbox', /^Unlabelled/).click();
    await capture(phone, 'studio-clips-too-long');

    await phone.getByRole('checkbox', /^Unlabelled/).click();
    await phone.tapButton('Outcome: Any');
    await phone.tapButton('Fall');
    await capture(phone, 'studio-clips-no-match');

    await phone.tapButton('Next');
    await phone.fillField('Title', 'My first Axel 𓀀');
    await capture(phone, 'studio-editor-blocked');

    await phone.tapButton('Remove clip 1');
    await capture(phone, 'studio-editor-no-clips');
  },

  async editor(capture) {
    const account = await createDemoAccount();
    await addMusic(account);
    const phone = await openPhone({ account, screen: { name: 'Studio' } });
    await phone.page.locator('img').first().waitFor();
    await capture(phone, 'studio');

    await phone.tapButton('New video');
    await phone.tapButton(/^Best attempts/);
    await capture(phone, 'studio-clips');
    await phone.tapButton(/^Dates:/);
    await capture(phone, 'studio-dates');
    await phone.tapButton('Done');
    await phone.tapButton('Element: Any');
    await capture(phone, 'studio-element-filter');
    await phone.tapButton('Close');

    await phone.tapButton('Next');
    await phone.waitForText('Finish your video');
    await capture(phone, 'studio-editor');
    await phone.tapButton('Play preview');
    await capture(phone, 'studio-preview');
    await phone.getByRole('radio', /^Winter Waltz/).click();
    await phone.tapButton('Start 1 second later');
    await capture(phone, 'studio-music');
    await phone.tapButton('Move clip 6 earlier');
    await capture(phone, 'studio-order');

    await phone.getByRole('radio', 'Landscape').click();
    await phone.goOffline();
    await phone.waitForText(/Your draft is saved/);
    await capture(phone, 'studio-editor-offline');
    await phone.tapButton('Back');
    await phone.waitForText('Pick clips');
    await phone.tapButton('Back');
    await capture(phone, 'studio-draft-offline');
  },

  async exports(capture) {
    const account = await createAccountWithAttempt();
    const addExport = (fields: Partial<StudioExport>): Promise<StudioExport> =>
      account.writer.addRecord(
        'studioExports',
        buildStudioExport({ skaterId: account.skater.id, segmentIds: [account.segmentId], ...fields }),
      );
    await addExport({ title: 'Summer camp', state: 'done', format: 'landscape' });
    await addExport({
      title: 'Autumn jumps',
      state: 'done',
      outputKey: 'unused',
      expiresAt: addDays(new Date(), 6).toISOString(),
    });
    await addExport({
      title: 'Everything I landed between the summer camp and the regional championships',
      state: 'failed',
      failureMessage:
        "We couldn't read “Clip 1: IMG_0042.MOV”. It may be damaged. Try again, or make the video without it.",
    });
    await addExport({
      title: 'My Axel',
      state: 'rendering',
      progressFraction: 0.62,
      queuedAt: new Date().toISOString(),
    });
    const phone = await openPhone({ account, screen: { name: 'Studio' } });
    await phone.getByRole('button', /^Summer camp/).scrollIntoViewIfNeeded();
    await capture(phone, 'studio-exports');

    for (const [name, screenshotName] of [
      [/Rendering/, 'studio-export-rendering'],
      [/Failed$/, 'studio-export-failed'],
      [/^Autumn jumps/, 'studio-export-unplayable'],
    ] as const) {
      await phone.tapButton(name);
      await capture(phone, screenshotName);
      await phone.tapButton('Back');
    }
    await phone.tapButton(/Expired$/);
    await capture(phone, 'studio-export-expired');
    await phone.tapButton('Delete video');
    await capture(phone, 'studio-export-delete');
  },

  async result(capture) {
    const phone = await openPhone({ account: await createAccountWithAttempt(), screen: { name: 'StudioClips' } });
    await phone.tapButton(/^Best attempts/);
    await phone.tapButton('Next');
    await phone.tapButton('Export video');
    await phone.getByRole('button', 'Save to Photos').waitFor({ timeout: RENDER_TIMEOUT_MS });
    await phone.page.getByLabel('Loading video').waitFor({ state: 'hidden' });
    await capture(phone, 'studio-export-done');
    await phone.goOffline();
    await phone.waitForText('Saving and sharing need a connection.');
    await capture(phone, 'studio-export-offline');
  },
};
