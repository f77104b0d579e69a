import { join } from 'node:path';

import type { Route } from 'playwright-core';

import { createSampleClip } from '@/dev/seed/sampleClips';
import { CACHE_DIRECTORY } from '@/dev/stack/directories';
import { createSkaterAccount, type ArrangedAccount } from '@/e2e/support/accounts';
import { openPhone, type Phone } from '@/e2e/support/phone';
import { runFfmpeg } from '@/functions/src/ffmpeg/runFfmpeg';
import type { RootParamList } from '@/lib/navigation/routes';

import type { Scenes } from './scene';

const ORIGINAL_URL_PATTERN = /\/original\b/;

/** Opens a session with two labelled videos and one without segments. */
async function openSession(account: ArrangedAccount, title = 'Lesson with Coach Dana'): Promise<Phone> {
  const { writer, skater } = account;
  const notes = 'Axel is ready for the test. Next: double loop.';
  const activity = await writer.addActivity(skater, { date: '2026-10-05', title, notes });
  for (const clipName of ['doublesLate', 'axelsLate'] as const) {
    const clip = await createSampleClip(clipName);
    const video = await writer.addVideo(activity, clip);
    for (const [index, label] of clip.labels.entries()) {
      await writer.addSegment(video, { ...label, comment: index === 0 ? 'Good rhythm into the take-off.' : '' });
    }
  }
  await writer.addVideo(activity, await createSampleClip('axel'));
  const phone = await openPhone({ account, screen: { name: 'ActivityDetails', params: { activityId: activity.id } } });
  await phone.waitForText('4 segments');
  await waitForVideos(phone);
  return phone;
}

async function waitForVideos(phone: Phone): Promise<void> {
  await phone.page.getByLabel('Loading video').filter({ visible: true }).first().waitFor({ state: 'detached' });
}

async function openAxelInPlayer(): Promise<Phone> {
  const phone = await openSession(await createSkaterAccount({}, 'Maya'));
  await phone.tapButton('Video 2 of 3');
  await phone
    .getByRole('button', /^Single Axel, /)
    .first()
    .click();
  await phone.tapButton('Analyze in the player');
  await phone.tapButton('Air time');
  await waitForVideos(phone);
  await phone.tapButton('Close air time');
  return phone;
}

/** Arranges an account whose only attempt has the minimum length. */
async function arrangeShortAttempt(): Promise<{ account: ArrangedAccount; params: RootParamList['ClipPlayer'] }> {
  const account = await createSkaterAccount({}, 'Maya');
  const activity = await account.writer.addActivity(account.skater, { date: '2026-10-05' });
  const video = await account.writer.addVideo(activity, await createSampleClip('axel'));
  const segment = await account.writer.addSegment(video, { startMs: 1500, endMs: 1800, elementId: '1A' });
  return { account, params: { mediaId: video.id, segmentId: segment.id } };
}

