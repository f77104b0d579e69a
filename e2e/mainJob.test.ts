import { createSampleClip } from '@/dev/seed/sampleClips';
import { createTestEmail } from '@/dev/testing/emulator/testAccount';
import { waitUntil } from '@/dev/testing/waitUntil';
import { createSkaterAccount } from '@/e2e/support/accounts';
import { openPhone, type Phone } from '@/e2e/support/phone';
import { enterFirstSkaterName, importFiles, signInWithMailedCode } from '@/e2e/support/userActions';

/** Starts on the Log, and ends there. */
async function labelJumpAsAxel(phone: Phone): Promise<void> {
  await phone.tapButton(/^Practice/);
  await phone.tapButton('Add segment');
  await phone.tapButton('Element');
  await phone.fillField('Search elements', '1A');
  await phone.tapButton('Single Axel');
  await phone.tapButton('Done');
  await phone.tapButton('Back');
}

/** Resolves to the source of the video once it has played some frames. */
async function waitForPlayback(phone: Phone): Promise<string> {
  const source = await phone.page.waitForFunction(
    () =>
      [...document.querySelectorAll('video')].find(
        (video) => video.played.length > 0 && video.played.end(0) - video.played.start(0) > 0.2,
      )?.currentSrc,
  );
  return String(await source.jsonValue());
}

test('an imported clip that is labelled 1A plays from Progress on a second phone', async () => {
  const email = createTestEmail();
  const firstPhone = await openPhone();
  await signInWithMailedCode(firstPhone, email);
  await enterFirstSkaterName(firstPhone, 'Anna');
  await importFiles(firstPhone, [(await createSampleClip('axel')).file]);
  await firstPhone.waitForText('Uploaded');
  await labelJumpAsAxel(firstPhone);
  await firstPhone.tapTab('Progress');
  await firstPhone.getByRole('button', 'Single Axel, 1 attempt').waitFor();

  const secondPhone = await openPhone();
  await signInWithMailedCode(secondPhone, email);
  await secondPhone.tapTab('Progress');
  await secondPhone.tapButton('Single Axel, 1 attempt');
  await secondPhone.tapButton(/^Attempt on/);

  expect(await waitForPlayback(secondPhone)).toMatch(/^http:/);
});

test('the sign-in and the log survive a restart without a connection', async () => {
  const account = await createSkaterAccount();
  await account.writer.addActivity(account.skater, { date: '2026-10-05', title: 'Morning ice' });
  const phone = await openPhone({ account });
  await waitUntil(async () => {
    const storedData = JSON.stringify(await phone.page.context().storageState({ indexedDB: true }));
    return storedData.includes('Morning ice') && storedData.includes(account.skater.name);
  });
  await phone.goOffline();

  await phone.launch();

  expect(await phone.getByRole('button', /^Morning ice/).innerText()).toContain('Morning ice');
});
