import { createSampleClip } from '@/dev/seed/sampleClips';
import type { ArchiveStatus } from '@/domain/api/account';
import { PLUS_QUOTA_BYTES } from '@/domain/limits';
import { createSkaterAccount, getSharedDemoAccount } from '@/e2e/support/accounts';
import { openPhone, type Phone } from '@/e2e/support/phone';
import { importFiles } from '@/e2e/support/userActions';

import type { Scenes } from './scene';

async function setArchiveStatus(phone: Phone, result: ArchiveStatus): Promise<void> {
  await phone.page.route('**/getArchiveStatus', (route) => route.fulfill({ json: { result } }));
}

export const scenes: Scenes = {
  async more(capture) {
    const phone = await openPhone({ account: await getSharedDemoAccount(), screen: { name: 'More' } });
    await capture(phone, 'more');
    await phone.scrollBy(2000);
    await capture(phone, 'more-end');

    await phone.tapButton('Privacy');
    await capture(phone, 'more-privacy');
    await phone.tapButton('Back');

    await phone.tapButton('Open-source notices');
    await capture(phone, 'more-licenses');
    await phone.tapButton('@expo/vector-icons');
    await capture(phone, 'more-license-text');
    await phone.tapButton('Close');
    await phone.tapButton('Back');

    await phone.tapButton('Download my data');
    await capture(phone, 'more-download');
    await phone.tapButton('Prepare my download');
    await phone.waitForText('Your download is ready');
    await capture(phone, 'more-download-ready');
    await phone.tapButton('Back');

    await phone.tapButton('Delete account');
    await capture(phone, 'more-delete-account');
  },

  async plusPlan(capture) {
    const account = await createSkaterAccount({ plan: 'plus', quotaBytes: PLUS_QUOTA_BYTES });
    const phone = await openPhone({ account, screen: { name: 'More' } });
    await phone.waitForText('Plus plan');
    await capture(phone, 'more-plus');
  },

  async unfinishedRequests(capture) {
    const phone = await openPhone({ account: await createSkaterAccount(), screen: { name: 'DeleteAccount' } });
    await phone.page.route('**/deleteAccount', (route) => route.abort());
    await phone.tapButton('Delete my account');
    await phone.tapButton('Delete everything');
    await phone.waitForText(/Try again/);
    await capture(phone, 'more-delete-account-failed');
    await phone.tapButton('Keep my account');

    await setArchiveStatus(phone, { state: 'running', progressFraction: 0.4 });
    await phone.tapButton('Download my data first');
    await phone.waitForText(/^Packing your data/);
    await capture(phone, 'more-download-running');
    await setArchiveStatus(phone, { state: 'failed' });
    await phone.waitForText(/finish your download$/);
    await capture(phone, 'more-download-failed');
  },

  async feedback(capture) {
    const phone = await openPhone({ account: await createSkaterAccount(), screen: { name: 'Feedback' } });
    await capture(phone, 'more-feedback');

    await phone.goOffline();
    await phone.fillField('Your feedback', 'Great');
    await capture(phone, 'more-feedback-offline');
    await phone.goOnline();
    await phone.tapButton('Send feedback');
    await phone.waitForText('Write more');
    await capture(phone, 'more-feedback-too-short');

    await phone.tapButton('Write more');
    await phone.fillField('Your feedback', 'Frame stepping made the lesson so much clearer.');
    await phone.tapButton('Send feedback');
    await phone.waitForText('Thank you!');
    await capture(phone, 'more-feedback-sent');
  },

  async unsentWork(capture) {
    const phone = await openPhone({ account: await createSkaterAccount() });
    await phone.goOffline();
    await importFiles(phone, [(await createSampleClip('axel')).file]);
    await phone.waitForText('1 clip not backed up');
    await phone.getByText('Imported 1 clip').waitFor({ state: 'hidden' });
    await capture(phone, 'log-not-backed-up');

    await phone.tapTab('More');
    await phone.tapButton('Sign out');
    await capture(phone, 'more-sign-out-unsent');
    await phone.tapButton('Cancel');

    await phone.tapButton('Delete account');
    await capture(phone, 'more-delete-account-unsent');
  },
};
