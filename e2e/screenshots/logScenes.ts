import { randomInt } from 'node:crypto';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addSession } from '@/dev/seed/demoLog';
import { createSampleClip } from '@/dev/seed/sampleClips';
import { getStackAddresses } from '@/dev/stack/stackAddresses';
import { createTestEmail } from '@/dev/testing/emulator/testAccount';
import { createSkaterAccount, getSharedDemoAccount } from '@/e2e/support/accounts';
import { openPhone } from '@/e2e/support/phone';
import { enterFirstSkaterName, importFiles, signInWithMailedCode } from '@/e2e/support/userActions';

import type { Scenes } from './scene';

export const scenes: Scenes = {
  async signIn(capture) {
    const email = `maya${randomInt(10_000)}@example.com`;
    const phone = await openPhone();
    await capture(phone, 'sign-in');

    await phone.fillField('E-mail', email);
    await phone.goOffline();
    await phone.tapButton('Send code');
    await phone.waitForText("Can't sign in offline.");
    await capture(phone, 'sign-in-offline');

    await phone.goOnline();
    await phone.tapButton('Send code');
    await phone.fillField('Sign-in code', '000000');
    await phone.waitForText(/isn't right/);
    await capture(phone, 'sign-in-wrong-code');

    await phone.tapButton('Use another address');
    await signInWithMailedCode(phone, `second-${email}`);
    await phone.waitForText("Who's skating?");
    await capture(phone, 'sign-in-first-skater');

    await enterFirstSkaterName(phone, 'Maximiliana Featherstonehaugh');
    await phone.waitForText(/No sessions yet/);
    await capture(phone, 'log-empty');
  },

  async log(capture) {
    const phone = await openPhone({ account: await getSharedDemoAccount() });
    await phone.waitForText('Uploaded');
    await capture(phone, 'log');

    await phone.tapButton('Add');
    await capture(phone, 'log-add');
    await phone.tapButton('Close');

    await phone
      .getByRole('button', /^Options for/)
      .first()
      .click();
    await phone.tapButton('Delete session');
    await phone.waitForText('Delete this session?');
    await capture(phone, 'log-delete-session');
    await phone.tapButton('Cancel');

    await phone.tapButton(/^Skater:/);
    await capture(phone, 'log-skater-switcher');
    await phone.tapButton(/^Edit /);
    await capture(phone, 'log-edit-skater');
    await phone.tapButton('Close');

    await phone.goOffline();
    await phone.waitForText('Offline');
    await capture(phone, 'log-offline');
  },

  async fiveSkaters(capture) {
    const account = await createSkaterAccount({}, 'Maximiliana Featherstonehaugh');
    for (const name of ['Emma', 'Leo', 'Zoë', 'Sakura']) await account.writer.addSkater(name);
    await addSession(account.writer, account.skater, { daysAgo: 0, title: '' }, [await createSampleClip('axel')]);
    const phone = await openPhone({ account });
    await phone.tapButton(/^Skater:/);
    await phone.waitForText('Sakura');
    await capture(phone, 'log-five-skaters');

    await phone.tapButton(/^Edit Maximiliana/);
    await phone.tapButton('Delete skater');
    await capture(phone, 'log-delete-skater');

    await phone.tapButton('Keep skater');
    await phone.tapButton('New skater');
    await phone.fillField('Skater name', 'emma');
    await phone.tapButton('Add skater');
    await capture(phone, 'log-duplicate-skater');

    await phone.tapButton('Close');
    await capture(phone, 'log-discard-changes');
  },

  async firstDownload(capture) {
    const { firestore: firestorePort } = getStackAddresses().ports;
    const phone = await openPhone({
      prepare: (page) => page.route(`**/*:${firestorePort}/**`, () => undefined),
    });
    await signInWithMailedCode(phone, createTestEmail());
    await phone.waitForText('Getting your log…');
    await capture(phone, 'first-download');

    await phone.goOffline();
    await phone.waitForText("Your log isn't on this phone yet");
    await capture(phone, 'first-download-offline');
  },

  async importFailure(capture) {
    const filePath = path.join(await mkdtemp(path.join(tmpdir(), 'rinkreel-')), 'Tuesday lesson.mp4');
    await writeFile(filePath, '');
    const phone = await openPhone({ account: await createSkaterAccount() });
    await importFiles(phone, [filePath]);
    await phone.waitForText('Not imported');
    await capture(phone, 'log-import-failure');
  },
};
