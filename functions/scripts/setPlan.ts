import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { z } from 'zod';

import { emailSchema } from '@/domain/api/auth';
import { planSchema } from '@/domain/records/account';
import { setAccountPlan } from '@/functions/src/account/setAccountPlan';

const USAGE = 'Usage: npm run set-plan -- --project PROJECT_ID --email ADDRESS --plan free|plus';
const argumentsSchema = z.object({ project: z.string().min(1), email: emailSchema, plan: planSchema });

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, email: { type: 'string' }, plan: { type: 'string' } },
  });
  const result = argumentsSchema.safeParse(values);
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);

  initializeApp({ projectId: result.data.project });
  const { id, plan, quotaBytes, usedBytes } = await setAccountPlan(result.data.email, result.data.plan);
  console.log(JSON.stringify({ id, plan, quotaBytes, usedBytes }));
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
