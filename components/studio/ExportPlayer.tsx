import { VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SourceProblem } from '@/components/playback/SourceProblem';
import { colors } from '@/constants/theme';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useObjectPlayer } from '@/hooks/studio/useObjectPlayer';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Fills its parent with the finished video and the system's playback controls. */
export function ExportPlayer({ outputKey }: { outputKey: string }): ReactElement {
  const { player, state, reload } = useObjectPlayer(outputKey);
  const isOnline = useIsOnline();
  const navigation = useRootNavigation();

  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);

  if (state === 'failed') {
    return isOnline ? (
      <SourceProblem message="Couldn’t play this video." onRetry={reload} />
    ) : (
      <SourceProblem code="offline" message="This video is in the cloud and needs a connection." onRetry={reload} />
    );
  }
  return (
    <>
      {/* Android cannot round the corners of the default SurfaceView. */}
      <VideoView player={player} surfaceType="textureView" allowsVideoFrameAnalysis={false} style={styles.video} />
      {state === 'loading' && (
        <ActivityIndicator accessibilityLabel="Loading video" color={colors.text} style={styles.spinner} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  spinner: { position: 'absolute' },
});
