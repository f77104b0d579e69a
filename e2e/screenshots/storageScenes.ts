import { addSession } from '@/dev/seed/demoLog';
import { createSampleClip } from '@/dev/seed/sampleClips';
import { FREE_QUOTA_BYTES } from '@/domain/limits';
import { createSkaterAccount, getSharedDemoAccount } from '@/e2e/support/accounts';
import { openPhone, type Phone } from '@/e2e/support/phone';
import { importFiles } from '@/e2e/support/userActions';
import { withUpdatedAt } from '@/functions/src/database/records';
import { getAccountReference } from '@/functions/src/database/references';

import type { Scenes } from './scene';

const LONG_SKATER_NAME = 'Maximiliana Featherstonehaugh';

/** Stores an unreadable outbox entry and a refused edit, which no screen can produce. */
async function storeOutboxIssues({ page }: Phone, accountId: string, skaterId: string): Promise<void> {
  const edit = { kind: 'update', collection: 'skaterProfiles', id: skaterId, fields: { name: LONG_SKATER_NAME } };
  const values = { '900': '{', '901': JSON.stringify({ edit, refusalCode: 'permissionDenied' }) };
  await page.evaluate(
    async ([keyPrefix, valuesByName]) => {
      const request = indexedDB.open('rinkreel-key-value');
      await new Promise((resolve) => request.addEventListener('success', resolve));
      const transaction = request.result.transaction('entries', 'readwrite');
      for (const [name, value] of Object.entries(valuesByName))
        transaction.objectStore('entries').put(value, keyPrefix + name);
      await new Promise((resolve) => transaction.addEventListener('complete', resolve));
    },
    [`accounts/${accountId}/outbox/`, values] as const,
  );
}

/** Also waits for the import's toast to close, so that it covers nothing in a screenshot. */
async function importClip(phone: Phone): Promise<void> {
  await importFiles(phone, [(await createSampleClip('axel')).file]);
  await phone.waitForText('Imported 1 clip');
  await phone.getByText('Imported 1 clip').waitFor({ state: 'hidden' });
}

export const scenes: Scenes = {
  async filled(capture) {
    const phone = await openPhone({ account: await getSharedDemoAccount(), screen: { name: 'Storage' } });
    await phone
      .getByRole('button', /, [\d.]+ [KM]B$/)
      .first()
      .click();
    await phone.waitForText('Keep on phone');
    await capture(phone, 'storage-clip-menu');

    await phone.tapButton('Keep on phone');
    await phone.waitForText('Kept on phone');
    await capture(phone, 'storage');
    await phone
      .getByRole('button', /, [\d.]+ [KM]B$/)
      .nth(4)
      .scrollIntoViewIfNeeded();
    await capture(phone, 'storage-largest-clips');
  },

  async empty(capture) {
    const phone = await openPhone({ account: await createSkaterAccount(), screen: { name: 'Storage' } });
    await phone.waitForText('No clips yet');
    await phone.goOffline();
    await phone.waitForText('Offline');
    await capture(phone, 'storage-empty-offline');
  },

  async full(capture) {
    const account = await createSkaterAccount({}, LONG_SKATER_NAME);
    const clips = await Promise.all([createSampleClip('program'), createSampleClip('spins')]);
    await addSession(account.writer, account.skater, { daysAgo: 9, title: 'Doubles and combinations' }, clips);
    await addSession(account.writer, account.skater, { daysAgo: 2, title: 'Lesson' }, [
      await createSampleClip('axelsLate'),
    ]);
    await getAccountReference(account.id).update(withUpdatedAt({ usedBytes: FREE_QUOTA_BYTES }));
    const phone = await openPhone({ account });
    await importClip(phone);
    await phone.tapButton(/^1 clip not backed up. Storage full/);
    await phone.waitForText('Waiting for space');
    await capture(phone, 'storage-full');

    await phone.tapButton('Free cloud space');
    await phone.getByRole('checkbox', /^Lesson/).click();
    await capture(phone, 'free-space');
    await phone.tapButton('Delete 1 clip');
    await capture(phone, 'free-space-confirmation');
    await phone.setSwitch('isPhotosPermissionDenied', true);
    await phone.tapButton('Save to Photos, then delete');
    await phone.waitForText('Settings');
    await capture(phone, 'free-space-photos-denied');

    await phone.tapButton('Delete without saving');
    await phone.waitForText('Everything is backed up');
    await capture(phone, 'free-space-done');
  },

  async waitingForWifi(capture) {
    const phone = await openPhone({ account: await createSkaterAccount() });
    await phone.setSwitch('isConnectionCellular', true);
    await phone.launch({ screen: { name: 'More' } });
    await phone.getByRole('switch', 'Upload on Wi-Fi only').click();
    await phone.tapTab('Log');
    await importClip(phone);
    await phone.tapButton(/^Storage: /);
    await phone.waitForText('Uploads are waiting for Wi-Fi');
    await capture(phone, 'storage-waiting-for-wifi');
  },

  async issues(capture) {
    const account = await createSkaterAccount();
    const error = { status: 'INVALID_ARGUMENT', message: 'Arranged refusal', details: { code: 'unreadableMedia' } };
    const phone = await openPhone({ account });
    await phone.page.route('**/createUpload', (route) => route.fulfill({ status: 400, json: { error } }));
    await importClip(phone);
    await phone.waitForText('Only on this phone');
    await storeOutboxIssues(phone, account.id, account.skater.id);

    await phone.launch({ screen: { name: 'SyncIssues' } });
    await phone.waitForText('Clips not uploaded');
    await capture(phone, 'sync-issues');
    await phone.tapButton('Got it');
    await phone.goOffline();
    await phone.waitForText('Offline');
    await capture(phone, 'sync-issues-offline');
  },
};
