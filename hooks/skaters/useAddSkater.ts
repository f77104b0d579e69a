import { useSession } from '@/hooks/session/useSession';

/** Returns a function that creates a skater and selects them. */
export function useAddSkater(): (name: string) => Promise<void> {
  const { accountId, createRecord, settings } = useSession();
  return async (name) => {
    const skater = await createRecord('skaterProfiles', { accountId, name });
    await settings.update({ selectedSkaterId: skater.id });
  };
}
