import { addSession } from '@/dev/seed/demoLog';
import { createSampleClip } from '@/dev/seed/sampleClips';
import { FREE_QUOTA_BYTES } from '@/domain/limits';
import type { Media } from '@/domain/records/log';
import { QUEUED_MATCH_RESULT, type Program, type Rehearsal } from '@/domain/records/programs';
import { createSkaterAccount, getSharedDemoAccount, type ArrangedAccount } from '@/e2e/support/accounts';
import { openPhone, type Phone } from '@/e2e/support/phone';
import { withUpdatedAt } from '@/functions/src/database/records';
import { getAccountReference, getRecordReference } from '@/functions/src/database/references';
import { buildItem } from '@/lib/programs/programItems';

import type { Scenes } from './scene';

const LONG_PROGRAM_ELEMENT_IDS = ['3Lz+3T', '3F+Eu+3S+2A', 'FCCoSp', '3Lz', 'spread-eagle', 'StSq', '3Lz', 'ChSp'];

function scrollToText(phone: Phone, text: string | RegExp): Promise<void> {
  return phone
    .getByText(text)
    .last()
    .evaluate((node) => node.scrollIntoView({ block: 'center' }));
}

function addProgram(account: ArrangedAccount, name: string, referenceMediaId: string): Promise<Program> {
  const fields = { name, referenceMediaId, type: 'free', category: null, programStartMs: 0 } as const;
  return account.writer.addRecord('programs', { ...fields, skaterId: account.skater.id });
}

/** Creates a program on the sample run-through, and a rehearsal with `result` whose video has no segments. */
async function arrangeRehearsal(
  result: Partial<Rehearsal>,
): Promise<{ account: ArrangedAccount; rehearsalId: string; video: Media }> {
  const account = await createSkaterAccount();
  const { writer, skater } = account;
  const referenceClip = await createSampleClip('program');
  const activity = await writer.addActivity(skater, { date: '2026-10-05', title: 'Run-through' });
  const program = await addProgram(account, 'Winter Waltz', (await writer.addVideo(activity, referenceClip)).id);
  for (const [order, label] of referenceClip.labels.entries()) {
    await writer.addRecord('programItems', buildItem(program.id, label.elementId, label, order));
  }
  const video = await writer.addVideo(activity, await createSampleClip('rehearsal'));
  const fields = { ...QUEUED_MATCH_RESULT, programId: program.id, mediaId: video.id, manualOffsetMs: null, ...result };
  return { account, video, rehearsalId: (await writer.addRecord('rehearsals', fields)).id };
}

