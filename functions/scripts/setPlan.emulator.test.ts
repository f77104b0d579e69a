import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { getStackAddresses } from '@/dev/stack/stackAddresses';
import { createTestAccount, createTestEmail } from '@/dev/testing/emulator/testAccount';
import { BYTES_PER_GB } from '@/domain/limits';
import { requireAccount } from '@/functions/src/database/records';

function runScript(email: string, plan: string) {
  const options = ['--project', getStackAddresses().projectId, '--email', email, '--plan', plan];
  return promisify(execFile)(process.execPath, ['--import', 'tsx', path.join(__dirname, 'setPlan.ts'), ...options]);
}

test('gives a Plus account 20 GB on top of its feedback bonus', async () => {
  const account = await createTestAccount({ feedbackBonusGranted: true });

  await runScript(account.email.toUpperCase(), 'plus');

  expect(await requireAccount(account.id)).toMatchObject({ plan: 'plus', quotaBytes: 21 * BYTES_PER_GB });
});

test('fails for an address without an account', async () => {
  await expect(runScript(createTestEmail(), 'plus')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('email has no account'),
  });
});
