import { formatCount } from '@/domain/formatting';
import type { UnsentWork } from '@/lib/session/unsentWork';

/** Returns, for example, "2 clips and 1 change are only on this phone.", or null when everything is in the cloud. */
export function describeUnsentWork({ clipCount, editCount }: UnsentWork): string | null {
  const parts = [clipCount > 0 && formatCount(clipCount, 'clip'), editCount > 0 && formatCount(editCount, 'change')];
  const totalCount = clipCount + editCount;
  if (totalCount === 0) return null;
  return `${parts.filter(Boolean).join(' and ')} ${totalCount === 1 ? 'is' : 'are'} only on this phone.`;
}
