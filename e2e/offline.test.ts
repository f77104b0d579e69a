import { createSampleClip } from '@/dev/seed/sampleClips';
import { createSkaterAccount } from '@/e2e/support/accounts';
import { removeRoutes } from '@/e2e/support/browser';
import { openPhone } from '@/e2e/support/phone';

/** Opens a session whose clip is only in the cloud. */
async function openCloudSession() {
  const account = await createSkaterAccount();
  const activity = await account.writer.addActivity(account.skater, { date: '2026-10-05' });
  await account.writer.addVideo(activity, await createSampleClip('axel'));
  const screen = { name: 'ActivityDetails', params: { activityId: activity.id } } as const;
  const phone = await openPhone({ account, screen });
  await phone.waitForText('Uploaded');
  return { account, phone, screen };
}

test('a clip that is only in the cloud says that it needs a connection', async () => {
  const { phone, screen } = await openCloudSession();

  await phone.goOffline();
  await phone.launch({ screen });

  await expect(phone.waitForText('This clip is in the cloud and needs a connection.')).resolves.toBeUndefined();
});

test('an edit made offline survives a restart and reaches a second phone', async () => {
  const { account, phone } = await openCloudSession();
  await phone.goOffline();
  await phone.tapButton('Edit session');
  await phone.fillField('Title', 'Axel day');
  await phone.tapButton('Save');
  await phone.getByRole('textbox', 'Title').waitFor({ state: 'detached' });
  await phone.launch();

  await phone.goOnline();
  // Chromium denies loopback access to a page that a route supplied, so the app is loaded from its server again.
  await removeRoutes(phone.page);
  await phone.launch();

  await expect((await openPhone({ account })).waitForText('Axel day')).resolves.toBeUndefined();
});
