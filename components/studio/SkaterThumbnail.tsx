import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
import type { Media } from '@/domain/records/log';
import { createCropState, getCrop } from '@/domain/tracking/crop';
import { FULL_FRAME, mapBoxToCrop } from '@/domain/tracking/geometry';
import { getBoxAt } from '@/domain/tracking/trackingPath';
import { useFrameThumbnailUri } from '@/hooks/playback/useFrameThumbnailUri';
import { useTrackingPath } from '@/hooks/session/useTrackingPath';
import { getAspectRatio } from '@/lib/playback/viewport';

interface SkaterThumbnailProps {
  media: Media;
  /** Without it, the video's own poster is shown, centered. */
  timeMs: number | undefined;
  aspectRatio: number;
  /** Gives the width. */
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A thumbnail that is narrower than its video, and pans to the skater when the video has a tracking path. */
export function SkaterThumbnail({ media, timeMs, aspectRatio, style, children }: SkaterThumbnailProps): ReactElement {
  // Until the frame is decoded the poster shows, in which the skater is elsewhere.
  const shownTimeMs = useFrameThumbnailUri(media.id, timeMs) === undefined ? undefined : timeMs;
  const samples = useTrackingPath(timeMs === undefined ? null : media.id);
  const skaterBox = samples && shownTimeMs !== undefined ? getBoxAt(samples, shownTimeMs) : null;
  const options = { frameAspectRatio: getAspectRatio(media), outputAspectRatio: aspectRatio, maxZoom: 1 };
  const { x, y, width, height } = mapBoxToCrop(FULL_FRAME, getCrop(createCropState(skaterBox, options), options));
  return (
    <View style={[styles.frame, { aspectRatio }, style]}>
      <MediaThumbnail
        media={media}
        timeMs={shownTimeMs}
        style={[
          styles.picture,
          { left: `${x * 100}%`, top: `${y * 100}%`, width: `${width * 100}%`, height: `${height * 100}%` },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  picture: { position: 'absolute', borderRadius: 0 },
});
