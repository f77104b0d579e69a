import { createSampleClip } from '@/dev/seed/sampleClips';
import { createSkaterAccount, getSharedDemoAccount } from '@/e2e/support/accounts';
import { openPhone } from '@/e2e/support/phone';

import type { Scenes } from './scene';

export const scenes: Scenes = {
  async filled(capture) {
    const phone = await openPhone({ account: await getSharedDemoAccount(), screen: { name: 'Progress' } });
    await phone.waitForText('Attempts per week');
    await capture(phone, 'overview');

    await phone.scrollBy(520);
    await capture(phone, 'elements');

    await phone.tapButton(/^(Single )?axel, /i);
    await phone.waitForText('Landing rate');
    await capture(phone, 'element');

    await phone
      .getByRole('button', /^Attempt on/)
      .nth(2)
      .evaluate((row) => row.scrollIntoView({ block: 'center' }));
    await capture(phone, 'attempts');

    await phone.tapButton('Back');
    await phone.tapButton(/^Double toe loop, /i);
    await phone.getByText('In combinations').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
    await capture(phone, 'combinations');
  },

  async empty(capture) {
    const phone = await openPhone({ account: await createSkaterAccount(), screen: { name: 'Progress' } });
    await phone.waitForText('No attempts yet');
    await capture(phone, 'empty');
  },

  async unlabelled(capture) {
    const account = await createSkaterAccount();
    await account.writer.addActivity(account.skater, { date: '2026-10-05' });
    const phone = await openPhone({ account, screen: { name: 'Progress' } });
    await phone.waitForText('Label the latest session');
    await capture(phone, 'unlabelled');

    await phone.launch({ screen: { name: 'ElementProgress', params: { elementId: '2A' } } });
    await phone.waitForText('No attempts left');
    await capture(phone, 'no-attempts-left');
  },

  async oldAttempts(capture) {
    const account = await createSkaterAccount({}, 'Alexandra Wolfeschlegelsteinhausen');
    const activity = await account.writer.addActivity(account.skater, { date: '2025-03-12' });
    const video = await account.writer.addVideo(activity, await createSampleClip('axel'));
    for (const elementId of ['3Lz+Eu+3S+2A', 'FCCoSp']) {
      await account.writer.addSegment(video, { startMs: 700, endMs: 3000, elementId });
    }
    const phone = await openPhone({ account, screen: { name: 'Progress' } });
    await phone.waitForText('Attempts per week');
    await phone.scrollBy(400);
    await capture(phone, 'long-names');

    await phone.getByRole('radio', '4 wks').click();
    await capture(phone, 'empty-period');

    await phone.tapButton('Show all attempts');
    await phone.tapButton(/^Triple/);
    await phone.waitForText('Attempts, newest first');
    await capture(phone, 'one-attempt');
  },
};
