import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import { useMediaSource } from '@/hooks/session/useMediaSource';
import { useThumbnailUri } from '@/hooks/session/useThumbnailUri';

import { SourceProblem } from './SourceProblem';
import { ZoomableView } from './ZoomableView';

/** Android crashes when it draws a bitmap of more than 100 MiB, at 4 bytes per pixel. */
const MAX_FULL_SIZE_PIXEL_COUNT = 25_000_000;

interface PhotoViewProps {
  media: Media;
  /** Adds pinch and double-tap zoom, and reports single taps on the loaded photo. */
  zoom?: { onTap?: () => void };
}

/** Fills its parent with a photo, and shows its loading, offline and error states. Give it `key={media.id}`. */
export function PhotoView({ media, zoom }: PhotoViewProps): ReactElement {
  const source = useMediaSource(media.id);
  const thumbnailUri = useThumbnailUri(media.id);
  const [status, setStatus] = useState<'loading' | 'ready' | 'error'>('loading');

  function retryLoading(): void {
    setStatus('loading');
    source.reload();
  }

  const photo = source.state === 'ready' && (
    <Image
      accessible
      accessibilityLabel="Photo"
      source={{ uri: source.uri }}
      contentFit="contain"
      cachePolicy="memory"
      allowDownscaling={zoom === undefined || media.width * media.height > MAX_FULL_SIZE_PIXEL_COUNT}
      onLoad={() => setStatus('ready')}
      onError={() => setStatus('error')}
      style={styles.fill}
    />
  );

  return (
    <View style={styles.fill}>
      {status !== 'ready' && thumbnailUri !== null && (
        <Image aria-hidden source={{ uri: thumbnailUri }} contentFit="contain" style={StyleSheet.absoluteFill} />
      )}
      {zoom ? <ZoomableView onTap={status === 'ready' ? zoom.onTap : undefined}>{photo}</ZoomableView> : photo}
      {source.state === 'unavailable' ? (
        <SourceProblem code={source.code} message={source.message} onRetry={retryLoading} />
      ) : (
        <>
          {status === 'error' && <SourceProblem message="Couldn’t show this photo." onRetry={retryLoading} />}
          {status === 'loading' && (
            <ActivityIndicator
              accessibilityLabel="Loading photo"
              color={colors.text}
              pointerEvents="none"
              style={StyleSheet.absoluteFill}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
