import { createSampleClip } from '@/dev/seed/sampleClips';
import { FREE_QUOTA_BYTES } from '@/domain/limits';
import { createSkaterAccount } from '@/e2e/support/accounts';
import { openPhone, type Phone } from '@/e2e/support/phone';
import { enterFirstSkaterName, importFiles, signInWithMailedCode } from '@/e2e/support/userActions';

async function sendFeedback(phone: Phone, text: string): Promise<void> {
  await phone.tapButton('Feedback');
  await phone.fillField('Your feedback', text);
  await phone.tapButton('Send feedback');
  await phone.tapButton('Done');
}

async function deleteAccount(phone: Phone): Promise<void> {
  await phone.tapTab('More');
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete my account');
  await phone.tapButton('Delete everything');
  await phone.getByRole('button', 'Send code').waitFor();
}

test('acceptance 8: the first feedback raises the quota to 1.5 GB, and the second leaves it unchanged', async () => {
  const phone = await openPhone({ account: await createSkaterAccount(), screen: { name: 'More' } });
  await phone.waitForText('0 MB / 500 MB');

  await sendFeedback(phone, 'Frame stepping is great.');
  await phone.waitForText('0 MB / 1.5 GB');
  await sendFeedback(phone, 'Please add more spins.');
  await phone.launch({ screen: { name: 'More' } });

  expect(await phone.getByRole('button', /^Storage/).getAttribute('aria-label')).toBe('Storage: 0 MB / 1.5 GB');
});

test('feedback from the "Storage full" notice starts the refused upload', async () => {
  const phone = await openPhone({ account: await createSkaterAccount({ usedBytes: FREE_QUOTA_BYTES }) });
  await importFiles(phone, [(await createSampleClip('axel')).file]);

  await phone.tapButton(/^1 clip not backed up. Storage full/);
  await phone.tapButton('Get 1 GB for feedback');
  await phone.fillField('Your feedback', 'We need room for the whole season.');
  await phone.tapButton('Send feedback');
  await phone.tapButton('Done');

  await expect(phone.waitForText('Everything is backed up')).resolves.toBeUndefined();
});

test('acceptance 12: deleting the account signs out, and signing in again starts an empty log', async () => {
  const account = await createSkaterAccount();
  const phone = await openPhone({ account });
  await importFiles(phone, [(await createSampleClip('axel')).file]);
  await phone.waitForText('Uploaded');

  await deleteAccount(phone);
  await signInWithMailedCode(phone, account.email);
  await enterFirstSkaterName(phone, 'Ben');

  await phone.waitForText('No sessions yet. Record your first one.');
  expect(await phone.getByRole('button', /^Storage/).getAttribute('aria-label')).toBe('Storage: 0 MB / 500 MB');
});

test('a second device signs out when it connects after the account was deleted', async () => {
  const account = await createSkaterAccount();
  const secondPhone = await openPhone({ account });
  await secondPhone.waitForText('No sessions yet. Record your first one.');
  await secondPhone.goOffline();

  await deleteAccount(await openPhone({ account }));
  await secondPhone.goOnline();

  await secondPhone.getByRole('button', 'Send code').waitFor();
  expect(await secondPhone.getByRole('tab', 'Log').count()).toBe(0);
});
