import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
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

interface CreateSegmentsOfferProps {
  video: Media;
  rows: readonly ReportRow[];
  formatLabel: (segmentCount: number) => string;
}

/** Offers to create a labelled segment, at the program's time, for each of `rows` that lacks one. */
export function CreateSegmentsOffer({ video, rows, formatLabel }: CreateSegmentsOfferProps): ReactNode {
  const { createRecord } = useSession();
  const newSegments = buildMissingSegments(rows, video.id, video.durationMs ?? 0);
  const creating = useAsyncAction(async () => {
    await Promise.all(newSegments.map((fields) => createRecord('segments', fields)));
    showProgressToast(newSegments.length);
  });

  if (newSegments.length === 0) return null;
  return (
    <>
      <Button
        label={formatLabel(newSegments.length)}
        icon="add"
        variant="secondary"
        shape="pill"
        isBusy={creating.isRunning}
        onPress={creating.run}
      />
      <ErrorText message={creating.errorMessage} />
    </>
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
