import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/activity/MissingRecordScreen';
import { SequenceEditor } from '@/components/sequence/SequenceEditor';
import { useLog } from '@/hooks/session/useLog';
import type { RootScreenProps } from '@/lib/navigation/routes';

export function SequencePictureScreen({ route }: RootScreenProps<'SequencePicture'>): ReactElement {
  const { mediaId, segmentId = '', positionMs = 0 } = route.params;
  const media = useLog((log) => log.media.get(mediaId));
  const segment = useLog((log) => log.segments.get(segmentId));

  if (!media) return <MissingRecordScreen noun="video" />;
  return <SequenceEditor key={mediaId} media={media} segment={segment} positionMs={positionMs} />;
}
