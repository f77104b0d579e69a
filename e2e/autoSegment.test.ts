import { createSampleClip } from '@/dev/seed/sampleClips';
import { getToday } from '@/domain/calendarDates';

import { createSkaterAccount } from './support/accounts';
import { openPhone } from './support/phone';

test('splits an uploaded clip and opens its jump for labelling', async () => {
  const account = await createSkaterAccount();
  const activity = await account.writer.addActivity(account.skater, { date: getToday() });
  await account.writer.addVideo(activity, await createSampleClip('axel'));
  const phone = await openPhone({ account, screen: { name: 'ActivityDetails', params: { activityId: activity.id } } });

  await phone.tapButton('Auto-segment');
  await phone.waitForText('Found 1 jump');

  expect(await phone.getByRole('button', /^Unlabelled jump/).getAttribute('aria-selected')).toBe('true');
});
