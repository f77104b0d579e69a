import type { ScreenTarget } from '@/dev/screenTarget';
import { createSampleClip } from '@/dev/seed/sampleClips';
import { getToday } from '@/domain/calendarDates';
import { createSkaterAccount } from '@/e2e/support/accounts';
import { openPhone, type Phone } from '@/e2e/support/phone';
import { importFiles } from '@/e2e/support/userActions';

import type { Scenes } from './scene';

/** Sets `key` in the preview's key-value storage, or removes it when `value` is null. */
function writeStoredValue({ page }: Phone, key: string, value: string | null): Promise<unknown> {
  return page.evaluate(
    async (entry) => {
      const request = indexedDB.open('rinkreel-key-value');
      await new Promise((resolve) => request.addEventListener('success', resolve));
      const entries = request.result.transaction('entries', 'readwrite').objectStore('entries');
      if (entry.value === null) entries.delete(entry.key);
      else entries.put(entry.value, entry.key);
      await new Promise((resolve) => entries.transaction.addEventListener('complete', resolve));
    },
    { key, value },
  );
}

async function openEmptyLogOffline(): Promise<{ phone: Phone; keyPrefix: string }> {
  const account = await createSkaterAccount();
  const phone = await openPhone({ account });
  await phone.waitForText(/No sessions yet/);
  await phone.goOffline();
  return { phone, keyPrefix: `accounts/${account.id}` };
}

export const scenes: Scenes = {
  async busyDay(capture) {
    const account = await createSkaterAccount();
    const clip = await createSampleClip('axel');
    const title = 'Morning freestyle with Coach Konstantinopoulou at the Westminster rink';
    const activity = await account.writer.addActivity(account.skater, { date: getToday(), title });
    const video = await account.writer.addVideo(activity, clip);
    for (const elementId of ['3Lz+Eu+3S+2A', 'FCCoSp', 'scratch-spin', '2A']) {
      await account.writer.addSegment(video, { startMs: 700, endMs: 3000, elementId, outcome: 'clean' });
    }
    const phone = await openPhone({ account });
    await phone.page.locator('img').first().waitFor();
    await phone.goOffline();
    await importFiles(phone, [clip.file]);
    await phone.waitForText('Upload pending');
    await phone.page.locator('img').nth(1).waitFor();
    await capture(phone, 'busy-day');
  },

  async interruptedDownload(capture) {
    const { phone, keyPrefix } = await openEmptyLogOffline();
    await capture(phone, 'empty-offline');

    await writeStoredValue(phone, `${keyPrefix}/snapshot/activities/cursor`, null);
    await phone.launch();
    await phone.waitForText(/your log/);
    await capture(phone, 'log-incomplete');

    await phone.tapTab('Progress');
    await capture(phone, 'progress-incomplete');
  },

  async newerFormat(capture) {
    const { phone, keyPrefix } = await openEmptyLogOffline();
    await writeStoredValue(phone, `${keyPrefix}/format/version`, '99');
    await phone.launch();
    await phone.waitForText("Couldn't open your log");
    await capture(phone, 'newer-format');
  },

  async crash(capture) {
    // The screen throws without its required params.
    const screen = { name: 'ElementProgress' } as ScreenTarget;
    const phone = await openPhone({ account: await createSkaterAccount(), screen });
    await phone.waitForText('Rinkreel took a fall');
    await capture(phone, 'crash');
  },
};
