import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Notice } from '@/components/ui/Notice';
import { formatCount } from '@/domain/formatting';
import type { Media } from '@/domain/records/log';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { useSession } from '@/hooks/session/useSession';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { showToast } from '@/hooks/useToast';
import { buildLabelChanges } from '@/lib/playback/segmentEdits';
import { buildMissingSegments, type ReportRow } from '@/lib/programs/rehearsalReport';

function showProgressToast(segmentCount: number): void {
  showToast({ message: `${formatCount(segmentCount, 'attempt')} added to Progress` });
}

/** Offers to create the segments of a rehearsal that has none. */
export function CreateSegmentsOffer({ video, rows }: { video: Media; rows: readonly ReportRow[] }): ReactNode {
  const { createRecord } = useSession();
  const newSegments = buildMissingSegments(rows, video.id, video.durationMs ?? 0);
  const creating = useAsyncAction(async () => {
    await Promise.all(newSegments.map((fields) => createRecord('segments', fields)));
    showProgressToast(newSegments.length);
  });

  if (newSegments.length === 0) return null;
  return (
    <Notice
      icon="cut"
      title="This video has no segments"
      message="Create them at the program’s times, then adjust any that came early or late."
    >
      <Button
        label={`Create ${formatCount(newSegments.length, 'segment')}`}
        isBusy={creating.isRunning}
        onPress={creating.run}
      />
      <ErrorText message={creating.errorMessage} />
    </Notice>
  );
}

/** Offers to copy the program's labels to the mapped segments. A label that the user chose is kept. */
export function CopyLabelsOffer({ rows }: { rows: readonly ReportRow[] }): ReactNode {
  const { updateRecord } = useSession();
  const resolveElement = useElementResolver();
  const pairs = rows.flatMap(({ item, segment }) => {
    const element = resolveElement(item?.elementId);
    return element && segment?.elementId === null ? [{ segment, element }] : [];
  });
  const labelling = useAsyncAction(async () => {
    await Promise.all(
      pairs.map(({ segment, element }) => updateRecord('segments', segment.id, buildLabelChanges(segment, element))),
    );
    showProgressToast(pairs.length);
  });

  if (pairs.length === 0) return null;
  return (
    <>
      <Button
        label={`Label ${formatCount(pairs.length, 'segment')} from the program`}
        icon="pricetags"
        isBusy={labelling.isRunning}
        onPress={labelling.run}
      />
      <ErrorText message={labelling.errorMessage} />
    </>
  );
}
