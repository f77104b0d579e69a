import type { Route } from 'playwright-core';

import { createSampleClip } from '@/dev/seed/sampleClips';
import { getToday } from '@/domain/calendarDates';
import { FREE_QUOTA_BYTES } from '@/domain/limits';
import type { Media } from '@/domain/records/log';
import { createSkaterAccount } from '@/e2e/support/accounts';
import { openPhone, type Phone } from '@/e2e/support/phone';
import { importFiles } from '@/e2e/support/userActions';

import type { Capture, Scenes } from './scene';

const CALL_URL_PATTERN = '**/autoSegment';

async function openClip(overrides: Partial<Media> = {}): Promise<Phone> {
  const account = await createSkaterAccount();
  const activity = await account.writer.addActivity(account.skater, { date: getToday() });
  await account.writer.addVideo(activity, await createSampleClip('beginnerLate'), overrides);
  return openPhone({ account, screen: { name: 'ActivityDetails', params: { activityId: activity.id } } });
}

async function captureAt(capture: Capture, phone: Phone, text: string | RegExp, screenshotName: string): Promise<void> {
  await phone.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture(phone, screenshotName);
}

export const scenes: Scenes = {
  async run(capture) {
    const phone = await openClip();
    await captureAt(capture, phone, 'Auto-segment', 'ready');

    const heldCall = new Promise<Route>((resolve) => void phone.page.route(CALL_URL_PATTERN, resolve));
    await phone.tapButton('Auto-segment');
    await captureAt(capture, phone, 'Finding jumps and spins…', 'progress');
    await (await heldCall).continue();
    await captureAt(capture, phone, /^Found /, 'found');

    await phone.tapButton('Wrong skater?');
    await phone.getByRole('img', /^Paused frame/).click();
    await capture(phone, 'skater-picker');
  },

  async problems(capture) {
    const phone = await openClip();
    const result = { segmentIds: [], detectedCount: 0 };
    await phone.page.route(CALL_URL_PATTERN, (route) => route.fulfill({ json: { result } }));
    await phone.tapButton('Auto-segment');
    await captureAt(capture, phone, 'Nothing found', 'nothing-found');

    await phone.page.route(CALL_URL_PATTERN, (route) => route.abort());
    await phone.tapButton('Auto-segment');
    await captureAt(capture, phone, /^Couldn't split/, 'failed');

    await phone.goOffline();
    await captureAt(capture, phone, 'Auto-segment needs a connection.', 'offline');
  },

  async notUploaded(capture) {
    const phone = await openPhone({ account: await createSkaterAccount({ usedBytes: FREE_QUOTA_BYTES }) });
    await importFiles(phone, [(await createSampleClip('axel')).file]);
    await phone.tapButton('Open');
    await captureAt(capture, phone, /^Auto-segment needs this clip backed up/, 'not-uploaded');
    await captureAt(capture, phone, 'Retry upload', 'upload-failed');
  },

  async tooLong(capture) {
    await captureAt(capture, await openClip({ durationMs: 420_000 }), /up to 6 minutes/, 'too-long');
  },
};