export const scenes: Scenes = {
  async filled(capture) {
    const phone = await openPhone({ account: await getSharedDemoAccount(), screen: { name: 'Programs' } });
    await phone
      .getByRole('button', /^Winter Waltz/)
      .locator('img')
      .waitFor();
    await capture(phone, 'list');
    await phone.tapButton('New program');
    await capture(phone, 'limit');
    await phone.tapButton('Close');

    await phone.tapButton(/^Winter Waltz/);
    await phone.waitForText('PPC sheet');
    await capture(phone, 'details');
    await phone.tapButton(/^5, /);
    await capture(phone, 'element');
    await phone.tapButton('Edit times');
    await capture(phone, 'element-times');
    await phone.tapButton('Close');
    await phone.tapButton('Done');
    await scrollToText(phone, 'Auto-segment');
    await capture(phone, 'details-end');
    await phone.tapButton('PPC sheet');
    await capture(phone, 'sheet');
    await phone.tapButton('Back');

    await phone.getByRole('radio', /^Rehearsals/).click();
    await phone.waitForText('Matched');
    await capture(phone, 'rehearsals');
    await phone.tapButton(/Matched$/);
    await phone.tapButton(/^Single Axel, /);
    await phone.tapButton('Pause');
    await capture(phone, 'side-by-side');
  },

  async newProgram(capture) {
    const account = await createSkaterAccount();
    const clips = await Promise.all([createSampleClip('program'), createSampleClip('spins')]);
    await addSession(account.writer, account.skater, { daysAgo: 1, title: 'Run-through' }, clips);
    const phone = await openPhone({ account, screen: { name: 'Programs' } });
    await phone.waitForText('No programs yet');
    await capture(phone, 'empty');
    await phone.goOffline();
    await phone.waitForText('Offline');
    await capture(phone, 'empty-offline');
    await phone.goOnline();
    await phone.tapButton('New program');
    await phone.tapButton('Create program');
    await capture(phone, 'new-invalid');
    await phone.fillField('Program name', 'Winter Waltz');
    await phone.tapButton('Choose a video');
    await phone.tapButton('From the log');
    await phone.getByRole('button', /5 segments$/).waitFor();
    await capture(phone, 'choose-video');
    await phone.tapButton(/5 segments$/);
    await phone.page.route('**/createProgram', (route) => route.abort());
    await phone.tapButton('Create program');
    await phone.waitForText(/Try again/);
    await capture(phone, 'new-failed');
    await phone.goOffline();
    await phone.waitForText('Offline');
    await capture(phone, 'new-offline');
  },

  async labelling(capture) {
    const account = await createSkaterAccount();
    const clip = await createSampleClip('program');
    const video = await account.writer.addVideo(
      await account.writer.addActivity(account.skater, { date: '2026-10-05' }),
      clip,
    );
    const program = await addProgram(account, 'Winter Waltz', video.id);
    const phone = await openPhone({ account, screen: { name: 'ProgramDetails', params: { programId: program.id } } });
    await scrollToText(phone, 'Label the choreography');
    await capture(phone, 'no-elements');
    for (const { startMs, endMs } of clip.labels) await account.writer.addSegment(video, { startMs, endMs });
    await phone.tapButton(/^Unlabelled, /);
    await capture(phone, 'label-segment');
    await phone.getByRole('radio', /^Rehearsals/).click();
    await capture(phone, 'no-rehearsals');
    await phone.launch({ screen: { name: 'PlannedContent', params: { programId: program.id } } });
    await phone.waitForText('Nothing planned yet');
    await capture(phone, 'sheet-empty');
  },

  async longProgram(capture) {
    const account = await createSkaterAccount({}, 'Alexandra Wolfeschlegelsteinhausen');
    const program = await addProgram(account, 'Rhapsody on a Theme of Paganini, Variation 18', 'deleted');
    for (const [order, elementId] of LONG_PROGRAM_ELEMENT_IDS.entries()) {
      const range = { startMs: 15_000 + order * 25_000, endMs: 22_000 + order * 25_000 };
      await account.writer.addRecord('programItems', buildItem(program.id, elementId, range, order));
    }
    const phone = await openPhone({ account, screen: { name: 'ProgramDetails', params: { programId: program.id } } });
    await phone.waitForText('Elements (8)');
    await capture(phone, 'reference-deleted');
    await phone.tapButton('Program menu');
    await capture(phone, 'menu');
    await phone.tapButton('Shift all elements');
    await phone.fillField('Shift in seconds', '-60');
    await phone.tapButton('Save');
    await capture(phone, 'shift-refused');
    await phone.tapButton('Close');
    await phone.tapButton('Discard');
    await phone.tapButton('PPC sheet');
    await capture(phone, 'sheet-warning');
    await phone.getByRole('radio', 'Skating order').click();
    await capture(phone, 'sheet-skating-order');
    await phone.tapButton('Junior women');
    await scrollToText(phone, /^The program needs/);
    await capture(phone, 'sheet-advice');
    await phone.launch({ screen: { name: 'Programs' } });
    await capture(phone, 'list-long-names');
  },

  async waiting(capture) {
    const { account, rehearsalId } = await arrangeRehearsal({ state: 'unmatched', unmatchedReason: 'analysisFailed' });
    const phone = await openPhone({ account, screen: { name: 'Rehearsal', params: { rehearsalId } } });
    await phone.waitForText('Match again');
    await capture(phone, 'match-failed');
    // Only the creation of a queued rehearsal starts a match, so this one stays queued.
    await getRecordReference(account.id, 'rehearsals', rehearsalId).update(withUpdatedAt(QUEUED_MATCH_RESULT));
    await phone.waitForText('Matching…');
    await capture(phone, 'matching');

    await phone.launch({ screen: { name: 'Programs' } });
    await phone.tapButton(/^Winter Waltz/);
    await phone.getByRole('radio', /^Rehearsals/).click();
    await phone.tapButton('Add rehearsal');
    await capture(phone, 'add-rehearsal');
    await phone.page.route('**/createUpload', (route) => route.abort());
    await phone.pickFiles([(await createSampleClip('rehearsal')).file], () => phone.tapButton('Import'));
    await phone.waitForText(/^Matching starts by itself once/);
    await capture(phone, 'waiting-for-upload');
    await phone.goOffline();
    await phone.waitForText(/when you have a connection/);
    await capture(phone, 'waiting-offline');
    await getAccountReference(account.id).update(withUpdatedAt({ usedBytes: FREE_QUOTA_BYTES }));
    await phone.page.unroute('**/createUpload');
    await phone.goOnline();
    await phone.waitForText('Not uploaded');
    await capture(phone, 'storage-full');
  },

  async unmatched(capture) {
    const { account, rehearsalId } = await arrangeRehearsal({ state: 'unmatched', unmatchedReason: 'otherMusic' });
    const phone = await openPhone({ account, screen: { name: 'Rehearsal', params: { rehearsalId } } });
    await phone.waitForText('Not matched');
    await capture(phone, 'unmatched');
    await phone.tapButton('Set the offset by hand');
    await capture(phone, 'offset-moment');
    await phone.tapButton('Line them up');
    await phone.fillField('Offset in seconds', '1.4');
    await capture(phone, 'offset');
    await phone.tapButton('Save');
    await scrollToText(phone, 'Auto-segment');
    await capture(phone, 'no-segments');
  },

  async report(capture) {
    const { account, rehearsalId, video } = await arrangeRehearsal({ state: 'matched', offsetMs: 1400 });
    const [axel, combination, , , spin] = (await createSampleClip('rehearsal')).labels;
    for (const { startMs, endMs } of [axel!, combination!, spin!]) {
      await account.writer.addSegment(video, { startMs, endMs });
    }
    await account.writer.addSegment(video, { startMs: 1400, endMs: 1900, elementId: 'three-turn' });
    const phone = await openPhone({ account, screen: { name: 'Rehearsal', params: { rehearsalId } } });
    await phone.tapButton(/Missing$/);
    await phone.tapButton('Pause');
    await scrollToText(phone, 'Missing');
    await capture(phone, 'report');
  },
};
