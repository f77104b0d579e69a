import { FEEDBACK_BONUS_BYTES, FREE_QUOTA_BYTES, PLUS_QUOTA_BYTES } from '@/domain/limits';
import type { Account } from '@/domain/records/account';

/** The feedback bonus is added on either plan. */
export function computeQuotaBytes(account: Pick<Account, 'plan' | 'feedbackBonusGranted'>): number {
  const planBytes = account.plan === 'plus' ? PLUS_QUOTA_BYTES : FREE_QUOTA_BYTES;
  return planBytes + (account.feedbackBonusGranted ? FEEDBACK_BONUS_BYTES : 0);
}

/** Returns the size of the largest new upload that the quota admits. */
export function computeAvailableBytes(account: Pick<Account, 'quotaBytes' | 'usedBytes' | 'reservedBytes'>): number {
  return Math.max(0, account.quotaBytes - account.usedBytes - account.reservedBytes);
}
