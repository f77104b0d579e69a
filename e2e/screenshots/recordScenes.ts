import { createSampleClip } from '@/dev/seed/sampleClips';
import { FREE_QUOTA_BYTES } from '@/domain/limits';
import { createSkaterAccount } from '@/e2e/support/accounts';
import { moveSkater, showTestScene, tapSkater } from '@/e2e/support/cameraScene';
import { openPhone, type Phone, type PhoneOptions } from '@/e2e/support/phone';

import type { Capture, Scenes } from './scene';

const LONG_NAME = 'Anastasia-Marguerite Vandenberghe';

async function openCamera(options: PhoneOptions = {}): Promise<Phone> {
  const phone = await openPhone({ account: await createSkaterAccount(), screen: { name: 'Record' }, ...options });
  await phone.waitForText('Tap the skater to follow');
  return phone;
}

/** A screenshot takes longer than a jump, so the sample clip plays in slow motion. */
function slowDownScene({ page }: Phone): Promise<void> {
  return page.getByTestId('camera-scene').evaluate((video: HTMLVideoElement) => {
    Object.assign(video, { currentTime: 0, playbackRate: 0.1 });
  });
}

async function captureTake(capture: Capture, phone: Phone, prefix: string): Promise<void> {
  await slowDownScene(phone);
  await capture(phone, `${prefix}-ready`);
  await phone.tapButton('Start recording');
  await tapSkater(phone);
  await phone.waitForText(/^0:(0[2-9]|[1-5]\d)$/);
  await phone.tapButton('Mark');
  await capture(phone, `${prefix}-following`);
  await phone.tapButton('Stop recording');
  await phone.getByRole('button', 'Replay last clip').waitFor();
  await capture(phone, `${prefix}-saved`);
}

export const scenes: Scenes = {
  async portrait(capture) {
    await captureTake(capture, await openCamera(), 'record');
  },

  async landscape(capture) {
    await captureTake(capture, await openCamera({ display: 'regularLandscape' }), 'record-landscape');
  },

  async limits(capture) {
    const phone = await openCamera({ account: await createSkaterAccount({ usedBytes: FREE_QUOTA_BYTES }, LONG_NAME) });
    await showTestScene(phone, 0.5);
    await tapSkater(phone);
    await moveSkater(phone, 1.3);
    await phone.waitForText('Tap skater again');
    await capture(phone, 'record-lost-cloud-full');

    await phone.setSwitch('isCameraTextureUnavailable', true);
    await phone.setSwitch('isDiskFull', true);
    await phone.launch({ screen: { name: 'Record' } });
    await phone.waitForText(/^Tracking is off/);
    await phone.tapButton('Start recording');
    await phone.waitForText(/^Your phone is almost full/);
    await capture(phone, 'record-tracking-off-disk-full');
  },

  async offline(capture) {
    const account = await createSkaterAccount({}, LONG_NAME);
    const phone = await openCamera({ account, display: 'regularLandscape' });
    await slowDownScene(phone);
    await phone.goOffline();
    await phone.tapButton('Start recording');
    await phone.waitForText(/^Offline/);
    await capture(phone, 'record-landscape-offline');

    await phone.setSwitch('isDiskFull', true);
    await phone.tapButton('Stop recording');
    await phone.waitForText("Your clip isn't saved yet");
    await capture(phone, 'record-landscape-save-failed');
  },

  async startFailure(capture) {
    const phone = await openPhone({ account: await createSkaterAccount() });
    await phone.setSwitch('isCameraInUse', true);
    await phone.launch({ screen: { name: 'Record' } });
    await phone.waitForText("The camera didn't start");
    await capture(phone, 'record-start-failed');
  },

  async importDuplicate(capture) {
    const { file } = await createSampleClip('axel');
    const phone = await openPhone({ account: await createSkaterAccount() });
    await phone.tapButton('Add');
    const [fileChooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tapButton(/^Import/)]);
    await capture(phone, 'import-progress');

    await fileChooser.setFiles([file, file]);
    await phone.waitForText('Not imported');
    await capture(phone, 'import-duplicate');
  },

  async permissions(capture) {
    const phone = await openPhone({ account: await createSkaterAccount() });
    await phone.setSwitch('isCameraPermissionUndetermined', true);
    await phone.launch({ screen: { name: 'Record' } });
    await phone.waitForText('Camera and microphone');
    await capture(phone, 'record-permission');

    await phone.setSwitch('isCameraPermissionBlocked', true);
    await phone.tapButton('Continue');
    await phone.waitForText('Open Settings');
    await capture(phone, 'record-permission-blocked');
  },
};
