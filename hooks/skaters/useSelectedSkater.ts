import type { SkaterProfile } from '@/domain/records/log';
import { useLog } from '@/hooks/session/useLog';
import { useSetting } from '@/hooks/session/useSetting';
import { selectSkaters } from '@/lib/log/selectors';

/** Returns the skater whose log is shown. The navigator is mounted only while the account has one. */
export function useSelectedSkater(): SkaterProfile {
  const [selectedSkaterId] = useSetting('selectedSkaterId');
  const skater = useLog((log) => log.skaterProfiles.get(selectedSkaterId ?? '') ?? selectSkaters(log)[0]);
  if (!skater) throw new Error('useSelectedSkater requires at least one skater profile');
  return skater;
}
