import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { formatCount } from '@/domain/formatting';
import { useSession } from '@/hooks/session/useSession';
import { NO_UNREADABLE_VALUES } from '@/lib/sync/replica';

export function UnreadableDataNotice(): ReactNode {
  const { unreadableCounts } = useSession();
  const { snapshotCount, editCount, documentCount } = useStore(unreadableCounts);
  const sentences = [
    snapshotCount > 0 &&
      "Part of this phone's copy of your log was damaged. It is restored from the cloud when you're online.",
    editCount > 0 &&
      `${formatCount(editCount, 'unsent change')} on this phone couldn't be read. Check your latest edits.`,
    documentCount > 0 && "Some items in the cloud can't be shown by this version of Rinkreel.",
  ].filter(Boolean);
  if (sentences.length === 0) return null;

  return (
    <Notice
      tone="warning"
      title="Some data couldn't be read"
      message={`${sentences.join(' ')} The rest of your log is safe.`}
    >
      <Button
        label="Got it"
        variant="secondary"
        shape="pill"
        onPress={() => unreadableCounts.setState(NO_UNREADABLE_VALUES)}
      />
    </Notice>
  );
}
