import { createSampleClip } from '@/dev/seed/sampleClips';
import { createSkaterAccount, getSharedDemoAccount } from '@/e2e/support/accounts';
import { openPhone } from '@/e2e/support/phone';
import { importFiles } from '@/e2e/support/userActions';

import type { Scenes } from './scene';

export const scenes: Scenes = {
  async more(capture) {
    const phone = await openPhone({ account: await getSharedDemoAccount(), screen: { name: 'More' } });
    await capture(phone, 'more');

    await phone.tapButton('Privacy');
    await capture(phone, 'more-privacy');
    await phone.tapButton('Back');

    await phone.tapButton('Open-source notices');
    await capture(phone, 'more-licenses');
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

  async feedback(capture) {
    const phone = await openPhone({ account: await createSkaterAccount(), screen: { name: 'Feedback' } });
    await capture(phone, 'more-feedback');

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
    await capture(phone, 'log-not-backed-up');

    await phone.tapTab('More');
    await phone.tapButton('Sign out');
    await capture(phone, 'more-sign-out-unsent');
    await phone.tapButton('Cancel');

    await phone.tapButton('Delete account');
    await capture(phone, 'more-delete-account-unsent');
  },
};
