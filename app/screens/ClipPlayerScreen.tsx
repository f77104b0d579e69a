import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/activity/MissingRecordScreen';
import { ClipPlayer } from '@/components/player/ClipPlayer';
import { useLog } from '@/hooks/session/useLog';
import type { RootScreenProps } from '@/lib/navigation/routes';

export function ClipPlayerScreen({ route }: RootScreenProps<'ClipPlayer'>): ReactElement {
  const { mediaId, segmentId = '', positionMs } = route.params;
  const media = useLog((log) => log.media.get(mediaId));
  const segment = useLog((log) => log.segments.get(segmentId));

  if (!media) return <MissingRecordScreen noun="video" />;
  return (
    <ClipPlayer key={`${mediaId} ${segmentId}`} media={media} openedSegment={segment} initialPositionMs={positionMs} />
  );
}
