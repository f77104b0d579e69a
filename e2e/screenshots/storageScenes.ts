import { createSampleClip } from '@/dev/seed/sampleClips';
import { FREE_QUOTA_BYTES } from '@/domain/limits';
import { createSkaterAccount, getSharedDemoAccount } from '@/e2e/support/accounts';
import { openPhone, type Phone } from '@/e2e/support/phone';
import { importFiles } from '@/e2e/support/userActions';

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

    await phone.goOnline();
    await phone.launch({ screen: { name: 'SyncIssues' } });
    await phone.waitForText('Everything is backed up');
    await capture(phone, 'sync-issues-none');
  },

  async issues(capture) {
    const account = await createSkaterAccount({ usedBytes: FREE_QUOTA_BYTES });
    const phone = await openPhone({ account });
    await importFiles(phone, [(await createSampleClip('axel')).file]);
    await phone.waitForText('Only on this phone');
    await storeOutboxIssues(phone, account.id, account.skater.id);

    await phone.launch({ screen: { name: 'SyncIssues' } });
    await phone.waitForText('Storage full, free space or send feedback.');
    await capture(phone, 'sync-issues');

    await phone.tapButton('Manage storage');
    await phone.waitForText('Not backed up');
    await capture(phone, 'storage-full');
  },
};
