import { deleteAccountContract, getAccountStatusContract, grantFeedbackBonusContract } from '@/domain/api/account';
import { type Callable, createPublicCallable, createSignedInCallable } from '@/functions/src/callable/createCallable';
import { HOUR_SECONDS } from '@/functions/src/callable/rateLimits';
import type { FunctionDependencies } from '@/functions/src/dependencies';

import { deleteAccount, isAccountDeleted } from './deleteAccount';
import { submitFeedback } from './submitFeedback';

export const FEEDBACK_LIMIT = { maxCount: 20, windowSeconds: HOUR_SECONDS };

export function createAccountFunctions(dependencies: FunctionDependencies): Record<string, Callable> {
  return {
    grantFeedbackBonus: createSignedInCallable(
      grantFeedbackBonusContract,
      { rateLimit: FEEDBACK_LIMIT },
      ({ feedbackId, text }, account) => submitFeedback(account.id, feedbackId, text),
    ),

    deleteAccount: createSignedInCallable(
      deleteAccountContract,
      { rateLimit: { maxCount: 20, windowSeconds: HOUR_SECONDS } },
      async (_request, account) => {
        await deleteAccount(account);
        return {};
      },
    ),

    getAccountStatus: createPublicCallable(
      dependencies,
      getAccountStatusContract,
      { rateLimit: { maxCount: 600, windowSeconds: HOUR_SECONDS } },
      async ({ accountId }) => ({ isDeleted: await isAccountDeleted(accountId) }),
    ),
  };
}