export const scenes: Scenes = {
  async details(capture) {
    const phone = await openSession(await createSkaterAccount({}, 'Maya'));
    await capture(phone, 'details');
    await phone.getByRole('slider', 'Timeline').getByText('2S+2T').click();
    await phone.tapButton('Next frame');
    await capture(phone, 'details-selected');
    await phone.getByRole('button', 'Element').evaluate((element) => element.scrollIntoView({ block: 'start' }));
    await capture(phone, 'details-panel');
    await phone.tapButton('Edit times and comment');
    await phone.fillField('Start', '5,000');
    await phone.fillField('End', '4,000');
    await phone.tapButton('Save');
    await capture(phone, 'segment-editor-error');
    await phone.tapButton('Close');
    await phone.tapButton('Discard');
    await phone.getByRole('button', 'Delete video').scrollIntoViewIfNeeded();
    await capture(phone, 'details-options');
    await phone.tapButton('Delete video');
    await capture(phone, 'details-delete');
    await phone.tapButton('Cancel');
    await phone.tapButton('Video 3 of 3');
    await waitForVideos(phone);
    await capture(phone, 'details-no-segments');
  },

  async picker(capture) {
    const account = await createSkaterAccount({}, 'Alexandra Wolfeschlegelsteinhausen');
    await account.writer.addSkater('Leo');
    const phone = await openSession(account, 'Summer camp afternoon lesson with the visiting jump coach from Helsinki');
    await phone.tapButton('Edit session');
    await capture(phone, 'session-editor');
    await phone.tapButton('Close');
    await phone.tapButton('Add segment');
    await phone.tapButton('Element');
    await capture(phone, 'picker');
    await phone.fillField('Search elements', '3lz 2');
    await capture(phone, 'picker-search');
    await phone.fillField('Search elements', 'Backflip');
    await capture(phone, 'picker-no-match');
    await phone.tapButton('Add as a custom element');
    await capture(phone, 'picker-custom');
    await phone.tapButton('Back');
    await phone.tapButton('Build a combination');
    for (const name of ['Waltz jump', 'Euler (half loop)', 'Single Salchow']) await phone.tapButton(name);
    await capture(phone, 'picker-combination');
    await phone.tapButton('Use combination');
    await capture(phone, 'details-long-names');
    await phone.tapButton('Move to another skater');
    await capture(phone, 'details-move');
  },

  async player(capture) {
    const phone = await openAxelInPlayer();
    await capture(phone, 'player');
    await phone.tapButton(/^Edit attempt/);
    await capture(phone, 'player-attempt-editor');
    await phone.tapButton('Close');
    await phone.tapButton('Air time');
    await phone.tapButton(/^Speed/);
    await capture(phone, 'player-air-time');
    await phone.tapButton('0.25× speed');
    await phone.setDisplay('regularLandscape');
    await capture(phone, 'player-air-time-landscape');
    await phone.tapButton('Mark take-off');
    await phone.tapButton('Next frame');
    await phone.tapButton('Mark landing');
    await capture(phone, 'player-implausible-air-time');
    await phone.tapButton('Close air time');
    await capture(phone, 'player-landscape');
  },

  async sequence(capture) {
    const phone = await openAxelInPlayer();
    await phone.tapButton('Sequence picture');
    await phone.getByRole('img', 'Preview of 6 frames').waitFor();
    await capture(phone, 'sequence');
    await phone.setSwitch('isPhotosPermissionDenied', true);
    await phone.tapButton('Crop to the skater');
    await phone.tapButton('More frames');
    await phone.tapButton('Save to Photos');
    await phone.getByRole('button', 'Settings').waitFor();
    await capture(phone, 'sequence-permission-denied');
  },

  async comparison(capture) {
    const phone = await openAxelInPlayer();
    await phone.tapButton('Compare');
    await phone.waitForText('Compare with…');
    await capture(phone, 'comparison-chooser');
    await phone.tapButton(/^Single Axel, /);
    await phone.tapButton('Shift the second video forward');
    await waitForVideos(phone);
    await capture(phone, 'comparison');
    await phone.tapButton('Follow skater');
    await capture(phone, 'comparison-whole-frame');
    await phone.tapButton('Follow skater');
    await phone.setDisplay('regularLandscape');
    await capture(phone, 'comparison-landscape');
  },

  async photoAndOffline(capture) {
    const photoFile = join(CACHE_DIRECTORY, 'review-photo.jpg');
    await runFfmpeg(['-y', '-ss', '2', '-i', (await createSampleClip('axel')).file, '-frames:v', '1', photoFile]);
    const phone = await openSession(await createSkaterAccount({}, 'Maya'));
    await phone.tapButton('Add a video or photo');
    await phone.pickFiles([photoFile], () => phone.tapButton('Import'));
    await phone.getByRole('img', 'Photo').waitFor();
    await capture(phone, 'details-photo');
    await phone.tapButton('Open full screen');
    await capture(phone, 'photo');
    await phone.setDisplay('regularLandscape');
    await capture(phone, 'photo-landscape');
    await phone.setDisplay('regular');
    await phone.tapButton('Close');
    await phone.goOffline();
    await phone.tapButton('Video 2 of 4');
    await phone.waitForText('This clip is in the cloud and needs a connection.');
    await capture(phone, 'details-offline');
    await phone.tapButton(/^Single Axel, /);
    await phone.tapButton('Analyze in the player');
    await capture(phone, 'player-offline');
    await phone.tapButton('Sequence picture');
    await capture(phone, 'sequence-offline');
    await phone.tapButton('Back');
    await phone.tapButton('Compare');
    await phone.tapButton(/^Single Axel, /);
    await capture(phone, 'comparison-offline');
  },

  async loadingAndErrors(capture) {
    const { account, params } = await arrangeShortAttempt();
    const heldRoutes: Route[] = [];
    const phone = await openPhone({
      account,
      screen: { name: 'ClipPlayer', params },
      prepare: (page) => page.route(ORIGINAL_URL_PATTERN, (route) => void heldRoutes.push(route)),
    });
    await phone.page.getByLabel('Loading video').waitFor();
    await capture(phone, 'player-loading');
    await phone.page.route(ORIGINAL_URL_PATTERN, (route) => route.abort());
    await Promise.all(heldRoutes.map((route) => route.abort()));
    await phone.waitForText('Couldn’t play this video.');
    await capture(phone, 'player-error');
    await phone.tapButton('Sequence picture');
    await phone.waitForText('Couldn’t read the frames of this video.');
    await capture(phone, 'sequence-error');
  },

  async emptyStates(capture) {
    const { account, params } = await arrangeShortAttempt();
    const emptyActivity = await account.writer.addActivity(account.skater, { date: '2026-10-06' });
    const phone = await openPhone({ account, screen: { name: 'ClipPlayer', params } });
    await phone.waitForText('Single Axel');
    await phone.tapButton('Compare');
    await capture(phone, 'comparison-empty');
    await phone.tapButton('Back to the clip');
    await phone.tapButton('Sequence picture');
    for (let tapCount = 0; tapCount < 6; tapCount++) await phone.tapButton('More frames');
    await capture(phone, 'sequence-too-few-frames');
    await phone.launch({ screen: { name: 'ActivityDetails', params: { activityId: emptyActivity.id } } });
    await capture(phone, 'details-empty');
    await phone.launch({ screen: { name: 'ActivityDetails', params: { activityId: 'deleted' } } });
    await capture(phone, 'details-deleted');
  },
};
