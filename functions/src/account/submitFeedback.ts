import type { grantFeedbackBonusContract } from '@/domain/api/account';
import type { ResponseOf } from '@/domain/api/callables';
import { MIN_FEEDBACK_LENGTH } from '@/domain/limits';
import { computeQuotaBytes } from '@/domain/quota';
import type { Feedback } from '@/domain/records/account';
import { requireAccount, runTransaction, withUpdatedAt } from '@/functions/src/database/records';
import { getAccountReference, getRecordReference } from '@/functions/src/database/references';

/** Stores the trimmed `text` and grants the bonus at most once. A retry with the same id gets the same answer. */
export function submitFeedback(
  accountId: string,
  id: string,
  text: string,
): Promise<ResponseOf<typeof grantFeedbackBonusContract>> {
  const feedbackReference = getRecordReference(accountId, 'feedback', id);

  return runTransaction(async (transaction) => {
    const account = await requireAccount(accountId, transaction);
    const earlierAttempt = await transaction.get(feedbackReference);
    const earnsBonus = !account.feedbackBonusGranted && text.length >= MIN_FEEDBACK_LENGTH;
    const isBonusGranted = earnsBonus || earlierAttempt.get('isBonusGranted') === true;

    // A retry replaces the record, because the user may have edited the draft after a lost response.
    const feedback: Feedback = { id, accountId, text, createdAt: new Date().toISOString() };
    transaction.set(feedbackReference, withUpdatedAt({ ...feedback, isBonusGranted }));
    if (!earnsBonus) return { isBonusGranted, account };

    const changes = {
      feedbackBonusGranted: true,
      quotaBytes: computeQuotaBytes({ plan: account.plan, feedbackBonusGranted: true }),
    };
    transaction.update(getAccountReference(accountId), withUpdatedAt(changes));
    return { isBonusGranted, account: { ...account, ...changes } };
  });
}
