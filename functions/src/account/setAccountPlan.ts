import { AppError } from '@/domain/errors';
import { computeQuotaBytes } from '@/domain/quota';
import type { Account, Plan } from '@/domain/records/account';
import { getEmailAddressReference } from '@/functions/src/auth/emailAddresses';
import { requireAccount, runTransaction, withUpdatedAt } from '@/functions/src/database/records';
import { getAccountReference } from '@/functions/src/database/references';

/** Sets the plan and its quota for the normalized address `email`. A downgrade deletes nothing. */
export function setAccountPlan(email: string, plan: Plan): Promise<Account> {
  return runTransaction(async (transaction) => {
    const address = await transaction.get(getEmailAddressReference(email));
    if (!address.exists) throw new AppError('notFound', 'email has no account');
    const account = await requireAccount(address.get('accountId'), transaction);

    const changes = { plan, quotaBytes: computeQuotaBytes({ ...account, plan }) };
    transaction.update(getAccountReference(account.id), withUpdatedAt(changes));
    return { ...account, ...changes };
  });
}
