import { formatCount } from '@/domain/formatting';
import type { UnsentWork } from '@/lib/session/unsentWork';

/** Returns, for example, "2 clips and 1 change". It is empty when both counts are zero. */
export function formatUnsentCounts({ clipCount, editCount }: UnsentWork): string {
  const parts = [clipCount > 0 && formatCount(clipCount, 'clip'), editCount > 0 && formatCount(editCount, 'change')];
  return parts.filter(Boolean).join(' and ');
}

/** Returns, for example, "2 clips and 1 change are only on this phone.", or null when everything is in the cloud. */
export function describeUnsentWork(unsentWork: UnsentWork): string | null {
  const totalCount = unsentWork.clipCount + unsentWork.editCount;
  if (totalCount === 0) return null;
  return `${formatUnsentCounts(unsentWork)} ${totalCount === 1 ? 'is' : 'are'} only on this phone.`;
}
