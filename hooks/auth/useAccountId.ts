import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/useServices';

/** Returns the signed-in account's id, null when signed out, or undefined until the stored sign-in is restored. */
export function useAccountId(): string | null | undefined {
  const { auth } = useServices();
  const [accountId, setAccountId] = useState<string | null>();
  useEffect(() => auth.subscribeToAccountId(setAccountId), [auth]);
  return accountId;
}
