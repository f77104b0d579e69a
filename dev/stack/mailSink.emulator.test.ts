import { createFunctionCaller } from '@/dev/testing/emulator/callFunction';
import { createTestEmail } from '@/dev/testing/emulator/testAccount';
import { requestCodeContract } from '@/domain/api/auth';

import { readSignInCode } from './mailInbox';
import { getStackAddresses } from './stackAddresses';

test('the inbox holds the code that requestCode mailed', async () => {
  const email = createTestEmail();

  await createFunctionCaller()(requestCodeContract, { email });

  expect(await readSignInCode(getStackAddresses(), email)).toMatch(/^\d{6}$/);
});
