import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Segment } from '@/domain/records/log';
import type { Program, ProgramItem } from '@/domain/records/programs';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast } from '@/hooks/useToast';
import { selectSegmentsOfMedia } from '@/lib/log/selectors';
import { formatRange, getSegmentTitle } from '@/lib/playback/segmentText';
import { copySegmentsToItems, saveItemOrder } from '@/lib/programs/programEdits';
import { getItemRange, isSortedByTime, sortByTime } from '@/lib/programs/programItems';

import { ElementLine } from './ElementLine';
import { ProgramStartNotice } from './ProgramStartNotice';

interface ItemListProps {
  program: Program;
  items: readonly ProgramItem[];
  clip: Clip | undefined;
  unlabelledSegments: readonly Segment[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

function describeItem(item: ProgramItem): string {
  return [formatRange(getItemRange(item)), !item.planned && 'Not planned'].filter(Boolean).join(' · ');
}

/** The items in program order, and the reference video's segments that can become items. */
export function ItemList({
  program,
  items,
  clip,
  unlabelledSegments,
  selectedId,
  onSelect,
}: ItemListProps): ReactElement {
  const session = useSession();
  const resolveElement = useElementResolver();
  const segments = useLog((log) => selectSegmentsOfMedia(log, program.referenceMediaId));
  const isLabellingSegment = unlabelledSegments.some(({ id }) => id === selectedId);

  return (
    <>
      {items.length === 0 && !isLabellingSegment && clip && (
        <Notice
          icon="musical-notes"
          title="Label the choreography"
          message="Play the video, pause on each jump, spin and move, and tap + Element."
        >
          {segments.some((segment) => segment.elementId !== null) && (
            <Button
              label="Use the video’s labels"
              variant="accent"
              onPress={() => copySegmentsToItems(session, program).catch(showErrorToast)}
            />
          )}
        </Notice>
      )}

      {!isSortedByTime(items) && (
        <Notice tone="neutral" icon="swap-vertical" message="The order differs from the times in the video.">
          <Button
            label="Sort by time"
            variant="secondary"
            shape="pill"
            onPress={() => saveItemOrder(session, sortByTime(items)).catch(showErrorToast)}
          />
        </Notice>
      )}
      {items.length > 0 && (
        <ListGroup>
          {items.map((item, index) => {
            const element = resolveElement(item.elementId);
            return (
              <ElementLine
                key={item.id}
                position={index + 1}
                element={element}
                title={element?.name ?? 'Unknown element'}
                detail={describeItem(item)}
                isSelected={item.id === selectedId}
                onPress={() => onSelect(item.id)}
              />
            );
          })}
        </ListGroup>
      )}

      {unlabelledSegments.length > 0 && (
        <>
          <SectionHeader title="Segments to label" />
          <ListGroup>
            {unlabelledSegments.map((segment) => (
              <ElementLine
                key={segment.id}
                element={undefined}
                title={getSegmentTitle(segment, undefined)}
                detail={formatRange(segment)}
                isSelected={segment.id === selectedId}
                onPress={() => onSelect(segment.id)}
              />
            ))}
          </ListGroup>
        </>
      )}

      {clip && items.length > 0 && <ProgramStartNotice program={program} controller={clip.controller} />}
    </>
  );
}
