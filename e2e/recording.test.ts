import { waitUntil } from '@/dev/testing/waitUntil';
import { getBoxCenter, type NormalizedBox } from '@/domain/tracking/geometry';
import { createSkaterAccount } from '@/e2e/support/accounts';
import { moveSkater, showTestScene, tapSkater, TEST_SKATER, waitForSkater } from '@/e2e/support/cameraScene';
import { type DisplayName } from '@/e2e/support/displays';
import { openPhone, type Phone } from '@/e2e/support/phone';

async function navigateToCamera(phone: Phone): Promise<void> {
  await phone.tapButton('Add');
  await phone.tapButton(/^Record/);
  await phone.waitForText('Tap the skater to follow');
}

async function openCamera(display: DisplayName = 'regular'): Promise<Phone> {
  const phone = await openPhone({ account: await createSkaterAccount(), display });
  await navigateToCamera(phone);
  return phone;
}

async function waitForElapsedSeconds(phone: Phone, seconds: number): Promise<void> {
  await waitUntil(async () => {
    const [minutes, remainder] = (await phone.page.getByRole('timer').innerText()).split(':').map(Number);
    return minutes * 60 + remainder >= seconds;
  });
}

async function stopRecording(phone: Phone): Promise<void> {
  await phone.tapButton('Stop recording');
  await phone.getByRole('button', 'Replay last clip').waitFor();
}

async function recordClip(phone: Phone, seconds: number): Promise<void> {
  await phone.tapButton('Start recording');
  await waitForElapsedSeconds(phone, seconds);
  await stopRecording(phone);
}

function isFramed(box: NormalizedBox): boolean {
  return Math.abs(getBoxCenter(box).x - 0.5) < 0.12 && box.height > 2 * TEST_SKATER.height;
}

test('acceptance 1: a 20 s recording becomes one activity with one video, which reaches uploaded', async () => {
  const phone = await openCamera();

  await recordClip(phone, 20);
  await phone.tapButton('Close camera');
  await phone.waitForText('Uploaded');

  expect(await phone.getByText('Uploaded').count()).toBe(1);
  expect(await phone.getByText('1 clip').count()).toBe(1);
});

test('acceptance 10: a clip recorded offline is pending, and uploads when the connection returns', async () => {
  const phone = await openCamera();
  await phone.tapButton('Close camera');
  await phone.goOffline();

  await navigateToCamera(phone);
  await recordClip(phone, 2);
  await phone.tapButton('Close camera');
  await phone.waitForText('Upload pending');
  await phone.goOnline();
  await phone.waitForText('Uploaded');

  expect(await phone.getByText('Upload pending').count()).toBe(0);
});

test.each(['regular', 'regularLandscape'] as const)(
  'follows and zooms on a tapped skater on the %s display',
  async (display) => {
    const phone = await openCamera(display);
    await showTestScene(phone, 0.25);
    const unzoomedBox = await waitForSkater(phone);

    await tapSkater(phone);
    await moveSkater(phone, 0.7);

    expect(getBoxCenter(unzoomedBox).x).toBeLessThan(0.3);
    expect((await waitForSkater(phone, isFramed)).height).toBeLessThan(0.7);
  },
);

test('follows the nearest skater without a tap', async () => {
  const phone = await openCamera();
  await showTestScene(phone, 0.3);

  await phone.tapButton('Follow nearest skater');

  expect(isFramed(await waitForSkater(phone, isFramed))).toBe(true);
});

test('asks for another tap when the skater leaves, and follows again when the skater returns', async () => {
  const phone = await openCamera();
  await showTestScene(phone, 0.6);
  await tapSkater(phone);

  await moveSkater(phone, 1.2);
  await phone.waitForText('Tap skater again');
  await moveSkater(phone, 0.7);
  await waitForSkater(phone, isFramed);

  expect(await phone.getByText('Tap skater again').count()).toBe(0);
});

test('replays the saved tracking path over a file that holds the full frame', async () => {
  const phone = await openCamera();
  await showTestScene(phone, 0.75);
  await tapSkater(phone);
  await phone.tapButton('Start recording');
  await moveSkater(phone, 0.7);
  await waitForElapsedSeconds(phone, 3);
  await stopRecording(phone);

  await phone.tapButton('Replay last clip');
  await phone.getByRole('button', 'Follow skater').waitFor();
  const followedBox = await waitForSkater(phone, (box) => Math.abs(getBoxCenter(box).x - 0.5) < 0.12);
  await phone.tapButton('Follow skater');
  const fullFrameBox = await waitForSkater(
    phone,
    (box) => getBoxCenter(box).x > 0.65 && box.height < TEST_SKATER.height,
  );

  expect(followedBox.height).toBeGreaterThan(fullFrameBox.height);
});
